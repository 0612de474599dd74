//! Matches text against the phrase list, one sentence at a time.

use std::sync::LazyLock;

use regex::{Match, Regex};
use serde::Serialize;
use unicode_normalization::{UnicodeNormalization, char::is_combining_mark};
use utoipa::ToSchema;

use super::phrases::{CONJUNCTIONS, NEGATIONS, RULES, Rule};

/// The most bytes between a rule's subject and its context.
const MAX_PHRASE_DISTANCE: usize = 60;
const CLAUSE_SEPARATOR: &str = ",";
const ZERO_WIDTH_CHARACTERS: [char; 5] = ['\u{ad}', '\u{200b}', '\u{200c}', '\u{200d}', '\u{2060}'];

static COMPILED_RULES: LazyLock<Vec<CompiledRule>> =
    LazyLock::new(|| RULES.iter().map(CompiledRule::from).collect());
static CONJUNCTION: LazyLock<Regex> = LazyLock::new(|| compile_phrases(&[CONJUNCTIONS]));
static SENTENCE_END: LazyLock<Regex> =
    LazyLock::new(|| Regex::new(r"[.!?;]\s|\n").expect("the pattern is valid"));

/// A message never has the category `off_app_contact`.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum WordingCategory {
    AdvancePayment,
    WireService,
    GiftCard,
    KeysByPost,
    OffAppContact,
}

#[derive(Serialize, ToSchema)]
pub struct WordingMatch {
    pub category: WordingCategory,
    /// The first sentence that matches, as it was written.
    pub sentence: String,
}

/// Returns at most one match for each category.
pub fn find_wording_matches(text: &str) -> Vec<WordingMatch> {
    let sentences: Vec<(&str, String)> = SENTENCE_END
        .split(text)
        .map(|sentence| (sentence, normalize_sentence(sentence)))
        .collect();
    let matches = COMPILED_RULES.iter().filter_map(|rule| {
        let (sentence, _) = sentences.iter().find(|(_, words)| rule.is_match(words))?;
        Some(WordingMatch {
            category: rule.category,
            sentence: sentence.trim().to_owned(),
        })
    });
    matches.collect()
}

/// People who are already chatting exchange numbers, so off-app contact causes no warning.
pub fn find_message_warning(body: &str) -> Option<WordingCategory> {
    find_wording_matches(body)
        .into_iter()
        .map(|wording| wording.category)
        .find(|&category| category != WordingCategory::OffAppContact)
}

struct CompiledRule {
    category: WordingCategory,
    subject: Regex,
    context: Regex,
    exception: Regex,
}

impl From<&Rule> for CompiledRule {
    fn from(rule: &Rule) -> Self {
        Self {
            category: rule.category,
            subject: compile_phrases(&[rule.subject]),
            context: compile_phrases(rule.contexts),
            exception: compile_phrases(&[rule.exceptions, NEGATIONS]),
        }
    }
}

impl CompiledRule {
    fn is_match(&self, sentence: &str) -> bool {
        let subjects: Vec<Match> = self.subject.find_iter(sentence).collect();
        if subjects.is_empty() {
            return false;
        }
        self.context.find_iter(sentence).any(|context| {
            subjects
                .iter()
                .filter(|&&subject| measure_distance(subject, context) <= MAX_PHRASE_DISTANCE)
                .map(|&subject| get_enclosing_clauses(sentence, subject, context))
                .any(|clauses| !self.exception.is_match(clauses))
        })
    }
}

fn measure_distance(first: Match, second: Match) -> usize {
    let later_start = first.start().max(second.start());
    later_start.saturating_sub(first.end().min(second.end()))
}

fn get_enclosing_clauses<'a>(sentence: &'a str, first: Match, second: Match) -> &'a str {
    let start = first.start().min(second.start());
    let end = first.end().max(second.end());
    let clause_start = sentence[..start].rfind(CLAUSE_SEPARATOR).unwrap_or(0);
    let clause_end = sentence[end..]
        .find(CLAUSE_SEPARATOR)
        .map_or(sentence.len(), |offset| end + offset);
    &sentence[clause_start..clause_end]
}

fn normalize_sentence(sentence: &str) -> String {
    CONJUNCTION
        .replace_all(&normalize_words(sentence), CLAUSE_SEPARATOR)
        .into_owned()
}

/// Returns lower-case ASCII words and commas, with single spaces between the words.
fn normalize_words(text: &str) -> String {
    let mut words = String::with_capacity(text.len());
    for character in text.nfkd().flat_map(char::to_lowercase) {
        match character {
            'a'..='z' | '0'..='9' | ',' => words.push(character),
            'ß' => words.push_str("ss"),
            'ı' => words.push('i'),
            _ if is_combining_mark(character) || ZERO_WIDTH_CHARACTERS.contains(&character) => {}
            _ if words.ends_with(' ') => {}
            _ => words.push(' '),
        }
    }
    words
}

fn compile_phrases(lists: &[&str]) -> Regex {
    let patterns: Vec<String> = lists
        .iter()
        .flat_map(|list| list.split(','))
        .map(convert_phrase_to_pattern)
        .collect();
    Regex::new(&format!(r"(?-u)\b(?:{})\b", patterns.join("|")))
        .expect("normalized phrases hold no regex syntax")
}

fn convert_phrase_to_pattern(phrase: &str) -> String {
    let convert_word = |word: &str| match word.strip_suffix('*') {
        Some(stem) => format!(r"{}\w*", normalize_words(stem)),
        None => normalize_words(word),
    };
    let parts: Vec<String> = phrase
        .split("...")
        .map(|part| {
            let words: Vec<String> = part.split_whitespace().map(convert_word).collect();
            words.join(" ")
        })
        .collect();
    parts.join(r" (?:\w+ ){0,3}")
}
