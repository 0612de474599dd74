//! Amounts are integers in hundredths of the currency's unit, also for currencies without cents.

pub const MIN_PRICE: i64 = 100;
pub const BASE_PRICE_CAP: i64 = 10_000 * 100;

/// Returns the highest monthly price in an ISO 4217 `currency`: 10,000, times a power of ten where
/// that would refuse an ordinary rent. docs/product-rules.md repeats the table.
pub fn get_price_cap(currency: &str) -> i64 {
    let multiplier = match currency {
        "AED" | "BOB" | "BRL" | "BWP" | "CNY" | "CZK" | "DKK" | "GHS" | "GTQ" | "HKD" | "HNL"
        | "ILS" | "MAD" | "MDL" | "MOP" | "MVR" | "MXN" | "NAD" | "NOK" | "QAR" | "SAR" | "SBD"
        | "SCR" | "SEK" | "SLE" | "LSL" | "SZL" | "TJS" | "TTD" | "ZAR" | "ERN" => 10,
        "AFN" | "ALL" | "BDT" | "BTN" | "CUP" | "CVE" | "DJF" | "DOP" | "DZD" | "EGP" | "ETB"
        | "GMD" | "GYD" | "HTG" | "HUF" | "INR" | "ISK" | "JMD" | "JPY" | "KES" | "KGS" | "LKR"
        | "LRD" | "MKD" | "MRU" | "MUR" | "MZN" | "NIO" | "NPR" | "PHP" | "PKR" | "RSD" | "RUB"
        | "SRD" | "THB" | "TRY" | "TWD" | "UAH" | "UYU" | "VUV" | "XPF" | "ZMW" | "ZWG" => 100,
        "AMD" | "AOA" | "ARS" | "BIF" | "CDF" | "CLP" | "CRC" | "IQD" | "KMF" | "KPW" | "KRW"
        | "KZT" | "MMK" | "MNT" | "MWK" | "NGN" | "RWF" | "SDG" | "SOS" | "TZS" | "VES" | "XAF"
        | "XOF" | "YER" => 1_000,
        "COP" | "GNF" | "IDR" | "KHR" | "LAK" | "MGA" | "PYG" | "SSP" | "SYP" | "UGX" | "UZS"
        | "VND" => 10_000,
        "IRR" | "LBP" => 100_000,
        _ => 1,
    };
    BASE_PRICE_CAP * multiplier
}
