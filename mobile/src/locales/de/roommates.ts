import type { Messages } from '../types';

export const roommateProfile: Messages['roommateProfile'] = {
  title: 'WG-Profil',
  fields: {
    photos: 'Fotos',
    budget: 'Monatsbudget',
    university: 'Hochschule',
    moveIn: 'Einzug',
    schedule: 'Tagesrhythmus',
    cleanliness: 'Ordnung',
    smoking: 'Rauchen',
    pets: 'Haustiere',
    partyLevel: 'Partys',
    bio: 'Über dich',
  },
  habits: {
    schedule: { early: 'Früh wach', flexible: 'Flexible Zeiten', night: 'Nachteule' },
    cleanliness: {
      level1: 'Chaos ist okay',
      level2: 'Etwas unordentlich',
      level3: 'Eher ordentlich',
      level4: 'Ordentlich',
      level5: 'Blitzsauber',
    },
    smoking: { no: 'Raucht nicht', outside: 'Raucht draußen', yes: 'Raucht zu Hause' },
    pets: { none: 'Keine Haustiere', ok: 'Haustiere okay', have: 'Hat ein Haustier' },
    partyLevel: {
      level1: 'Ruhiges Zuhause',
      level2: 'Feiert selten',
      level3: 'Feiert ab und zu',
      level4: 'Feiert fast jede Woche',
      level5: 'Immer in Partylaune',
    },
  },
  unnamed: 'Studi',
  verified: 'Studium verifiziert',
  budgetRange: '%{min} bis %{max} im Monat',
  budgetAmount: '%{amount} im Monat',
  universityAndMonth: '%{university}, ab %{month}',
  fromMonth: 'Einzug im %{month}',
  private: 'Privat',
  somePrivate: 'Teilweise privat',
  score: {
    label: 'Übereinstimmung %{score} von 100',
    title: 'Warum %{score}?',
    points: '%{points} von %{max}',
    footnote: 'Je ähnlicher eure Antworten, desto mehr Punkte. Die Summe ist gerundet.',
    privateFootnote:
      'Je ähnlicher eure Antworten, desto mehr Punkte. Eine private Antwort zählt immer halb, damit die Punktzahl sie nicht verrät.',
  },
  message: '%{name} schreiben',
  gone: {
    title: 'Dieses Profil ist nicht verfügbar',
    message: 'Vielleicht wurde es pausiert oder entfernt.',
  },
};

export const profileEditor: Messages['profileEditor'] = {
  title: 'Dein Profil',
  open: 'WG-Profil bearbeiten',
  budgetMin: 'Von',
  budgetMax: 'Bis',
  budgetOrder: 'Mindestens der erste Betrag.',
  noUniversity: 'Wähle deine Hochschule',
  universityHint: 'Wenn nicht alle sie sehen, erscheinst du nicht unter „Nahe meiner Stadt“.',
  bioPlaceholder: 'Was studierst du, und wie wohnt es sich mit dir?',
  paused: {
    label: 'Profil pausieren',
    description: 'Neue Leute sehen dich nicht. Deine Matches und Chats bleiben.',
  },
  saved: 'Profil gespeichert.',
  visibility: {
    button: '%{field}, Sichtbarkeit: %{visibility}',
    title: 'Wer sieht das?',
    everyone: { label: 'Alle', description: 'Alle verifizierten Studierenden' },
    matches: { label: 'Nur Matches', description: 'Sobald ihr euch gegenseitig gelikt habt' },
    hidden: {
      label: 'Verborgen',
      description: 'Nur du. Es fließt trotzdem in die Punktzahlen ein, die du siehst.',
    },
  },
  preview: { open: 'Vorschau', everyone: 'Für alle', matches: 'Für Matches' },
};

export const deck: Messages['deck'] = {
  like: 'Liken',
  pass: 'Skippen',
  undo: 'Letztes Profil zurückholen',
  openProfile: 'Ganzes Profil ansehen',
  settings: 'Wen du siehst',
  nearby: { label: 'Nahe meiner Stadt', description: 'Studierende bis 50 km um %{city}' },
  empty: {
    title: 'Gerade keine weiteren Profile',
    message: 'Du hast alle gesehen. Vor Semesterbeginn kommen neue dazu.',
    nearbyMessage: 'Du hast alle in der Nähe deiner Stadt gesehen.',
    widen: 'Umkreis erweitern',
    refresh: 'Aktualisieren',
  },
  limit: {
    title: 'Das war’s für heute',
    message:
      'Deine %{limit} Swipes sind aufgebraucht. Neue gibt es um %{time}, das dauert noch %{duration}.',
  },
  unverified: {
    title: 'Nur für Studierende',
    message:
      'Hier sind nur verifizierte Studierende. Bestätige deine Hochschule, um sie kennenzulernen.',
    action: 'Studium verifizieren',
  },
  noProfile: {
    title: 'Stell dich vor',
    message:
      'Nenn dein Budget und wie du wohnst, und wir zeigen dir zuerst, wer am besten passt. Du bestimmst, wer welche Antwort sieht.',
    action: 'Profil erstellen',
  },
  paused: {
    title: 'Dein Profil ist pausiert',
    message: 'Neue Leute sehen dich nicht, und du siehst sie nicht. Deine Matches sind noch da.',
    action: 'Profil aktivieren',
  },
};

export const matches: Messages['matches'] = {
  title: 'Matches',
  buttonLabel: 'Matches, %{count}',
  matchedOn: 'Match am %{date}',
  actionsFor: 'Weitere Aktionen für %{name}',
  sheet: {
    title: 'Ihr habt ein Match',
    message: 'Du und %{name} könntet zusammenwohnen.',
    open: 'Hallo sagen',
    close: 'Vielleicht später',
  },
  empty: {
    title: 'Noch keine Matches',
    message: 'Wenn ihr euch gegenseitig likt, könnt ihr hier chatten.',
    action: 'Profile ansehen',
  },
  unmatch: {
    action: 'Match auflösen',
    title: 'Match mit %{name} auflösen?',
    message: 'Der Chat verschwindet für euch beide, und ihr könnt nicht noch mal matchen.',
    done: 'Dein Match mit %{name} ist aufgelöst.',
  },
  ended: {
    title: 'Beendete Matches',
    endedOn: 'Beendet am %{date}',
    emptyTitle: 'Keine beendeten Matches',
    explanation: 'Ein beendetes Match bleibt 30 Tage hier, falls du es melden möchtest.',
  },
};
