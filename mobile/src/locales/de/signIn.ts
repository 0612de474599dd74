import type { Messages } from '../types';

export const signIn: Messages['signIn'] = {
  welcome: {
    tagline: 'Ein Zimmer nah am Campus und Leute für die WG, noch vor Semesterstart.',
    benefits: {
      checked: 'Jedes Inserat geprüft',
      students: 'Verifizierte Studierende',
      messages: 'Kostenlos schreiben',
    },
    continue: 'Weiter mit E-Mail',
    revoked: 'Du wurdest abgemeldet. Melde dich wieder an, um weiterzumachen.',
  },
  email: {
    title: 'Deine E-Mail, bitte',
    message:
      'Wir schicken dir einen Code zum Anmelden oder für ein neues Konto. Ganz ohne Passwort.',
    label: 'E-Mail',
    submit: 'Code senden',
  },
  code: {
    title: 'Sieh in dein Postfach',
    message: 'Gib den Code ein, den wir an %{email} geschickt haben. Er gilt 15 Minuten.',
  },
};

export const onboarding: Messages['onboarding'] = {
  progress: 'Schritt %{step} von %{total}',
  name: {
    title: 'Wie heißt du?',
    message: 'Andere sehen immer nur deinen Vornamen.',
    label: 'Name',
  },
  role: { title: 'Was führt dich her?', message: 'Du kannst das jederzeit ändern.' },
  location: {
    seekerTitle: 'Wo studierst du?',
    seekerMessage: 'Wir zeigen dir zuerst Unterkünfte nah an deinem Campus.',
    listerTitle: 'Wo ist deine Unterkunft?',
    listerMessage: 'Wer in dieser Stadt sucht, findet sie.',
    cityRequired: 'Wähle eine Stadt, um weiterzumachen.',
    finish: 'Los geht’s',
  },
};
