use std::time::Duration;

use axum_test::TestResponse;
use rstest::rstest;
use semestead_server::universities::load_starter_catalogue;
use serde_json::{Value, json};
use wiremock::{
    Mock, MockServer, ResponseTemplate,
    matchers::{any, path, query_param},
};

use crate::support::{ResponseExt, TestApp, TestUser, spawn_test_app_with};

async fn spawn_app(overrides: &[(&str, &str)]) -> (TestApp, TestUser) {
    let app = spawn_test_app_with(overrides).await;
    load_starter_catalogue(&app.pool).await.unwrap();
    let user = app.create_user().await;
    (app, user)
}

async fn start_geocoder(response: ResponseTemplate) -> MockServer {
    let geocoder = MockServer::start().await;
    Mock::given(any())
        .respond_with(response)
        .mount(&geocoder)
        .await;
    geocoder
}

async fn geocode_in_aachen(user: &TestUser, query: &str) -> TestResponse {
    let cities = user.get("/cities?query=Aachen").await.expect_json();
    let body = json!({ "cityId": cities["items"][0]["id"], "query": query });
    user.post("/geocode").json(&body).await
}

fn create_place_response(lat: &str, address: Value) -> ResponseTemplate {
    ResponseTemplate::new(200).set_body_json(json!([{
        "place_id": 100149, "osm_type": "way", "osm_id": 1234, "lat": lat, "lon": "6.0805",
        "category": "building", "type": "yes", "address": address,
    }]))
}

fn create_house_response() -> ResponseTemplate {
    let address = json!({
        "house_number": "12", "road": "Pontstraße", "suburb": "Mitte", "city": "Aachen",
        "postcode": "52062", "country_code": "de",
    });
    create_place_response("50.7785", address)
}

#[tokio::test]
async fn address_is_searched_in_the_city_and_converted() {
    let geocoder = MockServer::start().await;
    Mock::given(path("/nominatim/search"))
        .and(query_param("q", "Pontstraße 12 & #3, Aachen"))
        .and(query_param("format", "jsonv2"))
        .and(query_param("addressdetails", "1"))
        .and(query_param("countrycodes", "de"))
        .respond_with(create_house_response())
        .mount(&geocoder)
        .await;
    let (_app, user) =
        spawn_app(&[("GEOCODER_URL", &format!("{}/nominatim", geocoder.uri()))]).await;

    let body = geocode_in_aachen(&user, " Pontstraße  12 & #3")
        .await
        .expect_json();

    let expected = json!({
        "street": "Pontstraße", "houseNumber": "12", "postcode": "52062", "district": "Mitte",
        "locality": "Aachen", "lat": 50.7785, "lng": 6.0805, "placeRef": "way/1234",
    });
    assert_eq!(body, json!({ "items": [expected], "isAvailable": true }));
}

#[tokio::test]
async fn nearby_towns_are_searched_when_the_city_has_no_result() {
    let geocoder = MockServer::start().await;
    Mock::given(query_param("q", "Markt 1, Würselen, Aachen"))
        .respond_with(ResponseTemplate::new(200).set_body_json(json!([])))
        .mount(&geocoder)
        .await;
    Mock::given(query_param("q", "Markt 1, Würselen"))
        .respond_with(create_place_response(
            "50.82",
            json!({ "pedestrian": "Markt", "town": "Würselen" }),
        ))
        .mount(&geocoder)
        .await;
    let (_app, user) = spawn_app(&[("GEOCODER_URL", &geocoder.uri())]).await;

    let body = geocode_in_aachen(&user, "Markt 1, Würselen")
        .await
        .expect_json();

    assert_eq!(body["items"][0]["locality"], "Würselen");
}

#[rstest]
#[case::no_street("50.7785", json!({ "suburb": "Mitte" }))]
#[case::over_50_km_away("51.5", json!({ "road": "Markt" }))]
#[tokio::test]
async fn unusable_place_is_left_out(#[case] lat: &str, #[case] address: Value) {
    let geocoder = start_geocoder(create_place_response(lat, address)).await;
    let (_app, user) = spawn_app(&[("GEOCODER_URL", &geocoder.uri())]).await;

    let body = geocode_in_aachen(&user, "Markt").await.expect_json();

    assert_eq!(body, json!({ "items": [], "isAvailable": true }));
}

#[tokio::test]
async fn repeated_query_is_answered_from_the_cache() {
    let geocoder = start_geocoder(create_house_response()).await;
    let (_app, user) = spawn_app(&[("GEOCODER_URL", &geocoder.uri())]).await;
    let first = geocode_in_aachen(&user, "Pontstraße 12")
        .await
        .expect_json();

    let second = geocode_in_aachen(&user, "pontstraße  12")
        .await
        .expect_json();

    assert_eq!(second, first);
    assert_eq!(geocoder.received_requests().await.unwrap().len(), 1);
}

#[rstest]
#[case::server_error(ResponseTemplate::new(503))]
#[case::not_json(ResponseTemplate::new(200).set_body_string("<html>"))]
#[case::timeout(create_house_response().set_delay(Duration::from_secs(60)))]
#[tokio::test]
async fn failing_geocoder_is_reported_as_unavailable(#[case] response: ResponseTemplate) {
    let geocoder = start_geocoder(response).await;
    let (_app, user) = spawn_app(&[("GEOCODER_URL", &geocoder.uri())]).await;

    let body = geocode_in_aachen(&user, "Pontstraße 12")
        .await
        .expect_json();

    assert_eq!(body, json!({ "items": [], "isAvailable": false }));
}

#[tokio::test]
async fn missing_geocoder_is_reported_as_unavailable() {
    let (_app, user) = spawn_app(&[]).await;

    let body = geocode_in_aachen(&user, "Pontstraße 12")
        .await
        .expect_json();

    assert_eq!(body, json!({ "items": [], "isAvailable": false }));
}

#[tokio::test]
async fn geocoding_is_rate_limited() {
    let (_app, user) = spawn_app(&[("RATE_LIMIT_GEOCODING_PER_HOUR", "1")]).await;
    geocode_in_aachen(&user, "Markt 1").await;

    geocode_in_aachen(&user, "Markt 2")
        .await
        .assert_error(429, "rate_limited");
}
