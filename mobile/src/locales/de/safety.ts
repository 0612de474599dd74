import type { Messages } from '../types';

export const report: Messages['report'] = {
  action: { listing: 'Inserat melden', user: '%{name} melden', message: 'Nachricht melden' },
  question: {
    listing: 'Was stimmt mit diesem Inserat nicht?',
    user: 'Was ist los?',
    message: 'Was stimmt mit dieser Nachricht nicht?',
  },
  explanation: {
    listing: '%{name} erfährt nicht, von wem die Meldung kommt.',
    user: 'Unser Moderationsteam sieht das Profil und eure letzten Nachrichten. %{name} erfährt nicht, von wem die Meldung kommt.',
    message:
      'Unser Moderationsteam sieht sie und die Nachrichten davor. %{name} erfährt nicht, von wem die Meldung kommt.',
  },
  reason: {
    scam: 'Betrug oder Geldforderung',
    inaccurate: 'Falsche Angaben oder Fotos',
    unavailable: 'Nicht mehr verfügbar',
    impersonation: 'Fake-Profil',
    harassment: 'Belästigung oder Drohungen',
    discrimination: 'Diskriminierung',
    inappropriate: 'Sexuelle oder anstößige Inhalte',
    spam: 'Spam',
    other: 'Etwas anderes',
  },
  reasonRequired: 'Wähle einen Grund.',
  details: 'Details (optional)',
  send: 'Meldung senden',
  sent: {
    title: 'Danke für den Hinweis',
    message: 'Unser Moderationsteam sieht sich das an.',
    blockOffer:
      'Unser Moderationsteam sieht sich das an. Du kannst %{name} auch blockieren. Wir sagen der Person nichts davon.',
  },
  messageMenu: { title: 'Nachricht von %{name}', share: 'Kopieren oder teilen' },
};

export const block: Messages['block'] = {
  action: '%{name} blockieren',
  confirm: {
    title: '%{name} blockieren?',
    message:
      'Ihr seht eure Inserate und Profile nicht mehr und könnt euch nicht schreiben. Ein Match endet endgültig. Wir sagen der Person nichts davon.',
    action: 'Blockieren',
  },
  done: 'Du hast %{name} blockiert.',
  unblock: {
    action: 'Entsperren',
    actionFor: '%{name} entsperren',
    title: 'Blockierung von %{name} aufheben?',
    message: 'Eure Chats zu Inseraten öffnen sich wieder. Ein Match kommt nicht zurück.',
    done: '%{name} ist nicht mehr blockiert.',
  },
  list: {
    title: 'Blockierte Personen',
    since: 'Seit %{date}',
    emptyTitle: 'Du hast niemanden blockiert',
    emptyMessage: 'Du kannst jemanden im Menü eines Chats, Profils oder Inserats blockieren.',
  },
};

export const accountData: Messages['accountData'] = {
  download: {
    label: 'Meine Daten herunterladen',
    description: 'Eine Datei mit allem, was wir über dich speichern.',
  },
  deletion: {
    label: 'Konto löschen',
    title: 'Dein Konto löschen?',
    message: 'Das passiert sofort und lässt sich nicht rückgängig machen.',
    erasedTitle: 'Was gelöscht wird',
    erased: {
      profile: 'Dein Name, deine E-Mail-Adresse und dein Profil',
      listings: 'Deine Inserate, Fotos und Dokumente',
      activity: 'Deine Merkliste, Swipes und Matches',
      messages: 'Alle Nachrichten, die du gesendet hast',
    },
    keptTitle: 'Was bleibt',
    kept: 'Wem du geschrieben hast, behält die eigenen Nachrichten und sieht „Gelöschtes Konto“. Eine Kopie gemeldeter Inhalte bleibt bis 90 Tage nach der Entscheidung gespeichert. Führt eine Meldung zu einer Sperre, sind deine E-Mail-Adressen nicht mehr nutzbar.',
    keptSuspended:
      'Weil dein Konto gesperrt ist, kann sich diese E-Mail-Adresse nicht neu registrieren.',
    action: 'Mein Konto löschen',
    confirm: {
      title: 'Endgültig löschen?',
      message: 'Das Konto von %{email} lässt sich nicht wiederherstellen.',
      action: 'Endgültig löschen',
    },
    done: 'Dein Konto wurde gelöscht.',
  },
};

export const suspension: Messages['suspension'] = {
  title: 'Dein Konto ist gesperrt',
  message: 'Andere sehen deine Inserate und dein Profil nicht, und deine Chats sind geschlossen.',
  reason: 'Grund des Moderationsteams',
  appeal: 'Ein Irrtum? Schreib uns',
};

export const universityRequest: Messages['universityRequest'] = {
  action: 'Meine Hochschule fehlt',
  message:
    'Wir mailen dir, sobald sie hinzugefügt ist. Bis dahin kannst du in deiner Stadt suchen.',
  name: 'Name der Hochschule',
  website: 'Website (optional)',
  websiteFormat: 'Gib eine Webadresse wie uni.example ein.',
  cityRequired: 'Wähle ihre Stadt oder die nächstgelegene.',
  send: 'Hochschule vorschlagen',
  sent: 'Danke. Wir mailen dir.',
  pending: 'Du hast %{name} vorgeschlagen',
};
