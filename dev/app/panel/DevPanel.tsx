import type { Services } from '@semestead/mobile/src/services';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import type { DevConfig } from '../../client/devService.ts';
import { InboxSection } from './InboxSection';
import { panelStyles } from './panelStyles';
import { TestLoginSection } from './TestLoginSection';

export function DevPanel({
  config,
  services,
}: {
  config: DevConfig;
  services: Services;
}): ReactNode {
  return (
    <ScrollView style={panelStyles.panel} contentContainerStyle={panelStyles.content}>
      <InboxSection stack={config} />
      <TestLoginSection stack={config} services={services} />
    </ScrollView>
  );
}
