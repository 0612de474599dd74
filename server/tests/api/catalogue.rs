use std::collections::HashSet;

use rstest::rstest;
use semestead_server::universities::load_starter_catalogue;
use serde_json::Value;

use crate::support::{ResponseExt, TestApp, spawn_test_app};

async fn spawn_app_with_catalogue() -> TestApp {
    let app = spawn_test_app().await;
    load_starter_catalogue(&app.pool).await.unwrap();
    app
}

async fn search_catalogue(app: &TestApp, path: &str, query: &str) -> Vec<Value> {
    let request = app
        .create_user()
        .await
        .get(path)
        .add_query_param("query", query);
    request.await.expect_json()["items"]
        .as_array()
        .unwrap()
        .clone()
}

#[tokio::test]
async fn starter_catalogue_loads_every_row_once() {
    let app = spawn_app_with_catalogue().await;

    load_starter_catalogue(&app.pool).await.unwrap();

    let row_count = include_str!("../../data/universities.csv").lines().count() - 1;
    assert_eq!(app.count_rows("universities").await, row_count as i64);
}

#[rstest]
#[tokio::test]
async fn city_search_ignores_case_accents_and_language(
    #[values("munchen", "MÜNCHEN", "Munich", " muenchen ", "Mu\u{308}nchen", "muni")] query: &str,
) {
    let app = spawn_app_with_catalogue().await;

    let cities = search_catalogue(&app, "/cities", query).await;

    assert_eq!(cities[0]["name"], "Munich");
}

#[rstest]
#[case::alias_before_substring("tum", "Technical University of Munich")]
#[case::words_in_any_order("aachen rwth", "RWTH Aachen University")]
#[case::alias_of_city("sapienza rom", "Sapienza University of Rome")]
#[case::dotless_i("yildiz", "Yıldız Technical University")]
#[case::punctuation("kings college", "King's College London")]
#[tokio::test]
async fn university_search_ranks_best_match_first(#[case] query: &str, #[case] expected: &str) {
    let app = spawn_app_with_catalogue().await;

    let universities = search_catalogue(&app, "/universities", query).await;

    assert_eq!(universities[0]["name"], expected);
}

#[rstest]
#[tokio::test]
async fn wildcard_characters_are_literal(
    #[values("/cities", "/universities")] path: &str,
    #[values("%", "_", "\\")] query: &str,
) {
    let app = spawn_app_with_catalogue().await;

    assert_eq!(search_catalogue(&app, path, query).await, [] as [Value; 0]);
}

#[tokio::test]
async fn nul_character_in_query_is_a_field_error() {
    let app = spawn_test_app().await;

    let response = app.create_user().await.get("/cities?query=a%00").await;

    response.assert_field_error("query", "invalid_character");
}

#[tokio::test]
async fn city_filter_lists_only_its_universities() {
    let app = spawn_app_with_catalogue().await;
    let city = search_catalogue(&app, "/cities", "Aachen").await.remove(0);
    let path = format!("/universities?cityId={}", city["id"].as_str().unwrap());

    let universities = search_catalogue(&app, &path, "").await;

    let names: Vec<_> = universities.iter().map(|item| &item["shortName"]).collect();
    assert_eq!(names, ["FH Aachen", "RWTH Aachen"]);
}

#[rstest]
#[tokio::test]
async fn paging_returns_each_row_once(#[values("cities", "universities")] table: &str) {
    let app = spawn_app_with_catalogue().await;
    let user = app.create_user().await;

    let mut ids = Vec::new();
    let mut next_path = Some(format!("/{table}?limit=100"));
    while let Some(path) = next_path {
        let page = user.get(&path).await.expect_json();
        ids.extend(
            page["items"]
                .as_array()
                .unwrap()
                .iter()
                .map(|item| item["id"].to_string()),
        );
        let cursor = page["nextCursor"].as_str();
        next_path = cursor.map(|cursor| format!("/{table}?limit=100&cursor={cursor}"));
    }

    assert_eq!(ids.len() as i64, app.count_rows(table).await);
    assert_eq!(ids.iter().collect::<HashSet<_>>().len(), ids.len());
}
