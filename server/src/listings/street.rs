//! Derives the public street from a typed address, without the parts that identify the house.

use std::sync::LazyLock;

use regex::Regex;

/// The words that can precede a house number.
const NUMBER_LABEL: &str =
    r"(?:\b(?:n|no|nr|nº|n°|n[uú]m|n[uú]m[eé]ro|number|nummer|hausnummer|numara)[\s.:]*)?";

/// Matches a number that is part of a street's name (as the group `name`), a house number (as the
/// group `house_number`), or the number of a flat, a floor or a postcode.
static NUMBER: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(&[
        r"(?<name>
            # 5th Avenue
            \d+(?:st|nd|rd|th)\s+(?:street|st|avenue|ave|road|rd|place|pl|drive|dr|lane|cross|main)\b
            # 1453. Sokak
          | \d+\.?\s*(?:sokak|sok|sk|caddesi|cadde|cad|cd)\b
            # Calle 26
          | ^(?:calle|carrera)\s+\d+\b
            # Straße des 17. Juni, Rue du 8 Mai 1945, Avenida 9 de Julio
          | (?:\b(?:des|du|del?)|^(?:calle|avenida|rua|via|viale|piazza|aleja|ulica))\s+
            \d{1,2}(?:\.|er|º)?\s+(?:de\s+)?
            (?:januar|februar|märz|april|mai|juni|juli|august|september|oktober|november|dezember
              |janvier|février|mars|avril|juin|juillet|août|septembre|octobre|novembre|décembre
              |enero|febrero|marzo|abril|mayo|junio|julio|agosto|septiembre|octubre|noviembre
              |diciembre|maio|outubro|aprile|maggio|giugno|settembre|maja|listopada)\b
            (?:\s+1[789]\d\d\b)?
        )
        # Flat 2a, Flat B, 2nd floor
        | \b(?:flat|apt|apartment|unit|room|suite)(?:[\s.:]*\p{N}+\p{L}?|\s+\p{L})\b
        | \p{N}+\p{L}{0,2}\s+floor\b
        # 52072, LS1 4AB
        | \b\d{5,}\b | \b[a-z]{1,2}\d[a-z\d]?\s+\d[a-z]{2}\b
        | (?<house_number>",
        NUMBER_LABEL,
        r"\p{N}+(?:[\s/-]*(?:bis|ter|[a-d])\b|\p{L}{1,2}\b)?)",
    ])
});

/// Matches a segment that is only a house number, as in "Alcalá, 12" and "12 bis, Grand Rue".
static LONE_HOUSE_NUMBER: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern(&["^", NUMBER_LABEL, r"\d{1,4}\s*(?:bis|ter|[a-d])?$"]));

/// Matches a number that is spelled out in one of the app's languages.
static SPELLED_NUMBER: LazyLock<Regex> = LazyLock::new(|| {
    let word = r"(?:
         one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve
        |(?:thir|four|fif|six|seven|eigh|nine)teen|(?:twen|thir|for|fif|six|seven|eigh|nine)ty
        |hundred|thousand
        |eins?|zwei|drei|vier|f(?:ü|ue)nf|sechs|sieben|acht|neun|(?:sech|sieb)?zehn|elf|zw(?:ö|oe)lf
        |(?:zwan|vier|f(?:ü|ue)nf|sech|sieb|acht|neun)zig|drei(?:ß|ss)ig|hundert
        |un|deux|trois|quatre|cinq|sept|huit|neuf|dix|onze|douze|treize|quatorze|quinze|seize
        |vingts?|trente|quarante|cinquante|soixante|cents?
        |uno|d[oó]s|tr[eé]s|cuatro|cinco|s[eé]is|siete|ocho|nueve|diez|dieci|once|doce|trece|catorce
        |quince|veint[ei]|(?:trei|cuare|cincue|sese|sete|oche|nove)nta|cien(?:tos?)?
        |bir|[iİ]ki|üç|dört|beş|alt[ıi]|yedi|sekiz|dokuz|on|yirmi|otuz|k[ıi]rk|elli|altm[ıi]ş|yetmiş
        |seksen|doksan|yüz
    )";
    let joiner = r"[\s-]*(?:(?:and|und|et|y)[\s-]*)?";
    compile_pattern(&[NUMBER_LABEL, r"\b", word, "(?:", joiner, word, r")*\b"])
});

/// Matches the start of a street's name that a spelled number continues, as in "Calle Dos de Mayo"
/// and "rue des Quatre Vents".
static NAME_PREFIX: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(&[r"
        ^\s*(?:rue|avenue|boulevard|chemin|quai|place|calle|carrer|carrera|avenida|paseo|plaza)
        (?:\s+(?:de|del|des|du|la|las|les|los))*\s+$"])
});

/// Matches the name of a building or a resident. The group `street_type` marks a street that is
/// named after a building, such as "Carlton House Terrace".
static BUILDING_NAME: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(&[r"
        ^.+\s(?:cottages?|house|hall|lodge|farm|mansions?|building|residence|apartments
               |apartmanı|sitesi|yurdu)\b
         (?<street_type>\s+(?:street|st|road|rd|avenue|ave|lane|drive|place|way|terrace|crescent
                             |square|close|gardens|sokak|sok|sk|caddesi|cad|cd)\.?$)?
        | (?:^|\s)(?:haus|\w*wohnheim|résidence|bâtiment|residencia|edificio|c/o)(?:\s.*)?$"])
});

/// Matches a word for a street, where a street's name has it: at the start or at the end.
static STREET_TYPE: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(&[r"
        ^(?:straße|strasse|rue|avenue|boulevard|chemin|quai|calle|carrer|carrera|avenida|paseo
           |plaza|rua|via|viale|corso|piazza|ul|ulica|aleja)\b
        | (?:straße|strasse|str|weg|allee|gasse|platz|damm|ufer|graben|straat|laan|gracht|plein
             |gatan|vägen|gade|vej|veien|katu
             |\b(?:street|st|road|rd|avenue|ave|lane|drive|place|way|terrace|crescent|square
                  |sokak|sok|sk|caddesi|cad|cd|bulvarı|utca|út))\.?$"])
});

/// Joins the fragments into a pattern that ignores case, whitespace and `#` comments.
fn compile_pattern(fragments: &[&str]) -> Regex {
    Regex::new(&format!("(?xi){}", fragments.concat())).expect("the pattern is valid")
}

/// A part of an address that can be the street's name.
struct Candidate<'a> {
    name: &'a str,
    has_house_number: bool,
}

/// Returns the part of `address` that has a word for a street, else the part beside the house
/// number, else the only part. Returns `None` for several parts without either sign, because any of
/// them can be the name of the house.
pub fn extract_street_name(address: &str) -> Option<&str> {
    let candidates = list_candidates(address);
    let street = candidates
        .iter()
        .find(|candidate| STREET_TYPE.is_match(candidate.name))
        .or_else(|| candidates.iter().find(|it| it.has_house_number))
        .or_else(|| candidates.first().filter(|_| candidates.len() == 1));
    street.map(|candidate| candidate.name)
}

fn list_candidates(address: &str) -> Vec<Candidate<'_>> {
    let segments: Vec<&str> = address.split([',', ';', '(']).map(str::trim).collect();
    let mut candidates = Vec::new();
    for (index, segment) in segments.iter().enumerate() {
        let mut adjacent_segments = segments
            .iter()
            .take(index + 2)
            .skip(index.saturating_sub(1));
        let has_house_number = contains_house_number(segment)
            || adjacent_segments.any(|segment| LONE_HOUSE_NUMBER.is_match(segment));
        let mut parts = split_at_numbers(segment);
        // Beside a house number in digits, a spelled number is part of the name: "12 Nine Elms Lane".
        if !has_house_number {
            parts = parts
                .into_iter()
                .flat_map(split_at_spelled_numbers)
                .collect();
        }
        let names = parts
            .into_iter()
            .map(|part| trim_punctuation(remove_building_name(trim_punctuation(part))))
            .filter(|name| name.chars().filter(|c| c.is_alphabetic()).count() > 1);
        candidates.extend(names.map(|name| Candidate {
            name,
            has_house_number,
        }));
    }
    candidates
}

fn contains_house_number(segment: &str) -> bool {
    NUMBER
        .captures_iter(segment)
        .any(|number| number.name("house_number").is_some())
}

/// Splits at each number that is not known to be part of a street's name.
fn split_at_numbers(segment: &str) -> Vec<&str> {
    let mut parts = Vec::new();
    let mut part_start = 0;
    for number in NUMBER.captures_iter(segment) {
        if number.name("name").is_none() {
            let separator = number.get_match();
            parts.push(&segment[part_start..separator.start()]);
            part_start = separator.end();
        }
    }
    parts.push(&segment[part_start..]);
    parts
}

fn split_at_spelled_numbers(text: &str) -> Vec<&str> {
    let mut parts = Vec::new();
    let mut part_start = 0;
    for number in SPELLED_NUMBER.find_iter(text) {
        let preceding_text = &text[part_start..number.start()];
        if !NAME_PREFIX.is_match(preceding_text) {
            parts.push(preceding_text);
            part_start = number.end();
        }
    }
    parts.push(&text[part_start..]);
    parts
}

fn remove_building_name(part: &str) -> &str {
    let building = BUILDING_NAME
        .captures(part)
        .filter(|building| building.name("street_type").is_none())
        .map(|building| building.get_match());
    match building {
        Some(building) if building.start() == 0 => &part[building.end()..],
        Some(building) => &part[..building.start()],
        None => part,
    }
}

/// Keeps the full stop of an abbreviation.
fn trim_punctuation(part: &str) -> &str {
    part.trim_start_matches(|c: char| !c.is_alphanumeric() && c != '\'')
        .trim_end_matches(|c: char| c.is_whitespace() || "#№:/-–".contains(c))
}
