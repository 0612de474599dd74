//! The phrase list against model-written, model-labelled examples.

use rstest::rstest;
use semestead_server::scams::{
    WordingCategory::{self, AdvancePayment, GiftCard, KeysByPost, OffAppContact, WireService},
    find_wording_matches,
};

fn list_categories(text: &str) -> Vec<WordingCategory> {
    let matches = find_wording_matches(text);
    matches.iter().map(|wording| wording.category).collect()
}

#[rustfmt::skip]
#[rstest]
#[case(AdvancePayment, "Please pay the deposit before the viewing.")]
#[case(AdvancePayment, "Before the viewing, I need a deposit of €500.")]
#[case(AdvancePayment, "I am not in town so you must transfer 1.200 before I can show you the room")]
#[case(AdvancePayment, "Bitte überweise die Kaution vor der Besichtigung.")]
#[case(AdvancePayment, "Il faut verser un acompte avant la visite.")]
#[case(AdvancePayment, "Tienes que pagar la fianza antes de ver el piso.")]
#[case(AdvancePayment, "Evi görmeden önce kapora yatırmanız gerekiyor.")]
#[case(WireService, "Send the first month by Western Union.")]
#[case(WireService, "I only accept MoneyGram.")]
#[case(WireService, "Die Zahlung läuft über Western Union.")]
#[case(WireService, "Envoyez la caution par mandat cash.")]
#[case(WireService, "Envía el dinero por MoneyGram.")]
#[case(WireService, "Parayı Western Union ile gönderin.")]
#[case(GiftCard, "Buy two Amazon gift cards for the deposit.")]
#[case(GiftCard, "Kauf bitte eine Paysafecard für die Kaution.")]
#[case(GiftCard, "Achetez des coupons PCS au tabac.")]
#[case(GiftCard, "Puedes pagar con tarjetas de regalo.")]
#[case(GiftCard, "Ödemeyi hediye kartı ile yapın.")]
#[case(KeysByPost, "I live abroad and will send you the keys by post.")]
#[case(KeysByPost, "I'll mail you the key.")]
#[case(KeysByPost, "Den Schlüssel schicke ich dir per Post.")]
#[case(KeysByPost, "Je vous envoie les clés par la poste.")]
#[case(KeysByPost, "Te mando las llaves por correo.")]
#[case(KeysByPost, "Anahtarı kargoyla göndereceğim.")]
#[case(OffAppContact, "Contact me on WhatsApp only.")]
#[case(OffAppContact, "Schreib mir direkt auf Telegram.")]
#[case(OffAppContact, "Écrivez-moi sur mon adresse mail.")]
#[case(OffAppContact, "Escríbeme por WhatsApp.")]
#[case(OffAppContact, "Bana WhatsApp'tan yazın.")]
fn scam_wording_matches_its_category(#[case] expected: WordingCategory, #[case] text: &str) {
    assert_eq!(list_categories(text), [expected]);
}

#[rstest]
#[case("PAY BY WESTERN  UNION!!!")]
#[case("pay by *Western-Union*")]
#[case("pay by West\u{200b}ern Union")]
#[case("ｐａｙ by 𝐖𝐞𝐬𝐭𝐞𝐫𝐧 Union")]
#[case("PARAYI WESTERN UNİON İLE GONDERİN")]
fn case_accents_and_formatting_are_ignored(#[case] text: &str) {
    assert_eq!(list_categories(text), [WireService]);
}

#[rstest]
#[case("Never pay before a viewing.")]
#[case("You don’t have to pay anything before the viewing.")]
#[case("Do not pay by Western Union, MoneyGram or gift cards.")]
#[case("I won't send the keys by post.")]
#[case("The deposit isn't due before the viewing.")]
#[case("Zahle niemals vor der Besichtigung.")]
#[case("Vor der Besichtigung musst du nichts überweisen.")]
#[case("Ne payez jamais avant la visite.")]
#[case("No pagues antes de ver el piso.")]
#[case("Evi görmeden kapora göndermeyin.")]
fn negated_wording_does_not_match(#[case] text: &str) {
    assert_eq!(list_categories(text), []);
}

#[rstest]
#[case("The deposit is two months of rent, paid by bank transfer before you move in.")]
#[case("Rent is paid in advance on the first of the month.")]
#[case("Call me before the viewing. You pay the deposit when we sign.")]
#[case("Text me before the viewing, you pay after signing.")]
#[case("Do I have to pay before the viewing?")]
#[case("You can collect the keys from my neighbour, next to the post office.")]
#[case("I'll send the contract by post. You get the keys on Monday.")]
#[case("Please return the keys by post.")]
#[case("There is a bakery and a Western Union on the corner.")]
#[case("We bought her a gift card, and we have a WhatsApp group for the flat.")]
#[case("Die Kaution zahlst du nach der Besichtigung, die Schlüssel gibt es beim Einzug.")]
#[case("Bitte melde dich vor der Besichtigung kurz.")]
#[case("Ruf vor der Besichtigung an oder schreib mir.")]
#[case("Vor der Besichtigung gibt es zahlreiche Fotos.")]
#[case("Lis les règles avant la visite.")]
#[case("Hay que pagar antes de verano.")]
#[case("Le loyer se paie par virement, remise des clés sur place.")]
#[case("La fianza se paga al firmar y te doy las llaves en persona.")]
#[case("Te envío el código de las llaves por correo electrónico.")]
#[case("Kira her ayın başında ödenir, anahtarı elden teslim ederim.")]
#[case("")]
fn ordinary_wording_does_not_match(#[case] text: &str) {
    assert_eq!(list_categories(text), []);
}
