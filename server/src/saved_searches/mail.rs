//! The alert mail, for users without a device that takes pushes.

use chrono::{DateTime, TimeDelta, Utc};
use rust_i18n::t;
use sqlx::PgPool;
use uuid::Uuid;

use super::{
    records::{SavedSearchRecord, list_records},
    unsubscribe::build_unsubscribe_url,
};
use crate::{
    jobs::{Job, schedule_job},
    listings::load_cards,
    locale::Locale,
    state::AppState,
};

const MAIL_INTERVAL: TimeDelta = TimeDelta::hours(1);
const MAX_TITLES_PER_SEARCH: usize = 10;

/// Mails all matches that await it, or postpones that until an hour after the last mail.
pub async fn send_alert_mail(state: &AppState, user_id: Uuid) -> anyhow::Result<()> {
    let user = sqlx::query!(
        r#"SELECT email AS "email!", locale AS "locale: Locale"
           FROM users WHERE id = $1 AND NOT deleted AND suspension_reason IS NULL"#,
        user_id,
    )
    .fetch_optional(&state.pool)
    .await?;
    let Some(user) = user else { return Ok(()) };
    let searches = list_records(state, user_id).await?;
    let Some(body) = compose_body(state, user_id, &searches, user.locale).await? else {
        return Ok(());
    };
    if let Some(run_at) = reserve_mail(&state.pool, user_id, state.now()).await? {
        return Ok(schedule_job(&state.pool, &Job::SendAlertMail { user_id }, run_at).await?);
    }
    let subject = t!("alerts.mail_subject", locale = user.locale.as_str());
    let url = build_unsubscribe_url(state, user_id, user.locale);
    if let Err(error) = state
        .mailer
        .send_list_mail(&user.email, &subject, &body, &url)
        .await
    {
        // The retry must not wait an hour for a mail that was never sent.
        sqlx::query!("DELETE FROM alert_mail_times WHERE user_id = $1", user_id)
            .execute(&state.pool)
            .await?;
        return Err(error);
    }
    Ok(mark_mailed(&state.pool, &searches).await?)
}

/// Returns `None` if no enabled alert has a listing to report.
async fn compose_body(
    state: &AppState,
    user_id: Uuid,
    searches: &[SavedSearchRecord],
    locale: Locale,
) -> anyhow::Result<Option<String>> {
    let (mut sections, language) = (Vec::new(), locale.as_str());
    for search in searches.iter().filter(|search| search.is_alert_enabled) {
        let mut ids = search.new_listing_ids.clone();
        ids.retain(|id| search.unmailed_listing_ids.contains(id));
        if ids.is_empty() {
            continue;
        }
        let heading = t!(
            "alerts.mail_heading",
            locale = language,
            location = search.location_name,
            total = ids.len()
        );
        ids.truncate(MAX_TITLES_PER_SEARCH);
        let cards = load_cards(&state.pool, user_id, &ids, None).await?;
        let titles: Vec<String> = cards
            .iter()
            .map(|card| format!("- {}", card.title))
            .collect();
        let url = build_unsubscribe_url(state, search.id, locale);
        let unsubscribe = t!("alerts.mail_unsubscribe", locale = language, url = url);
        sections.push(format!(
            "{heading}\n{}\n\n{unsubscribe}\n",
            titles.join("\n")
        ));
    }
    let introduction = t!("alerts.mail_introduction", locale = language);
    Ok((!sections.is_empty()).then(|| format!("{introduction}\n\n{}", sections.join("\n"))))
}

/// Records a mail at `now`. If the last one is too recent, returns when the next is allowed.
async fn reserve_mail(
    pool: &PgPool,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<DateTime<Utc>>> {
    let result = sqlx::query!(
        "INSERT INTO alert_mail_times (user_id, mailed_at) VALUES ($1, $2)
         ON CONFLICT (user_id) DO UPDATE SET mailed_at = $2 WHERE alert_mail_times.mailed_at <= $3",
        user_id,
        now,
        now - MAIL_INTERVAL,
    )
    .execute(pool)
    .await?;
    if result.rows_affected() == 1 {
        return Ok(None);
    }
    let mailed_at = sqlx::query_scalar!(
        "SELECT mailed_at FROM alert_mail_times WHERE user_id = $1",
        user_id
    )
    .fetch_one(pool)
    .await?;
    Ok(Some(mailed_at + MAIL_INTERVAL))
}

async fn mark_mailed(pool: &PgPool, searches: &[SavedSearchRecord]) -> sqlx::Result<()> {
    for search in searches {
        sqlx::query!(
            "UPDATE saved_search_matches SET is_mail_pending = false
             WHERE saved_search_id = $1 AND listing_id = ANY ($2)",
            search.id,
            &search.unmailed_listing_ids,
        )
        .execute(pool)
        .await?;
    }
    Ok(())
}
