use std::{ops::Deref, sync::Arc};

use chrono::{DateTime, Utc};
use hmac::{Hmac, KeyInit, Mac};
use sha2::Sha256;
use sqlx::PgPool;
use tokio_util::sync::CancellationToken;

use crate::{
    auth::TokenCodec,
    chat::{MessageWrite, ReceiptWrite, WriteQueue},
    clock::Clock,
    config::Config,
    cpu_pool::CpuPool,
    mail::Mailer,
    media::MediaStore,
    realtime::EventBus,
};

const USER_AGENT: &str = concat!("semestead-server/", env!("CARGO_PKG_VERSION"));

/// What handlers and jobs share. A clone copies one pointer.
#[derive(Clone)]
pub struct AppState(Arc<Services>);

pub struct Services {
    pub config: Config,
    pub pool: PgPool,
    pub cpu_pool: CpuPool,
    pub mailer: Mailer,
    pub media_store: MediaStore,
    /// For the operator's geocoder and push gateway.
    pub http_client: reqwest::Client,
    pub event_bus: EventBus,
    pub message_queue: WriteQueue<MessageWrite>,
    pub receipt_queue: WriteQueue<ReceiptWrite>,
    pub token_codec: TokenCodec,
    /// Cancelled when the process begins to shut down.
    pub shutdown: CancellationToken,
    clock: Arc<dyn Clock>,
}

impl AppState {
    pub fn new(config: Config, pool: PgPool, clock: Arc<dyn Clock>) -> anyhow::Result<Self> {
        Ok(Self(Arc::new(Services {
            mailer: Mailer::new(&config)?,
            media_store: MediaStore::new(&config.media_storage_url)?,
            http_client: reqwest::Client::builder().user_agent(USER_AGENT).build()?,
            event_bus: EventBus::default(),
            message_queue: WriteQueue::new(&pool),
            receipt_queue: WriteQueue::new(&pool),
            token_codec: TokenCodec::new(&config.jwt_secret)?,
            shutdown: CancellationToken::new(),
            clock,
            cpu_pool: CpuPool::new()?,
            config,
            pool,
        })))
    }

    pub fn now(&self) -> DateTime<Utc> {
        self.clock.now()
    }

    /// Returns a keyed hash, which can be stored to recognise an email or IP address without
    /// keeping it. `purpose` keeps the hashes of different features apart.
    pub fn calculate_hmac(&self, purpose: &str, value: &str) -> Vec<u8> {
        Hmac::<Sha256>::new_from_slice(self.config.jwt_secret.as_bytes())
            .expect("HMAC accepts a key of any length")
            .chain_update(purpose)
            .chain_update([0])
            .chain_update(value)
            .finalize()
            .into_bytes()
            .to_vec()
    }
}

impl Deref for AppState {
    type Target = Services;

    fn deref(&self) -> &Services {
        &self.0
    }
}
