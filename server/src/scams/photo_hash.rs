use image::{GrayImage, RgbImage, imageops};
use image_hasher::{HashAlg, HasherConfig};

const SAMPLE_EDGE: u32 = 64;
/// Below this mean deviation in brightness (0 to 255), a hash would describe noise.
const MIN_CONTRAST: f64 = 4.0;

/// Returns the 64-bit DCT hash of an image, or `None` if the image is blank.
pub fn calculate_perceptual_hash(image: &RgbImage) -> Option<i64> {
    let sample = imageops::grayscale(&imageops::thumbnail(image, SAMPLE_EDGE, SAMPLE_EDGE));
    if measure_contrast(&sample) < MIN_CONTRAST {
        return None;
    }
    let hasher = HasherConfig::with_bytes_type::<[u8; 8]>()
        .hash_alg(HashAlg::Median)
        .preproc_dct()
        .to_hasher();
    Some(i64::from_le_bytes(hasher.hash_image(&sample).into_inner()))
}

fn measure_contrast(image: &GrayImage) -> f64 {
    let values = image.iter().copied().map(f64::from);
    let pixel_count = image.len() as f64;
    let mean = values.clone().sum::<f64>() / pixel_count;
    values.map(|value| (value - mean).abs()).sum::<f64>() / pixel_count
}
