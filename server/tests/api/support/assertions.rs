use axum_test::TestResponse;
use serde_json::Value;

pub trait ResponseExt {
    /// Asserts a 2xx status and returns the body.
    fn expect_json(&self) -> Value;
    fn assert_error(&self, expected_status: u16, expected_code: &str);
    /// Asserts a 422 with this error at `field`, and returns the field's error.
    fn assert_field_error(&self, field: &str, expected_code: &str) -> Value;
}

impl ResponseExt for TestResponse {
    #[track_caller]
    fn expect_json(&self) -> Value {
        self.assert_status_success().json()
    }

    #[track_caller]
    fn assert_error(&self, expected_status: u16, expected_code: &str) {
        assert_eq!(self.status_code(), expected_status, "{}", self.text());
        assert_eq!(
            self.json::<Value>()["code"],
            expected_code,
            "{}",
            self.text()
        );
    }

    #[track_caller]
    fn assert_field_error(&self, field: &str, expected_code: &str) -> Value {
        self.assert_error(422, "validation_failed");
        let error = self.json::<Value>()["fields"][field].take();
        assert_eq!(error["code"], expected_code, "{}", self.text());
        error
    }
}
