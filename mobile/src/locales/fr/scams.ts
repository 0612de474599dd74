export const scamWarning = {
  title: {
    advance_payment: 'Attention au paiement avant la visite',
    wire_service: 'Attention aux transferts d’espèces et aux cryptos',
    gift_card: 'Attention aux cartes cadeaux',
    keys_by_post: 'Attention aux clés par la poste',
    off_app_contact: 'Attention aux échanges hors de l’appli',
  },
  advice:
    'C’est fréquent dans les arnaques. Ne paie qu’après avoir vu le logement et signé un contrat.',
  report: 'Signaler',
};

export const riskSignals = {
  title: 'Signaux de risque',
  count: { one: '%{count} signal de risque', other: '%{count} signaux de risque' },
  footnote: 'Détectés automatiquement. Un signal n’est pas une preuve.',
  reusedPhoto: {
    title: 'Photo utilisée par un autre compte',
    description: 'Elle a d’abord été ajoutée à « %{title} ».',
    thisPhoto: 'Cette annonce',
    otherPhoto: 'L’autre annonce',
    open: 'Ouvrir l’autre annonce',
  },
  lowRent: {
    title: 'Loyer sous la moitié de la médiane',
    description: 'Le loyer est de %{price}. Ici, la médiane pour ce type est de %{median}.',
  },
  wording: {
    advance_payment: 'Paiement avant la visite',
    wire_service: 'Transfert d’espèces ou crypto',
    gift_card: 'Cartes cadeaux',
    keys_by_post: 'Clés par la poste',
    off_app_contact: 'Contact hors de l’appli',
  },
  quote: '« %{sentence} »',
};

export const priceRange = {
  room: 'À %{city}, la plupart des chambres coûtent de %{min} à %{max}.',
  studio: 'À %{city}, la plupart des studios coûtent de %{min} à %{max}.',
  flat: 'À %{city}, la plupart des appartements coûtent de %{min} à %{max}.',
};
