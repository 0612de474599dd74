import type { Messages } from '../types';

export const student: Messages['student'] = {
  title: 'Studierendenstatus',
  status: {
    unverified: 'Nicht verifiziert',
    pending: 'In Prüfung',
    rejected: 'Anderes Dokument nötig',
    verified: 'Verifiziert',
  },
  email: {
    title: 'Verifiziere dein Studium',
    message:
      'Wir schicken einen Code an deine Hochschuladresse (%{university}). Danach kannst du Leute für eine WG suchen.',
    label: 'Hochschul-E-Mail',
    hint: 'Endet auf %{domains}. Andere sehen sie nie.',
    submit: 'Code senden',
    useLetter: 'Ich habe noch keine',
  },
  code: { title: 'Sieh in dein Hochschulpostfach' },
  letter: {
    title: 'Schick uns deine Zulassung',
    message: 'Dein Name und %{university} müssen auf dem Bescheid stehen.',
    privacy:
      'Nur unser Moderationsteam sieht den Bescheid, und wir löschen ihn 30 Tage nach der Entscheidung.',
    missing: 'Füge zuerst deinen Bescheid hinzu.',
    submit: 'Zur Prüfung senden',
    sent: 'Bescheid gesendet. Wir melden uns nach der Prüfung.',
    useEmail: 'Hochschul-E-Mail nutzen',
  },
  pending: {
    title: 'Wir prüfen deinen Bescheid',
    message: 'Du bekommst eine E-Mail, sobald wir ihn gelesen haben.',
    replace: 'Anderen Bescheid senden',
    prepareProfile: 'Profil vorbereiten',
    options: 'Anders verifizieren',
  },
  rejected: {
    title: 'Wir konnten deinen Bescheid nicht annehmen',
    action: 'Anderen Bescheid senden',
  },
  verified: {
    title: 'Du bist verifiziert',
    message: 'Andere sehen das Abzeichen neben deinem Namen.',
    toast: 'Dein Studium ist verifiziert.',
  },
  noUniversity: {
    title: 'Wo studierst du?',
    message: 'Wähle zuerst deine Hochschule, damit wir wissen, welche Adressen zu ihr gehören.',
    action: 'Hochschule wählen',
  },
};

export const studentReview: Messages['studentReview'] = {
  count: { one: '1 Bescheid wartet', other: '%{count} Bescheide, älteste zuerst' },
  emptyMessage: 'Kein Zulassungsbescheid wartet auf eine Prüfung.',
  title: 'Zulassung',
  instruction: 'Gib einen aktuellen Bescheid frei, der diesen Namen und diese Hochschule zeigt.',
  name: 'Name',
  outdatedMessage: 'Der Bescheid wurde ersetzt, zurückgezogen oder schon entschieden.',
  reasons: {
    unreadable: 'Wir können das Dokument nicht lesen.',
    name: 'Der Name passt nicht zu deinem Konto.',
    university: 'Der Bescheid ist von einer anderen Hochschule.',
    outdated: 'Der Bescheid ist nicht mehr aktuell.',
    notAdmission: 'Das ist weder ein Zulassungsbescheid noch eine Studienbescheinigung.',
  },
};
