//! The log of every moderator decision, and the mail that tells the affected user about one.

use axum::extract::State;
use chrono::{DateTime, Utc};
use rust_i18n::t;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    auth::Moderator,
    error::ApiResult,
    http::{Json, Query},
    jobs::{Job, enqueue_job},
    locale::Locale,
    pagination::{Page, PageQuery},
    state::AppState,
};

pub const MAX_REASON_LENGTH: usize = 500;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(list_decisions))
}

#[derive(Clone, Copy, Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "moderation_action", rename_all = "snake_case")]
pub enum ModerationAction {
    ApproveListing,
    RejectListing,
    ApproveStudent,
    RejectStudent,
    DismissReport,
    RemoveListing,
    RemoveProfile,
    RemoveMessage,
    SuspendAccount,
    LiftSuspension,
    AddUniversity,
    DeclineUniversity,
}

impl ModerationAction {
    /// A verification has notifications of its own, and a dismissal affects nobody.
    fn get_mail_translation_prefix(self) -> Option<&'static str> {
        match self {
            Self::ApproveListing
            | Self::RejectListing
            | Self::ApproveStudent
            | Self::RejectStudent
            | Self::DismissReport => None,
            Self::RemoveListing => Some("decisions.remove_listing"),
            Self::RemoveProfile => Some("decisions.remove_profile"),
            Self::RemoveMessage => Some("decisions.remove_message"),
            Self::SuspendAccount => Some("decisions.suspend_account"),
            Self::LiftSuspension => Some("decisions.lift_suspension"),
            Self::AddUniversity => Some("decisions.add_university"),
            Self::DeclineUniversity => Some("decisions.decline_university"),
        }
    }
}

pub struct NewDecision<'a> {
    pub moderator_id: Uuid,
    pub action: ModerationAction,
    /// The affected user.
    pub user_id: Uuid,
    pub subject_name: Option<&'a str>,
    pub reason: Option<&'a str>,
}

/// Call it in the transaction of the decision. No text is stored about a deleted user.
pub async fn log_decision(
    connection: &mut PgConnection,
    decision: NewDecision<'_>,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let decision_id = Uuid::now_v7();
    sqlx::query!(
        "INSERT INTO moderation_decisions
             (id, moderator_id, action, user_id, subject_name, reason, decided_at)
         SELECT $1, $2, $3, id, CASE WHEN NOT deleted THEN $5 END, CASE WHEN NOT deleted THEN $6 END, $7
         FROM users WHERE id = $4",
        decision_id,
        decision.moderator_id,
        decision.action as _,
        decision.user_id,
        decision.subject_name,
        decision.reason,
        now,
    )
    .execute(&mut *connection)
    .await?;
    if decision.action.get_mail_translation_prefix().is_some() {
        enqueue_job(connection, &Job::SendDecisionMail { decision_id }, now).await?;
    }
    Ok(())
}

/// Notification settings do not apply: a user is always told why their content or account is gone.
pub async fn send_decision_mail(state: &AppState, decision_id: Uuid) -> anyhow::Result<()> {
    let row = sqlx::query!(
        r#"SELECT action AS "action: ModerationAction", subject_name, reason, email AS "email!",
                  locale AS "locale: Locale"
           FROM moderation_decisions d JOIN users ON users.id = user_id
           WHERE d.id = $1 AND NOT deleted"#,
        decision_id,
    )
    .fetch_optional(&state.pool)
    .await?;
    let Some(row) = row else { return Ok(()) };
    let Some(prefix) = row.action.get_mail_translation_prefix() else {
        return Ok(());
    };
    let locale = row.locale.as_str();
    let subject = t!(format!("{prefix}.subject"), locale = locale);
    let body = t!(
        format!("{prefix}.body"),
        locale = locale,
        name = row.subject_name.unwrap_or_default(),
        reason = row.reason.unwrap_or_default()
    );
    let footer = t!(
        "decisions.footer",
        locale = locale,
        email = state.config.support_email
    );
    state
        .mailer
        .send_mail(&row.email, &subject, &format!("{body}\n\n{footer}\n"))
        .await
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct LoggedDecision {
    id: Uuid,
    action: ModerationAction,
    /// Null for a deleted account.
    #[schema(required)]
    moderator_name: Option<String>,
    /// The affected user. Null for a deleted account.
    #[schema(required)]
    user_name: Option<String>,
    /// The title of the listing or the name of the university.
    #[schema(required)]
    subject_name: Option<String>,
    #[schema(required)]
    reason: Option<String>,
    decided_at: DateTime<Utc>,
}

/// Lists the decisions of all moderators, latest first, without those about the caller.
#[utoipa::path(get, path = "/moderation/decisions", tag = "moderation", params(PageQuery), responses((status = OK, body = Page<LoggedDecision>)))]
async fn list_decisions(
    State(state): State<AppState>,
    Moderator(moderator): Moderator,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<LoggedDecision>>> {
    let page = page.parse::<(DateTime<Utc>, Uuid)>()?;
    let (after_decided_at, after_id) = page.after.unzip();
    let rows = sqlx::query_as!(
        LoggedDecision,
        r#"SELECT d.id, action AS "action: _", moderator.first_name AS moderator_name,
                  affected.first_name AS user_name, subject_name, reason, decided_at
           FROM moderation_decisions d
           JOIN users moderator ON moderator.id = moderator_id
           JOIN users affected ON affected.id = user_id
           WHERE user_id <> $1 AND (decided_at, d.id) < (coalesce($2::timestamptz, 'infinity'), $3)
           ORDER BY decided_at DESC, d.id DESC LIMIT $4"#,
        moderator.id,
        after_decided_at,
        after_id.unwrap_or_default(),
        page.row_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(page.build_page(rows, |row| (row.decided_at, row.id))))
}
