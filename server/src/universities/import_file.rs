//! Reads and validates the CSV file of `import-universities`.

use std::collections::HashSet;

use anyhow::{Context, Result, anyhow, bail, ensure};
use csv::{ReaderBuilder, StringRecord, Trim};
use iso_currency::{Country, Currency};
use serde::{Deserialize, Serialize};

use crate::geo::Point;

const REQUIRED_COLUMNS: [&str; 6] = [
    "name",
    "city",
    "country_code",
    "latitude",
    "longitude",
    "email_domains",
];
pub const MAX_SHORT_NAME_LENGTH: usize = 24;

#[derive(Serialize)]
pub struct UniversityRow {
    pub name: String,
    pub short_name: String,
    pub aliases: Vec<String>,
    pub city: String,
    pub country: String,
    pub currency: &'static str,
    pub lat: f64,
    pub lng: f64,
    pub email_domains: Vec<String>,
    pub source_ids: Vec<String>,
}

impl UniversityRow {
    pub fn get_point(&self) -> Point {
        Point::new(self.lat, self.lng)
    }
}

#[derive(Deserialize)]
struct RawRow {
    name: String,
    short_name: Option<String>,
    #[serde(default)]
    aliases: String,
    city: String,
    country_code: String,
    latitude: String,
    longitude: String,
    email_domains: String,
    #[serde(default)]
    source: String,
}

/// Parses the whole file. An error names the line and the cause.
pub fn parse_university_rows(text: &str) -> Result<Vec<UniversityRow>> {
    let mut records = ReaderBuilder::new()
        .delimiter(detect_delimiter(text))
        .has_headers(false)
        .flexible(true)
        .trim(Trim::All)
        .from_reader(text.as_bytes())
        .into_records()
        .collect::<Result<Vec<_>, _>>()?;
    records.retain(|record| record.iter().any(|field| !field.is_empty()));
    let Some((header, records)) = records.split_first() else {
        bail!("the file is empty");
    };
    let columns = parse_header(header).with_context(|| describe_line(text, header))?;

    let mut seen_source_ids = HashSet::new();
    let mut rows = Vec::with_capacity(records.len());
    for record in records {
        let row = parse_row(record, &columns).with_context(|| describe_line(text, record))?;
        for source_id in &row.source_ids {
            ensure!(
                seen_source_ids.insert(source_id.clone()),
                "{}: source {source_id:?} already occurs on an earlier line",
                describe_line(text, record)
            );
        }
        rows.push(row);
    }
    Ok(rows)
}

/// Returns the separator that occurs most often in the first line with text.
fn detect_delimiter(text: &str) -> u8 {
    let header = text
        .lines()
        .find(|line| line.contains(char::is_alphabetic))
        .unwrap_or_default();
    [b'\t', b';', b',']
        .into_iter()
        .max_by_key(|delimiter| header.matches(char::from(*delimiter)).count())
        .unwrap_or(b',')
}

/// The reader reports a record's position before the line breaks that precede it.
fn describe_line(text: &str, record: &StringRecord) -> String {
    let offset = record.position().map_or(0, |position| position.byte());
    let remainder = text[offset as usize..].trim_start_matches(['\r', '\n']);
    let preceding = &text[..text.len() - remainder.len()];
    format!("line {}", preceding.matches('\n').count() + 1)
}

fn parse_header(header: &StringRecord) -> Result<StringRecord> {
    let columns: StringRecord = header
        .iter()
        .map(|column| column.to_lowercase().replace([' ', '-'], "_"))
        .collect();
    for required in REQUIRED_COLUMNS {
        ensure!(
            columns.iter().any(|column| column == required),
            "the header has no column {required:?}; the first line must be the header with the \
             columns {}, so remove any title above it",
            REQUIRED_COLUMNS.join(", ")
        );
    }
    Ok(columns)
}

fn parse_row(record: &StringRecord, columns: &StringRecord) -> Result<UniversityRow> {
    ensure!(
        record.len() == columns.len(),
        "expected {} fields as in the header, got {}",
        columns.len(),
        record.len()
    );
    ensure!(
        !record.as_slice().contains('\0'),
        "a field contains a NUL character"
    );
    let raw: RawRow = record.deserialize(Some(columns))?;
    let name = collapse_whitespace(&raw.name);
    let city = collapse_whitespace(&raw.city);
    ensure!(!name.is_empty(), "name is empty");
    ensure!(!city.is_empty(), "city is empty");
    let aliases = split_list(&raw.aliases);
    let country = raw.country_code.to_uppercase();
    Ok(UniversityRow {
        short_name: raw
            .short_name
            .unwrap_or_else(|| choose_short_name(&name, &aliases)),
        currency: find_currency(&country)?.code(),
        lat: parse_degrees("latitude", &raw.latitude, 90.0)?,
        lng: parse_degrees("longitude", &raw.longitude, 180.0)?,
        email_domains: parse_email_domains(&raw.email_domains)?,
        // An entry without a colon names a data set, not a record in it.
        source_ids: split_list(&raw.source.to_lowercase())
            .into_iter()
            .filter(|entry| entry.contains(':'))
            .collect(),
        name,
        aliases,
        city,
        country,
    })
}

fn collapse_whitespace(value: &str) -> String {
    value.split_whitespace().collect::<Vec<_>>().join(" ")
}

pub fn split_list(value: &str) -> Vec<String> {
    value
        .split('|')
        .map(collapse_whitespace)
        .filter(|entry| !entry.is_empty())
        .collect()
}

/// Returns the name if it is short, else its first acronym, else the name after all.
fn choose_short_name(name: &str, aliases: &[String]) -> String {
    let is_acronym = |alias: &&String| alias.len() > 2 && alias.chars().all(char::is_uppercase);
    match aliases.iter().find(is_acronym) {
        Some(acronym) if name.chars().count() > MAX_SHORT_NAME_LENGTH => acronym.clone(),
        _ => name.to_owned(),
    }
}

fn find_currency(country: &str) -> Result<Currency> {
    match country {
        // ISO 4217 lists no currency for these countries, or lists one first that is not in use.
        "XK" => Some(Currency::EUR),
        "PS" => Some(Currency::ILS),
        "SV" => Some(Currency::USD),
        "VE" => Some(Currency::VES),
        _ => country.parse::<Country>().ok().and_then(|country| {
            Currency::from_country(country)
                .into_iter()
                .find(|currency| currency.flags().is_empty())
        }),
    }
    .ok_or_else(|| anyhow!("country_code must be an ISO 3166-1 alpha-2 code, got {country:?}"))
}

fn parse_degrees(column: &str, value: &str, limit: f64) -> Result<f64> {
    value
        .replace(',', ".")
        .parse::<f64>()
        .ok()
        .filter(|degrees| degrees.abs() <= limit)
        .ok_or_else(|| anyhow!("{column} must be a number from -{limit} to {limit}, got {value:?}"))
}

pub fn is_domain_name(value: &str) -> bool {
    let is_label = |label: &str| {
        !label.is_empty() && label.chars().all(|c| c.is_ascii_alphanumeric() || c == '-')
    };
    value.contains('.') && value.split('.').all(is_label)
}

fn parse_email_domains(value: &str) -> Result<Vec<String>> {
    let domains = split_list(&value.to_lowercase());
    for domain in &domains {
        ensure!(
            is_domain_name(domain),
            "email_domains must be domain names separated by \"|\", got {domain:?}"
        );
    }
    Ok(domains)
}
