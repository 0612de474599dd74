import type { Messages } from '../types';

export const search: Messages['search'] = {
  allCities: 'Alle Städte',
  changeCity: '%{city}, Stadt ändern',
  sort: {
    title: 'Sortieren',
    nearest: {
      label: 'Nächste zuerst',
      summary: { one: '1 Inserat, nach Nähe', other: '%{count} Inserate, nach Nähe' },
    },
    cheapest: {
      label: 'Günstigste zuerst',
      summary: { one: '1 Inserat, nach Preis', other: '%{count} Inserate, nach Preis' },
    },
    newest: {
      label: 'Neueste zuerst',
      summary: { one: '1 Inserat, nach Datum', other: '%{count} Inserate, nach Datum' },
    },
  },
  empty: {
    title: 'Keine Treffer',
    filtered: 'Versuch eine größere Preisspanne oder weniger Filter.',
    reset: 'Filter zurücksetzen',
    unfilteredTitle: 'Noch keine Inserate',
    city: 'Erfahre zuerst, wenn es in %{city} ein Inserat gibt.',
    everywhere: 'Neue Inserate erscheinen hier, sobald wir sie geprüft haben.',
    searchAllCities: 'Überall suchen',
  },
};

export const filters: Messages['filters'] = {
  title: 'Filter',
  titleWithCount: 'Filter %{count}',
  reset: 'Zurücksetzen',
  any: 'Egal',
  rent: 'Miete',
  priceMin: 'Miete ab',
  priceMax: 'Miete bis',
  priceOrder: 'Unter der Mindestmiete.',
  priceRange: { from: 'Ab %{min}', upTo: 'Bis %{max}', between: '%{min} bis %{max}' },
  type: 'Art',
  moveIn: 'Einzug',
  moveOut: 'Auszug',
  dateOrder: 'Wähle ein Datum nach dem Einzug.',
  show: 'Inserate zeigen',
  showCount: { one: '1 Inserat zeigen', other: '%{count} Inserate zeigen' },
};

export const map: Messages['map'] = {
  title: 'Karte',
  label: 'Karte der Inserate',
  locate: 'Meinen Standort zeigen',
  pin: 'Unterkunft für %{price} im Monat',
  cluster: { one: '1 Inserat', other: '%{count} Inserate nah beieinander' },
  clusterTitle: 'Inserate hier',
  count: { one: '1 Inserat im Ausschnitt', other: '%{count} Inserate im Ausschnitt' },
  empty: 'Hier gibt es keine Inserate',
  loading: 'Inserate werden gesucht …',
  error: 'Inserate nicht geladen',
  offline: 'Die Karte braucht Internet',
};

export const saved: Messages['saved'] = {
  title: 'Merkliste',
  emptyTitle: 'Noch nichts gemerkt',
  emptyMessage: 'Tippe bei einem Inserat auf das Herz, um es dir hier zu merken.',
  emptyAction: 'Inserate ansehen',
};
