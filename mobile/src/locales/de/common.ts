import type { Messages } from '../types';

export const common: Messages['common'] = {
  appName: 'Semestead',
  back: 'Zurück',
  cancel: 'Abbrechen',
  close: 'Schließen',
  continue: 'Weiter',
  done: 'Fertig',
  next: 'Weiter',
  notNow: 'Nicht jetzt',
  save: 'Speichern',
  yes: 'Ja',
  no: 'Nein',
  retry: 'Wiederholen',
  retryNextPage: 'Laden fehlgeschlagen. Wiederholen',
  loading: 'Lädt',
  moreActions: 'Weitere Aktionen',
  openSettings: 'Einstellungen öffnen',
  clearField: '%{field} leeren',
  offlineBanner: 'Du bist offline',
  loadErrorTitle: 'Laden fehlgeschlagen',
  notCachedTitle: 'Keine Verbindung',
  notCachedMessage: 'Es geht weiter, sobald du wieder online bist.',
  codeLabel: '6-stelliger Code',
  resendCode: 'Neuen Code senden',
  resendCodeIn: 'Neuer Code in %{seconds} s',
  codeResent: 'Wir haben dir einen neuen Code geschickt.',
  discard: {
    title: 'Änderungen verwerfen?',
    message: 'Was du hier geändert hast, ist nicht gespeichert.',
    confirm: 'Verwerfen',
    cancel: 'Weiter bearbeiten',
  },
  recovery: {
    title: 'Etwas ist schiefgelaufen',
    message: 'Das tut uns leid. Deine Entwürfe und nicht gesendeten Nachrichten sind noch da.',
    restart: 'Semestead neu starten',
  },
};

export const tabs: Messages['tabs'] = {
  search: 'Suche',
  roommates: 'WG-Suche',
  chats: 'Chats',
  myListings: 'Meine Inserate',
  addListing: 'Inserat erstellen',
  unread: '%{count} ungelesen',
};

export const photos: Messages['photos'] = {
  addTitle: { one: 'Foto wählen', other: 'Fotos wählen' },
  viewer: 'Fotos',
  position: '%{position} von %{total}',
  photoLabel: 'Foto %{position} von %{total}',
  previous: 'Vorheriges Foto',
  next: 'Nächstes Foto',
  zoomIn: 'Vergrößern',
  zoomOut: 'Verkleinern',
  library: 'Aus der Galerie wählen',
  camera: 'Foto aufnehmen',
  unreadable: {
    one: 'Ein Foto ließ sich nicht öffnen und wurde nicht hinzugefügt.',
    other: '%{count} Fotos ließen sich nicht öffnen und wurden nicht hinzugefügt.',
  },
  pickFailed: 'Deine Auswahl ließ sich nicht öffnen. Versuch andere Fotos.',
  denied: {
    camera: 'Kamera erlauben',
    library: 'Zugriff auf Fotos erlauben',
    message:
      'Semestead braucht diese Berechtigung, um ein Foto hinzuzufügen. Du kannst sie in den Einstellungen erteilen.',
  },
};
