use std::collections::HashSet;

use rstest::rstest;

use crate::support::{ResponseExt, spawn_test_app, spawn_test_app_with};

#[rstest]
#[tokio::test]
async fn page_has_its_own_text_in_every_language(
    #[values("privacy", "terms", "support")] page: &str,
) {
    let app = spawn_test_app().await;
    let mut texts = HashSet::new();

    for locale in ["en", "de", "fr", "es", "tr"] {
        let html = app
            .server
            .get(&format!("/policies/{page}?locale={locale}"))
            .await
            .text();
        assert!(
            !html.contains("%{") && !html.contains("policies."),
            "{html}"
        );
        texts.insert(html.split_once("</h1>").unwrap().1.to_owned());
    }

    assert_eq!(texts.len(), 5);
}

#[tokio::test]
async fn operator_name_stays_text() {
    let app = spawn_test_app_with(&[("OPERATOR_NAME", "Smith & <Sons>")]).await;

    let response = app.server.get("/policies/privacy").await;

    response.assert_text_contains("Smith &amp; &lt;Sons&gt; runs Semestead");
}

#[rstest]
#[case("help@semestead.example", "mailto:help@semestead.example")]
#[case("", "mailto:hello@semestead.example")]
#[tokio::test]
async fn support_address_defaults_to_the_mail_sender(
    #[case] setting: &str,
    #[case] expected_link: &str,
) {
    let app = spawn_test_app_with(&[("SUPPORT_EMAIL", setting)]).await;

    app.server
        .get("/policies/support")
        .await
        .assert_text_contains(expected_link);
}

#[tokio::test]
async fn unknown_page_answers_404() {
    let app = spawn_test_app().await;

    app.server
        .get("/policies/cookies")
        .await
        .assert_error(404, "not_found");
}
