//! Field errors and the text rules that all features share.

use std::collections::BTreeMap;

use chrono::{Datelike, NaiveDate};
use lettre::Address;
use serde::Serialize;
use url::Host;
use utoipa::ToSchema;

use crate::error::{ApiError, ApiResult, ErrorCode};

const MAX_EMAIL_LENGTH: usize = 254;

/// What is wrong with one field. The app maps each code to translated text.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum FieldErrorCode {
    Required,
    Invalid,
    InvalidCharacter,
    TooLong,
    TooSmall,
    TooLarge,
    TooMany,
    NotFound,
    AlreadyExists,
    DateInPast,
    EndBeforeStart,
    TooFarFromCity,
    NotInCity,
    NotUniversityEmail,
    UploadExpired,
}

#[derive(Clone, Debug, Serialize, ToSchema)]
pub struct FieldError {
    pub code: FieldErrorCode,
    /// Technical English for developers. The app never shows it.
    pub message: String,
    /// The bound that was exceeded: code points for `too_long`, items for `too_many`, the field's
    /// own unit for `too_small` and `too_large`, kilometres for `too_far_from_city`.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub limit: Option<i64>,
}

impl FieldError {
    /// `message` continues the field's name, as in "must not be blank".
    pub fn new(code: FieldErrorCode, message: impl Into<String>) -> Self {
        Self {
            code,
            message: message.into(),
            limit: None,
        }
    }

    pub fn required() -> Self {
        Self::new(FieldErrorCode::Required, "is required")
    }

    pub fn not_found() -> Self {
        Self::new(FieldErrorCode::NotFound, "must name an existing record")
    }

    pub fn with_limit(self, limit: i64) -> Self {
        Self {
            limit: Some(limit),
            ..self
        }
    }

    /// Returns the 422 response for a request whose only invalid field is `field`.
    pub fn into_api_error(self, field: &str) -> ApiError {
        let mut errors = FieldErrors::default();
        errors.add_field(field, self);
        errors.into()
    }
}

/// The first error of each invalid field, by the field's JSON name.
#[derive(Debug, Default, Serialize, ToSchema)]
pub struct FieldErrors(BTreeMap<String, FieldError>);

impl FieldErrors {
    pub fn add_field(&mut self, field: &str, error: FieldError) {
        let message = format!("{field} {}", error.message);
        let error = FieldError { message, ..error };
        self.0.entry(field.to_owned()).or_insert(error);
    }

    /// Returns the valid value, or records the error.
    pub fn check_field<T>(&mut self, field: &str, result: Result<T, FieldError>) -> Option<T> {
        result.map_err(|error| self.add_field(field, error)).ok()
    }

    pub fn into_result(self) -> ApiResult<()> {
        if self.0.is_empty() {
            Ok(())
        } else {
            Err(self.into())
        }
    }
}

impl From<FieldErrors> for ApiError {
    fn from(errors: FieldErrors) -> Self {
        let messages: Vec<&str> = errors.0.values().map(|error| &*error.message).collect();
        let error = Self::new(ErrorCode::ValidationFailed, messages.join("; "));
        Self {
            fields: Some(errors),
            ..error
        }
    }
}

/// Returns `value` trimmed, with each run of whitespace or line breaks as one space.
pub fn validate_single_line(value: &str, max_length: usize) -> Result<String, FieldError> {
    let words: Vec<&str> = value.split_whitespace().collect();
    validate_multiline(&words.join(" "), max_length)
}

/// Returns `value` trimmed, with `\n` line breaks. `max_length` counts Unicode code points.
pub fn validate_multiline(value: &str, max_length: usize) -> Result<String, FieldError> {
    if is_blank(value) {
        return Err(FieldError::new(
            FieldErrorCode::Required,
            "must not be blank",
        ));
    }
    let text = value.trim().replace("\r\n", "\n").replace('\r', "\n");
    if let Some(character) = text.chars().find(|c| c.is_control() && !c.is_whitespace()) {
        let message = format!("must not contain U+{:04X}", u32::from(character));
        return Err(FieldError::new(FieldErrorCode::InvalidCharacter, message));
    }
    let length = text.chars().count();
    if length > max_length {
        let message = format!("must be at most {max_length} code points long, got {length}");
        return Err(FieldError::new(FieldErrorCode::TooLong, message).with_limit(max_length as i64));
    }
    Ok(text)
}

/// Like `validate_multiline`, for a field in which blank text means no value.
pub fn validate_optional_multiline(
    value: Option<&str>,
    max_length: usize,
) -> Result<Option<String>, FieldError> {
    value
        .filter(|text| !is_blank(text))
        .map(|text| validate_multiline(text, max_length))
        .transpose()
}

pub fn is_blank(value: &str) -> bool {
    value.chars().all(is_invisible)
}

/// Whitespace, and the zero-width and direction marks that pasted text often carries.
pub fn is_invisible(character: char) -> bool {
    character.is_whitespace()
        || matches!(
            character,
            '\u{200B}'..='\u{200F}' | '\u{202A}'..='\u{202E}' | '\u{2060}'..='\u{2069}' | '\u{FEFF}'
        )
}

pub fn validate_range(value: i64, min: i64, max: i64) -> Result<i64, FieldError> {
    if value < min {
        let message = format!("must be at least {min}, got {value}");
        return Err(FieldError::new(FieldErrorCode::TooSmall, message).with_limit(min));
    }
    if value > max {
        let message = format!("must be at most {max}, got {value}");
        return Err(FieldError::new(FieldErrorCode::TooLarge, message).with_limit(max));
    }
    Ok(value)
}

/// Refuses a mistyped year, such as 0027 or 20270.
pub fn validate_date(date: NaiveDate) -> Result<NaiveDate, FieldError> {
    if !(2000..2100).contains(&date.year()) {
        let message = format!("must be in the years 2000 to 2099, got {date}");
        return Err(FieldError::new(FieldErrorCode::Invalid, message));
    }
    Ok(date)
}

/// Returns `items` in their order, without repetitions.
pub fn validate_list<T: Copy + PartialEq>(
    items: &[T],
    max_count: usize,
) -> Result<Vec<T>, FieldError> {
    let mut unique_items = Vec::new();
    for item in items {
        if !unique_items.contains(item) {
            unique_items.push(*item);
        }
        if unique_items.len() > max_count {
            let message = format!("must have at most {max_count} items, got {}", items.len());
            let error = FieldError::new(FieldErrorCode::TooMany, message);
            return Err(error.with_limit(max_count as i64));
        }
    }
    Ok(unique_items)
}

/// Returns the canonical form of an email address: trimmed, in lower case, with an ASCII domain.
pub fn validate_email(value: &str) -> Result<String, FieldError> {
    let text = validate_single_line(value.trim_matches(is_invisible), MAX_EMAIL_LENGTH)?;
    parse_email(&text.to_lowercase())
        .map(|address| address.to_string())
        .ok_or_else(|| FieldError::new(FieldErrorCode::Invalid, "must be an email address"))
}

fn parse_email(text: &str) -> Option<Address> {
    let (local_part, domain) = text.split_once('@')?;
    let Host::Domain(domain) = Host::parse(domain).ok()? else {
        return None;
    };
    // A quoted local part would be a second spelling of the same mailbox.
    let is_plain = local_part.is_ascii() && !local_part.contains('"') && domain.contains('.');
    Address::new(local_part, domain).ok().filter(|_| is_plain)
}
