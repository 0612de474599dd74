use image::{
    DynamicImage, GrayImage, ImageBuffer, ImageFormat, Luma, Rgb, RgbImage, Rgba, RgbaImage,
};
use jpeg_encoder::{ColorType, Encoder};
use moxcms::ColorProfile;
use rstest::rstest;

use crate::support::{ResponseExt, create_jpeg, encode_image, spawn_test_app};

const RED: [u8; 3] = [220, 30, 30];

async fn upload_and_download(category: &str, file: Vec<u8>, size: &str) -> Vec<u8> {
    let app = spawn_test_app().await;
    let user = app.create_user().await;
    let upload = user.upload_file(category, file).await.expect_json();
    let path = format!("/media/{}?size={size}", upload["key"].as_str().unwrap());
    user.get(&path).await.assert_status_ok().as_bytes().to_vec()
}

async fn upload_and_decode(file: Vec<u8>, size: &str) -> RgbImage {
    let served = upload_and_download("listing", file, size).await;
    let image = image::load_from_memory_with_format(&served, ImageFormat::Jpeg);
    image.unwrap().into_rgb8()
}

#[track_caller]
fn assert_colour(actual: &Rgb<u8>, expected: [u8; 3]) {
    let is_close = (0..3).all(|channel| actual[channel].abs_diff(expected[channel]) <= 8);
    assert!(is_close, "expected {expected:?}, got {actual:?}");
}

/// Returns a 64 x 32 JPEG that is white with a red top left quarter.
fn encode_marked_jpeg(configure: impl FnOnce(&mut Encoder<&mut Vec<u8>>)) -> Vec<u8> {
    let pixels = RgbImage::from_fn(64, 32, |x, y| {
        Rgb(if x < 32 && y < 16 { RED } else { [255; 3] })
    });
    let mut output = Vec::new();
    let mut encoder = Encoder::new(&mut output, 95);
    configure(&mut encoder);
    encoder.encode(&pixels, 64, 32, ColorType::Rgb).unwrap();
    output
}

/// Returns a big-endian TIFF structure whose only tag is the orientation.
fn create_exif(orientation: u8) -> Vec<u8> {
    let header = *b"MM\0\x2a\0\0\0\x08\0\x01";
    let entry = [0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0];
    [&header[..], &entry, &[0; 4]].concat()
}

fn encode_cmyk_jpeg() -> Vec<u8> {
    let pixels = [35, 225, 225, 0].repeat(16 * 16);
    let mut output = Vec::new();
    let encoder = Encoder::new(&mut output, 95);
    encoder.encode(&pixels, 16, 16, ColorType::Cmyk).unwrap();
    output
}

fn encode_palette_png() -> Vec<u8> {
    let mut output = Vec::new();
    let mut encoder = png::Encoder::new(&mut output, 16, 16);
    encoder.set_color(png::ColorType::Indexed);
    encoder.set_palette([[0; 3], RED].concat());
    encoder
        .write_header()
        .unwrap()
        .write_image_data(&[1; 16 * 16])
        .unwrap();
    output
}

fn encode_16_bit_png() -> Vec<u8> {
    let pixel = Rgb(RED.map(|value| u16::from(value) * 257));
    let pixels = DynamicImage::ImageRgb16(ImageBuffer::from_pixel(16, 16, pixel));
    encode_image(pixels, ImageFormat::Png)
}

fn encode_black_png(alpha: u8) -> Vec<u8> {
    encode_image(
        RgbaImage::from_pixel(16, 16, Rgba([0, 0, 0, alpha])),
        ImageFormat::Png,
    )
}

#[rstest]
#[case(1, (64, 32), (8, 8))]
#[case(2, (64, 32), (56, 8))]
#[case(3, (64, 32), (56, 24))]
#[case(4, (64, 32), (8, 24))]
#[case(5, (32, 64), (8, 8))]
#[case(6, (32, 64), (24, 8))]
#[case(7, (32, 64), (24, 56))]
#[case(8, (32, 64), (8, 56))]
#[tokio::test]
async fn exif_orientation_is_applied(
    #[case] orientation: u8,
    #[case] expected_dimensions: (u32, u32),
    #[case] red_position: (u32, u32),
) {
    let exif = create_exif(orientation);
    let file = encode_marked_jpeg(|encoder| encoder.add_exif_metadata(&exif).unwrap());

    let image = upload_and_decode(file, "full").await;

    assert_eq!(image.dimensions(), expected_dimensions);
    assert_colour(image.get_pixel(red_position.0, red_position.1), RED);
}

#[rstest]
#[tokio::test]
async fn served_file_has_no_metadata(
    #[values("listing", "profile", "message")] category: &str,
    #[values("full", "card", "thumbnail")] size: &str,
) {
    let exif = [create_exif(1), b"GPSLatitude 50.7766".to_vec()].concat();
    let file = encode_marked_jpeg(|encoder| encoder.add_exif_metadata(&exif).unwrap());

    let served = upload_and_download(category, file, size).await;

    let text = String::from_utf8_lossy(&served);
    assert!(!text.contains("Exif") && !text.contains("GPSLatitude"));
}

#[rstest]
#[case::progressive_jpeg(encode_marked_jpeg(|encoder| encoder.set_progressive(true)), RED)]
#[case::greyscale_jpeg(encode_image(GrayImage::from_pixel(16, 16, Luma([90])), ImageFormat::Jpeg), [90; 3])]
#[case::cmyk_jpeg(encode_cmyk_jpeg(), RED)]
#[case::palette_png(encode_palette_png(), RED)]
#[case::sixteen_bit_png(encode_16_bit_png(), RED)]
#[case::transparent_png(encode_black_png(0), [255; 3])]
#[case::translucent_png(encode_black_png(128), [127; 3])]
#[tokio::test]
async fn colours_are_preserved(#[case] file: Vec<u8>, #[case] expected: [u8; 3]) {
    let image = upload_and_decode(file, "full").await;

    assert_colour(image.get_pixel(8, 8), expected);
}

#[tokio::test]
async fn display_p3_pixels_are_converted_to_srgb() {
    let profile = ColorProfile::new_display_p3().encode().unwrap();
    let file = encode_marked_jpeg(|encoder| encoder.add_icc_profile(&profile).unwrap());

    let image = upload_and_decode(file, "full").await;

    assert_colour(image.get_pixel(8, 8), [240, 0, 3]);
}

#[rstest]
#[case("full", (2000, 500), (1600, 400))]
#[case("full", (500, 2000), (400, 1600))]
#[case("full", (300, 200), (300, 200))]
#[case("full", (4000, 1), (1600, 1))]
#[case("card", (2000, 500), (1000, 250))]
#[case("thumbnail", (600, 400), (432, 288))]
#[tokio::test]
async fn image_is_scaled_down_to_requested_size(
    #[case] size: &str,
    #[case] uploaded: (u32, u32),
    #[case] expected: (u32, u32),
) {
    let image = upload_and_decode(create_jpeg(uploaded.0, uploaded.1), size).await;

    assert_eq!(image.dimensions(), expected);
}

#[tokio::test]
async fn image_over_50_megapixels_is_refused_from_its_header() {
    let app = spawn_test_app().await;
    let mut file = create_jpeg(16, 16);
    let frame_header = file
        .windows(2)
        .position(|marker| marker == [0xFF, 0xC0])
        .unwrap();
    let dimensions = [7100u16.to_be_bytes(), 7100u16.to_be_bytes()].concat();
    file[frame_header + 5..frame_header + 9].copy_from_slice(&dimensions);

    let response = app.create_user().await.upload_file("listing", file).await;

    response.assert_error(413, "payload_too_large");
}
