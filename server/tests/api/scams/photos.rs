use chrono::TimeDelta;
use image::{
    Rgb, RgbImage,
    codecs::jpeg::JpegEncoder,
    imageops::{self, FilterType},
};
use rand::{RngExt, SeedableRng, rngs::StdRng};
use rstest::rstest;
use serde_json::{Value, json};
use uuid::Uuid;

use super::get_risk_signals;
use crate::support::{ResponseExt, TestApp, TestUser, create_jpeg, spawn_test_app};

/// Returns a JPEG of blurred colour patches that depend on `seed` alone.
fn create_photo(seed: u64, width: u32, quality: u8) -> Vec<u8> {
    let mut generator = StdRng::seed_from_u64(seed);
    let patches = RgbImage::from_fn(12, 9, |_, _| Rgb(generator.random()));
    let image = imageops::resize(&patches, width, width * 3 / 4, FilterType::Triangle);
    let mut jpeg = Vec::new();
    let mut encoder = JpegEncoder::new_with_quality(&mut jpeg, quality);
    encoder.encode_image(&image).unwrap();
    jpeg
}

fn create_original_photo() -> Vec<u8> {
    create_photo(1, 400, 90)
}

/// Advances the clock first, so that uploads have an order.
async fn upload_listing_photo(app: &TestApp, owner: &TestUser, jpeg: Vec<u8>) -> Value {
    app.clock.advance_time(TimeDelta::seconds(1));
    owner.upload_file("listing", jpeg).await.expect_json()["key"].take()
}

async fn publish_photo(app: &TestApp, owner: &TestUser, jpeg: Vec<u8>) -> Uuid {
    let key = upload_listing_photo(app, owner, jpeg).await;
    app.create_pending_listing(owner, json!({ "photoKeys": [key] }))
        .await
}

async fn publish_photo_as_new_user(app: &TestApp, jpeg: Vec<u8>) -> Uuid {
    publish_photo(app, &app.create_user().await, jpeg).await
}

#[rstest]
#[case::identical(400, 90)]
#[case::recompressed(400, 25)]
#[case::reduced(160, 60)]
#[case::enlarged(640, 70)]
#[tokio::test]
async fn copy_of_a_photo_names_the_other_listing(#[case] width: u32, #[case] quality: u8) {
    let app = spawn_test_app().await;
    let original_id = publish_photo_as_new_user(&app, create_original_photo()).await;

    let id = publish_photo_as_new_user(&app, create_photo(1, width, quality)).await;

    let signals = get_risk_signals(&app, id).await;
    assert_eq!(signals[0]["type"], "reused_photo");
    assert_eq!(signals[0]["otherListingId"], json!(original_id));
}

#[rstest]
#[case::different(create_original_photo(), create_photo(2, 400, 90))]
#[case::blank(create_jpeg(400, 300), create_jpeg(400, 300))]
#[tokio::test]
async fn unrelated_photo_is_no_signal(#[case] first: Vec<u8>, #[case] second: Vec<u8>) {
    let app = spawn_test_app().await;
    publish_photo_as_new_user(&app, first).await;

    let id = publish_photo_as_new_user(&app, second).await;

    assert_eq!(get_risk_signals(&app, id).await, json!([]));
}

#[tokio::test]
async fn first_uploader_gets_no_signal() {
    let app = spawn_test_app().await;
    let id = publish_photo_as_new_user(&app, create_original_photo()).await;

    publish_photo_as_new_user(&app, create_original_photo()).await;

    assert_eq!(get_risk_signals(&app, id).await, json!([]));
}

#[tokio::test]
async fn photo_from_the_same_account_is_no_signal() {
    let app = spawn_test_app().await;
    let owner = app.create_user().await;
    publish_photo(&app, &owner, create_original_photo()).await;

    let id = publish_photo(&app, &owner, create_original_photo()).await;

    assert_eq!(get_risk_signals(&app, id).await, json!([]));
}

#[tokio::test]
async fn photo_of_a_draft_is_no_signal() {
    let app = spawn_test_app().await;
    let drafter = app.create_user().await;
    let key = upload_listing_photo(&app, &drafter, create_original_photo()).await;
    app.create_draft_listing(&drafter, json!({ "photoKeys": [key] }))
        .await;

    let id = publish_photo_as_new_user(&app, create_original_photo()).await;

    assert_eq!(get_risk_signals(&app, id).await, json!([]));
}

#[tokio::test]
async fn account_deletion_erases_the_hash() {
    let app = spawn_test_app().await;
    let owner = app.create_user().await;
    publish_photo(&app, &owner, create_original_photo()).await;

    owner.delete_account().await;

    let query = sqlx::query_scalar("SELECT count(perceptual_hash) FROM media");
    let hash_count: i64 = query.fetch_one(&app.pool).await.unwrap();
    assert_eq!(hash_count, 0);
}

#[tokio::test]
async fn export_holds_the_hash() {
    let app = spawn_test_app().await;
    let owner = app.create_user().await;
    upload_listing_photo(&app, &owner, create_original_photo()).await;

    let export = owner.get("/me/export").await.expect_json();

    assert!(export["files"][0]["perceptualHash"].is_i64());
}

#[rstest]
#[case::five_bits_in_one_band(&[0, 1, 2, 3, 4], 1)]
#[case::one_bit_in_the_first_band(&[20, 21, 41, 42, 62], 1)]
#[case::one_bit_in_the_last_band(&[0, 20, 21, 41, 62], 1)]
#[case::sign_bit(&[0, 1, 21, 22, 63], 1)]
#[case::six_bits(&[0, 1, 2, 3, 4, 5], 0)]
#[tokio::test]
async fn lookup_finds_hashes_within_five_bits(#[case] bits: &[u32], #[case] expected: i64) {
    let app = spawn_test_app().await;
    upload_listing_photo(&app, &app.create_user().await, create_original_photo()).await;
    let mask = bits.iter().fold(0_i64, |mask, bit| mask | 1 << bit);

    let query = "SELECT count(*) FROM media, list_similar_photos(media.perceptual_hash # $1)";
    let match_count = sqlx::query_scalar::<_, i64>(query).bind(mask);

    assert_eq!(match_count.fetch_one(&app.pool).await.unwrap(), expected);
}
