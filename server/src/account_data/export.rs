use heck::ToLowerCamelCase;
use serde_json::Value;
use uuid::Uuid;

use crate::{error::ApiResult, state::AppState};

/// Returns indented JSON, because people read it.
pub async fn build_export(state: &AppState, user_id: Uuid) -> ApiResult<String> {
    let records = sqlx::query_file_scalar!("src/account_data/export.sql", user_id, state.now())
        .fetch_one(&state.pool)
        .await?;
    Ok(state
        .cpu_pool
        .run_task(|| format!("{:#}\n", convert_keys(records)))
        .await?)
}

/// Renames column names to the camel case of the API.
fn convert_keys(value: Value) -> Value {
    match value {
        Value::Array(items) => items.into_iter().map(convert_keys).collect(),
        Value::Object(fields) => fields
            .into_iter()
            .map(|(key, value)| (key.to_lower_camel_case(), convert_keys(value)))
            .collect(),
        scalar => scalar,
    }
}
