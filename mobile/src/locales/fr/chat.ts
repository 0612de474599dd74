import type { Messages } from '../types';

export const chats: Messages['chats'] = {
  filter: { all: 'Toutes', listing: 'Annonces', roommate: 'Colocs' },
  role: { seeker: 'En recherche', lister: 'Annonceur', roommate: 'Match coloc' },
  typing: 'écrit…',
  ownPreview: 'Toi : %{text}',
  draftPreview: 'Brouillon : %{text}',
  queuedPreview: 'En attente : %{text}',
  failedPreview: 'Non envoyé : %{text}',
  findPlace: 'Trouver un logement',
  empty: {
    all: {
      title: 'Aucune discussion',
      message: 'Tes discussions sur des annonces et avec tes matchs s’affichent ici.',
    },
    listing: {
      title: 'Aucune discussion sur une annonce',
      message: 'Elles commencent par un message envoyé depuis une annonce.',
    },
    roommate: {
      title: 'Aucune discussion entre colocs',
      message: 'Quand un like est réciproque, dis bonjour.',
    },
  },
};

export const conversation: Messages['conversation'] = {
  messageLister: 'Écrire à %{name}',
  deletedUser: 'Compte supprimé',
  deletedUserMessage: 'Message d’un compte supprimé',
  removedMessage: 'Ce message a été retiré',
  verifiedStudent: 'Statut étudiant vérifié',
  offline: 'Tu es hors ligne. Les messages partiront plus tard.',
  online: 'En ligne',
  lastSeenToday: 'En ligne à %{time}',
  lastSeenYesterday: 'En ligne hier',
  lastSeenOn: 'En ligne le %{date}',
  typing: '%{name} écrit…',
  today: 'Aujourd’hui',
  yesterday: 'Hier',
  photo: 'Photo',
  openPhoto: 'Ouvrir la photo',
  showLatest: 'Voir les derniers messages',
  readCaption: '%{time}, lu',
  state: { queued: 'En attente', sent: 'Envoyé', delivered: 'Distribué', failed: 'Non envoyé' },
  discard: {
    label: 'Supprimer',
    confirm: 'Supprimer le message',
    title: 'Supprimer ce message ?',
    message: 'Il n’a pas été envoyé et sera supprimé de ce téléphone.',
  },
  composer: {
    label: 'Message',
    send: 'Envoyer',
    attach: 'Ajouter une photo',
    tooLong: {
      one: 'Il y a %{count} caractère de trop pour un message.',
      other: 'Il y a %{count} caractères de trop pour un message.',
    },
  },
  notice: {
    refused: 'Ton message n’a pas pu être distribué dans cette discussion.',
    invalid: 'Ton message contient un élément impossible à envoyer. Supprime-le et réécris-le.',
    rateLimited: 'Tu viens d’envoyer beaucoup de messages. Le tien partira dans %{duration}.',
    closed: 'Cette discussion est fermée. Tu peux encore la lire.',
    blocked: 'Tu as bloqué %{name}. Tu peux annuler le blocage dans le menu ci-dessus.',
  },
  listing: {
    rent: '%{price} par mois',
    paused: 'En pause',
    rented: 'Loué',
    removed: 'Cette annonce a été retirée',
    unavailable: 'Cette annonce est indisponible pour le moment',
  },
  start: {
    title: 'Dis bonjour à %{name}',
    listing: 'Présente-toi en quelques mots et dis quand tu aimerais emménager.',
    roommate: 'Le like est réciproque. Demande-lui quel logement lui plairait.',
  },
  gone: {
    title: 'Cette discussion est terminée',
    message: 'Elle n’est plus disponible.',
    action: 'Voir tes discussions',
  },
};

export const notifications: Messages['notifications'] = {
  title: 'Notifications',
  channel: 'Messages, matchs et annonces',
  turnOn: 'Activer les notifications',
  sectionTitle: 'Me prévenir pour',
  footnote: 'Ces choix valent pour les notifications et les e-mails, sur tous tes appareils.',
  setting: {
    messages: { label: 'Messages', description: 'Quelqu’un t’écrit' },
    matches: { label: 'Matchs', description: 'Quelqu’un te like en retour' },
    listingStatus: {
      label: 'Mes annonces',
      description: 'Une annonce est approuvée ou doit être modifiée',
    },
  },
  off: {
    title: 'Les notifications sont désactivées sur ce téléphone',
    undetermined: 'Active-les pour voir les réponses tout de suite.',
    denied: 'Autorise-les pour Semestead dans les réglages de ton téléphone.',
  },
  offer: {
    title: 'Ne rate aucune réponse',
    message:
      'Suis en direct tes messages, tes matchs et tes annonces. Fais ton choix dans « Profil et vie privée ».',
  },
};
