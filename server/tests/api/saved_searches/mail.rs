use chrono::TimeDelta;
use regex::Regex;
use serde_json::json;
use uuid::Uuid;

use super::{Scenario, spawn_scenario};
use crate::support::AACHEN;

fn list_mail_bodies(scenario: &Scenario) -> Vec<String> {
    let mails = scenario.app.smtp.get_mails(&scenario.seeker.email);
    mails.into_iter().map(|mail| mail.body).collect()
}

fn find_unsubscribe_path(text: &str) -> String {
    let pattern = Regex::new(r"/unsubscribe/[^\s>]+").unwrap();
    pattern.find(text).unwrap().as_str().to_owned()
}

async fn receive_unsubscribe_path(scenario: &Scenario) -> String {
    scenario.publish_listing(json!({})).await;
    find_unsubscribe_path(&list_mail_bodies(scenario)[0])
}

#[tokio::test]
async fn match_is_mailed_to_a_user_without_a_push_token() {
    let scenario = spawn_scenario().await;

    scenario.publish_listing(json!({})).await;

    assert!(list_mail_bodies(&scenario)[0].contains("- Bright room"));
}

#[tokio::test]
async fn later_matches_share_one_mail_after_an_hour() {
    let scenario = spawn_scenario().await;
    for title in ["First room", "Second room", "Third room"] {
        scenario.publish_listing(json!({ "title": title })).await;
    }

    scenario
        .app
        .send_notifications_after(TimeDelta::minutes(59))
        .await;
    let count_within_the_hour = list_mail_bodies(&scenario).len();
    scenario
        .app
        .send_notifications_after(TimeDelta::minutes(1))
        .await;

    let bodies = list_mail_bodies(&scenario);
    assert_eq!((count_within_the_hour, bodies.len()), (1, 2));
    assert!(bodies[1].contains("Second room") && bodies[1].contains("Third room"));
    assert!(!bodies[1].contains("First room"));
}

#[tokio::test]
async fn failed_mail_is_retried_within_the_hour() {
    let scenario = spawn_scenario().await;
    scenario.app.smtp.set_recipient_reply("451 Try again later");
    scenario.publish_listing(json!({})).await;

    scenario.app.smtp.set_recipient_reply("250 OK");
    scenario
        .app
        .send_notifications_after(TimeDelta::minutes(5))
        .await;

    assert_eq!(list_mail_bodies(&scenario).len(), 1);
}

#[tokio::test]
async fn postponed_mail_is_dropped_when_the_alert_is_disabled() {
    let scenario = spawn_scenario().await;
    scenario.publish_listing(json!({})).await;
    scenario.publish_listing(json!({})).await;

    scenario.disable_alert().await;
    scenario
        .app
        .send_notifications_after(TimeDelta::hours(1))
        .await;

    assert_eq!(list_mail_bodies(&scenario).len(), 1);
}

#[tokio::test]
async fn get_of_the_unsubscribe_link_changes_nothing() {
    let scenario = spawn_scenario().await;
    let path = receive_unsubscribe_path(&scenario).await;

    let page = scenario.app.server.get(&path).await.text();

    assert!(page.contains("<form method='post'>"));
    assert_eq!(scenario.get_search().await["isAlertEnabled"], true);
}

#[tokio::test]
async fn post_to_the_unsubscribe_link_disables_only_its_alert() {
    let scenario = spawn_scenario().await;
    let path = receive_unsubscribe_path(&scenario).await;
    scenario
        .seeker
        .save_search(json!({ "cityId": AACHEN }))
        .await;

    scenario.app.server.post(&path).await.assert_status_ok();

    let searches = scenario.seeker.list_items("/saved-searches").await;
    assert_eq!(searches[0]["isAlertEnabled"], true);
    assert_eq!(searches[1]["isAlertEnabled"], false);
}

#[tokio::test]
async fn one_click_header_disables_all_alerts() {
    let scenario = spawn_scenario().await;
    scenario.publish_listing(json!({})).await;
    scenario
        .seeker
        .save_search(json!({ "cityId": AACHEN }))
        .await;
    let mail = scenario
        .app
        .smtp
        .get_mails(&scenario.seeker.email)
        .remove(0);
    let path = find_unsubscribe_path(&mail.unsubscribe_header.unwrap());

    scenario
        .app
        .server
        .post(&path)
        .text("List-Unsubscribe=One-Click")
        .await
        .assert_status_ok();

    let searches = scenario.seeker.list_items("/saved-searches").await;
    assert!(
        searches
            .iter()
            .all(|search| search["isAlertEnabled"] == false)
    );
}

#[tokio::test]
async fn signature_of_another_search_answers_404() {
    let scenario = spawn_scenario().await;
    let path = receive_unsubscribe_path(&scenario).await;
    let other_id = scenario
        .lister
        .save_search(json!({ "cityId": AACHEN }))
        .await;
    let format_id = |id: Uuid| id.simple().to_string();

    let altered_path = path.replace(&format_id(scenario.search_id), &format_id(other_id));

    scenario
        .app
        .server
        .post(&altered_path)
        .await
        .assert_status_not_found();
}
