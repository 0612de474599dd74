//! Turns an uploaded JPEG or PNG into upright sRGB JPEG files without metadata.

use std::io::Cursor;

use fast_image_resize::Resizer;
use image::{DynamicImage, ImageDecoder, ImageError, ImageReader, Rgb, RgbImage};
use jpeg_encoder::{ColorType, Encoder, QuantizationTableType};
use moxcms::{CmsError, ColorProfile, Layout, TransformOptions};

use super::ImageSize;
use crate::scams::calculate_perceptual_hash;

const MAX_PIXEL_COUNT: u64 = 50_000_000;
const FULL_LONG_EDGE: u32 = 1600;
const CARD_WIDTH: u32 = 1000;
const THUMBNAIL_SHORT_EDGE: u32 = 288;

#[derive(Debug, thiserror::Error)]
pub enum ImageProcessingError {
    #[error("file is not a readable JPEG or PNG image: {0}")]
    Unreadable(#[from] ImageError),
    #[error("image must have at most {MAX_PIXEL_COUNT} pixels, got {width} x {height}")]
    TooManyPixels { width: u32, height: u32 },
    #[error(transparent)]
    Internal(#[from] anyhow::Error),
}

pub struct ProcessedImage {
    pub sizes: Vec<(ImageSize, Vec<u8>)>,
    pub perceptual_hash: Option<i64>,
}

/// Encodes every size. This is CPU-bound, so call it on the CPU pool.
pub fn process_image(file: &[u8]) -> Result<ProcessedImage, ImageProcessingError> {
    let full = decode_full_size(file)?;
    let card = scale_down(&full, full.width(), CARD_WIDTH)?;
    let thumbnail = scale_down(&card, card.width().min(card.height()), THUMBNAIL_SHORT_EDGE)?;
    let sizes = vec![
        (ImageSize::Full, encode_jpeg(&full, 82)?),
        (ImageSize::Card, encode_jpeg(&card, 76)?),
        (ImageSize::Thumbnail, encode_jpeg(&thumbnail, 78)?),
    ];
    Ok(ProcessedImage {
        sizes,
        perceptual_hash: calculate_perceptual_hash(&thumbnail),
    })
}

fn decode_full_size(file: &[u8]) -> Result<RgbImage, ImageProcessingError> {
    let format = image::guess_format(file)?;
    let mut decoder = ImageReader::with_format(Cursor::new(file), format).into_decoder()?;
    let (width, height) = decoder.dimensions();
    if u64::from(width) * u64::from(height) > MAX_PIXEL_COUNT {
        return Err(ImageProcessingError::TooManyPixels { width, height });
    }
    let orientation = decoder.orientation()?;
    let icc_profile = decoder.icc_profile()?;

    let mut pixels = flatten_on_white(DynamicImage::from_decoder(decoder)?);
    if width.max(height) > FULL_LONG_EDGE {
        pixels = scale_down(&pixels, width.max(height), FULL_LONG_EDGE)?;
    }
    // A greyscale or CMYK profile does not apply to pixels that the decoder converted to RGB.
    if let Some(Ok(converted)) = icc_profile.map(|profile| convert_to_srgb(&pixels, &profile)) {
        pixels = converted;
    }
    let mut image = DynamicImage::ImageRgb8(pixels);
    image.apply_orientation(orientation);
    Ok(image.into_rgb8())
}

fn flatten_on_white(image: DynamicImage) -> RgbImage {
    if !image.color().has_alpha() {
        return image.into_rgb8();
    }
    let rgba = image.into_rgba8();
    RgbImage::from_fn(rgba.width(), rgba.height(), |x, y| {
        let [red, green, blue, alpha] = rgba.get_pixel(x, y).0.map(u32::from);
        Rgb([red, green, blue].map(|value| (255 - (255 - value) * alpha / 255) as u8))
    })
}

/// Phones save Display P3 pixels, which look dull once their profile is removed.
fn convert_to_srgb(pixels: &RgbImage, icc_profile: &[u8]) -> Result<RgbImage, CmsError> {
    let transform = ColorProfile::new_from_slice(icc_profile)?.create_transform_8bit(
        Layout::Rgb,
        &ColorProfile::new_srgb(),
        Layout::Rgb,
        TransformOptions::default(),
    )?;
    let mut converted = RgbImage::new(pixels.width(), pixels.height());
    transform.transform(pixels, &mut converted)?;
    Ok(converted)
}

/// Scales so that an edge of `edge_length` becomes at most `max_length`. Never enlarges.
fn scale_down(source: &RgbImage, edge_length: u32, max_length: u32) -> anyhow::Result<RgbImage> {
    let scale = (f64::from(max_length) / f64::from(edge_length)).min(1.0);
    let scale_length = |length: u32| ((f64::from(length) * scale).round() as u32).max(1);
    let mut target = RgbImage::new(scale_length(source.width()), scale_length(source.height()));
    Resizer::new().resize(source, &mut target, None)?;
    Ok(target)
}

fn encode_jpeg(pixels: &RgbImage, quality: u8) -> anyhow::Result<Vec<u8>> {
    let mut output = Vec::new();
    let mut encoder = Encoder::new(&mut output, quality);
    // These are mozjpeg's default tables, which give smaller files than the standard's.
    encoder.set_quantization_tables(
        QuantizationTableType::ImageMagick,
        QuantizationTableType::ImageMagick,
    );
    let (width, height) = (pixels.width().try_into()?, pixels.height().try_into()?);
    encoder.encode(pixels, width, height, ColorType::Rgb)?;
    Ok(output)
}
