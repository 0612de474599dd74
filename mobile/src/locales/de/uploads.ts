import type { Messages } from '../types';

export const uploads: Messages['uploads'] = {
  uploading: 'Wird hochgeladen',
  uploaded: 'Hochgeladen',
  retry: 'Wiederholen',
  retryPhoto: 'Erneut hochladen: %{photo}',
  photosFailed: {
    one: 'Ein Foto wurde nicht hochgeladen',
    other: '%{count} Fotos wurden nicht hochgeladen',
  },
  photoLimit: 'Bis zu %{limit}, aus Kamera oder Galerie',
  cover: 'Titelbild',
  makeCover: 'Als Titelbild verwenden',
  moveEarlier: 'Nach vorn',
  moveLater: 'Nach hinten',
  removePhoto: 'Foto entfernen',
  document: 'Dein Dokument',
  addDocument: 'Dokument hinzufügen',
  documentHint: 'PDF oder Foto, bis 10 MB',
  documentFailed: 'Das Dokument wurde nicht hochgeladen',
  documentTooLarge: 'Die Datei ist größer als 10 MB. Wähle eine kleinere.',
  documentUnreadable: 'Die Datei ließ sich nicht öffnen. Wähle ein PDF oder ein Foto.',
  removeDocument: 'Dokument entfernen',
};
