use axum::extract::State;
use sqlx::PgConnection;
use utoipa_axum::{router::OpenApiRouter, routes};

use super::{Role, User, queries, types::UserPatch};
use crate::{
    auth::{CurrentUser, PossiblySuspended},
    error::ApiResult,
    http::Json,
    media::{self, Attachment, MediaCategory},
    state::AppState,
    students,
    universities::{find_city_by_id, find_university_by_id},
    validation::{FieldError, FieldErrorCode, FieldErrors, validate_single_line},
};

const MAX_DISPLAY_NAME_LENGTH: usize = 60;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_current_user, update_current_user))
}

/// Returns the caller's account, also while it is suspended.
#[utoipa::path(get, path = "/me", tag = "accounts", responses((status = OK, body = User)))]
async fn get_current_user(
    State(state): State<AppState>,
    PossiblySuspended { user, .. }: PossiblySuspended,
) -> ApiResult<Json<User>> {
    let mut connection = state.pool.acquire().await?;
    Ok(Json(queries::load_user(&mut connection, user.id).await?))
}

/// Changes the caller's account.
#[utoipa::path(patch, path = "/me", tag = "accounts", request_body = UserPatch, responses((status = OK, body = User)))]
async fn update_current_user(
    State(state): State<AppState>,
    user: CurrentUser,
    Json(patch): Json<UserPatch>,
) -> ApiResult<Json<User>> {
    let mut transaction = state.pool.begin().await?;
    let patch = validate_patch(&mut transaction, &user, patch).await?;
    queries::update_user(&mut *transaction, user.id, &patch).await?;
    if patch
        .university_id
        .is_some_and(|id| id != user.university_id)
    {
        students::clear_verification(&mut transaction, user.id, state.now()).await?;
    }
    if let Some(avatar_key) = patch.avatar_key {
        let avatar = Attachment {
            owner_id: user.id,
            category: MediaCategory::Avatar,
            record_id: user.id,
            field: "avatarKey",
        };
        media::replace_attachments(&mut transaction, avatar, avatar_key.as_slice(), state.now())
            .await?;
    }
    let updated_user = queries::load_user(&mut transaction, user.id).await?;
    transaction.commit().await?;
    Ok(Json(updated_user))
}

async fn validate_patch(
    connection: &mut PgConnection,
    user: &CurrentUser,
    mut patch: UserPatch,
) -> ApiResult<UserPatch> {
    let mut errors = FieldErrors::default();
    patch.display_name = patch.display_name.and_then(|name| {
        errors.check_field(
            "displayName",
            validate_single_line(&name, MAX_DISPLAY_NAME_LENGTH),
        )
    });
    if let Some(roles) = &patch.roles {
        errors.check_field("roles", validate_roles(roles, user));
    }
    if let Some(id) = patch.university_id.flatten()
        && find_university_by_id(&mut *connection, id).await?.is_none()
    {
        errors.add_field("universityId", FieldError::not_found());
    }
    if let Some(id) = patch.city_id.flatten()
        && find_city_by_id(connection, id).await?.is_none()
    {
        errors.add_field("cityId", FieldError::not_found());
    }
    errors.into_result()?;
    Ok(patch)
}

fn validate_roles(roles: &[Role], user: &CurrentUser) -> Result<(), FieldError> {
    if roles.contains(&Role::Moderator) && !user.is_moderator() {
        return Err(FieldError::new(
            FieldErrorCode::Invalid,
            "must not include moderator",
        ));
    }
    if roles.iter().all(|&role| role == Role::Moderator) {
        return Err(FieldError::new(
            FieldErrorCode::Required,
            "must include seeker or lister",
        ));
    }
    Ok(())
}
