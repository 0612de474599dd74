//! The phrase list, in the order English, German, French, Spanish, Turkish.
//!
//! Commas separate phrases. Letter case and accents are ignored. `*` stands for the rest of a
//! word, and `...` for up to three words.

use super::WordingCategory;

/// Matches a sentence that has a `subject` phrase near one of the `contexts`, unless their clauses
/// hold a negation or one of the `exceptions`.
pub struct Rule {
    pub category: WordingCategory,
    pub subject: &'static str,
    pub contexts: &'static [&'static str],
    pub exceptions: &'static str,
}

pub const RULES: &[Rule] = &[
    Rule {
        category: WordingCategory::AdvancePayment,
        subject: BEFORE_VIEWING,
        contexts: &[PAYING],
        exceptions: PAYING_LATER,
    },
    Rule {
        category: WordingCategory::WireService,
        subject: WIRE_SERVICES,
        contexts: &[PAYING, SENDING, ACCEPTING],
        exceptions: "office, shop, filiale, agence, oficina, şube*",
    },
    Rule {
        category: WordingCategory::GiftCard,
        subject: GIFT_CARDS,
        contexts: &[PAYING, SENDING, ACCEPTING, BUYING],
        exceptions: "birthday, geburtstag, anniversaire, cumpleaños, doğum günü*",
    },
    Rule {
        category: WordingCategory::KeysByPost,
        subject: BY_POST,
        contexts: &[KEYS],
        exceptions: "code*, email, electrónico, back, return*, zurück*, renvoy*, devol*, iade",
    },
    Rule {
        category: WordingCategory::OffAppContact,
        subject: OTHER_CHANNELS,
        contexts: &[CONTACTING],
        exceptions: "group, gruppe, groupe, grupo, grub*",
    },
];

pub const NEGATIONS: &str = "
    no, not, never, nothing, nobody, don't, dont, won't, doesn't, shouldn't, isn't, needn't,
        beware, scam*,
    nicht, nichts, nie, niemals, kein*, vorsicht, betrug*, betrüger*,
    pas, jamais, aucun*, rien, arnaque*,
    nunca, jamás, nada, ningún*, estafa*,
    asla, yok, değil*, ödemeyin, yapmayın, göndermeyin, yatırmayın, istemiyor*, etmiyor*, dolandır*";

/// Each of these begins a new clause, as a comma does.
pub const CONJUNCTIONS: &str = "
    but, so, because, aber, deshalb, daher, weil, mais, donc, pero, así que, porque, ama, için";

const PAYING: &str = "
    pay, paying, payment, paid, transfer*, wire, send ... money, send ... deposit, send ... rent,
        need ... deposit, deposit ... required, deposit ... due, fee,
    zahle*, zahlst, zahlt, zahlung*, bezahl*, gezahlt, anzahlung, vorkasse, überweis*, überwiesen,
        ueberweis*, geld, gebühr, brauche ... kaution,
    paye*, paie*, verse*, virement, régler, réglez, acompte, envoy* ... argent, envoy* ... caution,
    paga*, pague*, pago, transfi*, ingresa*, abona*, envi* ... dinero, envi* ... fianza,
    öde, ödeme*, ödey*, öden*, kapora*, yatır*, havale, para* ... gönder*, depozito* ... gönder*";

const BEFORE_VIEWING: &str = "
    before ... viewing, prior to ... viewing, without ... viewing, before you ... view,
        before you see, before you can see, before seeing, before ... show you, then you can view,
        to book a viewing, to reserve a viewing, to secure a viewing,
    vor ... besichtigung*, bevor ... besichtig*, ohne besichtigung, dann ... besichtig*,
    avant ... visite, avant de visiter, avant de voir, sans visite,
    antes de ... visita*, antes de ver, antes de verl*, sin visita*,
    görmeden, göstermeden, gezmeden";

const PAYING_LATER: &str = "
    after ... viewing, after signing, do i, should i,
    nach ... besichtigung, nach vertrag*, muss ich, soll ich,
    après ... visite, après ... signature, dois-je,
    después de ... visita, tengo que, debo,
    gördükten sonra, gerekiyor mu";

const WIRE_SERVICES: &str = "
    western union, westernunion, moneygram, money gram, ria money, worldremit, bitcoin*, usdt,
    mandat cash";

const GIFT_CARDS: &str = "
    gift card*, giftcard*, itunes card*, steam card*, google play card*, paysafe*,
    geschenkkarte*, gutscheinkarte*, guthabenkarte*, amazon gutschein*,
    carte* cadeau*, coupon* pcs, transcash, neosurf,
    tarjeta* regalo, tarjeta* de regalo,
    hediye kart*, hediye çek*";

const SENDING: &str = "send*, schick*, envoy*, envoie*, envía*, manda, mándame, gönder*";

const ACCEPTING: &str = "accept*, use, akzeptier*, acept*, kabul";

const BUYING: &str = "buy, purchase, kauf*, achet*, compra*, satın al*";

const KEYS: &str =
    "key, keys, schlüssel*, wohnungsschlüssel*, schluessel*, clé, clés, clef*, llave*, anahtar*";

const BY_POST: &str = "
    by post, by mail, in the post, in the mail, courier, dhl, fedex, post you, mail you, ship you,
        post the key*, mail the key*, ship the key*, be posted, be mailed, be shipped,
    per post, mit der post, per kurier, per einschreiben,
    par la poste, par courrier, par colis, chronopost,
    por correo*, por mensajería,
    kargo*, posta ile, postayla";

const OTHER_CHANNELS: &str = "
    whatsapp*, whats app, telegram*, wechat, gmail, hotmail, yahoo, my email, outside ... app,
    meine e-mail*, meine email*, außerhalb der app,
    mon e-mail, mon email, mon adresse mail, hors de l'appli*,
    mi correo, mi email, fuera de la app,
    e-posta adresim*, uygulama dışında*";

const CONTACTING: &str = "
    contact, write, text, message, reach me, email me,
    schreib*, kontakt*, melde*, meldet,
    contacte*, écri*,
    contacta*, escríb*,
    yaz, yazın*, ulaşın*, iletişim*";
