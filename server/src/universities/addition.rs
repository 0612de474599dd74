//! A university that a moderator adds to an existing city.

use serde::Deserialize;
use sqlx::PgConnection;
use url::Host;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    City, University,
    import::lock_catalogue,
    import_file::{MAX_SHORT_NAME_LENGTH, is_domain_name},
    load_requested_city, validate_point,
};
use crate::{
    error::ApiResult,
    geo::Point,
    validation::{
        FieldError, FieldErrorCode, FieldErrors, is_blank, is_invisible, validate_list,
        validate_single_line,
    },
};

pub const MAX_NAME_LENGTH: usize = 120;
const MAX_DOMAIN_COUNT: usize = 10;
const MAX_DOMAIN_LENGTH: usize = 253;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewUniversity {
    #[schema(max_length = 120)]
    name: String,
    /// The name for cards. The default is `name`.
    #[schema(max_length = 24)]
    short_name: Option<String>,
    city_id: Uuid,
    /// The campus, within 50 km of the city's centre.
    lat: f64,
    lng: f64,
    /// Without any, students verify with an admission letter.
    #[schema(max_items = 10)]
    email_domains: Vec<String>,
}

/// Fails with `already_exists` at `name` if the city has a university of that name or alias.
pub async fn add_university(
    connection: &mut PgConnection,
    fields: NewUniversity,
) -> ApiResult<University> {
    lock_catalogue(connection).await?;
    let city = load_requested_city(&mut *connection, fields.city_id).await?;
    let university = validate_university(fields, city)?;
    let result = sqlx::query!(
        "INSERT INTO universities (id, name, short_name, city_id, lat, lng, email_domains)
         SELECT $1, $2, $3, $4, $5, $6, $7 WHERE NOT EXISTS (
             SELECT FROM universities
             WHERE city_id = $4 AND rank_search_match(search_text, normalize_search_text($2)) = 0
         )",
        university.id,
        university.name,
        university.short_name,
        university.city.id,
        university.lat,
        university.lng,
        &university.email_domains,
    )
    .execute(connection)
    .await?;
    if result.rows_affected() == 0 {
        let error = FieldError::new(
            FieldErrorCode::AlreadyExists,
            "names a university of this city",
        );
        return Err(error.into_api_error("name"));
    }
    Ok(university)
}

fn validate_university(fields: NewUniversity, city: City) -> ApiResult<University> {
    let mut errors = FieldErrors::default();
    let name = errors.check_field("name", validate_single_line(&fields.name, MAX_NAME_LENGTH));
    let short_name = fields
        .short_name
        .filter(|name| !is_blank(name))
        .and_then(|name| {
            errors.check_field(
                "shortName",
                validate_single_line(&name, MAX_SHORT_NAME_LENGTH),
            )
        });
    let email_domains = errors.check_field("emailDomains", validate_domains(&fields.email_domains));
    errors.check_field(
        "lat",
        validate_point(Point::new(fields.lat, fields.lng), Some(&city)),
    );
    let (Some(name), Some(email_domains)) = (name, email_domains) else {
        return Err(errors.into());
    };
    errors.into_result()?;
    Ok(University {
        id: Uuid::new_v4(),
        short_name: short_name.unwrap_or_else(|| name.clone()),
        name,
        city,
        lat: fields.lat,
        lng: fields.lng,
        email_domains,
    })
}

fn validate_domains(values: &[String]) -> Result<Vec<String>, FieldError> {
    let domains: Vec<String> = values
        .iter()
        .map(|value| validate_domain(value))
        .collect::<Result<_, _>>()?;
    let domains: Vec<&str> = domains.iter().map(String::as_str).collect();
    Ok(validate_list(&domains, MAX_DOMAIN_COUNT)?
        .into_iter()
        .map(str::to_owned)
        .collect())
}

/// Returns the domain of a typed domain, email address or web address, without "www.".
pub fn validate_domain(value: &str) -> Result<String, FieldError> {
    let text = value.trim_matches(is_invisible);
    let text = text.split_once("://").map_or(text, |(_, rest)| rest);
    let text = text
        .split_once(['/', '?', '#'])
        .map_or(text, |(host, _)| host);
    let text = text.rsplit_once('@').map_or(text, |(_, domain)| domain);
    if let Ok(Host::Domain(domain)) = Host::parse(text) {
        let domain = domain.strip_prefix("www.").unwrap_or(&domain);
        if is_domain_name(domain) && domain.len() <= MAX_DOMAIN_LENGTH {
            return Ok(domain.to_owned());
        }
    }
    Err(FieldError::new(
        FieldErrorCode::Invalid,
        "must be a domain name, such as uni.example",
    ))
}
