//! Keyset paging. A query fetches `page_size + 1` rows that follow the cursor's sort key.

use base64::{Engine, engine::general_purpose::URL_SAFE_NO_PAD};
use serde::{Deserialize, Serialize, de::DeserializeOwned};
use utoipa::{IntoParams, ToSchema};

use crate::{
    error::{ApiError, ApiResult},
    validation::{FieldError, FieldErrorCode, validate_range},
};

const DEFAULT_PAGE_SIZE: i64 = 20;
const MAX_PAGE_SIZE: i64 = 100;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PageQuery {
    /// The `nextCursor` of the previous page.
    cursor: Option<String>,
    /// Items per page, from 1 to 100. The default is 20.
    limit: Option<i64>,
}

impl PageQuery {
    /// `K` is the sort key of the list.
    pub fn parse<K: DeserializeOwned>(&self) -> ApiResult<PageRequest<K>> {
        let page_size = validate_range(self.limit.unwrap_or(DEFAULT_PAGE_SIZE), 1, MAX_PAGE_SIZE)
            .map_err(|error| error.into_api_error("limit"))?;
        let after = self.cursor.as_deref().map(decode_cursor).transpose()?;
        Ok(PageRequest { after, page_size })
    }
}

pub struct PageRequest<K> {
    /// The sort key of the previous page's last item.
    pub after: Option<K>,
    page_size: i64,
}

impl<K: Serialize> PageRequest<K> {
    /// The query's `LIMIT`. The extra row shows whether another page follows.
    pub fn row_limit(&self) -> i64 {
        self.page_size + 1
    }

    pub fn build_page<T>(&self, mut rows: Vec<T>, get_sort_key: impl Fn(&T) -> K) -> Page<T> {
        let has_next_page = rows.len() > self.page_size as usize;
        rows.truncate(self.page_size as usize);
        let last_row = rows.last().filter(|_| has_next_page);
        Page {
            next_cursor: last_row.map(|row| encode_cursor(&get_sort_key(row))),
            items: rows,
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Page<T> {
    pub items: Vec<T>,
    /// Null on the last page.
    #[schema(required)]
    pub next_cursor: Option<String>,
}

impl<T> Page<T> {
    /// Keeps the cursor, for a page of ids whose records were loaded by a second query.
    pub fn replace_items<U>(self, items: Vec<U>) -> Page<U> {
        Page {
            items,
            next_cursor: self.next_cursor,
        }
    }

    pub fn map<U>(self, convert: impl FnMut(T) -> U) -> Page<U> {
        Page {
            items: self.items.into_iter().map(convert).collect(),
            next_cursor: self.next_cursor,
        }
    }
}

fn encode_cursor(sort_key: &impl Serialize) -> String {
    URL_SAFE_NO_PAD.encode(serde_json::to_vec(sort_key).expect("sort keys serialize to JSON"))
}

fn decode_cursor<K: DeserializeOwned>(cursor: &str) -> ApiResult<K> {
    let json = URL_SAFE_NO_PAD.decode(cursor).ok();
    json.and_then(|json| serde_json::from_slice(&json).ok())
        .ok_or_else(create_cursor_error)
}

pub fn create_cursor_error() -> ApiError {
    FieldError::new(FieldErrorCode::Invalid, "must be a nextCursor of this list")
        .into_api_error("cursor")
}
