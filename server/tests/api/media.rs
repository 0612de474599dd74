use axum_test::multipart::{MultipartForm, Part};
use chrono::TimeDelta;
use rstest::rstest;
use semestead_server::{
    error::ApiResult,
    media::{Attachment, MediaCategory, replace_attachments},
    users::grant_moderator_role,
};
use serde_json::json;
use uuid::Uuid;

use crate::support::{
    ResponseExt, TestApp, TestUser, create_jpeg, spawn_test_app, spawn_test_app_with,
};

const MEGABYTE: usize = 1024 * 1024;

fn create_pdf(byte_count: usize) -> Vec<u8> {
    let mut file = b"%PDF-1.7\n".to_vec();
    file.resize(byte_count, b' ');
    file
}

/// Attaches `keys` to a record that has the owner's id.
async fn attach_media(
    app: &TestApp,
    owner: &TestUser,
    category: MediaCategory,
    keys: &[Uuid],
) -> ApiResult<()> {
    let attachment = Attachment {
        owner_id: owner.id,
        category,
        record_id: owner.id,
        field: "keys",
    };
    let mut connection = app.pool.acquire().await.unwrap();
    replace_attachments(&mut connection, attachment, keys, app.state.now()).await
}

async fn create_attached_proof(app: &TestApp, owner: &TestUser) -> Uuid {
    let upload = owner
        .upload_file("proof", create_pdf(100))
        .await
        .expect_json();
    let key = upload["key"].as_str().unwrap().parse().unwrap();
    attach_media(app, owner, MediaCategory::Proof, &[key])
        .await
        .unwrap();
    key
}

#[track_caller]
fn assert_upload_expired(result: ApiResult<()>) {
    assert_eq!(
        json!(result.unwrap_err())["fields"]["keys"]["code"],
        "upload_expired"
    );
}

#[rstest]
#[case::photo("listing", 5 * MEGABYTE + 1)]
#[case::proof("proof", 10 * MEGABYTE + 1)]
#[tokio::test]
async fn oversized_file_is_refused(#[case] category: &str, #[case] byte_count: usize) {
    let app = spawn_test_app().await;

    let response = app
        .create_user()
        .await
        .upload_file(category, create_pdf(byte_count))
        .await;

    response.assert_error(413, "payload_too_large");
}

#[tokio::test]
async fn proof_of_10_megabytes_is_accepted() {
    let app = spawn_test_app().await;

    let response = app
        .create_user()
        .await
        .upload_file("proof", create_pdf(10 * MEGABYTE))
        .await;

    response.assert_status_success();
}

#[rstest]
#[case::pdf_as_photo("listing", create_pdf(100))]
#[case::gif("listing", b"GIF89a\x01\0\x01\0\0\0\0;".to_vec())]
#[case::html_as_proof("proof", b"<html></html>".to_vec())]
#[case::empty("avatar", Vec::new())]
#[case::truncated_header("message", create_jpeg(16, 16)[..40].to_vec())]
#[tokio::test]
async fn other_format_is_refused(#[case] category: &str, #[case] file: Vec<u8>) {
    let app = spawn_test_app().await;

    let response = app.create_user().await.upload_file(category, file).await;

    response.assert_error(415, "unsupported_media_type");
}

#[tokio::test]
async fn unknown_category_is_a_field_error() {
    let app = spawn_test_app().await;

    let response = app
        .create_user()
        .await
        .upload_file("poster", create_jpeg(8, 8))
        .await;

    response.assert_field_error("category", "invalid");
}

#[tokio::test]
async fn file_before_category_is_a_field_error() {
    let app = spawn_test_app().await;
    let form = MultipartForm::new()
        .add_part("file", Part::bytes(create_jpeg(8, 8)))
        .add_text("category", "listing");

    let response = app.create_user().await.post("/media").multipart(form).await;

    response.assert_field_error("category", "required");
}

#[tokio::test]
async fn uploads_are_rate_limited() {
    let app = spawn_test_app_with(&[("RATE_LIMIT_UPLOADS_PER_DAY", "1")]).await;
    let user = app.create_user().await;
    user.upload_photo("listing").await;

    let response = user.upload_file("listing", create_jpeg(8, 8)).await;

    response.assert_error(429, "rate_limited");
}

#[tokio::test]
async fn unattached_upload_is_hidden_from_other_users() {
    let app = spawn_test_app().await;
    let key = app.create_user().await.upload_photo("avatar").await;

    let response = app.create_user().await.download_media(key).await;

    response.assert_error(404, "not_found");
}

#[tokio::test]
async fn attached_avatar_is_served_to_other_users_and_cached_privately() {
    let app = spawn_test_app().await;
    let owner = app.create_user().await;
    let key = owner.upload_photo("avatar").await;
    attach_media(&app, &owner, MediaCategory::Avatar, &[key])
        .await
        .unwrap();

    let response = app.create_user().await.download_media(key).await;

    response.assert_header("cache-control", "private, max-age=86400, immutable");
}

#[tokio::test]
async fn proof_is_hidden_from_its_uploader() {
    let app = spawn_test_app().await;
    let owner = app.create_user().await;
    let key = create_attached_proof(&app, &owner).await;

    owner
        .download_media(key)
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn proof_is_served_to_moderator_as_uncached_download() {
    let app = spawn_test_app().await;
    let key = create_attached_proof(&app, &app.create_user().await).await;
    let moderator = app.create_user().await;
    grant_moderator_role(&app.pool, &moderator.email)
        .await
        .unwrap();

    let response = moderator.download_media(key).await;

    assert_eq!(response.as_bytes(), &create_pdf(100));
    response.assert_header("cache-control", "no-store");
    response.assert_header("content-disposition", "attachment; filename=\"proof.pdf\"");
}

#[tokio::test]
async fn upload_of_another_user_cannot_be_attached() {
    let app = spawn_test_app().await;
    let key = app.create_user().await.upload_photo("avatar").await;

    let result = attach_media(
        &app,
        &app.create_user().await,
        MediaCategory::Avatar,
        &[key],
    )
    .await;

    assert_upload_expired(result);
}

#[tokio::test]
async fn upload_of_another_category_cannot_be_attached() {
    let app = spawn_test_app().await;
    let owner = app.create_user().await;
    let key = owner.upload_photo("proof").await;

    assert_upload_expired(attach_media(&app, &owner, MediaCategory::Avatar, &[key]).await);
}

#[rstest]
#[case(23, 3)]
#[case(24, 0)]
#[tokio::test]
async fn unattached_upload_is_deleted_after_a_day(
    #[case] hours: i64,
    #[case] expected_file_count: usize,
) {
    let app = spawn_test_app().await;
    app.create_user().await.upload_photo("listing").await;
    app.clock.advance_time(TimeDelta::hours(hours));

    app.run_timed_jobs().await;

    assert_eq!(app.count_stored_files(), expected_file_count);
}

#[tokio::test]
async fn attached_upload_outlasts_a_day() {
    let app = spawn_test_app().await;
    let owner = app.create_user().await;
    let key = owner.upload_photo("avatar").await;
    attach_media(&app, &owner, MediaCategory::Avatar, &[key])
        .await
        .unwrap();
    app.clock.advance_time(TimeDelta::days(2));

    app.run_timed_jobs().await;

    owner.download_media(key).await.assert_status_ok();
}

#[tokio::test]
async fn replaced_attachment_is_removed_from_storage() {
    let app = spawn_test_app().await;
    let owner = app.create_user().await;
    let keys = [
        owner.upload_photo("listing").await,
        owner.upload_photo("listing").await,
    ];
    attach_media(&app, &owner, MediaCategory::Listing, &keys)
        .await
        .unwrap();

    attach_media(&app, &owner, MediaCategory::Listing, &keys[1..])
        .await
        .unwrap();
    app.run_jobs().await;

    assert_eq!(app.count_stored_files(), 3);
    owner.download_media(keys[1]).await.assert_status_ok();
}

#[tokio::test]
async fn unwritable_storage_answers_503() {
    let app = spawn_test_app().await;
    std::fs::remove_dir(app.media_directory.path()).unwrap();
    std::fs::write(app.media_directory.path(), "not a directory").unwrap();

    let response = app
        .create_user()
        .await
        .upload_file("listing", create_jpeg(8, 8))
        .await;

    std::fs::remove_file(app.media_directory.path()).unwrap();
    response.assert_error(503, "service_unavailable");
}
