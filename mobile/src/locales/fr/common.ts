import type { Messages } from '../types';

export const common: Messages['common'] = {
  appName: 'Semestead',
  back: 'Retour',
  cancel: 'Annuler',
  close: 'Fermer',
  continue: 'Continuer',
  done: 'OK',
  next: 'Suivant',
  notNow: 'Plus tard',
  save: 'Enregistrer',
  yes: 'Oui',
  no: 'Non',
  retry: 'Réessayer',
  retryNextPage: 'Échec du chargement. Réessayer',
  loading: 'Chargement',
  moreActions: 'Plus d’actions',
  openSettings: 'Ouvrir les réglages',
  clearField: 'Effacer : %{field}',
  offlineBanner: 'Tu es hors ligne',
  loadErrorTitle: 'Le chargement a échoué',
  notCachedTitle: 'Pas de connexion',
  notCachedMessage: 'Tout s’affichera dès le retour de la connexion.',
  codeLabel: 'Code à 6 chiffres',
  resendCode: 'Envoyer un nouveau code',
  resendCodeIn: 'Nouveau code dans %{seconds} s',
  codeResent: 'Nous t’avons envoyé un nouveau code.',
  discard: {
    title: 'Abandonner tes modifications ?',
    message: 'Ce que tu as modifié ici n’est pas enregistré.',
    confirm: 'Abandonner',
    cancel: 'Continuer à modifier',
  },
  recovery: {
    title: 'Un problème est survenu',
    message: 'Toutes nos excuses. Tes brouillons et tes messages non envoyés sont conservés.',
    restart: 'Relancer Semestead',
  },
};

export const tabs: Messages['tabs'] = {
  search: 'Recherche',
  roommates: 'Colocs',
  chats: 'Discussions',
  myListings: 'Mes annonces',
  addListing: 'Déposer une annonce',
  unread: '%{count} à lire',
};

export const photos: Messages['photos'] = {
  addTitle: { one: 'Ajouter une photo', other: 'Ajouter des photos' },
  viewer: 'Photos',
  position: '%{position} sur %{total}',
  photoLabel: 'Photo %{position} sur %{total}',
  previous: 'Photo précédente',
  next: 'Photo suivante',
  zoomIn: 'Agrandir',
  zoomOut: 'Réduire',
  library: 'Choisir dans la galerie',
  camera: 'Prendre une photo',
  unreadable: {
    one: '%{count} photo n’a pas pu être ouverte et n’a pas été ajoutée.',
    other: '%{count} photos n’ont pas pu être ouvertes et n’ont pas été ajoutées.',
  },
  pickFailed: 'Impossible d’ouvrir ta sélection. Essaie avec d’autres photos.',
  denied: {
    camera: 'Autorise l’appareil photo',
    library: 'Autorise l’accès aux photos',
    message:
      'Semestead a besoin de cette autorisation pour ajouter une photo. Tu peux l’activer dans tes réglages.',
  },
};
