import type { ReactElement } from 'react';

import { NavigationBar } from '../../components/ui/NavigationBar';
import { Screen } from '../../components/ui/Screen';
import { translate } from '../../locales';
import { ListingQueue } from './ListingQueue';

export function ModerationQueueScreen(): ReactElement {
  return (
    <Screen header={<NavigationBar title={translate('moderation.title')} />}>
      <ListingQueue />
    </Screen>
  );
}
