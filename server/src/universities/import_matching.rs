//! Decides which imported rows describe universities and cities that are already stored.

use std::collections::{HashMap, HashSet};

use uuid::Uuid;

use super::import_file::UniversityRow;
use crate::geo::Point;

/// Two campus points this close are in one city, even if a suburb gives one of them its name.
const SAME_CAMPUS_DISTANCE_KM: f64 = 5.0;
/// Farther apart than this, two cities of one name and country are different cities.
const SAME_CITY_DISTANCE_KM: f64 = 50.0;

/// A row with its names in the form that `search_text` columns contain, such as `| munchen |`.
pub struct NormalizedRow {
    pub row: UniversityRow,
    pub name_key: String,
    pub city_key: String,
}

pub struct StoredUniversity {
    pub id: Uuid,
    pub country: String,
    pub lat: f64,
    pub lng: f64,
    pub email_domains: Vec<String>,
    pub source_ids: Vec<String>,
    pub search_text: String,
    pub city_search_text: String,
}

pub struct StoredCity {
    pub id: Uuid,
    pub country: String,
    pub lat: f64,
    pub lng: f64,
    pub search_text: String,
}

/// Maps row indexes to university ids. Each university is matched by at most one row.
pub fn match_universities(
    rows: &[NormalizedRow],
    stored: &[StoredUniversity],
) -> HashMap<usize, Uuid> {
    let mut matches = match_by_source_id(rows, stored);
    let mut matched_ids: HashSet<Uuid> = matches.values().copied().collect();
    let unmatched: Vec<_> = stored
        .iter()
        .filter(|university| !matched_ids.contains(&university.id))
        .collect();

    let mut candidates = Vec::new();
    for (index, row) in rows.iter().enumerate() {
        for university in &unmatched {
            if let Some(rank) = rank_candidate(row, university) {
                candidates.push((rank, index, university.id));
            }
        }
    }
    candidates.sort_unstable();
    for (_, index, id) in candidates {
        if !matches.contains_key(&index) && matched_ids.insert(id) {
            matches.insert(index, id);
        }
    }
    matches
}

fn match_by_source_id(rows: &[NormalizedRow], stored: &[StoredUniversity]) -> HashMap<usize, Uuid> {
    let mut ids_by_source = HashMap::new();
    for university in stored {
        for source_id in &university.source_ids {
            ids_by_source.insert(source_id, university.id);
        }
    }
    let find_id = |row: &UniversityRow| {
        let mut source_ids = row.source_ids.iter();
        source_ids.find_map(|source_id| ids_by_source.get(source_id).copied())
    };
    rows.iter()
        .enumerate()
        .filter_map(|(index, normalized)| Some((index, find_id(&normalized.row)?)))
        .collect()
}

/// Returns `None` for different institutions, else a rank that sorts an equal name first and then
/// the nearest campus. A university hospital, for example, can share its university's domain.
fn rank_candidate(normalized: &NormalizedRow, stored: &StoredUniversity) -> Option<(bool, u32)> {
    let row = &normalized.row;
    if row.country != stored.country || has_conflicting_source(row, stored) {
        return None;
    }
    let distance_km = row
        .get_point()
        .calculate_distance_km(Point::new(stored.lat, stored.lng));
    let is_same_city = distance_km <= SAME_CAMPUS_DISTANCE_KM
        || (distance_km <= SAME_CITY_DISTANCE_KM
            && stored.city_search_text.contains(&normalized.city_key));
    let is_same_name = stored.search_text.contains(&normalized.name_key);
    let mut domains = row.email_domains.iter();
    let shares_domain = domains.any(|domain| stored.email_domains.contains(domain));
    (is_same_city && (is_same_name || shares_domain))
        .then_some((!is_same_name, (distance_km * 1000.0) as u32))
}

/// One registry that gives the two different ids considers them different institutions.
fn has_conflicting_source(row: &UniversityRow, stored: &StoredUniversity) -> bool {
    row.source_ids.iter().any(|row_id| {
        let registry = row_id.split(':').next();
        let mut stored_ids = stored.source_ids.iter();
        stored_ids.any(|stored_id| stored_id.split(':').next() == registry)
    })
}

pub fn find_city_id(normalized: &NormalizedRow, cities: &[StoredCity]) -> Option<Uuid> {
    let row = &normalized.row;
    cities
        .iter()
        .filter(|city| city.country == row.country)
        .filter(|city| city.search_text.contains(&normalized.city_key))
        .find(|city| {
            row.get_point()
                .calculate_distance_km(Point::new(city.lat, city.lng))
                <= SAME_CITY_DISTANCE_KM
        })
        .map(|city| city.id)
}

/// Groups rows that are in the same city. No group is empty.
pub fn group_by_city<'a>(rows: &[&'a NormalizedRow]) -> Vec<Vec<&'a UniversityRow>> {
    let mut groups_by_name: HashMap<_, Vec<Vec<&UniversityRow>>> = HashMap::new();
    for NormalizedRow { row, city_key, .. } in rows {
        let groups = groups_by_name.entry((&row.country, city_key)).or_default();
        let nearby_group = groups.iter_mut().find(|group| {
            row.get_point().calculate_distance_km(group[0].get_point()) <= SAME_CITY_DISTANCE_KM
        });
        match nearby_group {
            Some(group) => group.push(row),
            None => groups.push(vec![row]),
        }
    }
    groups_by_name.into_values().flatten().collect()
}
