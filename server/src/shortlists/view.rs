//! A shortlist as one member sees it. Budgets and universities count only as far as the other
//! member may see them, the viewer's own included.

use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::entries::ShortlistVote;
use crate::{
    auth::CurrentUser,
    error::{ApiError, ApiResult},
    geo::Point,
    listings::{ListingCard, ReferenceUniversity, UniversityDistance, load_cards},
    universities::{City, find_city_by_id, find_university_by_id},
    users::PublicUser,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Shortlist {
    partner: PublicUser,
    /// Where the caller searches: their city, or else their university's.
    #[schema(required)]
    search_city: Option<City>,
    /// The sum of both `budgetMax`. Null unless both are visible and in the currency of `searchCity`.
    #[schema(required)]
    combined_budget: Option<i64>,
    /// Newest first, without listings that are in review or whose owner is hidden from the caller.
    entries: Vec<ShortlistEntry>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ShortlistEntry {
    id: Uuid,
    listing: ListingCard,
    /// Half of `listing.priceMonthly`, rounded up.
    rent_per_person: i64,
    own: MemberPosition,
    partner: MemberPosition,
}

#[derive(Serialize, ToSchema)]
struct MemberPosition {
    #[schema(required)]
    vote: Option<ShortlistVote>,
    /// From the member's university to the listing's approximate point.
    #[schema(required)]
    distance: Option<UniversityDistance>,
}

/// What one member shares with the other.
#[derive(Default)]
struct SharedFields {
    budget_max: Option<i64>,
    currency: Option<String>,
    university: Option<ReferenceUniversity>,
}

impl SharedFields {
    fn get_budget_in(&self, city: &City) -> Option<i64> {
        self.budget_max
            .filter(|_| self.currency.as_ref() == Some(&city.currency))
    }

    fn build_position(&self, listing: &ListingCard, vote: Option<ShortlistVote>) -> MemberPosition {
        let point = Point::new(listing.lat, listing.lng);
        let distance = self
            .university
            .as_ref()
            .and_then(|university| university.measure_distance(point));
        MemberPosition { vote, distance }
    }
}

pub async fn load_shortlist(
    pool: &PgPool,
    viewer: &CurrentUser,
    match_id: Uuid,
) -> ApiResult<Shortlist> {
    let partner = sqlx::query_as!(
        PublicUser,
        "SELECT users.id, first_name, avatar_key, student_verified
         FROM list_active_matches($1) matches JOIN users ON users.id = other_user_id
         WHERE matches.id = $2",
        viewer.id,
        match_id,
    )
    .fetch_optional(pool)
    .await?
    .ok_or_else(|| ApiError::not_found("shortlist"))?;
    let own_fields = load_shared_fields(pool, viewer.id, partner.id).await?;
    let partner_fields = load_shared_fields(pool, partner.id, viewer.id).await?;
    let search_city = find_search_city(pool, viewer).await?;
    let combined_budget = search_city.as_ref().and_then(|city| {
        Some(own_fields.get_budget_in(city)? + partner_fields.get_budget_in(city)?)
    });
    let entries = load_entries(pool, viewer.id, match_id, &own_fields, &partner_fields).await?;
    Ok(Shortlist {
        partner,
        search_city,
        combined_budget,
        entries,
    })
}

async fn load_shared_fields(
    pool: &PgPool,
    owner_id: Uuid,
    reader_id: Uuid,
) -> sqlx::Result<SharedFields> {
    let profile = sqlx::query!(
        "SELECT budget_max, currency, university_id
         FROM list_visible_profiles(find_profile_audience($2, $1)) WHERE user_id = $1",
        owner_id,
        reader_id,
    )
    .fetch_optional(pool)
    .await?;
    let Some(profile) = profile else {
        return Ok(SharedFields::default());
    };
    let university = match profile.university_id {
        Some(id) => find_university_by_id(pool, id).await?,
        None => None,
    };
    Ok(SharedFields {
        budget_max: profile.budget_max,
        currency: profile.currency,
        university: university.as_ref().map(ReferenceUniversity::from),
    })
}

async fn find_search_city(pool: &PgPool, viewer: &CurrentUser) -> sqlx::Result<Option<City>> {
    Ok(match (viewer.city_id, viewer.university_id) {
        (Some(id), _) => find_city_by_id(pool, id).await?,
        (None, Some(id)) => find_university_by_id(pool, id)
            .await?
            .map(|university| university.city),
        (None, None) => None,
    })
}

async fn load_entries(
    pool: &PgPool,
    viewer_id: Uuid,
    match_id: Uuid,
    own_fields: &SharedFields,
    partner_fields: &SharedFields,
) -> sqlx::Result<Vec<ShortlistEntry>> {
    let rows = sqlx::query!(
        r#"SELECT e.id, listing_id, own.vote AS "own_vote?: ShortlistVote",
                  partner.vote AS "partner_vote?: ShortlistVote"
           FROM shortlist_entries e
           JOIN listings ON listings.id = listing_id
           LEFT JOIN shortlist_votes own ON own.entry_id = e.id AND own.user_id = $2
           LEFT JOIN shortlist_votes partner ON partner.entry_id = e.id AND partner.user_id <> $2
           WHERE match_id = $1 AND owner_id NOT IN (SELECT user_id FROM list_hidden_users($2))
           ORDER BY added_at DESC, e.id DESC"#,
        match_id,
        viewer_id,
    )
    .fetch_all(pool)
    .await?;
    let listing_ids: Vec<Uuid> = rows.iter().map(|row| row.listing_id).collect();
    let cards = load_cards(pool, viewer_id, &listing_ids, None).await?;
    let entries = cards.into_iter().filter_map(|listing| {
        let row = rows.iter().find(|row| row.listing_id == listing.id)?;
        Some(ShortlistEntry {
            id: row.id,
            rent_per_person: (listing.price_monthly + 1) / 2,
            own: own_fields.build_position(&listing, row.own_vote),
            partner: partner_fields.build_position(&listing, row.partner_vote),
            listing,
        })
    });
    Ok(entries.collect())
}
