use rust_i18n::t;
use uuid::Uuid;

use super::{
    Notification,
    content::{Channel, compose_content},
};
use crate::state::AppState;

pub async fn send_notification_mail(
    state: &AppState,
    user_id: Uuid,
    notification: Notification,
) -> anyhow::Result<()> {
    let Some(content) = compose_content(&state.pool, user_id, notification, Channel::Mail).await?
    else {
        return Ok(());
    };
    let footer = t!(
        "notifications.mail_footer",
        locale = content.locale.as_str()
    );
    let body = format!("{}\n\n{footer}\n", content.body);
    state
        .mailer
        .send_mail(&content.email, &content.title, &body)
        .await
}
