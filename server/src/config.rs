use std::{collections::HashMap, fmt::Display, net::IpAddr, net::SocketAddr};

use anyhow::{Context, anyhow, ensure};
use axum::http::HeaderValue;
use ipnet::IpNet;
use lettre::{Address, message::Mailbox};
use url::Url;

use crate::{database::DatabaseConfig, rate_limits::RateLimitConfig};

const MIN_JWT_SECRET_BYTES: usize = 32;
const DEFAULT_OPERATOR_NAME: &str = "Team Semestead";
const DEFAULT_BIND_ADDRESS: ([u8; 4], u16) = ([127, 0, 0, 1], 3000);

/// The settings of `serve`. It has no `Debug` implementation because it holds secrets.
#[derive(Clone)]
pub struct Config {
    pub database: DatabaseConfig,
    pub jwt_secret: String,
    pub smtp_url: Url,
    pub mail_from: Mailbox,
    /// Who runs the service, as the policy pages name them.
    pub operator_name: String,
    pub support_email: String,
    pub media_storage_url: Url,
    pub bind_address: SocketAddr,
    pub public_url: Url,
    pub geocoder_url: Option<Url>,
    pub push_gateway_url: Option<Url>,
    pub cors_allowed_origins: Vec<HeaderValue>,
    pub trusted_proxies: Vec<IpNet>,
    pub rate_limits: RateLimitConfig,
}

impl Config {
    pub fn parse(environment: &Environment) -> anyhow::Result<Self> {
        let bind_address = environment
            .parse_optional("BIND_ADDRESS", str::parse)?
            .unwrap_or(SocketAddr::from(DEFAULT_BIND_ADDRESS));
        let mail_from: Mailbox = environment.parse_required("MAIL_FROM", str::parse)?;
        Ok(Self {
            database: DatabaseConfig::parse(environment)?,
            jwt_secret: environment.parse_required("JWT_SECRET", parse_jwt_secret)?,
            smtp_url: environment
                .parse_required("SMTP_URL", |value| parse_url(value, &["smtp", "smtps"]))?,
            operator_name: environment
                .parse_optional("OPERATOR_NAME", str::parse::<String>)?
                .unwrap_or_else(|| DEFAULT_OPERATOR_NAME.to_owned()),
            support_email: environment
                .parse_optional("SUPPORT_EMAIL", str::parse::<Address>)?
                .unwrap_or_else(|| mail_from.email.clone())
                .to_string(),
            mail_from,
            media_storage_url: environment.parse_required("MEDIA_STORAGE_URL", |value| {
                parse_url(value, &["file", "s3"])
            })?,
            bind_address,
            public_url: environment
                .parse_optional("PUBLIC_URL", parse_http_url)?
                .unwrap_or(parse_http_url(&format!("http://{bind_address}"))?),
            geocoder_url: environment.parse_optional("GEOCODER_URL", parse_http_url)?,
            push_gateway_url: environment.parse_optional("PUSH_GATEWAY_URL", parse_http_url)?,
            cors_allowed_origins: environment.parse_list("CORS_ALLOWED_ORIGINS", parse_origin)?,
            trusted_proxies: environment.parse_list("TRUSTED_PROXIES", parse_network)?,
            rate_limits: RateLimitConfig::parse(environment)?,
        })
    }
}

/// Environment variables. A blank value counts as unset. Errors name the variable and leave out
/// its value, which may hold a password.
pub struct Environment(pub HashMap<String, String>);

impl Environment {
    pub fn from_process() -> Self {
        let variables = std::env::vars_os().filter_map(|(name, value)| {
            Some((name.into_string().ok()?, value.into_string().ok()?))
        });
        Self(variables.collect())
    }

    pub fn parse_optional<T, E: Display>(
        &self,
        name: &str,
        parse: impl Fn(&str) -> Result<T, E>,
    ) -> anyhow::Result<Option<T>> {
        self.0
            .get(name)
            .map(|value| value.trim())
            .filter(|value| !value.is_empty())
            .map(|value| parse(value).map_err(|error| anyhow!("{name} is invalid: {error}")))
            .transpose()
    }

    pub fn parse_required<T, E: Display>(
        &self,
        name: &str,
        parse: impl Fn(&str) -> Result<T, E>,
    ) -> anyhow::Result<T> {
        self.parse_optional(name, parse)?
            .with_context(|| format!("{name} is required"))
    }

    fn parse_list<T>(
        &self,
        name: &str,
        parse_item: fn(&str) -> anyhow::Result<T>,
    ) -> anyhow::Result<Vec<T>> {
        let items = self.parse_optional(name, |value| {
            let items = value.split(',').map(str::trim);
            items
                .filter(|item| !item.is_empty())
                .map(parse_item)
                .collect()
        })?;
        Ok(items.unwrap_or_default())
    }
}

fn parse_jwt_secret(value: &str) -> anyhow::Result<String> {
    ensure!(
        value.len() >= MIN_JWT_SECRET_BYTES,
        "expected at least {MIN_JWT_SECRET_BYTES} bytes, got {}",
        value.len()
    );
    Ok(value.to_owned())
}

pub fn parse_url(value: &str, allowed_schemes: &[&str]) -> anyhow::Result<Url> {
    let url = Url::parse(value)?;
    ensure!(
        allowed_schemes.contains(&url.scheme()),
        "expected a URL with the scheme {}",
        allowed_schemes.join(" or ")
    );
    Ok(url)
}

fn parse_http_url(value: &str) -> anyhow::Result<Url> {
    parse_url(value, &["http", "https"])
}

fn parse_origin(value: &str) -> anyhow::Result<HeaderValue> {
    Ok(parse_http_url(value)?
        .origin()
        .ascii_serialization()
        .parse()?)
}

fn parse_network(value: &str) -> anyhow::Result<IpNet> {
    value
        .parse()
        .or_else(|_| value.parse::<IpAddr>().map(IpNet::from))
        .with_context(|| format!("expected an IP address or a CIDR range, got {value:?}"))
}
