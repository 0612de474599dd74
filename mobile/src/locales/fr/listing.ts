import type { Messages } from '../types';

export const listing: Messages['listing'] = {
  type: { room: 'Chambre', studio: 'Studio', flat: 'Appartement' },
  typeInCity: {
    room: 'Chambre à %{city}',
    studio: 'Studio à %{city}',
    flat: 'Appartement à %{city}',
  },
  typeOnStreet: {
    room: 'Chambre, %{street}',
    studio: 'Studio, %{street}',
    flat: 'Appartement, %{street}',
  },
  perMonth: 'par mois',
  perMonthWithBills: 'par mois, charges comprises',
  distance: 'À %{km} km de %{university}',
  availability: {
    now: 'Libre maintenant',
    nowUntil: 'Libre jusqu’au %{until}',
    from: 'Dès le %{from}',
    between: 'Du %{from} au %{until}',
  },
  verified: 'Vérifiée',
  save: 'Ajouter aux favoris',
  unsave: 'Retirer des favoris',
  edit: 'Modifier l’annonce',
  menuTitle: 'Cette annonce',
  share: 'Partager',
  availableFrom: 'Disponible dès',
  availableUntil: 'Disponible jusqu’au',
  now: 'Maintenant',
  deposit: 'Caution',
  noDeposit: 'Aucune',
  furnished: 'Meublé',
  billsIncluded: 'Charges comprises',
  lister: 'Propose ce logement',
  studentLister: 'Propose ce logement, statut étudiant vérifié',
  location: {
    title: 'Emplacement',
    map: 'Carte du quartier',
    near: 'À proximité : %{universities}',
    afterMessage: 'Le cercle indique la zone. Tu auras l’adresse exacte dès ton premier message.',
    afterReply: 'Le cercle indique la zone. Tu auras l’adresse exacte dès qu’on t’aura répondu.',
  },
  badge: {
    title: 'Nos vérifications',
    verified: 'Annonce vérifiée',
    edited: 'Modifiée récemment',
    summary: {
      withProof: 'Infos et justificatif de domicile vérifiés',
      withoutProof: 'Infos vérifiées, sans justificatif de domicile',
      edited: 'Les derniers changements ne sont pas encore vérifiés',
    },
    points: {
      reviewed: {
        label: 'Examinée par la modération',
        description: 'Nous avons regardé les photos, le texte, le loyer et l’adresse.',
      },
      edited: {
        label: 'Le texte ou le loyer a changé',
        description:
          'Cette annonce avait déjà été approuvée. Le badge reviendra après un nouvel examen.',
      },
      withProof: {
        label: 'Justificatif de domicile vérifié',
        description: 'La personne nous a envoyé un document qui la relie à cette adresse.',
      },
      withoutProof: {
        label: 'Pas de justificatif de domicile',
        description: 'Nous n’avons vu aucun document reliant la personne à cette adresse.',
      },
      viewing: {
        label: 'Visite avant de payer',
        description:
          'Nous ne visitons pas les logements. N’envoie jamais d’argent avant une visite et un contrat.',
      },
    },
  },
  unavailable: {
    rented: { tag: 'Loué', message: 'Ce logement a trouvé preneur.' },
    paused: {
      tag: 'En pause',
      message: 'Ce logement n’est pas proposé pour le moment. Il pourrait revenir.',
    },
  },
  unlisted: {
    draft: 'Brouillon',
    pending: 'En attente d’examen',
    rejected: 'Non approuvée',
    message: 'Les étudiants ne voient pas encore cette annonce.',
  },
  gone: {
    title: 'Cette annonce n’existe plus',
    message: 'Elle a été retirée ou n’est plus en ligne.',
    action: 'Voir d’autres logements',
  },
};
