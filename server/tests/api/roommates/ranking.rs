//! The deck reads the viewer's own university first, and must still rank all students exactly.

use rstest::rstest;
use serde_json::{Value, json};

use crate::support::{AACHEN, CHARLES_UNIVERSITY, spawn_test_app};

#[rstest]
#[case::nearby("limit=1&nearby=true", "everyone", json!({ "cleanliness": 1, "partyLevel": 1, "pets": "have" }))]
#[case::private_university("limit=1", "hidden", json!({ "cleanliness": 1, "partyLevel": 3 }))]
#[tokio::test]
async fn student_of_another_university_can_rank_first(
    #[case] query: &str,
    #[case] visibility: &str,
    #[case] classmate_answers: Value,
) {
    let app = spawn_test_app().await;
    let answers = json!({ "cleanliness": 5, "partyLevel": 5, "pets": "none" });
    let viewer = app.create_roommate(answers.clone()).await;
    for _ in 0..2 {
        app.create_roommate(classmate_answers.clone()).await;
    }
    let mut profile = answers;
    profile["visibility"] = json!({ "university": visibility });
    let expected = app.create_roommate(profile).await;
    app.transfer_student(&expected, CHARLES_UNIVERSITY).await;
    expected.update_account(json!({ "cityId": AACHEN })).await;

    assert_eq!(viewer.list_deck_ids(query).await, [expected.id]);
}
