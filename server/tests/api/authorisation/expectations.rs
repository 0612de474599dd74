//! One row for each operation in `openapi.json`.
//!
//! `expect(id, stranger, blocked)` states the status for a verified student who has no relation to
//! the owner of the records, and for one whom the owner has blocked. An anonymous caller and a
//! revoked session must get 401, unless the row is `expect_public`.
//!
//! A name in angle brackets stands for an id from `collect_ids`.

use super::{Expectation, expect, expect_public};

#[rustfmt::skip]
pub fn list_expectations() -> Vec<Expectation> {
    vec![
        expect_public("get_health", 200),
        expect_public("get_policy_page", 200).with_parameter("privacy"),
        expect_public("start_sign_in", 204).with_body(r#"{"email": "new@mail.example"}"#),
        expect_public("verify_sign_in", 422).with_body(r#"{"email": "new@mail.example", "code": "123456"}"#),

        // These act on the caller's own account.
        expect("sign_out", 204, 204),
        expect("get_current_user", 200, 200),
        expect("update_current_user", 200, 200),
        expect("delete_account", 204, 204),
        expect("export_account", 200, 200),
        expect("get_notification_settings", 200, 200),
        expect("update_notification_settings", 200, 200),
        expect("set_push_token", 204, 204).with_body(r#"{"token": null}"#),
        expect("get_student_verification", 200, 200),
        expect("request_student_code", 409, 409).with_body(r#"{"email": "a@uni.example"}"#),
        expect("confirm_student_code", 422, 422).with_body(r#"{"code": "123456"}"#),
        expect("submit_student_document", 409, 409).with_body(r#"{"documentKey": "<photo>"}"#),

        expect("search_cities", 200, 200),
        expect("search_universities", 200, 200),
        expect("geocode_address", 200, 200).with_body(r#"{"cityId": "<city>", "query": "Markt 1"}"#),
        expect("request_university", 204, 204).with_body(r#"{"name": "Art School", "cityId": "<city>"}"#),

        // 400: the caller is let in, and the request is not multipart.
        expect("upload_media", 400, 400),
        expect("download_media", 200, 404).with_parameter("<photo>"),

        expect("search_listings", 200, 200),
        expect("count_listings", 200, 200),
        expect("get_listing_map", 200, 200).with_query("south=50&west=6&north=51&east=7"),
        expect("get_price_range", 200, 200).with_query("cityId=<city>&type=room"),
        expect("get_public_street", 200, 200).with_body(r#"{"exactAddress": "Markt 1"}"#),
        expect("list_own_listings", 200, 200),
        expect("create_listing", 201, 201),
        expect("get_listing", 200, 404).with_parameter("<listing>"),
        expect("update_listing", 404, 404).with_parameter("<listing>"),
        expect("check_listing_edit", 404, 404).with_parameter("<listing>"),
        expect("publish_listing", 404, 404).with_parameter("<listing>"),
        expect("pause_listing", 404, 404).with_parameter("<listing>"),
        expect("resume_listing", 404, 404).with_parameter("<listing>"),
        expect("mark_listing_rented", 404, 404).with_parameter("<listing>"),
        expect("delete_listing", 404, 404).with_parameter("<listing>"),
        expect("list_saved_listings", 200, 200),
        expect("save_listing", 204, 404).with_parameter("<listing>"),
        expect("unsave_listing", 204, 204).with_parameter("<listing>"),

        expect("list_saved_searches", 200, 200),
        expect("create_saved_search", 200, 200).with_body(r#"{"cityId": "<city>"}"#),
        expect("update_saved_search", 404, 404).with_parameter("<saved_search>").with_body(r#"{"isAlertEnabled": false}"#),
        expect("mark_saved_search_seen", 204, 204).with_parameter("<saved_search>").with_body(r#"{"listingIds": []}"#),
        expect("delete_saved_search", 204, 204).with_parameter("<saved_search>"),
        // An id without its signature is no token.
        expect_public("get_unsubscribe_page", 200).with_parameter("<saved_search>"),
        expect_public("unsubscribe_from_alert", 404).with_parameter("<saved_search>"),
        expect("get_shortlist", 404, 404).with_parameter("<match>"),
        expect("add_shortlist_entry", 404, 404).with_parameter("<match>").with_body(r#"{"listingId": "<listing>"}"#),
        expect("set_shortlist_vote", 404, 404).with_parameter("<shortlist_entry>").with_body(r#"{"vote": "yes"}"#),
        expect("delete_shortlist_entry", 404, 404).with_parameter("<shortlist_entry>"),

        expect("get_own_roommate_profile", 200, 200),
        expect("save_own_roommate_profile", 200, 200).with_body("<profile>"),
        expect("get_roommate_profile", 200, 404).with_parameter("<owner>"),
        expect("get_deck", 200, 200),
        expect("create_swipe", 200, 404).with_body(r#"{"toId": "<owner>", "liked": true}"#),
        expect("undo_swipe", 404, 404),
        expect("list_matches", 200, 200),
        expect("count_matches", 200, 200),
        expect("list_ended_matches", 200, 200),
        expect("mark_match_seen", 404, 404).with_parameter("<match>"),
        expect("end_match", 404, 404).with_parameter("<match>"),

        // 400: the caller is let in, and the request is not an upgrade.
        expect("open_socket", 400, 400),
        expect("list_conversations", 200, 200),
        expect("get_unread_counts", 200, 200),
        expect("open_conversation", 200, 404).with_body(r#"{"listingId": "<listing>"}"#),
        expect("open_conversation", 404, 404).with_body(r#"{"matchId": "<match>"}"#),
        expect("get_conversation", 404, 404).with_parameter("<conversation>"),
        expect("list_messages", 404, 404).with_parameter("<conversation>"),

        expect("list_enquiries", 404, 404).with_parameter("<listing>"),
        expect("confirm_listing_availability", 404, 404).with_parameter("<listing>"),
        expect("offer_viewing", 404, 404).with_parameter("<enquiry>").with_body(r#"{"mode": "in_person", "times": ["2027-03-04T16:30:00Z"]}"#),
        expect("get_viewing", 404, 404).with_parameter("<viewing>"),
        expect("book_viewing", 404, 404).with_parameter("<viewing>").with_body(r#"{"startsAt": "2027-03-04T16:30:00Z"}"#),
        expect("cancel_viewing", 404, 404).with_parameter("<viewing>"),

        expect("list_blocks", 200, 200),
        expect("block_user", 204, 204).with_parameter("<owner>"),
        expect("unblock_user", 204, 204).with_parameter("<owner>"),
        expect("create_report", 204, 404).with_body(r#"{"targetType": "listing", "targetId": "<listing>", "reason": "scam"}"#),
        expect("create_report", 204, 404).with_body(r#"{"targetType": "user", "targetId": "<owner>", "reason": "scam"}"#),
        expect("create_report", 404, 404).with_body(r#"{"targetType": "message", "targetId": "<message>", "reason": "scam"}"#),

        // The role is checked before the record is looked up, so any id gets 403.
        expect("get_moderation_counts", 403, 403),
        expect("list_verifications", 403, 403),
        expect("get_verification", 403, 403).with_parameter("<unknown>"),
        expect("list_student_verifications", 403, 403),
        expect("get_student_verification_item", 403, 403).with_parameter("<unknown>"),
        expect("approve_verification", 403, 403).with_parameter("<unknown>"),
        expect("reject_verification", 403, 403).with_parameter("<unknown>"),
        expect("list_report_cases", 403, 403),
        expect("get_report_case", 403, 403).with_parameter("<unknown>"),
        expect("resolve_report_case", 403, 403).with_parameter("<unknown>"),
        expect("list_suspensions", 403, 403),
        expect("lift_suspension", 403, 403).with_parameter("<owner>"),
        expect("list_university_requests", 403, 403),
        expect("add_requested_university", 403, 403).with_parameter("<unknown>"),
        expect("decline_university_request", 403, 403).with_parameter("<unknown>"),
        expect("list_decisions", 403, 403),
    ]
}

/// The operations that a suspended user may call, besides the public ones. All others answer 403.
pub const SUSPENDED_USER_OPERATIONS: &[&str] = &[
    "get_current_user",
    "export_account",
    "delete_account",
    "sign_out",
];
