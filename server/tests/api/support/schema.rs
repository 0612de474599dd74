//! Validates every response of every test against the OpenAPI document. The test
//! `openapi_file_is_current` keeps that document equal to `openapi.json`.

use std::{
    collections::HashMap,
    sync::{Arc, LazyLock, Mutex},
};

use axum::{
    body::{Body, to_bytes},
    extract::{MatchedPath, Request, State},
    http::{Method, StatusCode, header::CONTENT_TYPE, response::Parts},
    middleware::Next,
    response::Response,
};
use jsonschema::Validator;
use semestead_server::http::build_openapi;
use serde_json::{Value, json};

static DOCUMENT: LazyLock<Value> = LazyLock::new(|| json!(build_openapi()));
static VALIDATORS: LazyLock<Mutex<HashMap<String, Arc<Validator>>>> = LazyLock::new(Mutex::default);

pub type SchemaViolations = Arc<Mutex<Vec<String>>>;

pub async fn record_schema_violations(
    State(violations): State<SchemaViolations>,
    request: Request,
    next: Next,
) -> Response {
    let method = request.method().clone();
    let route = request.extensions().get::<MatchedPath>().cloned();
    let route = route
        .as_ref()
        .map_or("(unknown route)", MatchedPath::as_str);
    let (parts, body) = next.run(request).await.into_parts();
    let body = to_bytes(body, usize::MAX).await.unwrap();
    if let Err(violation) = validate_response(&method, route, &parts, &body) {
        let violation = format!("{method} {route} answered {}: {violation}", parts.status);
        violations.lock().unwrap().push(violation);
    }
    Response::from_parts(parts, Body::from(body))
}

fn validate_response(
    method: &Method,
    route: &str,
    parts: &Parts,
    body: &[u8],
) -> Result<(), String> {
    if method == Method::OPTIONS || method == Method::HEAD {
        return Ok(());
    }
    if parts.status >= StatusCode::BAD_REQUEST {
        return validate_json(&json!({ "$ref": "#/components/schemas/ApiError" }), body);
    }
    let operation = &DOCUMENT["paths"][route][method.as_str().to_lowercase()];
    let response = operation["responses"].get(parts.status.as_str());
    let content = &response.ok_or("the status is not documented")?["content"];
    if content.is_null() && body.is_empty() {
        return Ok(());
    }
    let content_type = parts
        .headers
        .get(CONTENT_TYPE)
        .ok_or("Content-Type is missing")?;
    let media_type = content_type.to_str().unwrap().split(';').next().unwrap();
    let media = content
        .get(media_type)
        .ok_or(format!("{media_type} is not documented"))?;
    if media_type == "application/json" {
        validate_json(&media["schema"], body)?;
    }
    Ok(())
}

/// `schema` may refer to `#/components/schemas`.
pub fn validate_json(schema: &Value, json: &[u8]) -> Result<(), String> {
    let value: Value = serde_json::from_slice(json).map_err(|error| error.to_string())?;
    get_validator(schema)
        .validate(&value)
        .map_err(|error| format!("{error} at {:?}", error.instance_path().as_str()))
}

fn get_validator(schema: &Value) -> Arc<Validator> {
    let mut validators = VALIDATORS.lock().unwrap();
    let validator = validators.entry(schema.to_string()).or_insert_with(|| {
        let root = json!({ "allOf": [schema], "components": DOCUMENT["components"] });
        Arc::new(
            jsonschema::options()
                .should_validate_formats(true)
                .build(&root)
                .unwrap(),
        )
    });
    validator.clone()
}
