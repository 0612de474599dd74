//! Uploaded photos and proof documents.

mod access;
mod attachments;
mod images;
mod routes;
mod storage;
mod types;
mod upload;

pub use self::{
    attachments::{
        Attachment, create_expired_error, delete_media, delete_unattached_uploads,
        delete_unused_files, delete_user_media, enqueue_file_removal, replace_attachments,
    },
    routes::create_router,
    storage::MediaStore,
    types::{ImageSize, MediaCategory},
};
