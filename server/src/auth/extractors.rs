use axum::{extract::FromRequestParts, http::request::Parts};
use axum_extra::headers::{Authorization, HeaderMapExt, authorization::Bearer};
use sqlx::{Postgres, pool::PoolConnection};
use uuid::Uuid;

use super::sessions::authenticate_token;
use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    locale::Locale,
    state::AppState,
    users::Role,
};

/// The signed-in caller, as the database describes them now. A suspended account gets 403.
#[derive(Clone, Debug)]
pub struct CurrentUser {
    pub id: Uuid,
    pub session_id: Uuid,
    pub roles: Vec<Role>,
    pub university_id: Option<Uuid>,
    pub city_id: Option<Uuid>,
    pub student_verified: bool,
    pub locale: Locale,
}

impl CurrentUser {
    pub fn is_moderator(&self) -> bool {
        self.roles.contains(&Role::Moderator)
    }
}

impl FromRequestParts<AppState> for CurrentUser {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        PossiblySuspended::from_request_parts(parts, state)
            .await?
            .into_active_user()
    }
}

/// The signed-in caller of one of the few routes that a suspended account may use.
pub struct PossiblySuspended {
    pub user: CurrentUser,
    pub is_suspended: bool,
}

impl PossiblySuspended {
    pub fn into_active_user(self) -> ApiResult<CurrentUser> {
        if self.is_suspended {
            return Err(ApiError::new(
                ErrorCode::AccountSuspended,
                "account is suspended",
            ));
        }
        Ok(self.user)
    }
}

impl FromRequestParts<AppState> for PossiblySuspended {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        Ok(authenticate_request(parts, state).await?.0)
    }
}

/// A `CurrentUser`, with the connection that authenticated them. The pool tests each connection
/// that returns to it, so a route that keeps this one saves a round trip. Such a route must not
/// also use `state.pool`, which concurrent requests could then exhaust.
pub struct ConnectedUser(pub CurrentUser, pub PoolConnection<Postgres>);

impl FromRequestParts<AppState> for ConnectedUser {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let (caller, connection) = authenticate_request(parts, state).await?;
        Ok(Self(caller.into_active_user()?, connection))
    }
}

async fn authenticate_request(
    parts: &Parts,
    state: &AppState,
) -> ApiResult<(PossiblySuspended, PoolConnection<Postgres>)> {
    let Some(header) = parts.headers.typed_get::<Authorization<Bearer>>() else {
        let message = "Authorization header with a bearer token is required";
        return Err(ApiError::new(ErrorCode::Unauthenticated, message));
    };
    authenticate_token(state, header.token()).await
}

/// A signed-in caller with the moderator role. Any other account gets 403.
pub struct Moderator(pub CurrentUser);

impl FromRequestParts<AppState> for Moderator {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let user = CurrentUser::from_request_parts(parts, state).await?;
        if !user.is_moderator() {
            return Err(ApiError::new(
                ErrorCode::Forbidden,
                "moderator role is required",
            ));
        }
        Ok(Self(user))
    }
}
