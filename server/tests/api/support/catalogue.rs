use uuid::Uuid;

use super::TestApp;

pub const AACHEN: Uuid = Uuid::from_u128(0xC1);
pub const PRAGUE: Uuid = Uuid::from_u128(0xC2);
pub const LOS_ANGELES: Uuid = Uuid::from_u128(0xC3);
/// A town whose centre is 6.5 km from `RWTH`.
pub const WUERSELEN: Uuid = Uuid::from_u128(0xC4);
/// In Aachen, at 50.778, 6.078.
pub const RWTH: Uuid = Uuid::from_u128(0xA1);
/// In Prague.
pub const CHARLES_UNIVERSITY: Uuid = Uuid::from_u128(0xA2);

impl TestApp {
    /// Inserts the cities and universities of this module, unless they exist.
    pub async fn insert_catalogue(&self) {
        let statements = format!(
            "INSERT INTO cities (id, name, country, lat, lng, currency, time_zone) VALUES
                 ('{AACHEN}', 'Aachen', 'DE', 50.776, 6.084, 'EUR', 'Europe/Berlin'),
                 ('{PRAGUE}', 'Prague', 'CZ', 50.087, 14.421, 'CZK', 'Europe/Prague'),
                 ('{LOS_ANGELES}', 'Los Angeles', 'US', 34.05, -118.24, 'USD', 'America/Los_Angeles'),
                 ('{WUERSELEN}', 'Würselen', 'DE', 50.825, 6.133, 'EUR', 'Europe/Berlin')
             ON CONFLICT DO NOTHING;
             INSERT INTO universities (id, name, short_name, city_id, lat, lng, email_domains) VALUES
                 ('{RWTH}', 'RWTH Aachen University', 'RWTH', '{AACHEN}', 50.778, 6.078, '{{uni.example}}'),
                 ('{CHARLES_UNIVERSITY}', 'Charles University', 'CUNI', '{PRAGUE}', 50.086, 14.423, '{{cuni.example}}')
             ON CONFLICT DO NOTHING"
        );
        sqlx::raw_sql(sqlx::AssertSqlSafe(statements))
            .execute(&self.pool)
            .await
            .unwrap();
    }
}
