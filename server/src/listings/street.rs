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

/// Matches a word for a street, where a street's name has it: at the start or at the end.
static STREET_TYPE: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(
        r"(?xi)
        ^(?:straße|strasse|rue|avenue|boulevard|chemin|quai|calle|carrer|carrera|avenida|paseo
           |plaza|rua|via|viale|corso|piazza|ul|ulica|aleja)\b
        | (?:straße|strasse|str|weg|allee|gasse|platz|damm|ufer|graben|straat|laan|gracht|plein
             |gatan|vägen|gade|vej|veien|katu
             |\b(?:street|st|road|rd|avenue|ave|lane|drive|place|way|terrace|crescent|square
                  |sokak|sok|sk|caddesi|cad|cd|bulvarı|utca|út))\.?$",
    )
    .expect("the pattern is valid")
});

/// Returns the street's name in a typed address. Numbers divide the address into parts, and a
/// number that is not known to belong to the name counts as a house number. A part with a word for
/// a street is preferred, because the name of a house or a resident can precede it.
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
    let mut names = parts
        .into_iter()
        .map(trim_punctuation)
        .filter(|part| part.chars().filter(|c| c.is_alphabetic()).count() > 1);
    let street_name = names.clone().find(|name| STREET_TYPE.is_match(name));
    street_name.or_else(|| names.next())
}

/// Keeps the full stop of an abbreviation.
fn trim_punctuation(part: &str) -> &str {
    part.trim_start_matches(|c: char| !c.is_alphanumeric() && c != '\'')
        .trim_end_matches(|c: char| c.is_whitespace() || "#№:/-–".contains(c))
}
