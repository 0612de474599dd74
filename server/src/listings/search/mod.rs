//! Search over active listings. The list, the count, the map and saved searches share one filter,
//! whose SQL is in `conditions`. It is built at run time, because a statement that holds only the
//! chosen filters is the only kind that PostgreSQL can plan once and still serve from an index.

mod bounds;
mod conditions;
mod filter;
mod map;
mod matching;
mod request;
mod results;
mod routes;
mod scope;

use self::request::{ListingSearch, Searcher};
pub use self::{
    filter::{ListingFilter, ListingSort},
    matching::{MAX_FILTER_COUNT, match_filters},
    routes::create_router,
};
