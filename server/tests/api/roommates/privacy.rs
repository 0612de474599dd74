use rstest::rstest;
use serde_json::json;

use crate::support::{ResponseExt, TestApp, TestUser, get_id, spawn_test_app};

#[derive(Clone, Copy, Debug, PartialEq)]
enum Relation {
    Stranger,
    Matched,
    Unmatched,
    MatchedThenBlocked,
    Unverified,
}

async fn create_viewer(app: &TestApp, owner: &TestUser, relation: Relation) -> TestUser {
    if relation == Relation::Unverified {
        return app.create_unverified_student().await;
    }
    let viewer = app.create_roommate(json!({})).await;
    if relation == Relation::Stranger {
        return viewer;
    }
    let match_id = get_id(&viewer.create_match(owner).await);
    match relation {
        Relation::Unmatched => _ = owner.delete_match(match_id).await,
        Relation::MatchedThenBlocked => app.insert_block(owner, &viewer).await,
        _ => {}
    }
    viewer
}

#[rstest]
#[case("everyone", Relation::Stranger, true)]
#[case("matches", Relation::Stranger, false)]
#[case("matches", Relation::Matched, true)]
#[case("matches", Relation::Unmatched, false)]
#[case("hidden", Relation::Matched, false)]
#[tokio::test]
async fn budget_follows_its_visibility(
    #[case] visibility: &str,
    #[case] relation: Relation,
    #[case] is_visible: bool,
) {
    let app = spawn_test_app().await;
    let owner = app
        .create_roommate(json!({ "visibility": { "budget": visibility } }))
        .await;
    let viewer = create_viewer(&app, &owner, relation).await;

    let profile = viewer.get_profile(&owner).await.expect_json();

    for field in ["budgetMin", "budgetMax", "currency"] {
        assert_eq!(profile.get(field).is_some(), is_visible, "{field}");
    }
}

#[rstest]
#[case("everyone", Relation::Stranger, 200)]
#[case("everyone", Relation::Unverified, 404)]
#[case("everyone", Relation::MatchedThenBlocked, 404)]
#[case("matches", Relation::Stranger, 404)]
#[case("matches", Relation::Matched, 200)]
#[case("matches", Relation::Unmatched, 404)]
#[case("hidden", Relation::Matched, 404)]
#[tokio::test]
async fn photo_file_follows_its_visibility(
    #[case] visibility: &str,
    #[case] relation: Relation,
    #[case] expected_status: u16,
) {
    let app = spawn_test_app().await;
    let owner = app.create_roommate(json!({})).await;
    let key = owner.upload_photo("profile").await;
    let profile = json!({ "photoKeys": [key], "visibility": { "photos": visibility } });
    owner.save_profile(profile).await.assert_status_ok();
    let viewer = create_viewer(&app, &owner, relation).await;

    assert_eq!(
        viewer.download_media(key).await.status_code(),
        expected_status
    );
}

#[tokio::test]
async fn block_hides_profile_and_match() {
    let app = spawn_test_app().await;
    let owner = app.create_roommate(json!({})).await;

    let viewer = create_viewer(&app, &owner, Relation::MatchedThenBlocked).await;

    viewer
        .get_profile(&owner)
        .await
        .assert_error(404, "not_found");
    assert!(viewer.collect_item_ids("/matches").await.is_empty());
}
