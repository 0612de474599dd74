//! Changes one field that the viewer may not see, in random profiles, and compares everything that
//! the viewer receives before and after.

use rand::{RngExt, SeedableRng, rngs::StdRng, seq::IndexedRandom};
use rstest::rstest;
use serde_json::{Map, Value, json};

use crate::support::{
    AACHEN, CHARLES_UNIVERSITY, PRAGUE, RWTH, ResponseExt, TestApp, TestUser, spawn_test_app,
};

const SEED: u64 = 2027;
const ROUND_COUNT: usize = 3;
const FIELDS: [&str; 10] = [
    "budget",
    "university",
    "moveIn",
    "cleanliness",
    "schedule",
    "smoking",
    "pets",
    "partyLevel",
    "bio",
    "photos",
];

/// Returns random values for the JSON properties that one visibility setting governs.
fn generate_field(rng: &mut StdRng, field: &str) -> Map<String, Value> {
    let properties = match field {
        "budget" => {
            let min = rng.random_range(3..7) * 10_000;
            let max = min + rng.random_range(0..4) * 10_000;
            json!({ "budgetMin": min, "budgetMax": max, "currency": (["EUR", "EUR", "CZK"].choose(rng)) })
        }
        "moveIn" => json!({ field: format!("2027-0{}", rng.random_range(3..10)) }),
        "cleanliness" | "partyLevel" => json!({ field: rng.random_range(1..=5) }),
        "schedule" => json!({ field: (["early", "flexible", "night"].choose(rng)) }),
        "smoking" => json!({ field: (["no", "outside", "yes"].choose(rng)) }),
        "pets" => json!({ field: (["none", "ok", "have"].choose(rng)) }),
        "bio" => json!({ field: (["", "I cook.", "I climb."].choose(rng)) }),
        _ => json!({}),
    };
    properties.as_object().unwrap().clone()
}

fn generate_profile(rng: &mut StdRng) -> Value {
    let mut profile = json!({});
    for field in FIELDS {
        profile
            .as_object_mut()
            .unwrap()
            .extend(generate_field(rng, field));
        profile["visibility"][field] = json!(["everyone", "matches", "hidden"].choose(rng));
    }
    profile
}

/// Saves `profile` with another value in `field`.
async fn change_field(
    app: &TestApp,
    rng: &mut StdRng,
    owner: &TestUser,
    profile: &Value,
    field: &str,
) {
    let mut changed = profile.clone();
    match field {
        "university" => {
            let was_in_aachen = owner.get("/me").await.expect_json()["universityId"] == json!(RWTH);
            let (university_id, city_id) = if was_in_aachen {
                (CHARLES_UNIVERSITY, PRAGUE)
            } else {
                (RWTH, AACHEN)
            };
            owner.update_account(json!({ "cityId": city_id })).await;
            app.transfer_student(owner, university_id).await;
        }
        "photos" => changed["photoKeys"] = json!([owner.upload_photo("profile").await]),
        _ => {
            while changed == *profile {
                changed
                    .as_object_mut()
                    .unwrap()
                    .extend(generate_field(rng, field));
            }
        }
    }
    owner.save_profile(changed).await.assert_status_ok();
}

async fn collect_responses(viewer: &TestUser, owner: &TestUser, is_matched: bool) -> Vec<Value> {
    let paths = [
        "/deck",
        "/deck?nearby=true",
        "/deck?limit=1",
        "/deck?limit=2",
        "/matches",
        "/conversations",
        &format!("/roommate-profiles/{}", owner.id),
    ];
    let mut responses = Vec::new();
    for path in paths {
        responses.push(viewer.get(path).await.expect_json());
    }
    // For a match, the swipe returns the match. For a stranger, the undo returns the card.
    responses.push(viewer.send_swipe(owner, is_matched).await.expect_json());
    if !is_matched {
        responses.push(viewer.post("/swipes/undo").await.expect_json());
    }
    responses
}

#[rstest]
#[case::hidden_from_stranger("hidden", false)]
#[case::hidden_from_match("hidden", true)]
#[case::matches_only_before_match("matches", false)]
#[tokio::test]
async fn invisible_field_changes_no_response(#[case] visibility: &str, #[case] is_matched: bool) {
    let app = spawn_test_app().await;
    let rng = &mut StdRng::seed_from_u64(SEED);
    let (viewer, owner) = app.create_roommate_pair().await;
    for _ in 0..4 {
        app.create_roommate(generate_profile(rng)).await;
    }
    if is_matched {
        viewer.create_match(&owner).await;
    }

    for field in FIELDS.repeat(ROUND_COUNT) {
        let mut profile = generate_profile(rng);
        profile["visibility"][field] = json!(visibility);
        owner.save_profile(profile.clone()).await.assert_status_ok();
        viewer
            .save_profile(generate_profile(rng))
            .await
            .assert_status_ok();
        let expected = collect_responses(&viewer, &owner, is_matched).await;

        change_field(&app, rng, &owner, &profile, field).await;

        let actual = collect_responses(&viewer, &owner, is_matched).await;
        assert_eq!(actual, expected, "{field} of {profile} changed a response");
    }
}
