import type { Messages } from '../types';

export const search: Messages['search'] = {
  allCities: 'Todas las ciudades',
  changeCity: '%{city}, cambiar de ciudad',
  sort: {
    title: 'Ordenar',
    nearest: {
      label: 'Más cercanos',
      summary: { one: '1 anuncio, por distancia', other: '%{count} anuncios, por distancia' },
    },
    cheapest: {
      label: 'Más baratos',
      summary: { one: '1 anuncio, por precio', other: '%{count} anuncios, por precio' },
    },
    newest: {
      label: 'Más recientes',
      summary: { one: '1 anuncio, por fecha', other: '%{count} anuncios, por fecha' },
    },
  },
  empty: {
    title: 'No hay anuncios con estos filtros',
    filtered: 'Prueba con un rango de precios más amplio o menos filtros.',
    reset: 'Borrar filtros',
    unfilteredTitle: 'Aún no hay anuncios',
    city: 'Recibe un aviso con el primer anuncio en %{city}.',
    everywhere: 'Los anuncios nuevos aparecen aquí en cuanto los revisamos.',
    searchAllCities: 'Ver todas las ciudades',
  },
};

export const filters: Messages['filters'] = {
  title: 'Filtros',
  titleWithCount: 'Filtros %{count}',
  reset: 'Borrar',
  any: 'Cualquiera',
  rent: 'Precio',
  priceMin: 'Precio mín.',
  priceMax: 'Precio máx.',
  priceOrder: 'Menor que el precio mínimo.',
  priceRange: { from: 'Desde %{min}', upTo: 'Hasta %{max}', between: 'De %{min} a %{max}' },
  type: 'Tipo',
  moveIn: 'Entrada',
  moveOut: 'Salida',
  dateOrder: 'Elige una fecha posterior a la entrada.',
  show: 'Ver anuncios',
  showCount: { one: 'Ver 1 anuncio', other: 'Ver %{count} anuncios' },
};

export const map: Messages['map'] = {
  title: 'Mapa',
  label: 'Mapa de anuncios',
  locate: 'Mostrar mi ubicación',
  pin: 'Alojamiento por %{price} al mes',
  cluster: { one: '1 anuncio', other: '%{count} anuncios muy cerca' },
  clusterTitle: 'Anuncios aquí',
  count: { one: '1 anuncio en la zona', other: '%{count} anuncios en la zona' },
  empty: 'No hay anuncios en la zona',
  loading: 'Buscando anuncios…',
  error: 'Error al cargar anuncios',
  offline: 'El mapa necesita conexión',
};

export const saved: Messages['saved'] = {
  title: 'Favoritos',
  emptyTitle: 'Aún no tienes favoritos',
  emptyMessage: 'Toca el corazón de un anuncio para guardarlo aquí.',
  emptyAction: 'Explorar anuncios',
};
