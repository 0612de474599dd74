import type { Messages } from '../types';

export const messageEvents: Messages['messageEvents'] = {
  viewing_offered: 'Termine vorgeschlagen',
  viewing_booked: 'Besichtigung gebucht',
  viewing_cancelled: 'Besichtigung abgesagt',
  listing_rented: 'Diese Unterkunft ist vermietet',
};

export const viewing: Messages['viewing'] = {
  title: {
    in_person: 'Besichtigung',
    video: 'Video-Besichtigung',
  },
  status: {
    booked: 'Gebucht. Die Kalenderdatei kommt per E-Mail.',
    cancelled: 'Abgesagt',
  },
  offerClosed: 'Diese Termine gelten nicht mehr.',
  choose: 'Wählen',
  available: 'Angeboten',
  unavailable: 'Nicht frei',
  join: 'Anruf beitreten',
  keep: 'Behalten',
  cancel: {
    label: 'Besichtigung absagen',
    title: 'Besichtigung absagen?',
    message: 'Ihr bekommt beide eine E-Mail, und der Termin wird wieder frei.',
    confirm: 'Ja, absagen',
  },
  withdraw: {
    label: 'Vorschlag zurückziehen',
    title: 'Termine zurückziehen?',
    message: 'Du kannst jederzeit neue Termine vorschlagen.',
    confirm: 'Ja, zurückziehen',
  },
  decline: {
    label: 'Keiner passt',
    title: 'Termine ablehnen?',
    message: 'Schreib, welche Tage dir passen, damit du neue Termine bekommst.',
    confirm: 'Ja, ablehnen',
  },
};

export const viewingOffer: Messages['viewingOffer'] = {
  title: 'Termine anbieten',
  modeLabel: 'Art der Besichtigung',
  mode: {
    in_person: 'Vor Ort',
    video: 'Per Video',
  },
  hint: {
    in_person: 'Ein Vorschlag gilt als Antwort und teilt daher die genaue Adresse.',
    video:
      'Der Link erscheint nach der Buchung. Ein Vorschlag gilt als Antwort und teilt daher die genaue Adresse.',
  },
  link: 'Videolink',
  invalidLink: 'Füge nur den Link zum Anruf ein, beginnend mit https://.',
  timesLabel: 'Bis zu fünf Termine, je 30 Minuten',
  day: 'Tag %{number}',
  time: 'Uhrzeit %{number}',
  removeTime: 'Termin %{number} entfernen',
  addTime: 'Termin hinzufügen',
  timeInPast: 'Ein Termin liegt in der Vergangenheit. Wähle einen späteren.',
  tooFarAhead: 'Wähle Termine in den nächsten %{limit} Tagen.',
  send: 'Termine senden',
};

export const enquiries: Messages['enquiries'] = {
  title: 'Anfragen',
  count: {
    one: '1 Anfrage',
    other: '%{count} Anfragen',
  },
  unansweredCount: '%{count} offen',
  unanswered: 'Unbeantwortet',
  answered: 'Beantwortet',
  viewingAt: 'Termin: %{time}',
  emptyTitle: 'Keine offenen Anfragen',
  emptyMessage: 'Wenn jemand zu dieser Unterkunft schreibt, findest du die Anfrage hier.',
  rented: {
    title: 'Als vermietet markieren?',
    message: {
      one: 'Wir informieren die Person, die angefragt hat, und sagen Besichtigungen ab.',
      other:
        'Wir informieren die %{count} Personen, die angefragt haben, und sagen Besichtigungen ab.',
    },
    confirm: 'Ja, informieren',
  },
};

export const availability: Messages['availability'] = {
  title: 'Noch verfügbar?',
  message: 'Ohne Antwort pausieren wir dieses Inserat am %{date}.',
  confirm: 'Ja, noch verfügbar',
  done: 'Danke. Dein Inserat bleibt in der Suche.',
};
