import type { ReactElement } from 'react';

import { useCurrentUser } from '../../api/currentUser';
import { roommateKeys, useOwnRoommateProfile } from '../../api/roommates';
import { AccountButton } from '../../components/AccountButton';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { Screen } from '../../components/ui/Screen';
import { TitleBar } from '../../components/ui/TitleBar';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { getText } from '../../locales';
import { Deck } from './Deck';
import { DeckSkeleton } from './DeckSkeleton';
import { MatchesButton } from './MatchesButton';
import { MissingProfileView, PausedProfileView, UnverifiedView } from './prerequisiteViews';

export function RoommatesScreen(): ReactElement {
  useRefetchOnFocus(roommateKeys.all);
  const { studentVerified } = useCurrentUser();
  return (
    <Screen
      header={
        <TitleBar title={getText('tabs.roommates')}>
          <MatchesButton />
          <AccountButton />
        </TitleBar>
      }
    >
      {studentVerified ? <VerifiedContent /> : <UnverifiedView />}
    </Screen>
  );
}

function VerifiedContent(): ReactElement {
  const query = useOwnRoommateProfile();
  if (query.data === undefined) {
    return <QueryFallback query={query} skeleton={<DeckSkeleton />} />;
  }
  if (query.data === null) {
    return <MissingProfileView />;
  }
  return query.data.active ? <Deck /> : <PausedProfileView />;
}
