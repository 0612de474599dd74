use rstest::rstest;
use semestead_server::listings::remove_house_number;
use serde_json::json;

use crate::support::{ResponseExt, spawn_test_app};

#[rstest]
#[case("Turmstraße 12", "Turmstraße")]
#[case("Turmstraße12a", "Turmstraße")]
#[case("Turmstr.12 b", "Turmstr.")]
#[case("Turmstraße Nr. 12-14", "Turmstraße")]
#[case("Turmstraße １２", "Turmstraße")]
#[case("Turmstraße (12)", "Turmstraße")]
#[case("Turmstraße 12, 52072 Aachen", "Turmstraße")]
#[case("Turmstraße 12. Hinterhaus", "Turmstraße")]
#[case("221B Baker Street", "Baker Street")]
#[case("12Baker Street", "Baker Street")]
#[case("12 St John's Road", "St John's Road")]
#[case("12 May Street", "May Street")]
#[case("Flat 2, 2nd floor, 14 High St", "High St")]
#[case("Main St #12", "Main St")]
#[case("12 bis, rue de Rivoli", "rue de Rivoli")]
#[case("Grand Rue 12 Marseille", "Grand Rue")]
#[case("Calle Mayor, nº 5, 3º B", "Calle Mayor")]
#[case("Via Roma 3/A", "Via Roma")]
#[case("Atatürk Cad. No:12 D:3", "Atatürk Cad.")]
#[case("ul. Długa 5 m. 12", "ul. Długa")]
#[case("Váci utca 12.", "Váci utca")]
#[case("神南1丁目2-3", "神南")]
fn house_number_is_removed(#[case] typed: &str, #[case] expected: &str) {
    assert_eq!(remove_house_number(typed), Some(expected));
}

#[rstest]
#[case("350 5th Avenue", "5th Avenue")]
#[case("12 W 42nd St, Apt 4", "W 42nd St")]
#[case("Straße des 17. Juni 135", "Straße des 17. Juni")]
#[case("4 rue du 8 Mai 1945", "rue du 8 Mai 1945")]
#[case("Avenida 9 de Julio 1020", "Avenida 9 de Julio")]
#[case("1453. Sokak No: 7", "1453. Sokak")]
#[case("Calle 26 # 13-19", "Calle 26")]
fn number_in_street_name_is_kept(#[case] typed: &str, #[case] expected: &str) {
    assert_eq!(remove_house_number(typed), Some(expected));
}

#[rstest]
#[case("Rose Cottage, High Street", "High Street")]
#[case("Flat B, 12 High St", "High St")]
#[case("St Mary's Hall, 3 Park Road, Leeds", "Park Road")]
#[case("c/o Müller, Turmstraße 12", "Turmstraße")]
#[case("52072 Aachen, Turmstr. 12", "Turmstr.")]
#[case("Résidence Colbert, 12 rue de Rivoli", "rue de Rivoli")]
#[case("Cumhuriyet Mah., Atatürk Cad. No:12", "Atatürk Cad.")]
fn text_before_street_is_removed(#[case] typed: &str, #[case] expected: &str) {
    assert_eq!(remove_house_number(typed), Some(expected));
}

#[test]
fn number_alone_is_no_street() {
    assert_eq!(remove_house_number("No. 12a"), None);
}

#[tokio::test]
async fn public_street_has_no_house_number() {
    let app = spawn_test_app().await;
    let user = app.create_user().await;

    let response = user
        .post("/listings/public-street")
        .json(&json!({ "exactAddress": "Turmstraße 12" }))
        .await
        .expect_json();

    assert_eq!(response, json!({ "street": "Turmstraße" }));
}
