import type { Messages } from '../types';

export const savedSearches: Messages['savedSearches'] = {
  title: 'Gespeicherte Suchen',
  sections: { places: 'Inserate', searches: 'Suchen' },
  save: 'Suche speichern',
  saved: 'Suche gespeichert',
  savedToast: 'Gespeichert. Wir melden dir neue Inserate.',
  near: 'Nahe %{university}',
  until: 'Bis %{until}',
  anyPlace: 'Alle Inserate, jede Miete',
  newTag: 'Neu',
  newCount: { one: '1 neues', other: '%{count} neue' },
  alert: 'Benachrichtigen',
  channels:
    'Neue Inserate kommen als Mitteilung. Ohne Mitteilungen schicken wir dir höchstens eine E-Mail pro Stunde.',
  emptyTitle: 'Erfahre es zuerst',
  emptyMessage:
    'Stell deine Filter ein und tippe auf die Glocke. Wir melden uns, wenn ein neues Inserat passt.',
  deletion: { label: 'Suche löschen: %{title}', title: 'Diese Suche löschen?', confirm: 'Löschen' },
};
