import type { Messages } from '../types';

export const uploads: Messages['uploads'] = {
  uploading: 'Envoi en cours',
  uploaded: 'Envoyé',
  retry: 'Renvoyer',
  retryPhoto: 'Renvoyer : %{photo}',
  photosFailed: {
    one: '%{count} photo n’a pas été envoyée',
    other: '%{count} photos n’ont pas été envoyées',
  },
  photoLimit: 'Jusqu’à %{limit}, de l’appareil photo ou de la galerie',
  cover: 'En avant',
  makeCover: 'Mettre en avant',
  moveEarlier: 'Avancer',
  moveLater: 'Reculer',
  removePhoto: 'Retirer la photo',
  document: 'Ton document',
  addDocument: 'Ajouter un document',
  documentHint: 'Un PDF ou une photo, 10 Mo au maximum',
  documentFailed: 'Le document n’a pas été envoyé',
  documentTooLarge: 'Ce fichier dépasse 10 Mo. Choisis-en un plus léger.',
  documentUnreadable: 'Impossible d’ouvrir ce fichier. Choisis un PDF ou une photo.',
  removeDocument: 'Retirer le document',
};
