use rstest::rstest;
use semestead_server::universities::{ImportSummary, import_universities, load_starter_catalogue};
use serde_json::{Value, json};
use tempfile::NamedTempFile;

use crate::support::{TestApp, spawn_test_app};

const HEADER: &str = "name,aliases,city,country_code,latitude,longitude,email_domains,source";
const NORTH: &str = "North College,NC|Nordkolleg,Zlín,CZ,49.25,17.5,north.example,test:1";
const SOUTH: &str = "South College,,Zlin,CZ,49.125,17.75,south.example|s.example,test:2|list";

async fn import_text(app: &TestApp, text: &str) -> anyhow::Result<ImportSummary> {
    let file = NamedTempFile::new().unwrap();
    std::fs::write(&file, text).unwrap();
    import_universities(&app.pool, file.path()).await
}

async fn import_rows(app: &TestApp, rows: &[&str]) -> ImportSummary {
    let text = format!("{HEADER}\n{}\n", rows.join("\n"));
    import_text(app, &text).await.unwrap()
}

async fn list_imported_universities(app: &TestApp) -> Value {
    let query = sqlx::query_scalar(
        "SELECT coalesce(jsonb_agg(jsonb_build_array(
             name, aliases, lat, lng, email_domains, source_ids) ORDER BY name), '[]')
         FROM universities WHERE source_ids <> '{}'",
    );
    query.fetch_one(&app.pool).await.unwrap()
}

#[rstest]
#[case::clean(format!("{HEADER}\n{NORTH}\n{SOUTH}\n"))]
#[case::byte_order_mark(format!("\u{FEFF}{HEADER}\n{NORTH}\n{SOUTH}"))]
#[case::crlf(format!("{HEADER}\r\n{NORTH}\r\n{SOUTH}\r\n"))]
#[case::empty_rows(format!("\n{HEADER}\n\n{NORTH}\n,,,,,,,\n  \n{SOUTH}\n\n"))]
#[case::header_case(format!("{}\n{NORTH}\n{SOUTH}", HEADER.to_uppercase()))]
#[case::column_order([HEADER, NORTH, SOUTH].map(|line| line.rsplit(',').collect::<Vec<_>>().join(",")).join("\n"))]
#[case::semicolons_and_decimal_commas(
    format!("{HEADER}\n{NORTH}\n{SOUTH}").replace(',', ";").replace("49.", "49,").replace("17.", "17,")
)]
#[tokio::test]
async fn file_variant_gives_the_same_import(#[case] text: String) {
    let app = spawn_test_app().await;

    import_text(&app, &text).await.unwrap();

    let expected = json!([
        [
            "North College",
            ["NC", "Nordkolleg"],
            49.25,
            17.5,
            ["north.example"],
            ["test:1"]
        ],
        [
            "South College",
            [],
            49.125,
            17.75,
            ["south.example", "s.example"],
            ["test:2"]
        ],
    ]);
    assert_eq!(list_imported_universities(&app).await, expected);
}

#[rstest]
#[case::title_row(format!("Universities 2027\n{HEADER}\n{NORTH}"), "line 1: the header has no column")]
#[case::latitude(format!("{HEADER}\r\n{NORTH}\r\n\r\n{}", SOUTH.replace("49.125", "149")), "line 4: latitude must be")]
#[case::country(format!("{HEADER}\n{NORTH}\n{}", SOUTH.replace("CZ", "Czechia")), "line 3: country_code must be")]
#[case::domain(format!("{HEADER}\n{}", NORTH.replace("north.example", "edu")), "line 2: email_domains must be")]
#[case::field_count(format!("{HEADER}\n{}", NORTH.replace("49.25", "49,25")), "line 2: expected 8 fields")]
#[case::repeated_source(format!("{HEADER}\n{NORTH}\n{NORTH}"), "line 3: source \"test:1\" already occurs")]
#[tokio::test]
async fn invalid_file_names_the_line_and_imports_nothing(
    #[case] text: String,
    #[case] expected: &str,
) {
    let app = spawn_test_app().await;

    let error = import_text(&app, &text).await.unwrap_err();

    assert!(format!("{error:#}").contains(expected), "{error:#}");
    assert_eq!(list_imported_universities(&app).await, json!([]));
}

#[tokio::test]
async fn new_city_gets_centre_currency_and_time_zone() {
    let app = spawn_test_app().await;

    import_rows(&app, &[NORTH, SOUTH]).await;

    let query =
        sqlx::query_as("SELECT lat, lng, currency, time_zone FROM cities WHERE name LIKE 'Zl%'");
    let cities: Vec<(f64, f64, String, String)> = query.fetch_all(&app.pool).await.unwrap();
    assert_eq!(
        cities,
        [(49.1875, 17.625, "CZK".into(), "Europe/Prague".into())]
    );
}

#[tokio::test]
async fn distant_cities_of_one_name_stay_separate() {
    let app = spawn_test_app().await;
    let rows = [
        "Prairie College,,Springfield,US,39.8,-89.6,prairie.example,test:1",
        "Ozark College,,Springfield,US,37.2,-93.3,ozark.example,test:2",
    ];

    assert_eq!(import_rows(&app, &rows).await.added_city_count, 2);
}

#[rstest]
#[case::with_source(NORTH)]
#[case::without_source("North College,,Zlín,CZ,49.25,17.5,north.example,")]
#[case::without_domain("North College,,Zlín,CZ,49.25,17.5,,")]
#[tokio::test]
async fn second_import_adds_nothing(#[case] row: &str) {
    let app = spawn_test_app().await;
    import_rows(&app, &[row]).await;

    let summary = import_rows(&app, &[row]).await;

    assert_eq!(
        (summary.added_university_count, summary.added_city_count),
        (0, 0)
    );
}

#[tokio::test]
async fn row_with_known_source_id_updates_its_university() {
    let app = spawn_test_app().await;
    import_rows(&app, &[NORTH]).await;

    import_rows(&app, &["New Name,,Zlín,CZ,49.5,17.5,new.example,test:1"]).await;

    let expected = json!([["New Name", [], 49.5, 17.5, ["new.example"], ["test:1"]]]);
    assert_eq!(list_imported_universities(&app).await, expected);
}

#[tokio::test]
async fn starter_university_is_matched_by_city_alias_and_domain() {
    let app = spawn_test_app().await;
    load_starter_catalogue(&app.pool).await.unwrap();

    import_rows(
        &app,
        &["TU Garching,,München,DE,48.265,11.671,tum.de,test:1"],
    )
    .await;

    let universities = list_imported_universities(&app).await;
    assert_eq!(universities[0][0], "Technical University of Munich");
}

#[tokio::test]
async fn institutions_that_share_a_domain_stay_separate() {
    let app = spawn_test_app().await;
    import_rows(&app, &[NORTH]).await;

    let summary = import_rows(
        &app,
        &["North Hospital,,Zlín,CZ,49.25,17.5,north.example,test:9"],
    )
    .await;

    assert_eq!(summary.added_university_count, 1);
}
