use chrono::TimeDelta;
use futures_util::future::join_all;
use serde_json::json;

use crate::support::{LOS_ANGELES, ResponseExt, TestApp, TestUser, spawn_test_app};

/// Inserts likes of other accounts at the current time.
async fn insert_swipes(app: &TestApp, user: &TestUser, count: i32) {
    let statement = "WITH targets AS (
            INSERT INTO users (id, email, locale, created_at)
            SELECT gen_random_uuid(), index || '@uni.example', 'en', $3
            FROM generate_series(1, $2) AS index RETURNING id
        )
        INSERT INTO swipes (from_id, to_id, liked, swiped_at) SELECT $1, id, true, $3 FROM targets";
    let query = sqlx::query(statement)
        .bind(user.id)
        .bind(count)
        .bind(app.state.now());
    query.execute(&app.pool).await.unwrap();
}

#[tokio::test]
async fn hundredth_swipe_is_accepted() {
    let app = spawn_test_app().await;
    let (viewer, other) = app.create_roommate_pair().await;
    insert_swipes(&app, &viewer, 99).await;

    let result = viewer.send_swipe(&other, false).await.expect_json();

    assert_eq!(result["allowance"]["remainingCount"], 0);
}

#[tokio::test]
async fn swipe_101_is_refused_and_keeps_card() {
    let app = spawn_test_app().await;
    let (viewer, other) = app.create_roommate_pair().await;
    insert_swipes(&app, &viewer, 100).await;

    viewer
        .send_swipe(&other, true)
        .await
        .assert_error(429, "swipe_limit_reached");

    assert_eq!(viewer.list_deck_ids("").await, [other.id]);
}

#[tokio::test]
async fn concurrent_swipes_cannot_exceed_limit() {
    let app = spawn_test_app().await;
    let viewer = app.create_roommate(json!({})).await;
    let others = join_all((0..4).map(|_| app.create_roommate(json!({})))).await;
    insert_swipes(&app, &viewer, 99).await;

    join_all(others.iter().map(|other| viewer.send_swipe(other, true))).await;

    assert_eq!(app.count_rows("swipes").await, 100);
}

#[tokio::test]
async fn limit_resets_at_midnight_in_viewers_city() {
    let app = spawn_test_app().await;
    let (viewer, other) = app.create_roommate_pair().await;
    viewer
        .update_account(json!({ "cityId": LOS_ANGELES }))
        .await;
    insert_swipes(&app, &viewer, 100).await;

    app.clock
        .advance_time(TimeDelta::hours(20) - TimeDelta::seconds(1));
    viewer
        .send_swipe(&other, true)
        .await
        .assert_header("retry-after", "1");
    app.clock.advance_time(TimeDelta::seconds(1));

    viewer.send_swipe(&other, true).await.assert_status_ok();
}

#[tokio::test]
async fn reset_time_follows_daylight_saving() {
    let app = spawn_test_app().await;
    let viewer = app.create_roommate(json!({})).await;

    app.clock.advance_time(TimeDelta::days(27));

    let deck = viewer.get("/deck").await.expect_json();
    assert_eq!(deck["allowance"]["resetsAt"], "2027-03-28T22:00:00Z");
}

#[tokio::test]
async fn repeated_swipe_counts_once() {
    let app = spawn_test_app().await;
    let (viewer, other) = app.create_roommate_pair().await;
    viewer.send_swipe(&other, true).await.assert_status_ok();

    let result = viewer.send_swipe(&other, true).await.expect_json();

    assert_eq!(result["allowance"]["remainingCount"], 99);
}

#[tokio::test]
async fn own_profile_cannot_be_swiped() {
    let app = spawn_test_app().await;
    let viewer = app.create_roommate(json!({})).await;

    viewer
        .send_swipe(&viewer, true)
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn blocked_student_cannot_be_swiped() {
    let app = spawn_test_app().await;
    let (viewer, other) = app.create_roommate_pair().await;
    app.insert_block(&other, &viewer).await;

    viewer
        .send_swipe(&other, true)
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn undo_restores_last_pass() {
    let app = spawn_test_app().await;
    let viewer = app.create_roommate(json!({})).await;
    let (first, second) = app.create_roommate_pair().await;
    viewer.send_swipe(&first, false).await.assert_status_ok();
    viewer.send_swipe(&second, false).await.assert_status_ok();

    viewer.post("/swipes/undo").await.assert_status_ok();

    assert_eq!(viewer.list_deck_ids("").await, [second.id]);
}

#[tokio::test]
async fn undo_returns_swipe() {
    let app = spawn_test_app().await;
    let (viewer, other) = app.create_roommate_pair().await;
    viewer.send_swipe(&other, false).await.assert_status_ok();

    let result = viewer.post("/swipes/undo").await.expect_json();

    assert_eq!(result["allowance"]["remainingCount"], 100);
}

#[tokio::test]
async fn like_cannot_be_undone() {
    let app = spawn_test_app().await;
    let (viewer, other) = app.create_roommate_pair().await;
    viewer.send_swipe(&other, true).await.assert_status_ok();

    viewer
        .post("/swipes/undo")
        .await
        .assert_error(404, "not_found");
}
