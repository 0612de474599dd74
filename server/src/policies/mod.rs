//! The privacy, terms and support pages. Their text is HTML in `locales/policy_*.yml`.

use axum::{
    extract::State,
    http::header,
    response::{Html, IntoResponse},
};
use html_escape::encode_quoted_attribute;
use rust_i18n::t;
use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{
    config::Config,
    http::{Path, Query},
    locale::Locale,
    state::AppState,
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_policy_page))
}

#[derive(Clone, Copy, PartialEq, Eq, Deserialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum PolicyPage {
    Support,
    Privacy,
    Terms,
}

impl PolicyPage {
    const ALL: [Self; 3] = [Self::Support, Self::Privacy, Self::Terms];

    fn as_str(self) -> &'static str {
        match self {
            Self::Support => "support",
            Self::Privacy => "privacy",
            Self::Terms => "terms",
        }
    }
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct PolicyQuery {
    /// The default is English.
    locale: Option<Locale>,
}

/// Returns a page for a phone's browser. It loads nothing else.
#[utoipa::path(get, path = "/policies/{page}", tag = "operations", security(()), params(("page" = PolicyPage, Path), PolicyQuery), responses((status = OK, body = String, content_type = "text/html")))]
async fn get_policy_page(
    State(state): State<AppState>,
    Path(page): Path<PolicyPage>,
    Query(query): Query<PolicyQuery>,
) -> impl IntoResponse {
    let headers = [
        (
            header::CONTENT_SECURITY_POLICY,
            "default-src 'none'; style-src 'unsafe-inline'",
        ),
        (header::CACHE_CONTROL, "public, max-age=3600"),
    ];
    let locale = query.locale.unwrap_or_default();
    (
        headers,
        Html(render_page(&state.config, page, locale.as_str())),
    )
}

fn render_page(config: &Config, page: PolicyPage, locale: &str) -> String {
    let title = t!(format!("policies.{}.title", page.as_str()), locale = locale);
    let links = PolicyPage::ALL.map(|linked_page| render_link(linked_page, page, locale));
    let body_key = format!("policies.{}.body", page.as_str());
    let operator = encode_quoted_attribute(&config.operator_name);
    let email = render_support_link(config);
    let body = t!(
        body_key,
        locale = locale,
        operator = operator,
        email = email
    );
    render_layout(config, locale, &title, &links.concat(), &body)
}

/// The frame of every page that the server shows. `title`, `links` and `body` are HTML.
pub fn render_layout(
    config: &Config,
    locale: &str,
    title: &str,
    links: &str,
    body: &str,
) -> String {
    format!(
        include_str!("page.html"),
        locale = locale,
        styles = include_str!("page.css"),
        title = title,
        links = links,
        body = body,
        operator = encode_quoted_attribute(&config.operator_name),
        email = render_support_link(config),
    )
}

fn render_support_link(config: &Config) -> String {
    let address = encode_quoted_attribute(&config.support_email);
    format!(r#"<a href="mailto:{address}">{address}</a>"#)
}

fn render_link(page: PolicyPage, current_page: PolicyPage, locale: &str) -> String {
    let name = page.as_str();
    let label = t!(format!("policies.{name}.label"), locale = locale);
    let current = if page == current_page {
        "page"
    } else {
        "false"
    };
    format!(r#"<a href="{name}?locale={locale}" aria-current="{current}">{label}</a>"#)
}
