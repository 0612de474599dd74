//! The moderators' queue.

mod student_routes;
mod verification_routes;
pub mod verifications;

pub use self::verification_routes::create_router;
