//! Posts notifications to the operator's gateway at `PUSH_GATEWAY_URL`.

use std::time::Duration;

use anyhow::{Context, bail};
use futures_util::future::join_all;
use reqwest::StatusCode;
use serde::Serialize;
use url::Url;
use uuid::Uuid;

use super::{
    Notification,
    content::{Channel, compose_content},
};
use crate::state::AppState;

const REQUEST_TIMEOUT: Duration = Duration::from_secs(10);
/// Keeps a push well under the 4 KB that the platforms accept.
const MAX_BODY_LENGTH: usize = 200;

#[derive(Serialize)]
struct PushRequest<'a> {
    id: Uuid,
    token: &'a str,
    title: &'a str,
    body: &'a str,
    data: Notification,
}

/// Posts once for each of the user's devices. The tokens are read now, so that a session that has
/// ended since the job was enqueued gets nothing.
pub async fn send_push(
    state: &AppState,
    push_id: Uuid,
    user_id: Uuid,
    notification: Notification,
) -> anyhow::Result<()> {
    let Some(gateway_url) = &state.config.push_gateway_url else {
        return Ok(());
    };
    let Some(content) = compose_content(&state.pool, user_id, notification, Channel::Push).await?
    else {
        return Ok(());
    };
    let tokens = sqlx::query_scalar!(
        "SELECT token FROM push_tokens JOIN sessions ON sessions.id = session_id
         WHERE user_id = $1 AND expires_at > $2",
        user_id,
        state.now(),
    )
    .fetch_all(&state.pool)
    .await?;
    let body = truncate_body(&content.body);
    let posts = tokens.iter().map(|token| {
        let request = PushRequest {
            id: push_id,
            token,
            title: &content.title,
            body: &body,
            data: notification,
        };
        post_request(state, gateway_url, request)
    });
    join_all(posts).await.into_iter().collect()
}

/// Returns an error when a retry can succeed.
async fn post_request(state: &AppState, url: &Url, request: PushRequest<'_>) -> anyhow::Result<()> {
    let post = state
        .http_client
        .post(url.clone())
        .timeout(REQUEST_TIMEOUT)
        .json(&request);
    // The URL may hold a password.
    let response = post.send().await.map_err(reqwest::Error::without_url);
    match response.context("cannot reach PUSH_GATEWAY_URL")?.status() {
        status if status.is_success() => {}
        StatusCode::GONE => {
            sqlx::query!("DELETE FROM push_tokens WHERE token = $1", request.token)
                .execute(&state.pool)
                .await?;
        }
        status @ (StatusCode::BAD_REQUEST | StatusCode::UNPROCESSABLE_ENTITY) => {
            tracing::warn!(%status, "push gateway refused a notification permanently");
        }
        status => bail!("push gateway answered {status}"),
    }
    Ok(())
}

fn truncate_body(body: &str) -> String {
    match body.char_indices().nth(MAX_BODY_LENGTH) {
        Some((index, _)) => format!("{}…", &body[..index]),
        None => body.to_owned(),
    }
}
