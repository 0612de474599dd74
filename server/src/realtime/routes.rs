use axum::{
    extract::{State, WebSocketUpgrade, ws::rejection::WebSocketUpgradeRejection},
    http::{HeaderMap, header::SEC_WEBSOCKET_PROTOCOL},
    response::Response,
};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    registry::SocketKey,
    socket::{MAX_FRAME_BYTES, serve_socket},
};
use crate::{
    auth::sessions::authenticate_token,
    error::{ApiError, ApiResult, ErrorCode},
    state::AppState,
};

const PROTOCOL: &str = "chat.v1";
/// The default buffers cost 128 KB for each idle socket.
const READ_BUFFER_BYTES: usize = 2048;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(open_socket))
}

/// Opens the WebSocket, with the subprotocols `chat.v1` and `bearer.<token>`.
///
/// The client sends `ClientEvent` frames and receives `ServerEvent` frames.
#[utoipa::path(get, path = "/ws", tag = "chat", responses((status = SWITCHING_PROTOCOLS)))]
async fn open_socket(
    State(state): State<AppState>,
    headers: HeaderMap,
    upgrade: Result<WebSocketUpgrade, WebSocketUpgradeRejection>,
) -> ApiResult<Response> {
    let token = find_bearer_token(&headers).ok_or_else(|| {
        ApiError::new(
            ErrorCode::Unauthenticated,
            "the subprotocol bearer.<token> is required",
        )
    })?;
    let (caller, _) = authenticate_token(&state, token).await?;
    let user = caller.into_active_user()?;
    let key = SocketKey {
        id: Uuid::new_v4(),
        user_id: user.id,
        session_id: user.session_id,
    };
    let response = upgrade
        .map_err(|rejection| ApiError::new(ErrorCode::MalformedRequest, rejection.body_text()))?
        .protocols([PROTOCOL])
        .read_buffer_size(READ_BUFFER_BYTES)
        .write_buffer_size(0)
        .max_frame_size(MAX_FRAME_BYTES)
        .max_message_size(MAX_FRAME_BYTES)
        .on_upgrade(move |socket| {
            let tasks = state.event_bus.socket_tasks.clone();
            tasks.track_future(serve_socket(state, key, socket))
        });
    Ok(response)
}

fn find_bearer_token(headers: &HeaderMap) -> Option<&str> {
    let values = headers.get_all(SEC_WEBSOCKET_PROTOCOL).iter();
    values
        .filter_map(|value| value.to_str().ok())
        .flat_map(|value| value.split(','))
        .find_map(|protocol| protocol.trim().strip_prefix("bearer."))
}
