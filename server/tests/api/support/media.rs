use std::io::Cursor;

use axum_test::{
    TestResponse,
    multipart::{MultipartForm, Part},
};
use image::{DynamicImage, ImageFormat, Rgb, RgbImage};
use uuid::Uuid;

use super::{ResponseExt, TestApp, TestUser};

pub fn encode_image(image: impl Into<DynamicImage>, format: ImageFormat) -> Vec<u8> {
    let mut output = Cursor::new(Vec::new());
    image.into().write_to(&mut output, format).unwrap();
    output.into_inner()
}

pub fn create_jpeg(width: u32, height: u32) -> Vec<u8> {
    encode_image(
        RgbImage::from_pixel(width, height, Rgb([200, 120, 40])),
        ImageFormat::Jpeg,
    )
}

impl TestUser {
    pub async fn upload_file(&self, category: &str, file: Vec<u8>) -> TestResponse {
        let form = MultipartForm::new()
            .add_text("category", category.to_owned())
            .add_part("file", Part::bytes(file).file_name("upload"));
        self.post("/media").multipart(form).await
    }

    /// Uploads a small JPEG and returns its key.
    pub async fn upload_photo(&self, category: &str) -> Uuid {
        let body = self
            .upload_file(category, create_jpeg(16, 12))
            .await
            .expect_json();
        body["key"].as_str().unwrap().parse().unwrap()
    }

    pub async fn download_media(&self, key: Uuid) -> TestResponse {
        self.get(&format!("/media/{key}")).await
    }
}

impl TestApp {
    pub fn count_stored_files(&self) -> usize {
        let subdirectories = self.media_directory.path().read_dir().unwrap();
        subdirectories
            .map(|entry| entry.unwrap().path().read_dir().unwrap().count())
            .sum()
    }
}
