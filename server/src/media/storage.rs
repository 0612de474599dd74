use std::time::Duration;

use anyhow::{Context, anyhow};
use bytes::Bytes;
use object_store::{
    ClientConfigKey, ObjectStore, ObjectStoreExt, RetryConfig,
    aws::{AmazonS3Builder, AmazonS3ConfigKey},
    local::LocalFileSystem,
    path::Path,
    prefix::PrefixStore,
};
use url::Url;
use uuid::Uuid;

use super::ImageSize;

// Together they stay under the 15 s that the app waits, so that it gets the error.
const BUCKET_REQUEST_TIMEOUT: &str = "10s";
const BUCKET_RETRY_TIMEOUT: Duration = Duration::from_secs(2);

/// One of the objects that an upload is stored as.
#[derive(Clone, Copy)]
pub enum Variant {
    Image(ImageSize),
    Pdf,
}

impl Variant {
    const ALL: [Self; 4] = [
        Self::Image(ImageSize::Full),
        Self::Image(ImageSize::Card),
        Self::Image(ImageSize::Thumbnail),
        Self::Pdf,
    ];

    fn to_path(self, key: Uuid) -> Path {
        let suffix = match self {
            Self::Image(ImageSize::Full) => "full.jpg",
            Self::Image(ImageSize::Card) => "card.jpg",
            Self::Image(ImageSize::Thumbnail) => "thumbnail.jpg",
            Self::Pdf => "document.pdf",
        };
        // The first byte of the key spreads the files over 256 directories.
        Path::from(format!("{:02x}/{key}-{suffix}", key.as_bytes()[0]))
    }
}

/// The directory or bucket at `MEDIA_STORAGE_URL`.
pub struct MediaStore(Box<dyn ObjectStore>);

impl MediaStore {
    pub fn new(url: &Url) -> anyhow::Result<Self> {
        let store = match url.scheme() {
            "file" => open_directory(url),
            _ => open_bucket(url),
        };
        store.map(Self).context("MEDIA_STORAGE_URL is invalid")
    }

    pub(super) async fn write_object(
        &self,
        key: Uuid,
        variant: Variant,
        content: Vec<u8>,
    ) -> object_store::Result<()> {
        self.0.put(&variant.to_path(key), content.into()).await?;
        Ok(())
    }

    pub(super) async fn read_object(
        &self,
        key: Uuid,
        variant: Variant,
    ) -> object_store::Result<Bytes> {
        self.0.get(&variant.to_path(key)).await?.bytes().await
    }

    /// Succeeds also for objects that do not exist.
    pub async fn delete_objects(&self, keys: &[Uuid]) -> object_store::Result<()> {
        for &key in keys {
            for variant in Variant::ALL {
                match self.0.delete(&variant.to_path(key)).await {
                    Ok(()) | Err(object_store::Error::NotFound { .. }) => {}
                    Err(error) => return Err(error),
                }
            }
        }
        Ok(())
    }
}

fn open_directory(url: &Url) -> anyhow::Result<Box<dyn ObjectStore>> {
    let directory = url
        .to_file_path()
        .map_err(|()| anyhow!("expected an absolute path, as in file:///var/lib/semestead"))?;
    std::fs::create_dir_all(&directory)?;
    // An upload that has been acknowledged must survive a power failure, as its row does.
    let store = LocalFileSystem::new_with_prefix(directory)?.with_fsync(true);
    Ok(Box::new(store))
}

/// Credentials and the endpoint come from the `AWS_*` variables.
fn open_bucket(url: &Url) -> anyhow::Result<Box<dyn ObjectStore>> {
    let timeout_key = AmazonS3ConfigKey::Client(ClientConfigKey::Timeout);
    let bucket = AmazonS3Builder::from_env()
        .with_url(url.as_str())
        .with_config(timeout_key, BUCKET_REQUEST_TIMEOUT)
        .with_retry(RetryConfig {
            retry_timeout: BUCKET_RETRY_TIMEOUT,
            ..RetryConfig::default()
        })
        .build()?;
    Ok(Box::new(PrefixStore::new(
        bucket,
        Path::from_url_path(url.path())?,
    )))
}
