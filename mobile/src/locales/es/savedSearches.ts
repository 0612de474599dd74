import type { Messages } from '../types';

export const savedSearches: Messages['savedSearches'] = {
  title: 'Búsquedas guardadas',
  sections: { places: 'Anuncios', searches: 'Búsquedas' },
  save: 'Guardar búsqueda',
  saved: 'Búsqueda guardada',
  savedToast: 'Guardada. Te avisaremos de los anuncios nuevos.',
  near: 'Cerca de %{university}',
  until: 'Hasta el %{until}',
  anyPlace: 'Cualquier anuncio y alquiler',
  newTag: 'Nuevo',
  newCount: { one: '1 nuevo', other: '%{count} nuevos' },
  alert: 'Avisarme',
  channels:
    'Los avisos llegan como notificaciones. Si no las tienes, te enviamos como mucho un correo por hora.',
  emptyTitle: 'Entérate antes que nadie',
  emptyMessage:
    'Elige tus filtros y toca la campana. Te avisaremos cuando encaje un anuncio nuevo.',
  deletion: {
    label: 'Eliminar búsqueda: %{title}',
    title: '¿Eliminar esta búsqueda?',
    confirm: 'Eliminar',
  },
};
