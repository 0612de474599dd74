import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useNotificationSettings, useUpdateNotificationSetting } from '../../api/notifications';
import type { Schema } from '../../api/types';
import { NavigationBar } from '../../components/ui/NavigationBar';
import { Notice } from '../../components/ui/Notice';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { Screen } from '../../components/ui/Screen';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { Section } from '../../components/ui/Section';
import { RowsSkeleton } from '../../components/ui/Skeleton';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { TextButton } from '../../components/ui/TextButton';
import { getText } from '../../locales';
import { usePushPermission, useRequestPushPermission } from '../../push/permission';
import { useServices } from '../../services';

const SETTING_NAMES = ['messages', 'matches', 'listingStatus'] as const;

export function NotificationsScreen(): ReactElement {
  const query = useNotificationSettings();
  const settings = query.data;
  const header = <NavigationBar title={getText('notifications.title')} />;
  if (!settings) {
    return (
      <Screen header={header}>
        <QueryFallback query={query} skeleton={<RowsSkeleton />} />
      </Screen>
    );
  }
  return (
    <ScrollScreen header={header}>
      <PermissionNotice />
      <Section
        title={getText('notifications.sectionTitle')}
        footnote={getText('notifications.footnote')}
      >
        {SETTING_NAMES.map((name) => (
          <SettingSwitch key={name} name={name} settings={settings} />
        ))}
      </Section>
    </ScrollScreen>
  );
}

interface SettingSwitchProps {
  name: (typeof SETTING_NAMES)[number];
  settings: Schema<'NotificationSettings'>;
}

function SettingSwitch({ name, settings }: SettingSwitchProps): ReactElement {
  const update = useUpdateNotificationSetting(name);
  return (
    <SwitchRow
      label={getText(`notifications.setting.${name}.label`)}
      description={getText(`notifications.setting.${name}.description`)}
      value={update.isPending ? update.variables : settings[name]}
      onChange={(isOn) => update.mutate(isOn)}
    />
  );
}

function PermissionNotice(): ReactElement | null {
  const { system } = useServices();
  const permission = usePushPermission();
  const requestPushPermission = useRequestPushPermission();
  if (permission === undefined || permission === 'granted') {
    return null;
  }
  const isDenied = permission === 'denied';
  return (
    <Notice
      icon={BellOff}
      tone="warning"
      title={getText('notifications.off.title')}
      message={getText(`notifications.off.${permission}`)}
    >
      <TextButton
        label={getText(isDenied ? 'common.openSettings' : 'notifications.turnOn')}
        onPress={isDenied ? system.openAppSettings : requestPushPermission}
        style={styles.action}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({ action: { marginTop: -6, marginBottom: -10 } });
