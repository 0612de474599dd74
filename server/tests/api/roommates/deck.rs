use rstest::rstest;
use serde_json::json;

use crate::support::{CHARLES_UNIVERSITY, PRAGUE, ResponseExt, WUERSELEN, spawn_test_app};

#[derive(Debug)]
enum Exclusion {
    Liked,
    Passed,
    BlockedByViewer,
    BlockedViewer,
    Paused,
    Unverified,
    NoLongerSeeker,
    Suspended,
}

#[rstest]
#[tokio::test]
async fn deck_excludes_ineligible_student(
    #[values(
        Exclusion::Liked,
        Exclusion::Passed,
        Exclusion::BlockedByViewer,
        Exclusion::BlockedViewer,
        Exclusion::Paused,
        Exclusion::Unverified,
        Exclusion::NoLongerSeeker,
        Exclusion::Suspended
    )]
    exclusion: Exclusion,
) {
    let app = spawn_test_app().await;
    let (viewer, other) = app.create_roommate_pair().await;
    let eligible = app.create_roommate(json!({})).await;

    match exclusion {
        Exclusion::Liked => _ = viewer.send_swipe(&other, true).await,
        Exclusion::Passed => _ = viewer.send_swipe(&other, false).await,
        Exclusion::BlockedByViewer => app.insert_block(&viewer, &other).await,
        Exclusion::BlockedViewer => app.insert_block(&other, &viewer).await,
        Exclusion::Paused => _ = other.save_profile(json!({ "active": false })).await,
        Exclusion::Unverified => {
            other
                .update_account(json!({ "universityId": CHARLES_UNIVERSITY }))
                .await
        }
        Exclusion::NoLongerSeeker => other.update_account(json!({ "roles": ["lister"] })).await,
        Exclusion::Suspended => app.suspend_user(&other, "Spam").await,
    }

    assert_eq!(viewer.list_deck_ids("").await, [eligible.id]);
}

#[tokio::test]
async fn deck_requires_verification() {
    let app = spawn_test_app().await;
    let viewer = app.create_unverified_student().await;
    viewer.save_profile(json!({})).await.assert_status_ok();

    viewer
        .get("/deck")
        .await
        .assert_error(403, "student_verification_required");
}

#[tokio::test]
async fn deck_requires_active_profile() {
    let app = spawn_test_app().await;
    let viewer = app.create_roommate(json!({ "active": false })).await;

    viewer
        .get("/deck")
        .await
        .assert_error(403, "roommate_profile_required");
}

#[tokio::test]
async fn pages_follow_descending_score() {
    let app = spawn_test_app().await;
    let viewer = app.create_roommate(json!({ "cleanliness": 5 })).await;
    let worst = app.create_roommate(json!({ "cleanliness": 1 })).await;
    let middle = app.create_roommate(json!({ "cleanliness": 3 })).await;
    let best = app.create_roommate(json!({ "cleanliness": 5 })).await;

    let first_page = viewer.get("/deck?limit=2").await.expect_json();
    let cursor = first_page["nextCursor"].as_str().unwrap();

    assert_eq!(viewer.list_deck_ids("limit=2").await, [best.id, middle.id]);
    assert_eq!(
        viewer.list_deck_ids(&format!("cursor={cursor}")).await,
        [worst.id]
    );
}

#[tokio::test]
async fn nearby_filter_keeps_students_within_50_km() {
    let app = spawn_test_app().await;
    let (viewer, neighbour) = app.create_roommate_pair().await;
    let distant = app.create_roommate(json!({})).await;

    neighbour
        .update_account(json!({ "cityId": WUERSELEN }))
        .await;
    distant.update_account(json!({ "cityId": PRAGUE })).await;

    assert_eq!(viewer.list_deck_ids("nearby=true").await, [neighbour.id]);
}
