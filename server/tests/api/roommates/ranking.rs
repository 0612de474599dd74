//! The deck reads the viewer's own university first, and must still rank all students exactly.

use rstest::rstest;
use serde_json::{Value, json};

use crate::support::{CHARLES_UNIVERSITY, spawn_test_app};

#[rstest]
#[case::visible_university("everyone", json!({ "cleanliness": 1, "partyLevel": 1, "pets": "have" }))]
#[case::private_university("hidden", json!({ "cleanliness": 1, "partyLevel": 3 }))]
#[tokio::test]
async fn student_of_another_university_can_rank_first(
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

    assert_eq!(viewer.list_deck_ids("limit=1").await, [expected.id]);
}
