import type { Messages } from '../types';

export const reportReview: Messages['reportReview'] = {
  count: { one: '1 Fall wartet', other: '%{count} Fälle, älteste zuerst' },
  emptyMessage: 'Keine Meldung wartet auf eine Entscheidung.',
  title: { listing: 'Inserat', user: 'Person', message: 'Nachricht' },
  messageFrom: 'Nachricht von %{name}',
  reportCount: { one: '1 Meldung', other: '%{count} Meldungen' },
  noViolations: 'Keine früheren Verstöße',
  violationCount: { one: '1 früherer Verstoß', other: '%{count} frühere Verstöße' },
  authorDeleted: 'Konto gelöscht',
  authorSuspended: 'Gesperrt',
  copyTitle: 'Gemeldeter Inhalt',
  nothingElse: 'Die meldende Person konnte nur Name und Foto sehen.',
  reporter: 'Meldende Person',
  reportedMessage: 'Gemeldete Nachricht',
  amounts: '%{price} im Monat, %{deposit} Kaution',
  dismiss: 'Abweisen',
  act: 'Eingreifen',
  remove: {
    listing: 'Inserat offline nehmen',
    user: 'Fotos und Profiltext entfernen',
    message: 'Nachricht entfernen',
  },
  suspend: 'Konto sperren',
  reasonTitle: { remove: 'Warum entfernen?', suspend: 'Warum sperren?' },
  confirmReason: { remove: 'Mit diesem Grund entfernen', suspend: 'Mit diesem Grund sperren' },
  reasons: {
    scam: 'Geld vor Besichtigung und Vertrag zu verlangen, ist nicht erlaubt.',
    misleading: 'Die Angaben oder Fotos sind falsch oder irreführend.',
    abuse: 'Belästigung, Drohungen und Diskriminierung sind nicht erlaubt.',
    offensive: 'Sexuelle oder anstößige Inhalte sind nicht erlaubt.',
    spam: 'Spam und Werbung sind nicht erlaubt.',
  },
  done: {
    dismiss: 'Abgewiesen.',
    remove: 'Mit deinem Grund entfernt.',
    suspend: 'Mit deinem Grund gesperrt.',
  },
  decided: {
    title: 'Schon entschieden',
    message: 'Dieser Fall wurde inzwischen abgeschlossen. Mach mit dem nächsten weiter.',
  },
};

export const universityReview: Messages['universityReview'] = {
  count: { one: '1 Vorschlag wartet', other: '%{count} Vorschläge, älteste zuerst' },
  emptyMessage: 'Niemand wartet auf eine Hochschule.',
  title: 'Hochschule',
  name: 'Offizieller Name',
  nameTaken: 'In dieser Stadt gibt es schon eine Hochschule mit diesem Namen.',
  shortName: 'Kurzname (optional)',
  domains: 'E-Mail-Domains für Studierende',
  domainsHint: 'Trenne sie mit Kommas und prüfe sie: Jede Adresse dort verifiziert ein Studium.',
  domainsFormat: 'Gib Domains wie uni.example ein.',
  website: 'Als Website wurde %{domain} angegeben.',
  campus: 'Hauptcampus',
  map: 'Karte mit dem Pin des Campus',
  campusHint: 'Verschieb die Karte, bis der Pin auf dem Campus liegt.',
  add: 'Anlegen',
  decline: 'Ablehnen',
  declineTitle: 'Warum ablehnen?',
  confirmDecline: 'Mit diesem Grund ablehnen',
  reasons: {
    listed: 'Sie ist schon eingetragen. Such nach ihrem offiziellen Namen oder ihrer Stadt.',
    unknown:
      'Wir konnten diese Hochschule nicht finden. Schlag sie noch mal mit ihrer Website vor.',
    notUniversity: 'Wir nehmen nur Hochschulen auf.',
  },
  done: { add: 'Angelegt.', decline: 'Mit deinem Grund abgelehnt.' },
};

export const suspendedAccounts: Messages['suspendedAccounts'] = {
  title: 'Gesperrte Konten',
  since: 'Seit %{date}',
  emptyTitle: 'Niemand ist gesperrt',
  emptyMessage: 'Hier erscheinen Konten, die du nach einer Meldung sperrst.',
  lift: {
    action: 'Aufheben',
    actionFor: 'Sperre von %{name} aufheben',
    title: 'Sperre aufheben?',
    message: '%{name} kann Semestead wieder nutzen. Inserate, Profil und Chats kommen zurück.',
    confirm: 'Sperre aufheben',
    done: 'Sperre aufgehoben.',
  },
};

export const decisionLog: Messages['decisionLog'] = {
  title: 'Entscheidungen',
  emptyTitle: 'Noch keine Entscheidungen',
  emptyMessage: 'Hier erscheinen alle Entscheidungen des Moderationsteams.',
  byline: 'Von %{moderator}, %{date}, %{time}',
  action: {
    approve_listing: 'Inserat freigegeben',
    reject_listing: 'Inserat abgelehnt',
    approve_student: 'Studium verifiziert',
    reject_student: 'Bescheid abgelehnt',
    dismiss_report: 'Meldung abgewiesen',
    remove_listing: 'Inserat offline genommen',
    remove_profile: 'Fotos und Profiltext entfernt',
    remove_message: 'Nachricht entfernt',
    suspend_account: 'Konto gesperrt',
    lift_suspension: 'Sperre aufgehoben',
    add_university: 'Hochschule angelegt',
    decline_university: 'Hochschule abgelehnt',
  },
};
