import type { Messages } from '../types';

export const uploads: Messages['uploads'] = {
  uploading: 'Subiendo',
  uploaded: 'Subido',
  retry: 'Volver a subir',
  retryPhoto: 'Volver a subir: %{photo}',
  photosFailed: { one: 'No se ha subido una foto', other: 'No se han subido %{count} fotos' },
  photoLimit: 'Hasta %{limit}, de la cámara o la galería',
  cover: 'Portada',
  makeCover: 'Usar como portada',
  moveEarlier: 'Mover antes',
  moveLater: 'Mover después',
  removePhoto: 'Quitar foto',
  document: 'Tu documento',
  addDocument: 'Añadir un documento',
  documentHint: 'Un PDF o una foto, hasta 10 MB',
  documentFailed: 'No se ha subido el documento',
  documentTooLarge: 'El archivo supera los 10 MB. Elige uno más pequeño.',
  documentUnreadable: 'No se ha podido abrir el archivo. Elige un PDF o una foto.',
  removeDocument: 'Quitar documento',
};
