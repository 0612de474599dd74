use chrono::TimeDelta;
use futures_util::future::join_all;
use serde_json::{Value, json};

use crate::support::{
    ResponseExt, get_id, spawn_push_gateway, spawn_test_app, spawn_test_app_with,
};

#[tokio::test]
async fn like_of_a_student_who_passed_makes_no_match() {
    let app = spawn_test_app().await;
    let (first, second) = app.create_roommate_pair().await;
    first.send_swipe(&second, false).await.assert_status_ok();

    let result = second.send_swipe(&first, true).await.expect_json();

    assert_eq!(result["match"], Value::Null);
}

#[tokio::test]
async fn mutual_like_opens_conversation_for_both() {
    let app = spawn_test_app().await;
    let (first, second) = app.create_roommate_pair().await;

    let created = first.create_match(&second).await;

    for user in [first, second] {
        let request = user
            .post("/conversations")
            .json(&json!({ "matchId": created["id"] }));
        assert_eq!(request.await.expect_json()["id"], created["conversationId"]);
    }
}

#[tokio::test]
async fn simultaneous_likes_make_exactly_one_match() {
    let app = spawn_test_app().await;
    let pairs = join_all((0..8).map(|_| app.create_roommate_pair())).await;

    for (first, second) in &pairs {
        for response in join_all([
            first.send_swipe(second, true),
            second.send_swipe(first, true),
        ])
        .await
        {
            response.assert_status_ok();
        }
    }

    assert_eq!(app.count_rows("matches").await, 8);
}

#[tokio::test]
async fn repeated_like_returns_same_match() {
    let app = spawn_test_app().await;
    let (first, second) = app.create_roommate_pair().await;
    let created = first.create_match(&second).await;

    let result = first.send_swipe(&second, true).await.expect_json();

    assert_eq!(result["match"], created);
}

#[tokio::test]
async fn match_is_sent_to_open_socket() {
    let app = spawn_test_app().await;
    app.start_event_bus().await;
    let (first, second) = app.create_roommate_pair().await;
    let mut socket = app.open_socket(&second).await;

    let created = first.create_match(&second).await;

    assert_eq!(
        socket.wait_for_event("match.new").await["matchId"],
        created["id"]
    );
}

#[tokio::test]
async fn match_is_pushed_to_the_student_who_liked_first() {
    let gateway = spawn_push_gateway(204).await;
    let app = spawn_test_app_with(&[("PUSH_GATEWAY_URL", &gateway.url)]).await;
    let (swiper, other) = app.create_roommate_pair().await;
    swiper.set_push_token(Some("swiper")).await;
    other.set_push_token(Some("other")).await;

    swiper.create_match(&other).await;
    app.run_jobs().await;

    let pushes = gateway.list_pushes().await;
    let tokens: Vec<&Value> = pushes.iter().map(|push| &push["token"]).collect();
    assert_eq!(tokens, ["other"]);
}

#[tokio::test]
async fn match_is_seen_per_user() {
    let app = spawn_test_app().await;
    let (first, second) = app.create_roommate_pair().await;
    let id = get_id(&first.create_match(&second).await);

    first
        .post(&format!("/matches/{id}/seen"))
        .await
        .assert_status_success();

    assert!(
        first
            .collect_item_ids("/matches?unseen=true")
            .await
            .is_empty()
    );
    assert_eq!(second.collect_item_ids("/matches?unseen=true").await, [id]);
}

#[tokio::test]
async fn matches_are_paged_newest_first() {
    let app = spawn_test_app().await;
    let user = app.create_roommate(json!({})).await;
    let (first, second) = app.create_roommate_pair().await;
    let older_id = get_id(&user.create_match(&first).await);
    app.clock.advance_time(TimeDelta::minutes(1));
    let newer_id = get_id(&user.create_match(&second).await);

    assert_eq!(
        user.collect_item_ids("/matches?limit=1").await,
        [newer_id, older_id]
    );
}

#[tokio::test]
async fn unmatch_hides_match_and_conversation_for_both() {
    let app = spawn_test_app().await;
    let (first, second) = app.create_roommate_pair().await;
    let id = get_id(&first.create_match(&second).await);

    first.delete_match(id).await.assert_status_success();

    for user in [first, second] {
        assert!(user.collect_item_ids("/matches").await.is_empty());
        assert!(user.collect_item_ids("/conversations").await.is_empty());
    }
}

#[tokio::test]
async fn unmatched_students_cannot_meet_again() {
    let app = spawn_test_app().await;
    let (first, second) = app.create_roommate_pair().await;
    let id = get_id(&first.create_match(&second).await);

    first.delete_match(id).await.assert_status_success();

    assert!(second.list_deck_ids("").await.is_empty());
    second
        .send_swipe(&first, true)
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn stranger_cannot_end_match() {
    let app = spawn_test_app().await;
    let (first, second) = app.create_roommate_pair().await;
    let stranger = app.create_roommate(json!({})).await;
    let id = get_id(&first.create_match(&second).await);

    stranger
        .delete_match(id)
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn ended_match_is_listed_for_30_days() {
    let app = spawn_test_app().await;
    let (first, second) = app.create_roommate_pair().await;
    let id = get_id(&first.create_match(&second).await);
    first.delete_match(id).await.assert_status_success();

    app.clock.advance_time(TimeDelta::days(29));
    assert_eq!(second.collect_item_ids("/matches/ended").await, [id]);
    app.clock.advance_time(TimeDelta::days(1));

    assert!(second.collect_item_ids("/matches/ended").await.is_empty());
}
