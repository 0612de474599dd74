import type { ReactElement } from 'react';

import { AccountButton } from '../../components/AccountButton';
import { Screen } from '../../components/ui/Screen';
import { TitleBar } from '../../components/ui/TitleBar';
import { translate } from '../../locales';

export function SearchScreen(): ReactElement {
  return (
    <Screen>
      <TitleBar title={translate('tabs.search')}>
        <AccountButton />
      </TitleBar>
    </Screen>
  );
}
