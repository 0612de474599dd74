export const scamWarning = {
  title: {
    advance_payment: 'Vorsicht bei Zahlungen vor der Besichtigung',
    wire_service: 'Vorsicht bei Bargeldtransfers und Krypto',
    gift_card: 'Vorsicht bei Geschenkkarten',
    keys_by_post: 'Vorsicht bei Schlüsseln per Post',
    off_app_contact: 'Vorsicht bei Kontakt außerhalb der App',
  },
  advice:
    'Das kommt bei Betrug oft vor. Zahle erst, wenn du die Unterkunft gesehen und einen Vertrag unterschrieben hast.',
  report: 'Melden',
};

export const riskSignals = {
  title: 'Warnzeichen',
  count: { one: '%{count} Warnzeichen', other: '%{count} Warnzeichen' },
  footnote: 'Automatisch erkannt. Ein Warnzeichen ist kein Beweis.',
  reusedPhoto: {
    title: 'Foto aus einem anderen Konto',
    description: 'Es wurde zuerst für „%{title}“ hochgeladen.',
    thisPhoto: 'Dieses Inserat',
    otherPhoto: 'Das andere',
    open: 'Anderes Inserat öffnen',
  },
  lowRent: {
    title: 'Miete unter der Hälfte des Medians',
    description: 'Verlangt werden %{price}. Der Median für diese Art liegt hier bei %{median}.',
  },
  wording: {
    advance_payment: 'Zahlung vor der Besichtigung',
    wire_service: 'Bargeldtransfer oder Krypto',
    gift_card: 'Geschenkkarten',
    keys_by_post: 'Schlüssel per Post',
    off_app_contact: 'Kontakt außerhalb der App',
  },
  quote: '„%{sentence}“',
};

export const priceRange = {
  room: 'Die meisten Zimmer in %{city} kosten %{min} bis %{max}.',
  studio: 'Die meisten Apartments in %{city} kosten %{min} bis %{max}.',
  flat: 'Die meisten Wohnungen in %{city} kosten %{min} bis %{max}.',
};
