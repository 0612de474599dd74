import type { Messages } from '../types';

export const account: Messages['account'] = {
  title: 'Profil & Privatsphäre',
  roles: {
    seeker: { label: 'Ich suche', description: 'Eine Unterkunft, Leute für eine WG oder beides' },
    lister: {
      label: 'Ich vermiete',
      description: 'Ein Zimmer, ein Apartment oder eine ganze Wohnung',
    },
    both: { label: 'Beides', description: 'Ich habe ein Zimmer frei und suche auch selbst' },
  },
  sections: { settings: 'Einstellungen', privacy: 'Privatsphäre', about: 'Info', account: 'Konto' },
  avatar: { change: 'Foto ändern', remove: 'Foto entfernen' },
  details: {
    title: 'Deine Angaben',
    location: 'Wo du bist',
    universityChange: {
      title: 'Hochschule wechseln?',
      message:
        'Du musst dich neu verifizieren, bevor du in der WG-Suche andere siehst und gesehen wirst.',
      confirm: 'Hochschule wechseln',
    },
  },
  appearance: { label: 'Darstellung', system: 'Automatisch', light: 'Hell', dark: 'Dunkel' },
  language: { label: 'Sprache', system: 'Automatisch' },
  lastSeen: {
    label: '„Zuletzt online“ zeigen',
    description: 'Wer mit dir chattet, sieht, wann du zuletzt hier warst.',
  },
  policies: {
    support: 'Hilfe und Kontakt',
    privacy: 'Datenschutz',
    terms: 'Bedingungen',
  },
  signOut: {
    here: {
      label: 'Abmelden',
      title: 'Abmelden?',
      message:
        'Ungespeicherte Entwürfe und nicht gesendete Nachrichten werden von diesem Handy gelöscht.',
    },
    everywhere: {
      label: 'Überall abmelden',
      title: 'Auf allen Handys abmelden?',
      message:
        'Jedes Handy braucht zum Anmelden einen neuen Code. Entwürfe und nicht gesendete Nachrichten werden von diesem gelöscht.',
    },
  },
};

export const catalogue: Messages['catalogue'] = {
  choose: 'Auswählen',
  university: {
    label: 'Hochschule',
    search: 'Name oder Stadt suchen',
    emptyTitle: 'Keine Hochschule gefunden',
    emptyMessage: 'Prüfe die Schreibweise oder such nach ihrer Stadt.',
  },
  city: {
    label: 'Stadt',
    search: 'Stadt suchen',
    emptyTitle: 'Keine Stadt gefunden',
    emptyMessage: 'Prüfe die Schreibweise oder such die nächste Hochschulstadt.',
  },
};
