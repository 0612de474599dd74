import type { Messages } from '../types';

export const shortlist: Messages['shortlist'] = {
  title: 'Nuestra lista',
  invitation: 'Reunid anuncios y votad',
  entryCount: { one: '1 anuncio', other: '%{count} anuncios' },
  unvotedCount: { one: '1 espera tu voto', other: '%{count} esperan tu voto' },
  empty: {
    title: 'Aún no hay anuncios',
    message: 'Añade los anuncios que te gusten. %{name} y tú votáis cada uno.',
  },
  ended: { title: 'Esta lista ya no existe', message: 'Una lista dura lo mismo que su match.' },
  find: 'Buscar piso para los dos',
  budget: 'Entre los dos, hasta %{amount} al mes',
  noBudget: 'Sumamos vuestros presupuestos si los dos los compartís en la moneda de esta ciudad.',
  searchingWith: 'Buscando con %{name}',
  add: 'Añadir a la lista',
  addWith: 'Añadir a la lista con %{name}',
  isAdded: 'En vuestra lista',
  addedToast: 'Añadido. %{name} ya puede votar.',
  view: 'Ver',
  perPerson: 'por persona',
  you: 'Tú',
  vote: { yes: 'Votar a favor', no: 'Votar en contra' },
  partnerVote: { yes: 'Sí', no: 'No', none: 'Sin voto' },
  agreed: 'Os gusta a los dos',
  removal: {
    label: 'Quitar de la lista: %{title}',
    title: '¿Quitar este anuncio?',
    message: 'También desaparece para %{name}, con los dos votos.',
    confirm: 'Quitar',
  },
};
