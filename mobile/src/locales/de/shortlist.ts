import type { Messages } from '../types';

export const shortlist: Messages['shortlist'] = {
  title: 'Unsere Auswahl',
  invitation: 'Sammelt Inserate und stimmt ab',
  entryCount: { one: '1 Inserat', other: '%{count} Inserate' },
  unvotedCount: { one: '1 zu bewerten', other: '%{count} zu bewerten' },
  empty: {
    title: 'Noch keine Inserate',
    message: 'Füge Inserate hinzu, die dir gefallen. Du und %{name} stimmt über jedes ab.',
  },
  ended: {
    title: 'Diese Auswahl gibt es nicht mehr',
    message: 'Eine Auswahl endet mit ihrem Match.',
  },
  find: 'Wohnung für uns finden',
  budget: 'Zusammen bis zu %{amount} im Monat',
  noBudget: 'Teilt beide euer Budget in der Währung der Stadt, um die Summe zu sehen.',
  searchingWith: 'Suche mit %{name}',
  add: 'Zur Auswahl hinzufügen',
  addWith: 'Zur Auswahl mit %{name}',
  isAdded: 'In eurer Auswahl',
  addedToast: 'Hinzugefügt. %{name} kann jetzt abstimmen.',
  view: 'Ansehen',
  perPerson: 'pro Person',
  you: 'Du',
  vote: { yes: 'Dafür stimmen', no: 'Dagegen stimmen' },
  partnerVote: { yes: 'Ja', no: 'Nein', none: 'Noch offen' },
  agreed: 'Gefällt euch beiden',
  removal: {
    label: 'Aus der Auswahl entfernen: %{title}',
    title: 'Dieses Inserat entfernen?',
    message: 'Es verschwindet auch für %{name}, mit beiden Stimmen.',
    confirm: 'Entfernen',
  },
};
