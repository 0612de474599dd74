import type { Messages } from '../types';

export const savedSearches: Messages['savedSearches'] = {
  title: 'Recherches enregistrées',
  sections: { places: 'Annonces', searches: 'Recherches' },
  save: 'Enregistrer la recherche',
  saved: 'Recherche enregistrée',
  savedToast: 'Enregistrée. On te signale les nouvelles annonces.',
  near: 'Près de %{university}',
  until: 'Jusqu’au %{until}',
  anyPlace: 'Toutes les annonces, tout loyer',
  newTag: 'Nouveau',
  newCount: { one: '%{count} nouvelle', other: '%{count} nouvelles' },
  alert: 'M’alerter',
  channels:
    'Les alertes arrivent par notification. Sinon, on t’envoie au plus un e-mail par heure.',
  emptyTitle: 'Ne rate aucune annonce',
  emptyMessage:
    'Choisis tes filtres et touche la cloche. On te prévient dès qu’une annonce correspond.',
  deletion: {
    label: 'Supprimer la recherche : %{title}',
    title: 'Supprimer cette recherche ?',
    confirm: 'Supprimer',
  },
};
