import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import type { ReactElement } from 'react';

import { useCurrentUser } from '../../api/currentUser';
import { NavigationBar } from '../../components/ui/NavigationBar';
import { Row } from '../../components/ui/Row';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { Section } from '../../components/ui/Section';
import { getText } from '../../locales';
import type { ScreenProps } from '../../navigation/routes';
import { ModerationRow } from '../Moderation/ModerationRow';
import { AboutRows } from './AboutRows';
import { AccountDeletionRow, DataExportRow } from './AccountDataRows';
import { AccountIdentity } from './AccountIdentity';
import { AppearanceRow } from './AppearanceRow';
import { LanguageRow } from './LanguageRow';
import { PrivacyRows } from './PrivacyRows';
import { SignOutRows } from './SignOutRows';
import { StudentRows } from './StudentRows';

export function AccountScreen({ navigation }: ScreenProps<'Account'>): ReactElement {
  const user = useCurrentUser();
  return (
    <ScrollScreen header={<NavigationBar title={getText('account.title')} />}>
      <Section>
        <AccountIdentity />
        <Row
          icon={UserRoundPen}
          label={getText('account.details.title')}
          onPress={() => navigation.navigate('AccountDetails')}
        />
        {user.roles.includes('seeker') && <StudentRows />}
        {user.roles.includes('moderator') && <ModerationRow />}
      </Section>

      <Section title={getText('account.sections.settings')}>
        <Row
          icon={Bell}
          label={getText('notifications.title')}
          onPress={() => navigation.navigate('Notifications')}
        />
        <AppearanceRow />
        <LanguageRow />
      </Section>

      <Section title={getText('account.sections.privacy')}>
        <PrivacyRows />
        <Row
          icon={Ban}
          label={getText('block.list.title')}
          onPress={() => navigation.navigate('BlockedUsers')}
        />
      </Section>

      <Section title={getText('account.sections.about')}>
        <AboutRows />
      </Section>

      <Section title={getText('account.sections.account')}>
        <DataExportRow />
        <SignOutRows />
        <AccountDeletionRow />
      </Section>
    </ScrollScreen>
  );
}
