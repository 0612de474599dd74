import type { Messages } from '../types';

export const search: Messages['search'] = {
  allCities: 'Toutes les villes',
  changeCity: '%{city}, changer de ville',
  sort: {
    title: 'Trier',
    nearest: {
      label: 'Les plus proches',
      summary: { one: '%{count} annonce, par distance', other: '%{count} annonces, par distance' },
    },
    cheapest: {
      label: 'Les moins chers',
      summary: { one: '%{count} annonce, par prix', other: '%{count} annonces, par prix' },
    },
    newest: {
      label: 'Les plus récents',
      summary: { one: '%{count} annonce, par date', other: '%{count} annonces, par date' },
    },
  },
  empty: {
    title: 'Aucune annonce pour ces filtres',
    filtered: 'Élargis la fourchette de loyer ou retire des filtres.',
    reset: 'Effacer les filtres',
    unfilteredTitle: 'Pas encore d’annonce',
    city: 'Reçois une alerte dès la première annonce à %{city}.',
    everywhere: 'Les nouvelles annonces s’affichent ici dès que nous les avons vérifiées.',
    searchAllCities: 'Chercher partout',
  },
};

export const filters: Messages['filters'] = {
  title: 'Filtres',
  titleWithCount: 'Filtres %{count}',
  reset: 'Effacer',
  any: 'Peu importe',
  rent: 'Loyer',
  priceMin: 'Loyer min.',
  priceMax: 'Loyer max.',
  priceOrder: 'Inférieur au loyer minimum.',
  priceRange: { from: 'Dès %{min}', upTo: 'Jusqu’à %{max}', between: '%{min} à %{max}' },
  type: 'Type',
  moveIn: 'Arrivée',
  moveOut: 'Départ',
  dateOrder: 'Choisis une date après ton arrivée.',
  show: 'Voir les annonces',
  showCount: { one: 'Voir %{count} annonce', other: 'Voir %{count} annonces' },
};

export const map: Messages['map'] = {
  title: 'Carte',
  label: 'Carte des annonces',
  locate: 'Afficher ma position',
  pin: 'Logement à %{price} par mois',
  cluster: { one: '%{count} annonce', other: '%{count} annonces proches' },
  clusterTitle: 'Annonces ici',
  count: { one: '%{count} annonce dans la zone', other: '%{count} annonces dans la zone' },
  empty: 'Aucune annonce dans la zone',
  loading: 'Recherche d’annonces…',
  error: 'Annonces non chargées',
  offline: 'La carte a besoin d’Internet',
};

export const saved: Messages['saved'] = {
  title: 'Favoris',
  emptyTitle: 'Pas encore de favoris',
  emptyMessage: 'Touche le cœur d’une annonce pour la garder ici.',
  emptyAction: 'Parcourir les annonces',
};
