import type { Messages } from '../types';

export const shortlist: Messages['shortlist'] = {
  title: 'Notre sélection',
  invitation: 'Choisissez des annonces et votez',
  entryCount: { one: '%{count} annonce', other: '%{count} annonces' },
  unvotedCount: { one: '%{count} attend ton vote', other: '%{count} attendent ton vote' },
  empty: {
    title: 'Pas encore d’annonce',
    message: 'Ajoute les annonces qui te plaisent. %{name} et toi votez pour chacune.',
  },
  ended: {
    title: 'Cette sélection n’existe plus',
    message: 'Une sélection prend fin avec son match.',
  },
  find: 'Nous trouver un logement',
  budget: 'À deux, jusqu’à %{amount} par mois',
  noBudget:
    'On additionne vos budgets si vous les partagez tous les deux, dans la devise de cette ville.',
  searchingWith: 'Recherche avec %{name}',
  add: 'Ajouter à la sélection',
  addWith: 'Sélectionner avec %{name}',
  isAdded: 'Dans votre sélection',
  addedToast: 'Ajoutée. %{name} peut voter.',
  view: 'Voir',
  perPerson: 'par personne',
  you: 'Toi',
  vote: { yes: 'Voter pour', no: 'Voter contre' },
  partnerVote: { yes: 'Oui', no: 'Non', none: 'Pas de vote' },
  agreed: 'Vous êtes d’accord',
  removal: {
    label: 'Retirer de la sélection : %{title}',
    title: 'Retirer cette annonce ?',
    message: 'Elle disparaît aussi pour %{name}, avec vos deux votes.',
    confirm: 'Retirer',
  },
};
