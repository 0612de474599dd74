use chrono::{DateTime, TimeDelta, Utc};
use serde::Serialize;
use sqlx::{PgConnection, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{RoommateProfile, load_profiles};
use crate::{
    chat,
    notifications::{Notification, enqueue_push},
    pagination::{Page, PageRequest},
    realtime::{ServerEvent, publish_event},
    shortlists,
    users::PublicUser,
};

/// How long either user can still find an ended match, to report the other.
pub const ENDED_MATCH_RETENTION: TimeDelta = TimeDelta::days(30);

type MatchPageRequest = PageRequest<(DateTime<Utc>, Uuid)>;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Match {
    id: Uuid,
    conversation_id: Uuid,
    created_at: DateTime<Utc>,
    /// Whether the caller has been shown the match sheet.
    is_seen: bool,
    user: PublicUser,
    /// Null while the caller is not a verified student.
    #[schema(required)]
    profile: Option<RoommateProfile>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EndedMatch {
    id: Uuid,
    ended_at: DateTime<Utc>,
    user: PublicUser,
}

/// Opens the conversation and tells both users. The swiper is in the app, and gets no push.
pub(super) async fn create_match(
    connection: &mut PgConnection,
    swiper_id: Uuid,
    other_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<Uuid> {
    let (match_id, user_ids) = (Uuid::now_v7(), [swiper_id, other_id]);
    sqlx::query!(
        "INSERT INTO matches (id, first_user_id, second_user_id, created_at) VALUES ($1, $2, $3, $4)",
        match_id,
        swiper_id.min(other_id),
        swiper_id.max(other_id),
        now,
    )
    .execute(&mut *connection)
    .await?;
    let conversation_id =
        chat::create_match_conversation(connection, match_id, user_ids, now).await?;
    let event = ServerEvent::MatchNew {
        match_id,
        conversation_id,
    };
    publish_event(&mut *connection, &user_ids, &event).await?;
    enqueue_push(
        connection,
        other_id,
        Notification::Match { conversation_id },
        now,
    )
    .await?;
    Ok(match_id)
}

/// Ends the match for good and closes its conversation. The swipes stay, which keeps the two users
/// out of each other's deck.
pub async fn end_match(
    connection: &mut PgConnection,
    match_id: Uuid,
    hides_conversation: bool,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let conversation_id = sqlx::query_scalar!(
        "UPDATE matches SET ended_at = coalesce(ended_at, $2) FROM conversations
         WHERE matches.id = $1 AND match_id = $1 RETURNING conversations.id",
        match_id,
        now,
    )
    .fetch_one(&mut *connection)
    .await?;
    shortlists::delete_shortlist(connection, match_id).await?;
    chat::close_conversation(connection, conversation_id, hides_conversation).await
}

/// Ends the user's match with `other_user_id`, or all their matches. The conversations stay readable.
pub async fn end_user_matches(
    connection: &mut PgConnection,
    user_id: Uuid,
    other_user_id: Option<Uuid>,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let match_ids = sqlx::query_scalar!(
        r#"SELECT id AS "id!" FROM user_matches
           WHERE user_id = $1 AND ($2::uuid IS NULL OR other_user_id = $2) AND ended_at IS NULL
           ORDER BY id"#,
        user_id,
        other_user_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    for match_id in match_ids {
        end_match(connection, match_id, false, now).await?;
    }
    Ok(())
}

/// Lists the viewer's active matches, newest first.
pub(super) async fn list_matches(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    is_unseen_only: bool,
    page: &MatchPageRequest,
) -> sqlx::Result<Page<Match>> {
    let (after_created_at, after_id) = page.after.unzip();
    let rows = sqlx::query!(
        r#"SELECT id AS "id!", created_at AS "created_at!" FROM list_active_matches($1)
           WHERE NOT ($2 AND is_seen)
             AND (created_at, id) < (coalesce($3::timestamptz, 'infinity'), $4)
           ORDER BY created_at DESC, id DESC LIMIT $5"#,
        viewer_id,
        is_unseen_only,
        after_created_at,
        after_id.unwrap_or_default(),
        page.row_limit(),
    )
    .fetch_all(&mut *connection)
    .await?;
    let ids = page
        .build_page(rows, |row| (row.created_at, row.id))
        .map(|row| row.id);
    let matches = load_matches(connection, viewer_id, &ids.items).await?;
    Ok(ids.replace_items(matches))
}

/// Returns the viewer's active matches among `match_ids`, in that order.
pub(super) async fn load_matches(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    match_ids: &[Uuid],
) -> sqlx::Result<Vec<Match>> {
    let rows = sqlx::query!(
        r#"SELECT matches.id AS "id!", conversations.id AS conversation_id,
                  matches.created_at AS "created_at!", is_seen AS "is_seen!",
                  users.id AS user_id, first_name, avatar_key, student_verified
           FROM list_active_matches($1) matches
           JOIN conversations ON match_id = matches.id
           JOIN users ON users.id = other_user_id
           WHERE matches.id = ANY ($2) ORDER BY array_position($2, matches.id)"#,
        viewer_id,
        match_ids,
    )
    .fetch_all(&mut *connection)
    .await?;
    let user_ids: Vec<Uuid> = rows.iter().map(|row| row.user_id).collect();
    let profiles = load_profiles(connection, viewer_id, &user_ids).await?;
    let mut profiles = profiles.into_iter().peekable();
    let matches = rows.into_iter().map(|row| Match {
        id: row.id,
        conversation_id: row.conversation_id,
        created_at: row.created_at,
        is_seen: row.is_seen,
        profile: profiles.next_if(|profile| profile.user.id == row.user_id),
        user: PublicUser {
            id: row.user_id,
            first_name: row.first_name,
            avatar_key: row.avatar_key,
            student_verified: row.student_verified,
        },
    });
    Ok(matches.collect())
}

/// Lists the matches that ended in the last 30 days, latest first.
pub(super) async fn list_ended_matches(
    pool: &PgPool,
    viewer_id: Uuid,
    page: &MatchPageRequest,
    now: DateTime<Utc>,
) -> sqlx::Result<Page<EndedMatch>> {
    let (after_ended_at, after_id) = page.after.unzip();
    let rows = sqlx::query!(
        r#"SELECT matches.id AS "id!", ended_at AS "ended_at!",
                  users.id AS user_id, first_name, avatar_key, student_verified
           FROM user_matches matches JOIN users ON users.id = other_user_id
           WHERE user_id = $1 AND ended_at > $2 AND NOT deleted
             AND (ended_at, matches.id) < (coalesce($3::timestamptz, 'infinity'), $4)
           ORDER BY ended_at DESC, matches.id DESC LIMIT $5"#,
        viewer_id,
        now - ENDED_MATCH_RETENTION,
        after_ended_at,
        after_id.unwrap_or_default(),
        page.row_limit(),
    )
    .fetch_all(pool)
    .await?;
    let rows = page.build_page(rows, |row| (row.ended_at, row.id));
    Ok(rows.map(|row| EndedMatch {
        id: row.id,
        ended_at: row.ended_at,
        user: PublicUser {
            id: row.user_id,
            first_name: row.first_name,
            avatar_key: row.avatar_key,
            student_verified: row.student_verified,
        },
    }))
}

pub(super) async fn count_matches(pool: &PgPool, viewer_id: Uuid) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM list_active_matches($1)"#,
        viewer_id
    )
    .fetch_one(pool)
    .await
}

/// True also for an ended match.
pub(super) async fn is_match_member(
    connection: &mut PgConnection,
    user_id: Uuid,
    match_id: Uuid,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM user_matches WHERE id = $1 AND user_id = $2) AS "exists!""#,
        match_id,
        user_id,
    )
    .fetch_one(connection)
    .await
}

/// Returns false if the user is not a member of the match.
pub(super) async fn mark_seen(pool: &PgPool, user_id: Uuid, match_id: Uuid) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "UPDATE matches SET is_seen_by_first = is_seen_by_first OR first_user_id = $2,
                            is_seen_by_second = is_seen_by_second OR second_user_id = $2
         WHERE id = $1 AND $2 IN (first_user_id, second_user_id)",
        match_id,
        user_id,
    )
    .execute(pool)
    .await?;
    Ok(result.rows_affected() == 1)
}
