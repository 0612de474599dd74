import type { Messages } from '../types';

export const editor: Messages['editor'] = {
  saveDraft: 'Speichern',
  saveChanges: 'Speichern',
  publish: 'Veröffentlichen',
  restored: 'Deine Eingaben sind noch da.',
  stepLabel: {
    complete: 'Schritt %{position}, %{title}',
    incomplete: 'Schritt %{position}, %{title}, nicht ausgefüllt',
    invalid: 'Schritt %{position}, %{title}, bitte prüfen',
  },
  required: {
    city: 'Wähle die Stadt.',
    address: 'Gib Straße und Hausnummer ein.',
    pin: 'Verschieb die Karte, bis der Pin auf deiner Unterkunft liegt.',
    price: 'Gib die Monatsmiete ein.',
    photos: 'Füge mindestens ein Foto hinzu.',
    title: 'Gib deinem Inserat einen Titel.',
  },
  type: {
    step: 'Art',
    label: 'Was vermietest du?',
    explanation: {
      room: 'Ein eigenes Zimmer in einer geteilten Wohnung.',
      studio: 'Ein Zimmer mit eigener Küche und eigenem Bad.',
      flat: 'Die ganze Wohnung, für eine Person oder eine WG.',
    },
    furnished: 'Möbliert',
    furnishedHint: 'Mindestens Bett, Schreibtisch und Schrank',
  },
  address: {
    step: 'Adresse',
    label: 'Straße und Hausnummer',
    status: {
      idle: 'Gib die Adresse ein, wir setzen den Pin.',
      searching: 'Adresse wird gesucht …',
      found: 'Gefunden. Verschieb die Karte, falls der Pin danebenliegt.',
      placed: 'Verschieb die Karte, falls der Pin danebenliegt.',
      notFound:
        'Wir finden diese Adresse nicht. Verschieb die Karte, bis der Pin auf deiner Unterkunft liegt.',
      rateLimited:
        'Du hast in dieser Stunde viele Adressen gesucht. Verschieb die Karte, bis der Pin auf deiner Unterkunft liegt.',
      unavailable:
        'Die Adresssuche geht gerade nicht. Verschieb die Karte, bis der Pin auf deiner Unterkunft liegt.',
    },
    map: 'Karte mit dem Pin deiner Unterkunft',
    move: {
      north: 'Pin nach Norden verschieben',
      south: 'Pin nach Süden verschieben',
      east: 'Pin nach Osten verschieben',
      west: 'Pin nach Westen verschieben',
    },
    matches: 'Welche ist es?',
    universities: 'Hochschulen in der Nähe, bis zu %{limit}',
    allUniversities: 'Alle zeigen',
    retryUniversities: 'Hochschulen nicht geladen. Wiederholen',
    afterReply: 'Genaue Adresse erst nach meiner Antwort',
    afterReplyHint:
      'Sonst bekommen Studierende sie, sobald sie dir schreiben. Bis dahin sehen sie nur die Straße.',
  },
  price: {
    step: 'Preis',
    rent: 'Monatsmiete',
    rentHint: 'Was dir jeden Monat gezahlt wird.',
    deposit: 'Kaution',
    depositLimit: 'Höchstens %{limit}, also sechs Monatsmieten.',
    billsIncluded: 'Inkl. Nebenkosten',
  },
  dates: {
    step: 'Zeitraum',
    message: 'Ab wann kann jemand einziehen?',
    from: 'Frei ab',
    hasEnd: 'Befristet',
    hasEndHint: 'Zur Zwischenmiete, etwa im Auslandssemester',
    until: 'Frei bis',
  },
  photos: {
    step: 'Fotos',
    emptyMessage: 'Zeig zuerst das Zimmer bei Tageslicht, dann Küche und Bad.',
    message: 'Tippe auf ein Foto, um es zu verschieben oder zu entfernen.',
  },
  description: {
    step: 'Details',
    title: 'Titel',
    titlePlaceholder: 'Helles Zimmer in 3er-WG',
    text: 'Beschreibung (optional)',
    textPlaceholder: 'Die Größe, wer dort wohnt, was in der Nähe ist',
    textHint: 'Das können alle lesen, also lass Hausnummer und Telefonnummer weg.',
  },
  proof: {
    step: 'Nachweis',
    message:
      'Optional: Mietvertrag oder Rechnung mit deinem Namen und dieser Adresse. Das Inserat zeigt dann, dass wir sie geprüft haben.',
    privacy:
      'Nur unser Moderationsteam kann den Nachweis öffnen. Wir löschen ihn 30 Tage nach der Entscheidung.',
  },
  preview: {
    step: 'Vorschau',
    notice: 'So sehen Studierende dein Inserat.',
    reviewNotice: 'Wir prüfen dein Inserat zuerst. Danach sehen Studierende es so.',
  },
  review: {
    title: 'Das muss neu geprüft werden',
    while_listed:
      'Dein Inserat verliert das Abzeichen „Verifiziert“, bis wir die Änderungen geprüft haben. Es bleibt in der Suche.',
    before_listing:
      'Studierende sehen dein Inserat erst wieder, wenn wir die Änderungen geprüft haben.',
    confirm: 'Trotzdem speichern',
  },
  saved: {
    draft: 'Entwurf gespeichert.',
    pending: 'Eingereicht. Wir melden uns nach der Prüfung.',
    changes: 'Änderungen gespeichert.',
  },
};

export const myListings: Messages['myListings'] = {
  emptyTitle: 'Noch keine Inserate',
  emptyMessage: 'Ein Zimmer frei? Inserieren dauert etwa zwei Minuten.',
  unfinishedTitle: 'Du hast ein Inserat begonnen',
  continueUnfinished: 'Weitermachen',
  emptyAction: 'Inserat erstellen',
  group: {
    rejected: {
      title: 'Änderungen nötig',
      hint: 'Behebe die genannten Punkte und reiche es erneut ein.',
    },
    pending: { title: 'In Prüfung', hint: 'Studierende sehen sie nach der Prüfung.' },
    active: { title: 'Aktiv', hint: 'Studierende finden sie in der Suche.' },
    paused: { title: 'Pausiert', hint: 'Nicht in der Suche, bis du sie wieder aktivierst.' },
    draft: { title: 'Entwürfe', hint: 'Nur du siehst sie.' },
    rented: {
      title: 'Vermietet',
      hint: 'Veröffentliche sie erneut, wenn die Unterkunft frei ist.',
    },
  },
  untitled: 'Inserat ohne Titel',
  pending: 'In Prüfung',
  inReview: 'Wird geprüft',
  rejectionTitle: 'Vom Moderationsteam',
  menuLabel: 'Aktionen für %{title}',
  edit: 'Bearbeiten',
  fix: 'Ändern und einreichen',
  view: 'Inserat ansehen',
  publishLabel: { rejected: 'Einreichen', rented: 'Neu veröffentlichen' },
  action: { pause: 'Pausieren', resume: 'Aktivieren', 'mark-rented': 'Als vermietet markieren' },
  done: {
    active: 'Dein Inserat ist wieder in der Suche.',
    paused: 'Pausiert. Studierende finden es jetzt nicht mehr.',
    rented: 'Als vermietet markiert.',
  },
  delete: {
    label: 'Löschen',
    title: 'Dieses Inserat löschen?',
    message: '„%{title}“ und die Fotos werden endgültig gelöscht. Deine Chats dazu bleiben.',
    done: 'Inserat gelöscht.',
  },
};
