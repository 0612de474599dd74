import type { Messages } from '../types';

export const common: Messages['common'] = {
  appName: 'Semestead',
  back: 'Atrás',
  cancel: 'Cancelar',
  close: 'Cerrar',
  continue: 'Continuar',
  done: 'Listo',
  next: 'Siguiente',
  notNow: 'Ahora no',
  save: 'Guardar',
  yes: 'Sí',
  no: 'No',
  retry: 'Reintentar',
  retryNextPage: 'No se pudo cargar más. Reintentar',
  loading: 'Cargando',
  moreActions: 'Más acciones',
  openSettings: 'Abrir ajustes',
  clearField: 'Borrar: %{field}',
  offlineBanner: 'Sin conexión',
  loadErrorTitle: 'No se ha podido cargar',
  notCachedTitle: 'Sin conexión',
  notCachedMessage: 'Se cargará en cuanto vuelvas a tener conexión.',
  codeLabel: 'Código de 6 dígitos',
  resendCode: 'Enviar otro código',
  resendCodeIn: 'Enviar otro código en %{seconds} s',
  codeResent: 'Te hemos enviado un código nuevo.',
  discard: {
    title: '¿Descartar los cambios?',
    message: 'Lo que has cambiado aquí no se ha guardado.',
    confirm: 'Descartar',
    cancel: 'Seguir editando',
  },
  recovery: {
    title: 'Algo ha fallado',
    message: 'Lo sentimos. Tus borradores y mensajes sin enviar están a salvo.',
    restart: 'Reiniciar Semestead',
  },
};

export const tabs: Messages['tabs'] = {
  search: 'Buscar',
  roommates: 'Compañeros',
  chats: 'Chats',
  myListings: 'Mis anuncios',
  addListing: 'Crear un anuncio',
  unread: '%{count} sin leer',
};

export const photos: Messages['photos'] = {
  addTitle: { one: 'Añadir una foto', other: 'Añadir fotos' },
  viewer: 'Fotos',
  position: '%{position} de %{total}',
  photoLabel: 'Foto %{position} de %{total}',
  previous: 'Foto anterior',
  next: 'Foto siguiente',
  zoomIn: 'Ampliar',
  zoomOut: 'Reducir',
  library: 'Elegir de la galería',
  camera: 'Hacer una foto',
  unreadable: {
    one: 'Una foto no se ha podido abrir y no se ha añadido.',
    other: '%{count} fotos no se han podido abrir y no se han añadido.',
  },
  pickFailed: 'No se ha podido abrir tu selección. Prueba con otras fotos.',
  denied: {
    camera: 'Permite usar la cámara',
    library: 'Permite acceder a tus fotos',
    message:
      'Semestead necesita este permiso para añadir una foto. Puedes activarlo en los ajustes.',
  },
};
