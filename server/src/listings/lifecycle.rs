//! The status transitions and the re-review rule. `ListingState::apply_event` owns both.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::error::{ApiError, ApiResult, ErrorCode};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "listing_status", rename_all = "lowercase")]
pub enum ListingStatus {
    Draft,
    Pending,
    Active,
    Paused,
    Rented,
    Rejected,
}

/// How much of the current content a moderator has approved.
#[derive(Clone, Copy, Debug, PartialEq, Eq, sqlx::Type)]
#[sqlx(type_name = "listing_approval", rename_all = "lowercase")]
pub enum Approval {
    /// Seekers must not see the content.
    Missing,
    /// The text or the amounts have changed since. Seekers see the content without the badge.
    Outdated,
    Current,
}

/// What an edit does to an approved listing. `while_listed`: it stays in search and loses the badge
/// until it is reviewed. `before_listing`: it leaves search until it is reviewed.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ReviewRequirement {
    None,
    WhileListed,
    BeforeListing,
}

/// A status change that the lister can ask for. Each has a route of the same name.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "kebab-case")]
pub enum ListingAction {
    Publish,
    Pause,
    Resume,
    MarkRented,
}

#[derive(Clone, Copy, Debug)]
pub enum ListingEvent {
    Action(ListingAction),
    Edit(ReviewRequirement),
    Approve,
    Reject,
    /// A moderator upholds a report.
    Remove,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct ListingState {
    pub status: ListingStatus,
    pub approval: Approval,
}

impl ListingState {
    /// Returns the state after `event`, or 409 if this state does not allow it.
    pub fn apply_event(self, event: ListingEvent) -> ApiResult<Self> {
        use ListingAction::{MarkRented, Pause, Publish, Resume};
        use ListingEvent::{Action, Approve, Edit, Reject, Remove};
        use ListingStatus::{Active, Draft, Paused, Pending, Rejected, Rented};

        let approval = match (event, self.approval) {
            (Approve, _) => Approval::Current,
            (Reject | Remove | Edit(ReviewRequirement::BeforeListing), _) => Approval::Missing,
            (Edit(ReviewRequirement::WhileListed), Approval::Current) => Approval::Outdated,
            (_, unchanged) => unchanged,
        };
        // A listing that its owner wants in search is active only if it has an approval.
        let published = if approval == Approval::Missing {
            Pending
        } else {
            Active
        };
        let status = match (event, self.status) {
            (Action(Publish), Draft | Rejected | Rented) => published,
            (Action(Resume), Paused) => published,
            (Action(Pause), Active) => Paused,
            (Action(MarkRented), Active | Paused) => Rented,
            (Edit(_) | Approve, Pending | Active) => published,
            (Edit(_), unchanged) => unchanged,
            (Approve, Paused) => Paused,
            (Reject, Pending | Active | Paused) => Rejected,
            (Remove, Pending | Active | Paused | Rented | Rejected) => Rejected,
            (_, status) => {
                let message =
                    format!("{event:?} is not allowed for a listing in status {status:?}");
                return Err(ApiError::new(ErrorCode::InvalidStatusTransition, message));
            }
        };
        Ok(Self { status, approval })
    }

    pub fn list_allowed_actions(self) -> Vec<ListingAction> {
        use ListingAction::{MarkRented, Pause, Publish, Resume};

        [Publish, Pause, Resume, MarkRented]
            .into_iter()
            .filter(|&action| self.apply_event(ListingEvent::Action(action)).is_ok())
            .collect()
    }

    pub fn is_verified(self) -> bool {
        self.approval == Approval::Current
    }
}
