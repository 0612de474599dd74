use rstest::rstest;
use semestead_server::listings::extract_street_name;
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
    assert_eq!(extract_street_name(typed), Some(expected));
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
    assert_eq!(extract_street_name(typed), Some(expected));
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
    assert_eq!(extract_street_name(typed), Some(expected));
}

#[rstest]
#[case("Rose Cottage, Broadway", "Broadway")]
#[case("Rose Cottage Broadway", "Broadway")]
#[case("Rose Cottage High Street", "High Street")]
#[case("2 Rose House, Broadway", "Broadway")]
#[case("Dunroamin, 12 Broadway, Leeds", "Broadway")]
#[case("Flat 2, Dunroamin, 12 Broadway", "Broadway")]
#[case("Haus Sonnenschein, Am Markt", "Am Markt")]
#[case("Pontwall Haus Sonnenschein", "Pontwall")]
#[case("Villa Rosa, Am Markt 3", "Am Markt")]
#[case("Torre Azul, Alcalá, 12, Madrid", "Alcalá")]
fn house_name_is_removed(#[case] typed: &str, #[case] expected: &str) {
    assert_eq!(extract_street_name(typed), Some(expected));
}

#[rstest]
#[case("Twelve Baker Street", "Baker Street")]
#[case("Number one hundred and twenty-one Broadway", "Broadway")]
#[case("Flat 2, Fourteen High St", "High St")]
#[case("Turmstraße zwölf", "Turmstraße")]
#[case("Am Markt Nummer einundzwanzig a", "Am Markt")]
#[case("Turmstraße dreizehn Hinterhaus, 52072 Aachen", "Turmstraße")]
#[case("vingt et un rue de Rivoli", "rue de Rivoli")]
#[case("Calle Mayor treinta y cinco", "Calle Mayor")]
#[case("Calle Mayor dieciséis, 3º B", "Calle Mayor")]
#[case("Calle Dos de Mayo cinco", "Calle Dos de Mayo")]
#[case("Calle Mayor cinco piso dos", "Calle Mayor")]
#[case("douze rue des Quatre Vents", "rue des Quatre Vents")]
#[case("Park Avenue twelve", "Park Avenue")]
#[case("Atatürk Cad. No: On İki", "Atatürk Cad.")]
fn spelled_house_number_is_removed(#[case] typed: &str, #[case] expected: &str) {
    assert_eq!(extract_street_name(typed), Some(expected));
}

#[rstest]
#[case("12 Seven Sisters Road", "Seven Sisters Road")]
#[case("12, rue des Quatre Vents", "rue des Quatre Vents")]
#[case("Calle Dos de Mayo, nº 5", "Calle Dos de Mayo")]
#[case("Calle Dos de Mayo", "Calle Dos de Mayo")]
#[case("rue des Quatre Vents", "rue des Quatre Vents")]
#[case("Calle de las Tres Cruces", "Calle de las Tres Cruces")]
#[case("Calle Ocho", "Calle Ocho")]
#[case("3 Carlton House Terrace", "Carlton House Terrace")]
#[case("7 Old Farm Road", "Old Farm Road")]
#[case("Tennyson Road", "Tennyson Road")]
#[case("Broadway", "Broadway")]
fn street_named_like_a_number_or_a_house_is_kept(#[case] typed: &str, #[case] expected: &str) {
    assert_eq!(extract_street_name(typed), Some(expected));
}

#[rstest]
#[case("No. 12a")]
#[case("Twelve")]
#[case("Rose Cottage")]
#[case("Dunroamin, Broadway")]
#[case("Dunroamin, Broadway, Leeds LS1 4AB")]
fn address_without_a_recognisable_street_has_none(#[case] typed: &str) {
    assert_eq!(extract_street_name(typed), None);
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

#[rstest]
#[case("Calle Dos de Mayo", "Calle Dos de Mayo 5")]
#[case("Seven Sisters Road", "12 Seven Sisters Road")]
#[tokio::test]
async fn street_that_agrees_with_the_exact_address_is_kept(
    #[case] street: &str,
    #[case] exact_address: &str,
) {
    let app = spawn_test_app().await;
    let owner = app.create_user().await;
    let address = json!({ "street": street, "exactAddress": exact_address });

    let listing = app.post_listing(&owner, address).await.expect_json();

    assert_eq!(listing["street"], street);
}
