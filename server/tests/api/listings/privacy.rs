use rstest::rstest;
use semestead_server::geo::Point;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{EXACT_ADDRESS, RWTH, ResponseExt, TestApp, TestUser, spawn_test_app};

const MAP_PATH: &str = "/listings/map?south=50.7&north=50.9&west=6.0&east=6.2";

fn get_point(listing: &Value) -> Point {
    Point::new(
        listing["lat"].as_f64().unwrap(),
        listing["lng"].as_f64().unwrap(),
    )
}

async fn move_stored_point(app: &TestApp, id: Uuid, lat: f64, lng: f64) {
    let query = sqlx::query("UPDATE listings SET lat = $2, lng = $3 WHERE id = $1");
    query
        .bind(id)
        .bind(lat)
        .bind(lng)
        .execute(&app.pool)
        .await
        .unwrap();
}

/// Returns the body of every route that tells `viewer` something about the listing's location.
/// Two of the map requests end at the listing's public point.
async fn collect_responses(viewer: &TestUser, id: Uuid) -> Vec<String> {
    let Point { lat, lng } = get_point(&viewer.get_listing(id).await.expect_json());
    let paths = [
        format!("/listings/{id}?universityId={RWTH}"),
        format!("/listings?universityId={RWTH}&sort=nearest&limit=1"),
        format!("/listings?universityId={RWTH}&sort=nearest"),
        format!("/listings/count?universityId={RWTH}"),
        format!("/listings?south={lat}&north=51&west={lng}&east=7"),
        format!("/listings/map?south={lat}&north=51&west={lng}&east=7"),
        format!("/listings/map?south=50.78&north={lat}&west=6.07&east={lng}"),
        MAP_PATH.to_owned(),
        "/saved-listings".to_owned(),
    ];
    let mut bodies = Vec::new();
    for path in paths {
        bodies.push(viewer.get(&path).await.assert_status_ok().text());
    }
    bodies
}

#[tokio::test]
async fn moving_point_within_grid_cell_changes_no_response() {
    let app = spawn_test_app().await;
    let (owner, stranger) = (app.create_user().await, app.create_user().await);
    let id = app.create_active_listing(&owner, json!({})).await;
    app.create_active_listing(&owner, json!({ "lat": 50.784 }))
        .await;
    stranger
        .patch("/me")
        .json(&json!({ "universityId": RWTH }))
        .await;
    stranger.save_listing(id).await;
    let centre = get_point(&stranger.get_listing(id).await.expect_json());
    move_stored_point(&app, id, centre.lat - 0.0006, centre.lng - 0.001).await;
    let expected = collect_responses(&stranger, id).await;

    move_stored_point(&app, id, centre.lat + 0.0006, centre.lng + 0.001).await;

    assert_eq!(collect_responses(&stranger, id).await, expected);
}

#[tokio::test]
async fn public_point_is_within_half_a_cell_diagonal() {
    let app = spawn_test_app().await;
    let (owner, stranger) = (app.create_user().await, app.create_user().await);
    let id = app.create_active_listing(&owner, json!({})).await;

    let exact = get_point(&owner.get_listing(id).await.expect_json());
    let public = get_point(&stranger.get_listing(id).await.expect_json());

    assert_ne!(exact, public);
    assert!(exact.calculate_distance_km(public) < 0.107);
}

#[rstest]
#[tokio::test]
async fn responses_omit_private_fields(#[values(false, true)] is_moderator: bool) {
    let app = spawn_test_app().await;
    let owner = app.create_user().await;
    let viewer = if is_moderator {
        app.create_moderator().await
    } else {
        app.create_user().await
    };
    let proof_key = owner.upload_photo("proof").await;
    let id = app
        .create_active_listing(
            &owner,
            json!({ "street": EXACT_ADDRESS, "proofKey": proof_key }),
        )
        .await;
    viewer.save_listing(id).await;

    let text = collect_responses(&viewer, id).await.concat();

    let private_values = [
        EXACT_ADDRESS,
        "50.782345",
        "6.072345",
        "way/",
        &proof_key.to_string(),
        &owner.email,
        "Silva",
    ];
    for value in private_values {
        assert!(!text.contains(value), "{value} was sent");
    }
}

#[rstest]
#[tokio::test]
async fn unlisted_listing_and_its_photo_answer_404(
    #[values("draft", "pending", "paused", "rented", "rejected")] status: &str,
) {
    let app = spawn_test_app().await;
    let (owner, stranger) = (app.create_user().await, app.create_user().await);
    let id = app.create_listing_in_status(&owner, status).await;
    let listing = owner.get_listing(id).await.expect_json();
    let photo_key = listing["photoKeys"][0].as_str().unwrap().parse().unwrap();

    stranger
        .get_listing(id)
        .await
        .assert_error(404, "not_found");
    stranger
        .download_media(photo_key)
        .await
        .assert_error(404, "not_found");
    stranger
        .save_listing(id)
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn photo_of_active_listing_is_readable() {
    let app = spawn_test_app().await;
    let (owner, stranger) = (app.create_user().await, app.create_user().await);
    let photo_key = owner.upload_photo("listing").await;
    app.create_active_listing(&owner, json!({ "photoKeys": [photo_key] }))
        .await;

    stranger.download_media(photo_key).await.assert_status_ok();
}

#[tokio::test]
async fn moderator_cannot_read_draft() {
    let app = spawn_test_app().await;
    let id = app
        .create_draft_listing(&app.create_user().await, json!({}))
        .await;

    app.create_moderator()
        .await
        .get_listing(id)
        .await
        .assert_error(404, "not_found");
}

#[rstest]
#[tokio::test]
async fn hidden_owners_listing_is_absent_everywhere(
    #[values("viewer blocks", "owner blocks", "owner suspended")] cause: &str,
) {
    let app = spawn_test_app().await;
    let (owner, viewer) = (app.create_user().await, app.create_user().await);
    let id = app.create_active_listing(&owner, json!({})).await;
    viewer.save_listing(id).await.assert_status_success();

    match cause {
        "viewer blocks" => app.insert_block(&viewer, &owner).await,
        "owner blocks" => app.insert_block(&owner, &viewer).await,
        _ => app.suspend_user(&owner, "Fake listings").await,
    }

    viewer.get_listing(id).await.assert_error(404, "not_found");
    assert_eq!(
        viewer.get("/listings").await.expect_json()["items"],
        json!([])
    );
    assert_eq!(
        viewer.get("/listings/count").await.expect_json()["count"],
        0
    );
    assert_eq!(viewer.get(MAP_PATH).await.expect_json()["pins"], json!([]));
    assert_eq!(
        viewer.get("/saved-listings").await.expect_json()["items"],
        json!([])
    );
}
