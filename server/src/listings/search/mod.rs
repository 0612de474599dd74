//! Search over active listings. The list, the count and the map share one filter, whose SQL is in
//! `ListingSearch::push_source`. It is built at run time, because a statement that holds only the
//! chosen filters is the only kind that PostgreSQL can plan once and still serve from an index.

mod bounds;
mod conditions;
mod filter;
mod map;
mod results;
mod routes;
mod scope;

pub use self::{
    conditions::{ListingSearch, Searcher},
    filter::{ListingFilter, ListingSort},
    routes::create_router,
};
