use std::sync::LazyLock;

use regex::Regex;

/// Matches a number that is part of a street's name (as the group `name`), or else a separator:
/// any other number with its label and suffix, or punctuation that ends a part of an address.
static ADDRESS_TOKEN: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(
        r"(?xi)
        (?<name>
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
        | (?:\b(?:n|no|nr|nº|n°|n[uú]m|n[uú]m[eé]ro|hausnummer|flat|apt|apartment|unit|room|suite)[\s.:]*)?
          \p{N}+
          (?:[\s/-]*(?:bis|ter|[a-d])\b|\p{L}{1,2}\b)?
          (?:\s+floor\b)?
        | [,;(]",
    )
    .expect("the pattern is valid")
});

/// Returns the street's name in a typed address: its first part that is neither a house number nor
/// a flat number. A number that is not known to belong to the name counts as a house number.
pub fn remove_house_number(address: &str) -> Option<&str> {
    let mut parts = Vec::new();
    let mut part_start = 0;
    for token in ADDRESS_TOKEN.captures_iter(address) {
        if token.name("name").is_none() {
            let separator = token.get_match();
            parts.push(&address[part_start..separator.start()]);
            part_start = separator.end();
        }
    }
    parts.push(&address[part_start..]);
    parts
        .into_iter()
        .map(trim_punctuation)
        .find(|part| part.chars().filter(|c| c.is_alphabetic()).count() > 1)
}

/// Keeps the full stop of an abbreviation.
fn trim_punctuation(part: &str) -> &str {
    part.trim_start_matches(|c: char| !c.is_alphanumeric() && c != '\'')
        .trim_end_matches(|c: char| c.is_whitespace() || "#№:/-–".contains(c))
}
