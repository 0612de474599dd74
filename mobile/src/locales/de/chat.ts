import type { Messages } from '../types';

export const chats: Messages['chats'] = {
  filter: { all: 'Alle', listing: 'Inserate', roommate: 'WG-Suche' },
  role: { seeker: 'Anfrage', lister: 'Anbieter:in', roommate: 'WG-Match' },
  typing: 'schreibt …',
  ownPreview: 'Du: %{text}',
  draftPreview: 'Entwurf: %{text}',
  queuedPreview: 'Wartet: %{text}',
  failedPreview: 'Nicht gesendet: %{text}',
  findPlace: 'Unterkunft finden',
  empty: {
    all: {
      title: 'Noch keine Chats',
      message: 'Hier erscheinen Chats zu Inseraten und mit deinen Matches.',
    },
    listing: {
      title: 'Keine Chats zu Inseraten',
      message: 'Sie beginnen mit einer Nachricht zu einem Inserat.',
    },
    roommate: { title: 'Keine WG-Chats', message: 'Wenn ihr euch gegenseitig likt, sag Hallo.' },
  },
};

export const conversation: Messages['conversation'] = {
  messageLister: '%{name} schreiben',
  deletedUser: 'Gelöschtes Konto',
  deletedUserMessage: 'Nachricht eines gelöschten Kontos',
  removedMessage: 'Diese Nachricht wurde entfernt',
  verifiedStudent: 'Studium verifiziert',
  offline: 'Du bist offline. Nachrichten werden später gesendet.',
  online: 'Online',
  lastSeenToday: 'Zuletzt um %{time}',
  lastSeenYesterday: 'Zuletzt gestern',
  lastSeenOn: 'Zuletzt am %{date}',
  typing: '%{name} schreibt …',
  today: 'Heute',
  yesterday: 'Gestern',
  photo: 'Foto',
  openPhoto: 'Foto öffnen',
  showLatest: 'Neueste Nachrichten zeigen',
  readCaption: '%{time}, gelesen',
  state: { queued: 'Wartet', sent: 'Gesendet', delivered: 'Zugestellt', failed: 'Nicht gesendet' },
  discard: {
    label: 'Löschen',
    confirm: 'Nachricht löschen',
    title: 'Diese Nachricht löschen?',
    message: 'Sie wurde nicht gesendet und wird von diesem Handy gelöscht.',
  },
  composer: {
    label: 'Nachricht',
    send: 'Senden',
    attach: 'Foto hinzufügen',
    tooLong: {
      one: 'Das ist 1 Zeichen zu viel für eine Nachricht.',
      other: 'Das sind %{count} Zeichen zu viel für eine Nachricht.',
    },
  },
  notice: {
    refused: 'Deine Nachricht konnte in diesem Chat nicht zugestellt werden.',
    invalid:
      'Deine Nachricht enthält etwas, das wir nicht senden können. Lösch sie und schreib sie neu.',
    rateLimited:
      'Du hast gerade viel gesendet. Deine Nachricht wartet noch %{duration} und geht dann raus.',
    closed: 'Dieser Chat ist geschlossen. Du kannst ihn noch lesen.',
    blocked: 'Du hast %{name} blockiert. Im Menü oben kannst du das aufheben.',
  },
  listing: {
    rent: '%{price} im Monat',
    paused: 'Pausiert',
    rented: 'Vermietet',
    removed: 'Dieses Inserat wurde entfernt',
    unavailable: 'Dieses Inserat ist gerade nicht verfügbar',
  },
  start: {
    title: 'Sag Hallo zu %{name}',
    listing: 'Erzähl kurz von dir und wann du einziehen möchtest.',
    roommate: 'Ihr habt euch gegenseitig gelikt. Frag doch, was beim Wohnen wichtig ist.',
  },
  gone: {
    title: 'Dieser Chat ist beendet',
    message: 'Er ist nicht mehr verfügbar.',
    action: 'Zu deinen Chats',
  },
};

export const notifications: Messages['notifications'] = {
  title: 'Benachrichtigungen',
  channel: 'Nachrichten, Matches und Inserate',
  turnOn: 'Einschalten',
  sectionTitle: 'Themen',
  footnote: 'Das gilt für E-Mails und für Benachrichtigungen auf all deinen Geräten.',
  setting: {
    messages: { label: 'Nachrichten', description: 'Jemand schreibt dir' },
    matches: { label: 'Matches', description: 'Jemand likt dich zurück' },
    listingStatus: {
      label: 'Meine Inserate',
      description: 'Ein Inserat ist freigegeben oder braucht Änderungen',
    },
  },
  off: {
    title: 'Benachrichtigungen sind auf diesem Handy aus',
    undetermined: 'Schalte sie ein, um sofort von Antworten zu erfahren.',
    denied: 'Erlaube sie für Semestead in den Einstellungen deines Handys.',
  },
  offer: {
    title: 'Verpass keine Antwort',
    message:
      'Erfahre sofort von Nachrichten, Matches und deinen Inseraten. Die Themen wählst du unter „Profil & Privatsphäre“.',
  },
};
