//! Student verification: by a code mailed to a university address, or by an admission letter.

mod documents;
mod emails;
mod routes;
mod status;

pub use self::{
    documents::{
        StudentReview, decide_student_document, delete_expired_documents, load_student_reviews,
    },
    emails::is_student_domain,
    routes::create_router,
    status::clear_verification,
};
