//! The email addresses of deleted accounts, kept as HMACs so that a deletion does not evade a
//! suspension. An account has a sign-in address, and a university address if one verified it.

use std::collections::HashSet;

use sqlx::PgConnection;
use uuid::Uuid;

use crate::state::AppState;

fn calculate_address_hmac(state: &AppState, email: &str) -> Vec<u8> {
    state.calculate_hmac("suspended_address", email)
}

/// Call it before the account is erased, with its row locked. The addresses of a suspended account
/// are kept for good, those of a reported one until its cases are resolved, and others not at all.
pub async fn retain_addresses(
    connection: &mut PgConnection,
    state: &AppState,
    user_id: Uuid,
) -> sqlx::Result<()> {
    let user = sqlx::query!(
        r#"SELECT array_remove(ARRAY[users.email, student_emails.email], NULL) AS "emails!",
                  suspension_reason
           FROM users LEFT JOIN student_emails ON user_id = id WHERE id = $1"#,
        user_id,
    )
    .fetch_one(&mut *connection)
    .await?;
    let emails = user.emails.iter();
    let hmacs: Vec<_> = emails
        .map(|email| calculate_address_hmac(state, email))
        .collect();
    if user.suspension_reason.is_some() {
        return insert_suspended_addresses(connection, &hmacs).await;
    }
    sqlx::query!(
        "INSERT INTO case_addresses (case_id, email_hmac)
         SELECT DISTINCT id, unnest($2::bytea[]) FROM report_cases
         WHERE author_id = $1 AND resolved_at IS NULL",
        user_id,
        &hmacs,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Deletes and returns the HMACs that were kept for the case.
pub async fn delete_case_addresses(
    connection: &mut PgConnection,
    case_id: Uuid,
) -> sqlx::Result<Vec<Vec<u8>>> {
    sqlx::query_scalar!(
        "DELETE FROM case_addresses WHERE case_id = $1 RETURNING email_hmac",
        case_id,
    )
    .fetch_all(connection)
    .await
}

/// Suspends the addresses that were kept for the case. An address that a newer account uses is
/// left out, and that account's id is returned for the caller to suspend, which can be lifted.
pub async fn suspend_case_addresses(
    connection: &mut PgConnection,
    state: &AppState,
    case_id: Uuid,
) -> sqlx::Result<HashSet<Uuid>> {
    let mut hmacs = delete_case_addresses(connection, case_id).await?;
    let mut user_ids = HashSet::new();
    if hmacs.is_empty() {
        return Ok(user_ids);
    }
    let newer_addresses = sqlx::query!(
        r#"SELECT id, address AS "address!"
           FROM users LEFT JOIN student_emails ON user_id = id,
                unnest(ARRAY[users.email, student_emails.email]) AS address
           WHERE address IS NOT NULL
             AND created_at >= (SELECT opened_at FROM report_cases WHERE report_cases.id = $1)"#,
        case_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    for row in newer_addresses {
        let hmac = calculate_address_hmac(state, &row.address);
        if let Some(index) = hmacs.iter().position(|kept| *kept == hmac) {
            hmacs.remove(index);
            user_ids.insert(row.id);
        }
    }
    insert_suspended_addresses(connection, &hmacs).await?;
    Ok(user_ids)
}

async fn insert_suspended_addresses(
    connection: &mut PgConnection,
    hmacs: &[Vec<u8>],
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO suspended_addresses (email_hmac) SELECT unnest($1::bytea[])
         ON CONFLICT DO NOTHING",
        hmacs,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn is_address_suspended(
    connection: &mut PgConnection,
    state: &AppState,
    email: &str,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM suspended_addresses WHERE email_hmac = $1) AS "exists!""#,
        calculate_address_hmac(state, email),
    )
    .fetch_one(connection)
    .await
}
