//! One row for each operation in `openapi.json`.
//!
//! `expect_statuses(id, stranger, blocked)` states the status for a verified student who has no relation to
//! the owner of the records, and for one whom the owner has blocked. An anonymous caller and a
//! revoked session must get 401, unless the row is `expect_public_status`.
//!
//! A name in angle brackets stands for an id from `collect_ids`.

use super::{Expectation, expect_public_status, expect_statuses};

#[rustfmt::skip]
pub fn list_expectations() -> Vec<Expectation> {
    vec![
        expect_public_status("get_health", 200),
        expect_public_status("get_policy_page", 200).with_parameter("privacy"),
        expect_public_status("start_sign_in", 204).with_body(r#"{"email": "new@mail.example"}"#),
        expect_public_status("verify_sign_in", 422).with_body(r#"{"email": "new@mail.example", "code": "123456"}"#),

        // These act on the caller's own account.
        expect_statuses("sign_out", 204, 204),
        expect_statuses("get_current_user", 200, 200),
        expect_statuses("update_current_user", 200, 200),
        expect_statuses("delete_account", 204, 204),
        expect_statuses("export_account", 200, 200),
        expect_statuses("get_notification_settings", 200, 200),
        expect_statuses("update_notification_settings", 200, 200),
        expect_statuses("set_push_token", 204, 204).with_body(r#"{"token": null}"#),
        expect_statuses("get_student_verification", 200, 200),
        expect_statuses("request_student_code", 409, 409).with_body(r#"{"email": "a@uni.example"}"#),
        expect_statuses("confirm_student_code", 422, 422).with_body(r#"{"code": "123456"}"#),
        expect_statuses("submit_student_document", 409, 409).with_body(r#"{"documentKey": "<photo>"}"#),

        expect_statuses("search_cities", 200, 200),
        expect_statuses("search_universities", 200, 200),
        expect_statuses("geocode_address", 200, 200).with_body(r#"{"cityId": "<city>", "query": "Markt 1"}"#),
        expect_statuses("request_university", 204, 204).with_body(r#"{"name": "Art School", "cityId": "<city>"}"#),

        // 400: the caller is let in, and the request is not multipart.
        expect_statuses("upload_media", 400, 400),
        expect_statuses("download_media", 200, 404).with_parameter("<photo>"),

        expect_statuses("search_listings", 200, 200),
        expect_statuses("count_listings", 200, 200),
        expect_statuses("get_listing_map", 200, 200).with_query("south=50&west=6&north=51&east=7"),
        expect_statuses("get_price_range", 200, 200).with_query("cityId=<city>&type=room"),
        expect_statuses("get_public_street", 200, 200).with_body(r#"{"exactAddress": "Markt 1"}"#),
        expect_statuses("list_own_listings", 200, 200),
        expect_statuses("create_listing", 201, 201),
        expect_statuses("get_listing", 200, 404).with_parameter("<listing>"),
        expect_statuses("update_listing", 404, 404).with_parameter("<listing>"),
        expect_statuses("check_listing_edit", 404, 404).with_parameter("<listing>"),
        expect_statuses("publish_listing", 404, 404).with_parameter("<listing>"),
        expect_statuses("pause_listing", 404, 404).with_parameter("<listing>"),
        expect_statuses("resume_listing", 404, 404).with_parameter("<listing>"),
        expect_statuses("mark_listing_rented", 404, 404).with_parameter("<listing>"),
        expect_statuses("delete_listing", 404, 404).with_parameter("<listing>"),
        expect_statuses("list_saved_listings", 200, 200),
        expect_statuses("save_listing", 204, 404).with_parameter("<listing>"),
        expect_statuses("unsave_listing", 204, 204).with_parameter("<listing>"),

        expect_statuses("list_saved_searches", 200, 200),
        expect_statuses("create_saved_search", 200, 200).with_body(r#"{"cityId": "<city>"}"#),
        expect_statuses("update_saved_search", 404, 404).with_parameter("<saved_search>").with_body(r#"{"isAlertEnabled": false}"#),
        expect_statuses("mark_saved_search_seen", 204, 204).with_parameter("<saved_search>").with_body(r#"{"listingIds": []}"#),
        expect_statuses("delete_saved_search", 204, 204).with_parameter("<saved_search>"),
        // An id without its signature is no token.
        expect_public_status("get_unsubscribe_page", 200).with_parameter("<saved_search>"),
        expect_public_status("unsubscribe_from_alert", 404).with_parameter("<saved_search>"),
        expect_statuses("get_shortlist", 404, 404).with_parameter("<match>"),
        expect_statuses("add_shortlist_entry", 404, 404).with_parameter("<match>").with_body(r#"{"listingId": "<listing>"}"#),
        expect_statuses("set_shortlist_vote", 404, 404).with_parameter("<shortlist_entry>").with_body(r#"{"vote": "yes"}"#),
        expect_statuses("delete_shortlist_entry", 404, 404).with_parameter("<shortlist_entry>"),

        expect_statuses("get_own_roommate_profile", 200, 200),
        expect_statuses("save_own_roommate_profile", 200, 200).with_body("<profile>"),
        expect_statuses("get_roommate_profile", 200, 404).with_parameter("<owner>"),
        expect_statuses("get_deck", 200, 200),
        expect_statuses("create_swipe", 200, 404).with_body(r#"{"toId": "<owner>", "liked": true}"#),
        expect_statuses("undo_swipe", 404, 404),
        expect_statuses("list_matches", 200, 200),
        expect_statuses("count_matches", 200, 200),
        expect_statuses("list_ended_matches", 200, 200),
        expect_statuses("mark_match_seen", 404, 404).with_parameter("<match>"),
        expect_statuses("end_match", 404, 404).with_parameter("<match>"),

        // 400: the caller is let in, and the request is not an upgrade.
        expect_statuses("open_socket", 400, 400),
        expect_statuses("list_conversations", 200, 200),
        expect_statuses("get_unread_counts", 200, 200),
        expect_statuses("open_conversation", 200, 404).with_body(r#"{"listingId": "<listing>"}"#),
        expect_statuses("open_conversation", 404, 404).with_body(r#"{"matchId": "<match>"}"#),
        expect_statuses("get_conversation", 404, 404).with_parameter("<conversation>"),
        expect_statuses("list_messages", 404, 404).with_parameter("<conversation>"),

        expect_statuses("list_enquiries", 404, 404).with_parameter("<listing>"),
        expect_statuses("confirm_listing_availability", 404, 404).with_parameter("<listing>"),
        expect_statuses("offer_viewing", 404, 404).with_parameter("<enquiry>").with_body(r#"{"mode": "in_person", "times": ["2027-03-04T16:30:00Z"]}"#),
        expect_statuses("get_viewing", 404, 404).with_parameter("<viewing>"),
        expect_statuses("book_viewing", 404, 404).with_parameter("<viewing>").with_body(r#"{"startsAt": "2027-03-04T16:30:00Z"}"#),
        expect_statuses("cancel_viewing", 404, 404).with_parameter("<viewing>"),

        expect_statuses("list_blocks", 200, 200),
        expect_statuses("block_user", 204, 204).with_parameter("<owner>"),
        expect_statuses("unblock_user", 204, 204).with_parameter("<owner>"),
        expect_statuses("create_report", 204, 404).with_body(r#"{"targetType": "listing", "targetId": "<listing>", "reason": "scam"}"#),
        expect_statuses("create_report", 204, 404).with_body(r#"{"targetType": "user", "targetId": "<owner>", "reason": "scam"}"#),
        expect_statuses("create_report", 404, 404).with_body(r#"{"targetType": "message", "targetId": "<message>", "reason": "scam"}"#),

        // The role is checked before the record is looked up, so any id gets 403.
        expect_statuses("get_moderation_counts", 403, 403),
        expect_statuses("list_verifications", 403, 403),
        expect_statuses("get_verification", 403, 403).with_parameter("<unknown>"),
        expect_statuses("list_student_verifications", 403, 403),
        expect_statuses("get_student_verification_item", 403, 403).with_parameter("<unknown>"),
        expect_statuses("approve_verification", 403, 403).with_parameter("<unknown>"),
        expect_statuses("reject_verification", 403, 403).with_parameter("<unknown>"),
        expect_statuses("list_report_cases", 403, 403),
        expect_statuses("get_report_case", 403, 403).with_parameter("<unknown>"),
        expect_statuses("resolve_report_case", 403, 403).with_parameter("<unknown>"),
        expect_statuses("list_suspensions", 403, 403),
        expect_statuses("lift_suspension", 403, 403).with_parameter("<owner>"),
        expect_statuses("list_university_requests", 403, 403),
        expect_statuses("add_requested_university", 403, 403).with_parameter("<unknown>"),
        expect_statuses("decline_university_request", 403, 403).with_parameter("<unknown>"),
        expect_statuses("list_decisions", 403, 403),
    ]
}

/// The operations that a suspended user may call, besides the public ones. All others answer 403.
pub const SUSPENDED_USER_OPERATIONS: &[&str] = &[
    "get_current_user",
    "export_account",
    "delete_account",
    "sign_out",
];
