use axum::extract::State;
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    Message, conversations, enquiries, lifecycle, messages,
    types::{Conversation, ConversationKind, OpenConversationRequest, UnreadCounts},
};
use crate::{
    auth::CurrentUser,
    error::{ApiError, ApiResult},
    http::{Json, Path, Query},
    pagination::{Page, PageQuery},
    state::AppState,
    validation::{FieldError, FieldErrorCode},
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(open_conversation, list_conversations))
        .routes(routes!(get_unread_counts))
        .routes(routes!(get_conversation))
        .routes(routes!(list_messages))
        .merge(enquiries::create_router())
}

/// Returns the caller's conversation about a listing or with a match.
///
/// One about an active listing is created if it is missing. The lister sees it from its first
/// message.
#[utoipa::path(post, path = "/conversations", tag = "chat", request_body = OpenConversationRequest, responses((status = OK, body = Conversation)))]
async fn open_conversation(
    State(state): State<AppState>,
    user: CurrentUser,
    Json(request): Json<OpenConversationRequest>,
) -> ApiResult<Json<Conversation>> {
    let id = match (request.listing_id, request.match_id) {
        (Some(listing_id), None) => {
            lifecycle::open_listing_conversation(&state, user.id, listing_id).await?
        }
        (None, Some(match_id)) => lifecycle::find_match_conversation(&state.pool, match_id).await?,
        _ => {
            let error =
                FieldError::new(FieldErrorCode::Required, "or matchId is required, not both");
            return Err(error.into_api_error("listingId"));
        }
    };
    Ok(Json(
        conversations::load_conversation(&state.pool, &user, id).await?,
    ))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct ConversationFilter {
    kind: Option<ConversationKind>,
}

/// Lists the caller's conversations that have a message, latest first.
#[utoipa::path(get, path = "/conversations", tag = "chat", params(ConversationFilter, PageQuery), responses((status = OK, body = Page<Conversation>)))]
async fn list_conversations(
    State(state): State<AppState>,
    user: CurrentUser,
    Query(filter): Query<ConversationFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Conversation>>> {
    let page = page.parse()?;
    Ok(Json(
        conversations::list_conversations(&state.pool, &user, filter.kind, &page).await?,
    ))
}

/// Counts what the caller has not read, over all conversations.
#[utoipa::path(get, path = "/conversations/unread", tag = "chat", responses((status = OK, body = UnreadCounts)))]
async fn get_unread_counts(
    State(state): State<AppState>,
    user: CurrentUser,
) -> ApiResult<Json<UnreadCounts>> {
    Ok(Json(
        conversations::count_unread(&state.pool, user.id).await?,
    ))
}

/// Returns one of the caller's conversations.
#[utoipa::path(get, path = "/conversations/{id}", tag = "chat", params(("id" = Uuid, Path)), responses((status = OK, body = Conversation)))]
async fn get_conversation(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Conversation>> {
    Ok(Json(
        conversations::load_conversation(&state.pool, &user, id).await?,
    ))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct HistoryQuery {
    /// Lists the messages that follow this sequence number, oldest first. Repeat it with `cursor`.
    after: Option<i32>,
}

/// Lists a conversation's messages, newest first unless `after` is set.
#[utoipa::path(get, path = "/conversations/{id}/messages", tag = "chat", params(("id" = Uuid, Path), HistoryQuery, PageQuery), responses((status = OK, body = Page<Message>)))]
async fn list_messages(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
    Query(query): Query<HistoryQuery>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Message>>> {
    let page = page.parse()?;
    let last_sequence = conversations::find_last_sequence(&state.pool, user.id, id)
        .await?
        .ok_or_else(|| ApiError::not_found("conversation"))?;
    let messages =
        messages::list_messages(&state.pool, id, last_sequence, query.after, &page).await?;
    Ok(Json(messages.map(|message| message.present_to(user.id))))
}
