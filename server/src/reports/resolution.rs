//! What a moderator's decision on a case does.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::types::{ReportResolution, Target, TargetType};
use crate::{
    chat,
    error::{ApiError, ApiResult, ErrorCode},
    listings,
    media::{self, Attachment, MediaCategory},
    moderation::{
        addresses,
        decisions::{self, ModerationAction, NewDecision},
        suspensions,
    },
    state::AppState,
};

/// A decision with the reason that the affected user is told.
pub enum Resolution {
    Dismiss { note: Option<String> },
    Remove { reason: String },
    Suspend { reason: String },
}

impl Resolution {
    pub fn new(kind: ReportResolution, reason: Option<String>) -> Option<Self> {
        match kind {
            ReportResolution::Dismiss => Some(Self::Dismiss { note: reason }),
            ReportResolution::Remove => Some(Self::Remove { reason: reason? }),
            ReportResolution::Suspend => Some(Self::Suspend { reason: reason? }),
        }
    }
}

pub struct OpenCase {
    id: Uuid,
    target: Target,
    listing_title: Option<String>,
    pub report_count: i64,
}

pub fn create_outdated_error() -> ApiError {
    ApiError::new(
        ErrorCode::ReportOutdated,
        "case has been resolved or has a new report",
    )
}

/// Answers 404 for a case about the moderator, who must not learn of it, and 409 for a resolved one.
pub async fn lock_open_case(
    connection: &mut PgConnection,
    id: Uuid,
    moderator_id: Uuid,
) -> ApiResult<OpenCase> {
    let case = sqlx::query!(
        r#"SELECT target_type AS "target_type: TargetType", target_id, author_id, resolved_at
           FROM report_cases WHERE id = $1 AND author_id <> $2 FOR NO KEY UPDATE"#,
        id,
        moderator_id,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| ApiError::not_found("case"))?;
    if case.resolved_at.is_some() {
        return Err(create_outdated_error());
    }
    let reports = sqlx::query!(
        r#"SELECT count(*) AS "count!", min(evidence #>> '{listing,title}') AS listing_title
           FROM reports WHERE case_id = $1"#,
        id,
    )
    .fetch_one(connection)
    .await?;
    Ok(OpenCase {
        id,
        target: Target {
            target_type: case.target_type,
            id: case.target_id,
            author_id: case.author_id,
        },
        listing_title: reports.listing_title,
        report_count: reports.count,
    })
}

pub async fn resolve_case(
    connection: &mut PgConnection,
    state: &AppState,
    case: &OpenCase,
    moderator_id: Uuid,
    resolution: &Resolution,
) -> ApiResult<()> {
    let (author_id, now) = (case.target.author_id, state.now());
    // With the lock, a concurrent deletion has stored the case's addresses or finds it resolved.
    sqlx::query!(
        "SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE",
        author_id
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "UPDATE report_cases SET resolved_at = $2 WHERE id = $1",
        case.id,
        now
    )
    .execute(&mut *connection)
    .await?;
    let mut affected_ids = vec![author_id];
    let (action, reason) = match resolution {
        Resolution::Dismiss { note } => (ModerationAction::DismissReport, note.as_ref()),
        Resolution::Remove { reason } => (
            remove_content(connection, case.target, reason, now).await?,
            Some(reason),
        ),
        Resolution::Suspend { reason } => {
            // An author who has deleted the account may have signed up again.
            affected_ids
                .extend(addresses::suspend_case_addresses(connection, state, case.id).await?);
            for &user_id in &affected_ids {
                suspensions::suspend_user(connection, user_id, reason, now).await?;
            }
            (ModerationAction::SuspendAccount, Some(reason))
        }
    };
    addresses::delete_case_addresses(connection, case.id).await?;
    for user_id in affected_ids {
        let decision = NewDecision {
            moderator_id,
            action,
            user_id,
            subject_name: case.listing_title.as_deref(),
            reason: reason.map(String::as_str),
        };
        decisions::log_decision(connection, decision, now).await?;
    }
    Ok(())
}

/// Content that its author has deleted already is no error.
async fn remove_content(
    connection: &mut PgConnection,
    target: Target,
    reason: &str,
    now: DateTime<Utc>,
) -> ApiResult<ModerationAction> {
    match target.target_type {
        TargetType::Listing => {
            listings::remove_listing(connection, target.id, reason, now).await?;
            Ok(ModerationAction::RemoveListing)
        }
        TargetType::User => {
            remove_profile_content(connection, target.id, now).await?;
            Ok(ModerationAction::RemoveProfile)
        }
        TargetType::Message => {
            chat::erase_message(connection, target.id, now).await?;
            Ok(ModerationAction::RemoveMessage)
        }
    }
}

async fn remove_profile_content(
    connection: &mut PgConnection,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    sqlx::query!("UPDATE users SET avatar_key = NULL WHERE id = $1", user_id)
        .execute(&mut *connection)
        .await?;
    sqlx::query!(
        "UPDATE roommate_profiles SET bio = '', photo_keys = '{}' WHERE user_id = $1",
        user_id
    )
    .execute(&mut *connection)
    .await?;
    for (category, field) in [
        (MediaCategory::Avatar, "avatarKey"),
        (MediaCategory::Profile, "photoKeys"),
    ] {
        let attachment = Attachment {
            owner_id: user_id,
            category,
            record_id: user_id,
            field,
        };
        media::replace_attachments(connection, attachment, &[], now).await?;
    }
    Ok(())
}
