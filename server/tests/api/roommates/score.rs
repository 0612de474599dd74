use rstest::rstest;
use serde_json::{Value, json};

use crate::support::{CHARLES_UNIVERSITY, ResponseExt, spawn_test_app};

async fn load_compatibility(own: Value, other: Value) -> Value {
    let app = spawn_test_app().await;
    let viewer = app.create_roommate(own).await;
    app.create_roommate(other).await;
    viewer.get("/deck").await.expect_json()["items"][0]["compatibility"].take()
}

fn create_budget((min, max): (i64, i64)) -> Value {
    json!({ "budgetMin": min * 100, "budgetMax": max * 100 })
}

/// The university and the habits are equal, which gives 70 points.
#[rstest]
#[case::half_overlap((400, 600), (500, 700), 85)]
#[case::contained((400, 900), (500, 600), 100)]
#[case::disjoint((400, 500), (600, 700), 70)]
#[case::touching((400, 500), (500, 600), 70)]
#[case::zero_width_inside((500, 500), (400, 600), 100)]
#[case::zero_width_on_edge((400, 600), (600, 600), 100)]
#[case::zero_width_outside((700, 700), (400, 600), 70)]
#[case::both_zero_width((500, 500), (500, 500), 100)]
#[case::half_above_odd_rounds_up((400, 600), (550, 750), 78)]
#[case::half_above_even_rounds_up((400, 600), (450, 650), 93)]
#[case::just_below_half_rounds_down((0, 1000), (917, 1917), 72)]
#[tokio::test]
async fn budget_scores_overlap_over_smaller_range(
    #[case] own: (i64, i64),
    #[case] other: (i64, i64),
    #[case] expected_score: i64,
) {
    let compatibility = load_compatibility(create_budget(own), create_budget(other)).await;

    assert_eq!(compatibility["score"], expected_score);
}

#[rstest]
#[case("cleanliness", json!(4), json!(3), 98)]
#[case("cleanliness", json!(1), json!(5), 90)]
#[case("partyLevel", json!(1), json!(4), 93)]
#[case("schedule", json!("early"), json!("flexible"), 95)]
#[case("schedule", json!("flexible"), json!("night"), 90)]
#[case("schedule", json!("night"), json!("night"), 100)]
#[case("smoking", json!("outside"), json!("no"), 95)]
#[case("smoking", json!("yes"), json!("outside"), 90)]
#[case("pets", json!("none"), json!("ok"), 95)]
#[case("pets", json!("ok"), json!("have"), 90)]
#[tokio::test]
async fn habit_scores_by_distance(
    #[case] habit: &str,
    #[case] own: Value,
    #[case] other: Value,
    #[case] expected_score: i64,
) {
    let compatibility = load_compatibility(json!({ habit: own }), json!({ habit: other })).await;

    assert_eq!(compatibility["score"], expected_score);
}

#[tokio::test]
async fn two_halves_are_rounded_once() {
    let other = json!({ "cleanliness": 3, "partyLevel": 3 });

    assert_eq!(load_compatibility(json!({}), other).await["score"], 95);
}

#[tokio::test]
async fn budgets_in_different_currencies_score_zero() {
    let compatibility = load_compatibility(json!({}), json!({ "currency": "CZK" })).await;

    assert_eq!(compatibility["score"], 70);
}

#[tokio::test]
async fn different_university_scores_zero() {
    let app = spawn_test_app().await;
    let (viewer, other) = app.create_roommate_pair().await;

    app.transfer_student(&other, CHARLES_UNIVERSITY).await;

    assert_eq!(
        viewer.get_profile(&other).await.expect_json()["compatibility"]["score"],
        80
    );
}

#[rstest]
#[case("budget", 85)]
#[case("university", 90)]
#[case("pets", 95)]
#[case("bio", 100)]
#[tokio::test]
async fn private_field_counts_half(#[case] field: &str, #[case] expected_score: i64) {
    let other = json!({ "visibility": { field: "hidden" } });

    assert_eq!(
        load_compatibility(json!({}), other).await["score"],
        expected_score
    );
}

#[tokio::test]
async fn own_hidden_answers_still_count() {
    let own = json!({ "visibility": { "budget": "hidden", "pets": "hidden" } });

    assert_eq!(load_compatibility(own, json!({})).await["score"], 100);
}

#[tokio::test]
async fn parts_explain_score() {
    let other = json!({
        "budgetMin": 50_000, "budgetMax": 70_000, "cleanliness": 3, "smoking": "yes",
        "partyLevel": 5, "visibility": { "pets": "matches" },
    });

    let compatibility = load_compatibility(json!({}), other).await;

    let expected = json!([
        { "field": "budget", "points": 15.0, "maxPoints": 30.0, "isPrivate": false },
        { "field": "university", "points": 20.0, "maxPoints": 20.0, "isPrivate": false },
        { "field": "schedule", "points": 10.0, "maxPoints": 10.0, "isPrivate": false },
        { "field": "cleanliness", "points": 7.5, "maxPoints": 10.0, "isPrivate": false },
        { "field": "smoking", "points": 0.0, "maxPoints": 10.0, "isPrivate": false },
        { "field": "pets", "points": 5.0, "maxPoints": 10.0, "isPrivate": true },
        { "field": "partyLevel", "points": 2.5, "maxPoints": 10.0, "isPrivate": false },
    ]);
    assert_eq!(compatibility["parts"], expected);
}

#[tokio::test]
async fn shared_habits_are_the_first_three_visible_equal_answers() {
    let other = json!({ "cleanliness": 3, "visibility": { "schedule": "hidden" } });

    let compatibility = load_compatibility(json!({}), other).await;

    assert_eq!(
        compatibility["sharedHabits"],
        json!(["smoking", "pets", "partyLevel"])
    );
}
