import type { Messages } from '../types';

export const listing: Messages['listing'] = {
  type: { room: 'Zimmer', studio: 'Apartment', flat: 'Wohnung' },
  typeInCity: {
    room: 'Zimmer in %{city}',
    studio: 'Apartment in %{city}',
    flat: 'Wohnung in %{city}',
  },
  typeOnStreet: {
    room: 'Zimmer, %{street}',
    studio: 'Apartment, %{street}',
    flat: 'Wohnung, %{street}',
  },
  perMonth: 'im Monat',
  perMonthWithBills: 'im Monat, warm',
  distance: '%{km} km bis %{university}',
  availability: {
    now: 'Sofort frei',
    nowUntil: 'Frei bis %{until}',
    from: 'Ab %{from}',
    between: '%{from} bis %{until}',
  },
  verified: 'Verifiziert',
  save: 'Merken',
  unsave: 'Nicht mehr merken',
  edit: 'Inserat bearbeiten',
  menuTitle: 'Dieses Inserat',
  share: 'Teilen',
  availableFrom: 'Frei ab',
  availableUntil: 'Frei bis',
  now: 'Sofort',
  deposit: 'Kaution',
  noDeposit: 'Keine',
  furnished: 'Möbliert',
  billsIncluded: 'Inkl. Nebenkosten',
  lister: 'Vermietet diese Unterkunft',
  studentLister: 'Anbieter:in, Studium verifiziert',
  location: {
    title: 'Lage',
    map: 'Karte der Umgebung',
    near: 'In der Nähe: %{universities}',
    afterMessage:
      'Der Kreis zeigt die Umgebung. Die genaue Adresse bekommst du, sobald du eine Nachricht schickst.',
    afterReply:
      'Der Kreis zeigt die Umgebung. Die genaue Adresse bekommst du, sobald du eine Antwort hast.',
  },
  badge: {
    title: 'Was wir geprüft haben',
    verified: 'Verifiziertes Inserat',
    edited: 'Kürzlich geändert',
    summary: {
      withProof: 'Angaben und Adressnachweis geprüft',
      withoutProof: 'Angaben geprüft, kein Adressnachweis',
      edited: 'Die letzten Änderungen sind noch nicht geprüft',
    },
    points: {
      reviewed: {
        label: 'Vom Moderationsteam geprüft',
        description: 'Wir haben uns Fotos, Text, Miete und Adresse angesehen.',
      },
      edited: {
        label: 'Text oder Miete wurden geändert',
        description:
          'Wir hatten dieses Inserat schon freigegeben. Nach einer neuen Prüfung kommt das Abzeichen zurück.',
      },
      withProof: {
        label: 'Adressnachweis geprüft',
        description:
          'Die Person hat uns ein Dokument geschickt, das sie mit dieser Adresse verbindet.',
      },
      withoutProof: {
        label: 'Kein Adressnachweis',
        description: 'Uns liegt kein Dokument vor, das die Person mit dieser Adresse verbindet.',
      },
      viewing: {
        label: 'Erst ansehen, dann zahlen',
        description:
          'Wir besichtigen keine Unterkünfte. Überweise nie Geld vor Besichtigung und Vertrag.',
      },
    },
  },
  unavailable: {
    rented: { tag: 'Vermietet', message: 'Diese Unterkunft ist vergeben.' },
    paused: {
      tag: 'Pausiert',
      message: 'Diese Unterkunft wird gerade nicht angeboten. Vielleicht kommt sie zurück.',
    },
  },
  unlisted: {
    draft: 'Entwurf',
    pending: 'Wartet auf Prüfung',
    rejected: 'Nicht freigegeben',
    message: 'Studierende sehen dieses Inserat noch nicht.',
  },
  gone: {
    title: 'Dieses Inserat ist weg',
    message: 'Es wurde entfernt oder ist nicht mehr online.',
    action: 'Andere Unterkünfte',
  },
};
