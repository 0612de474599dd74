//! An account with a record in every table that refers to users, for the tests of authorisation,
//! export and deletion. A new feature adds its records here.

use serde_json::json;
use uuid::Uuid;

use super::{AACHEN, EXACT_ADDRESS, RWTH, ResponseExt, TestApp, TestUser, get_id, spawn_test_app};

const EMAIL: &str = "zofia.private@mail.example";
const STUDENT_EMAIL: &str = "zofia.student@uni.example";
const MESSAGE_BODY: &str = "The door code is 4711";
const HIDDEN_BIO: &str = "I play the theremin";
const VIDEO_URL: &str = "https://meet.example/private-room";
const PUSH_TOKEN: &str = "device-token-of-the-owner";
const REPORT_DETAILS: &str = "They shouted at me";
const REQUESTED_UNIVERSITY: &str = "Academy of Bees";

/// What the owner has entered that a stranger must never receive.
pub const PRIVATE_TEXTS: &[&str] = &[
    EMAIL,
    STUDENT_EMAIL,
    "Wisniewska",
    EXACT_ADDRESS,
    MESSAGE_BODY,
    VIDEO_URL,
    HIDDEN_BIO,
    PUSH_TOKEN,
    REPORT_DETAILS,
    REQUESTED_UNIVERSITY,
];

pub struct PopulatedAccount {
    pub app: TestApp,
    pub owner: TestUser,
    /// The owner's match, who has written to them. The partner has uploaded no file.
    pub partner: TestUser,
    pub listing_id: Uuid,
    pub listing_photo_key: Uuid,
    pub saved_search_id: Uuid,
    pub shortlist_entry_id: Uuid,
    pub match_id: Uuid,
    pub conversation_id: Uuid,
    pub message_id: Uuid,
    /// Another user's conversation about the listing.
    pub enquiry_id: Uuid,
    pub viewing_id: Uuid,
}

pub async fn spawn_populated_account() -> PopulatedAccount {
    let app = spawn_test_app().await;
    app.start_event_bus().await;
    let partner = app.create_roommate(json!({})).await;
    let owner = create_owner(&app).await;
    let listing_photo_key = owner.upload_photo("listing").await;
    let listing =
        json!({ "photoKeys": [listing_photo_key], "proofKey": owner.upload_photo("proof").await });
    let listing_id = app.create_active_listing(&owner, listing).await;
    owner.save_listing(listing_id).await.assert_status_success();

    let created_match = owner.create_match(&partner).await;
    let conversation_id = created_match["conversationId"]
        .as_str()
        .unwrap()
        .parse()
        .unwrap();
    app.create_message(&partner, conversation_id, "Hello", None)
        .await;
    let image_key = owner.upload_photo("message").await;
    let message_id = app
        .create_message(&owner, conversation_id, MESSAGE_BODY, Some(image_key))
        .await;

    let (enquiry_id, viewing_id) = add_viewing(&app, &owner, listing_id).await;
    add_safety_records(&app, &owner, &partner).await;
    PopulatedAccount {
        saved_search_id: add_saved_search(&app, &owner).await,
        shortlist_entry_id: owner
            .shortlist_listing(get_id(&created_match), listing_id)
            .await,
        match_id: get_id(&created_match),
        app,
        owner,
        partner,
        listing_id,
        listing_photo_key,
        conversation_id,
        message_id,
        enquiry_id,
        viewing_id,
    }
}

/// Returns the ids of the conversation and of the viewing.
async fn add_viewing(app: &TestApp, owner: &TestUser, listing_id: Uuid) -> (Uuid, Uuid) {
    let enquirer = app.create_user().await;
    let enquiry_id = enquirer.open_listing_conversation(listing_id).await;
    app.create_message(&enquirer, enquiry_id, "Hello", None)
        .await;
    let offer =
        json!({ "mode": "video", "videoUrl": VIDEO_URL, "times": ["2027-03-04T16:30:00Z"] });
    let path = format!("/conversations/{enquiry_id}/viewings");
    (
        enquiry_id,
        get_id(&owner.post(&path).json(&offer).await.expect_json()),
    )
}

async fn create_owner(app: &TestApp) -> TestUser {
    let owner = app.create_session(EMAIL).await;
    app.start_sign_in(EMAIL).await.assert_status_success();
    owner
        .update_account(json!({
            "displayName": "Zofia Wisniewska", "roles": ["seeker"], "cityId": AACHEN,
            "universityId": RWTH, "avatarKey": owner.upload_photo("avatar").await,
        }))
        .await;
    owner.set_push_token(Some(PUSH_TOKEN)).await;
    verify_student(app, &owner).await;
    let profile = json!({
        "bio": HIDDEN_BIO, "visibility": { "bio": "hidden" },
        "photoKeys": [owner.upload_photo("profile").await],
    });
    owner.save_profile(profile).await.assert_status_ok();
    owner
}

/// Leaves the records of all three states: a pending code, an approved letter and an address.
async fn verify_student(app: &TestApp, owner: &TestUser) {
    owner
        .request_student_code(STUDENT_EMAIL)
        .await
        .assert_status_success();
    let letter = json!({ "documentKey": owner.upload_photo("proof").await });
    owner
        .post("/student/document")
        .json(&letter)
        .await
        .expect_json();
    let verification_id = app.find_verification_id(owner.id).await.unwrap();
    app.create_moderator()
        .await
        .approve_verification(verification_id)
        .await
        .assert_status_success();
    let insert = sqlx::query("INSERT INTO student_emails (user_id, email) VALUES ($1, $2)");
    insert
        .bind(owner.id)
        .bind(STUDENT_EMAIL)
        .execute(&app.pool)
        .await
        .unwrap();
}

async fn add_saved_search(app: &TestApp, owner: &TestUser) -> Uuid {
    let insert = sqlx::query("INSERT INTO alert_mail_times (user_id, mailed_at) VALUES ($1, $2)");
    insert
        .bind(owner.id)
        .bind(app.state.now())
        .execute(&app.pool)
        .await
        .unwrap();
    owner.save_search(json!({ "cityId": AACHEN })).await
}

async fn add_safety_records(app: &TestApp, owner: &TestUser, partner: &TestUser) {
    let report = json!({
        "targetType": "user", "targetId": partner.id, "reason": "harassment", "details": REPORT_DETAILS,
    });
    owner
        .post("/reports")
        .json(&report)
        .await
        .assert_status_success();
    owner
        .block_user(&app.create_user().await)
        .await
        .assert_status_success();
    owner
        .request_university(REQUESTED_UNIVERSITY)
        .await
        .assert_status_success();
}
