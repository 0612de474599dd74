import type { Messages } from '../types';

export const errors: Messages['errors'] = {
  emailFormat: 'Gib eine E-Mail-Adresse wie name@example.com ein.',
  priceFormat: 'Gib einen Betrag ein, etwa 450 oder 450,50.',
  connection: {
    offline: 'Du bist offline. Geh online und versuch es noch mal.',
    timeout: 'Das hat zu lange gedauert. Prüfe deine Verbindung und versuch es noch mal.',
    unreachable: 'Wir erreichen Semestead nicht. Prüfe deine Verbindung und versuch es noch mal.',
    sessionEnded: 'Du wurdest abgemeldet.',
  },
  api: {
    malformed_request: 'Das hat nicht geklappt. Aktualisiere die App und versuch es noch mal.',
    method_not_allowed: 'Das hat nicht geklappt. Aktualisiere die App und versuch es noch mal.',
    unauthenticated: 'Du wurdest abgemeldet.',
    forbidden: 'Das geht mit deinem Konto nicht.',
    account_suspended: 'Dein Konto ist gesperrt.',
    not_found: 'Das ist nicht mehr verfügbar.',
    invalid_status_transition:
      'Dieses Inserat hat sich inzwischen geändert. Sieh es dir an und versuch es noch mal.',
    verification_outdated: 'Das wurde inzwischen geändert oder entschieden.',
    report_outdated: 'Dazu gibt es eine neue Meldung, oder es wurde inzwischen entschieden.',
    conversation_closed: 'Diese Nachricht kann in diesem Chat nicht gesendet werden.',
    already_verified: 'Du bist schon verifiziert.',
    student_email_taken:
      'Diese Adresse verifiziert schon ein anderes Konto. Melde dich dort an oder schick einen Zulassungsbescheid.',
    student_verification_required: 'Verifiziere dein Studium, um WG-Profile zu sehen.',
    roommate_profile_required: 'Aktiviere dein WG-Profil, um andere Studierende zu sehen.',
    saved_search_limit_reached:
      'Du kannst 10 Suchen speichern. Lösch eine, um eine neue zu speichern.',
    shortlist_full: 'In eine Auswahl passen 30 Inserate. Entferne eins, um ein neues hinzuzufügen.',
    swipe_limit_reached: 'Deine Swipes für heute sind aufgebraucht. Um Mitternacht gibt es neue.',
    viewing_time_taken:
      'Dieser Termin überschneidet sich mit einer gebuchten Besichtigung. Wähle einen anderen.',
    viewing_already_booked:
      'In diesem Chat ist schon eine Besichtigung gebucht. Sag sie zuerst ab.',
    viewing_outdated: 'Diese Besichtigung lässt sich nicht mehr vereinbaren oder ändern.',
    payload_too_large:
      'Die Datei ist zu groß. Fotos dürfen bis 5 MB groß sein, Dokumente bis 10 MB.',
    unsupported_media_type:
      'Wir können die Datei nicht lesen. Nimm JPEG oder PNG, für Dokumente auch PDF.',
    validation_failed: 'Bitte prüfe einige Angaben noch mal.',
    code_incorrect: 'Der Code stimmt nicht. Sieh in die neueste E-Mail und versuch es noch mal.',
    code_expired: 'Der Code ist abgelaufen. Fordere einen neuen an.',
    code_attempts_exceeded: 'Zu viele Fehlversuche. Fordere einen neuen Code an.',
    rate_limited: 'Das war gerade sehr oft. Warte %{duration} und versuch es dann noch mal.',
    internal_error: 'Bei uns ist etwas schiefgelaufen. Versuch es gleich noch mal.',
    service_unavailable: 'Semestead hat gerade eine Störung. Versuch es gleich noch mal.',
  },
  field: {
    required: 'Füll das bitte aus.',
    invalid: 'Das sieht nicht richtig aus.',
    invalid_character:
      'Hier steckt ein unsichtbares Zeichen, das wir nicht speichern können. Tipp es noch mal ein.',
    too_long: 'Höchstens %{limit} Zeichen.',
    too_small: 'Mindestens %{limit}.',
    too_large: 'Höchstens %{limit}.',
    too_many: 'Wähle höchstens %{limit}.',
    not_found: 'Das ist nicht mehr verfügbar. Wähle neu.',
    already_exists: 'Das gibt es schon.',
    date_in_past: 'Wähle heute oder ein späteres Datum.',
    end_before_start: 'Wähle ein Datum nach dem Beginn.',
    too_far_from_city: 'Der Pin darf höchstens %{limit} km von der Stadt entfernt sein.',
    not_in_city: 'Wähle eine in derselben Stadt.',
    not_university_email: 'Das ist keine Studierendenadresse deiner Hochschule.',
    upload_expired: 'Dieser Upload ist abgelaufen. Füge ihn noch mal hinzu.',
  },
};
