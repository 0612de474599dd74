//! The caller's own account, and what other users see of it.

mod queries;
mod roles;
mod routes;
mod types;

pub use self::{
    queries::{find_or_create_user, find_public_users_by_ids, load_user},
    roles::{Role, add_role, grant_moderator_role, revoke_moderator_role},
    routes::create_router,
    types::{PublicUser, User},
};
