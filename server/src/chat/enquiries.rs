//! A listing's open conversations, for its owner. The view `enquiries` has the rules.

use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::{PgConnection, PgPool};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    MessageEvent, NewEventMessage, conversations::load_conversations, store_event_message,
    types::Conversation,
};
use crate::{
    auth::CurrentUser,
    error::{ApiError, ApiResult},
    http::{Json, Path, Query},
    pagination::{Page, PageQuery, PageRequest},
    state::AppState,
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(list_enquiries))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Enquiry {
    #[serde(flatten)]
    conversation: Conversation,
    /// Whether the lister has written in the conversation.
    is_answered: bool,
    /// The start of the upcoming booked viewing.
    #[schema(required)]
    viewing_starts_at: Option<DateTime<Utc>>,
}

struct EnquiryRow {
    id: Uuid,
    is_unanswered: bool,
    last_message_at: DateTime<Utc>,
    viewing_starts_at: Option<DateTime<Utc>>,
}

/// Lists the enquiries about the caller's listing: unanswered ones first, then the latest first.
#[utoipa::path(get, path = "/listings/{id}/enquiries", tag = "chat", params(("id" = Uuid, Path), PageQuery), responses((status = OK, body = Page<Enquiry>)))]
async fn list_enquiries(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(listing_id): Path<Uuid>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Enquiry>>> {
    ensure_listing_owner(&state.pool, user.id, listing_id).await?;
    let rows = list_rows(&state.pool, listing_id, &page.parse()?, state.now()).await?;
    let ids: Vec<Uuid> = rows.items.iter().map(|row| row.id).collect();
    let conversations = load_conversations(&state.pool, &user, &ids).await?;
    let enquiries = conversations.into_iter().filter_map(|conversation| {
        let row = rows.items.iter().find(|row| row.id == conversation.id)?;
        Some(Enquiry {
            conversation,
            is_answered: !row.is_unanswered,
            viewing_starts_at: row.viewing_starts_at,
        })
    });
    let enquiries = enquiries.collect();
    Ok(Json(rows.replace_items(enquiries)))
}

async fn ensure_listing_owner(pool: &PgPool, user_id: Uuid, listing_id: Uuid) -> ApiResult<Uuid> {
    sqlx::query_scalar!(
        "SELECT id FROM listings WHERE id = $1 AND owner_id = $2",
        listing_id,
        user_id,
    )
    .fetch_optional(pool)
    .await?
    .ok_or_else(|| ApiError::not_found("listing"))
}

async fn list_rows(
    pool: &PgPool,
    listing_id: Uuid,
    page: &PageRequest<(bool, DateTime<Utc>, Uuid)>,
    now: DateTime<Utc>,
) -> sqlx::Result<Page<EnquiryRow>> {
    let rows = sqlx::query_as!(
        EnquiryRow,
        r#"SELECT conversation_id AS "id!", NOT is_answered AS "is_unanswered!",
                  last_message_at AS "last_message_at!",
                  (
                      SELECT min(starts_at) FROM viewings v
                      WHERE v.conversation_id = e.conversation_id AND status = 'booked' AND starts_at > $6
                  ) AS viewing_starts_at
           FROM enquiries e
           WHERE listing_id = $1
             AND ($2::boolean IS NULL OR (NOT is_answered, last_message_at, conversation_id) < ($2, $3, $4))
           ORDER BY is_answered, last_message_at DESC, conversation_id DESC LIMIT $5"#,
        listing_id,
        page.after.map(|key| key.0),
        page.after.map(|key| key.1),
        page.after.map(|key| key.2),
        page.row_limit(),
        now,
    )
    .fetch_all(pool)
    .await?;
    Ok(page.build_page(rows, |row| (row.is_unanswered, row.last_message_at, row.id)))
}

/// Tells every open enquirer that the listing is rented.
pub async fn announce_rented_listing(
    connection: &mut PgConnection,
    owner_id: Uuid,
    listing_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let conversation_ids = sqlx::query_scalar!(
        r#"SELECT conversation_id AS "id!" FROM enquiries WHERE listing_id = $1 ORDER BY 1"#,
        listing_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    for conversation_id in conversation_ids {
        let message = NewEventMessage {
            conversation_id,
            sender_id: owner_id,
            event: MessageEvent::ListingRented,
            viewing_id: None,
        };
        store_event_message(connection, message, now).await?;
    }
    Ok(())
}
