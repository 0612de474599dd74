//! A listing as the header card of a conversation.

use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    ListingCard,
    access::{Access, load_viewer_relations},
    load_cards,
};
use crate::auth::CurrentUser;

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ListingHeader {
    #[serde(flatten)]
    pub card: ListingCard,
    /// Null until the lister has shared it with the caller.
    #[schema(required)]
    exact_address: Option<String>,
}

/// Leaves out the listings that `viewer` may not see.
pub async fn load_listing_headers(
    pool: &PgPool,
    viewer: &CurrentUser,
    listing_ids: &[Uuid],
) -> sqlx::Result<Vec<ListingHeader>> {
    let (mut visible_ids, mut exact_ids) = (Vec::new(), Vec::new());
    for (id, relation) in load_viewer_relations(pool, viewer.id, listing_ids).await? {
        match relation.get_access(viewer) {
            None => continue,
            Some(Access::Public) => {}
            Some(Access::ExactAddress | Access::Full) => exact_ids.push(id),
        }
        visible_ids.push(id);
    }
    let addresses = sqlx::query!(
        "SELECT id, exact_address FROM listings WHERE id = ANY ($1)",
        &exact_ids
    )
    .fetch_all(pool)
    .await?;
    let cards = load_cards(pool, viewer.id, &visible_ids, None).await?;
    let headers = cards.into_iter().map(|card| {
        let row = addresses.iter().find(|row| row.id == card.id);
        ListingHeader {
            exact_address: row.and_then(|row| row.exact_address.clone()),
            card,
        }
    });
    Ok(headers.collect())
}

pub struct ListingLocation {
    pub title: String,
    /// With the city. It has the house number only if the user may see the exact address.
    pub address: String,
}

/// For mail and pushes, which have no session. Returns `None` if the user may not see the listing.
pub async fn find_listing_location(
    pool: &PgPool,
    user_id: Uuid,
    listing_id: Uuid,
) -> sqlx::Result<Option<ListingLocation>> {
    let relations = load_viewer_relations(pool, user_id, &[listing_id]).await?;
    let relation = relations.get(&listing_id);
    let Some(access) = relation.and_then(|relation| relation.decide_access(user_id, false)) else {
        return Ok(None);
    };
    sqlx::query_as!(
        ListingLocation,
        r#"SELECT title AS "title!",
                  coalesce(CASE WHEN $2 THEN exact_address END, street) || ', ' || name AS "address!"
           FROM listings JOIN cities ON cities.id = city_id WHERE listings.id = $1"#,
        listing_id,
        access != Access::Public,
    )
    .fetch_optional(pool)
    .await
}
