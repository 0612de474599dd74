import type { Messages } from '../types';

export const messageEvents: Messages['messageEvents'] = {
  viewing_offered: 'Horaires de visite proposés',
  viewing_booked: 'Visite réservée',
  viewing_cancelled: 'Visite annulée',
  listing_rented: 'Ce logement a été loué',
};

export const viewing: Messages['viewing'] = {
  title: {
    in_person: 'Visite',
    video: 'Visite en vidéo',
  },
  status: {
    booked: 'Réservée. Le fichier d’agenda est dans tes e-mails.',
    cancelled: 'Annulée',
  },
  offerClosed: 'Ces horaires ne sont plus proposés.',
  choose: 'Choisir',
  available: 'Proposé',
  unavailable: 'Indisponible',
  join: 'Rejoindre l’appel',
  keep: 'Garder',
  cancel: {
    label: 'Annuler la visite',
    title: 'Annuler cette visite ?',
    message: 'Vous recevrez tous les deux un e-mail, et l’horaire sera libéré.',
    confirm: 'Oui, annuler',
  },
  withdraw: {
    label: 'Retirer la proposition',
    title: 'Retirer ces horaires ?',
    message: 'Tu peux proposer d’autres horaires à tout moment.',
    confirm: 'Oui, retirer',
  },
  decline: {
    label: 'Aucun ne convient',
    title: 'Refuser ces horaires ?',
    message: 'Indique les jours qui te conviennent pour recevoir d’autres horaires.',
    confirm: 'Oui, refuser',
  },
};

export const viewingOffer: Messages['viewingOffer'] = {
  title: 'Proposer une visite',
  modeLabel: 'Type de visite',
  mode: {
    in_person: 'Sur place',
    video: 'En vidéo',
  },
  hint: {
    in_person: 'Une proposition compte comme une réponse et partage donc l’adresse exacte.',
    video:
      'Le lien s’affiche après la réservation. Une proposition compte comme une réponse et partage donc l’adresse exacte.',
  },
  link: 'Lien vidéo',
  invalidLink: 'Colle uniquement le lien de l’appel, qui commence par https://.',
  timesLabel: 'Jusqu’à cinq créneaux de 30 minutes',
  day: 'Jour %{number}',
  time: 'Heure %{number}',
  removeTime: 'Supprimer l’horaire %{number}',
  addTime: 'Ajouter un horaire',
  timeInPast: 'Un de ces horaires est passé. Choisis-en un plus tardif.',
  tooFarAhead: 'Choisis des horaires dans les %{limit} prochains jours.',
  send: 'Envoyer les horaires',
};

export const enquiries: Messages['enquiries'] = {
  title: 'Demandes',
  count: {
    one: '%{count} demande',
    other: '%{count} demandes',
  },
  unansweredCount: '%{count} sans réponse',
  unanswered: 'Sans réponse',
  answered: 'Avec réponse',
  viewingAt: 'Visite le %{time}',
  emptyTitle: 'Aucune demande en cours',
  emptyMessage: 'Quand quelqu’un t’écrit pour ce logement, sa demande s’affiche ici.',
  rented: {
    title: 'Marquer comme loué ?',
    message: {
      one: 'Nous préviendrons %{count} personne et annulerons les visites.',
      other: 'Nous préviendrons les %{count} personnes intéressées et annulerons les visites.',
    },
    confirm: 'Marquer et prévenir',
  },
};

export const availability: Messages['availability'] = {
  title: 'Toujours disponible ?',
  message: 'Sans réponse, nous mettrons cette annonce en pause le %{date}.',
  confirm: 'Oui, toujours disponible',
  done: 'Merci. Ton annonce reste dans la recherche.',
};
