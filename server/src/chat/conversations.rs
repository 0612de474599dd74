//! Reads conversations as one member sees them. The view `visible_conversations` has the rules.

use chrono::{DateTime, Utc};
use sqlx::PgPool;
use uuid::Uuid;

use super::{
    Message,
    messages::load_messages,
    types::{
        Conversation, ConversationKind, ConversationStatus, MemberRole, OtherMember, UnreadCounts,
    },
};
use crate::{
    auth::CurrentUser,
    error::{ApiError, ApiResult},
    listings::{ListingHeader, load_listing_headers},
    pagination::{Page, PageRequest},
    users::PublicUser,
};

struct ConversationRow {
    id: Uuid,
    status: ConversationStatus,
    listing_id: Option<Uuid>,
    enquirer_id: Option<Uuid>,
    match_id: Option<Uuid>,
    last_sequence: i32,
    read_sequence: i32,
    unread_count: i64,
    other_id: Uuid,
    first_name: Option<String>,
    avatar_key: Option<Uuid>,
    student_verified: bool,
    deleted: bool,
    is_online: Option<bool>,
    last_seen_at: Option<DateTime<Utc>>,
    other_delivered_sequence: i32,
    other_read_sequence: i32,
}

/// Lists the conversations that have a message, by their last one.
pub async fn list_conversations(
    pool: &PgPool,
    viewer: &CurrentUser,
    kind: Option<ConversationKind>,
    page: &PageRequest<(DateTime<Utc>, Uuid)>,
) -> sqlx::Result<Page<Conversation>> {
    let (after_time, after_id) = page.after.unzip();
    let rows = sqlx::query!(
        r#"SELECT conversation_id AS "id!", last_message_at AS "last_message_at!"
           FROM visible_conversations
           WHERE user_id = $1 AND ($2::boolean IS NULL OR (match_id IS NULL) = $2)
             AND (last_message_at, conversation_id) < (coalesce($3::timestamptz, 'infinity'), $4)
           ORDER BY last_message_at DESC, conversation_id DESC LIMIT $5"#,
        viewer.id,
        kind.map(|kind| kind == ConversationKind::Listing),
        after_time,
        after_id.unwrap_or_default(),
        page.row_limit(),
    )
    .fetch_all(pool)
    .await?;
    let ids = page
        .build_page(rows, |row| (row.last_message_at, row.id))
        .map(|row| row.id);
    Ok(Page {
        items: load_conversations(pool, viewer, &ids.items).await?,
        next_cursor: ids.next_cursor,
    })
}

pub async fn load_conversation(
    pool: &PgPool,
    viewer: &CurrentUser,
    id: Uuid,
) -> ApiResult<Conversation> {
    let mut conversations = load_conversations(pool, viewer, &[id]).await?;
    conversations
        .pop()
        .ok_or_else(|| ApiError::not_found("conversation"))
}

/// Returns `None` if the user cannot see the conversation.
pub async fn find_last_sequence(
    pool: &PgPool,
    user_id: Uuid,
    conversation_id: Uuid,
) -> sqlx::Result<Option<i32>> {
    sqlx::query_scalar!(
        r#"SELECT last_sequence AS "last_sequence!" FROM visible_conversations
           WHERE conversation_id = $1 AND user_id = $2"#,
        conversation_id,
        user_id,
    )
    .fetch_optional(pool)
    .await
}

pub async fn count_unread(pool: &PgPool, user_id: Uuid) -> sqlx::Result<UnreadCounts> {
    sqlx::query_as!(
        UnreadCounts,
        r#"SELECT coalesce(sum(unread_count), 0)::bigint AS "message_count!",
                  count(*) AS "conversation_count!"
           FROM visible_conversations
           WHERE user_id = $1 AND incoming_sequence > read_sequence AND is_open"#,
        user_id,
    )
    .fetch_one(pool)
    .await
}

pub async fn load_conversations(
    pool: &PgPool,
    viewer: &CurrentUser,
    ids: &[Uuid],
) -> sqlx::Result<Vec<Conversation>> {
    let rows = load_rows(pool, viewer.id, ids).await?;
    let positions: Vec<_> = rows.iter().map(|row| (row.id, row.last_sequence)).collect();
    let listing_ids: Vec<_> = rows.iter().filter_map(|row| row.listing_id).collect();
    let last_messages: Vec<_> = load_messages(pool, &positions)
        .await?
        .into_iter()
        .map(|message| message.present_to(viewer.id))
        .collect();
    let headers = load_listing_headers(pool, viewer, &listing_ids).await?;
    let conversations = rows
        .into_iter()
        .map(|row| present_conversation(row, &last_messages, &headers));
    Ok(conversations.collect())
}

async fn load_rows(
    pool: &PgPool,
    viewer_id: Uuid,
    ids: &[Uuid],
) -> sqlx::Result<Vec<ConversationRow>> {
    sqlx::query_as!(
        ConversationRow,
        r#"SELECT c.conversation_id AS "id!", status AS "status!: _", listing_id, enquirer_id,
                  match_id, last_sequence AS "last_sequence!", c.read_sequence AS "read_sequence!",
                  unread_count AS "unread_count!", users.id AS other_id, first_name, avatar_key,
                  student_verified, deleted, is_online, last_seen_at,
                  other.delivered_sequence AS other_delivered_sequence,
                  other.read_sequence AS other_read_sequence
           FROM visible_conversations c
           JOIN users ON users.id = c.other_user_id
           JOIN conversation_members other
               ON other.conversation_id = c.conversation_id AND other.user_id = users.id
           LEFT JOIN LATERAL (
               SELECT is_online, last_seen_at FROM presence
               WHERE presence.user_id = users.id AND shares_presence LIMIT 1
           ) AS shared_presence ON true
           WHERE c.user_id = $1 AND c.conversation_id = ANY ($2)
           ORDER BY array_position($2, c.conversation_id)"#,
        viewer_id,
        ids,
    )
    .fetch_all(pool)
    .await
}

fn present_conversation(
    row: ConversationRow,
    last_messages: &[Message],
    headers: &[ListingHeader],
) -> Conversation {
    let (kind, role) = match row.enquirer_id {
        None => (ConversationKind::Roommate, MemberRole::Roommate),
        Some(id) if id == row.other_id => (ConversationKind::Listing, MemberRole::Seeker),
        Some(_) => (ConversationKind::Listing, MemberRole::Lister),
    };
    Conversation {
        id: row.id,
        kind,
        status: row.status,
        other_member: OtherMember {
            user: PublicUser {
                id: row.other_id,
                first_name: row.first_name,
                avatar_key: row.avatar_key,
                student_verified: row.student_verified,
            },
            role,
            is_deleted: row.deleted,
            is_online: row.is_online.unwrap_or(false),
            last_seen_at: row.last_seen_at,
            delivered_sequence: row.other_delivered_sequence,
            read_sequence: row.other_read_sequence,
        },
        listing_id: row.listing_id,
        listing: headers
            .iter()
            .find(|header| Some(header.card.id) == row.listing_id)
            .cloned(),
        match_id: row.match_id,
        last_message: last_messages
            .iter()
            .find(|message| message.conversation_id == row.id)
            .cloned(),
        read_sequence: row.read_sequence,
        unread_count: row.unread_count,
    }
}
