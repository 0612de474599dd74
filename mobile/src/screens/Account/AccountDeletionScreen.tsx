import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import { useDeleteAccount } from '../../api/accountData';
import { useCurrentUser } from '../../api/currentUser';
import { Button } from '../../components/ui/Button';
import { Introduction } from '../../components/ui/Introduction';
import { NavigationBar } from '../../components/ui/NavigationBar';
import { Notice } from '../../components/ui/Notice';
import { Row } from '../../components/ui/Row';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { Section } from '../../components/ui/Section';
import { SubmitError } from '../../components/ui/SubmitError';
import { Text } from '../../components/ui/Text';
import { getText } from '../../locales';
import { requestConfirmation } from '../../stores/confirmation';

const ERASED_DATA = [
  { name: 'profile', icon: UserRound },
  { name: 'listings', icon: House },
  { name: 'activity', icon: Heart },
  { name: 'messages', icon: MessageCircle },
] as const;

export function AccountDeletionScreen(): ReactElement {
  const { email, suspensionReason } = useCurrentUser();
  const deletion = useDeleteAccount();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: getText('accountData.deletion.confirm.title'),
      message: getText('accountData.deletion.confirm.message', { email }),
      confirmLabel: getText('accountData.deletion.confirm.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate();
    }
  }

  return (
    <ScrollScreen
      header={<NavigationBar />}
      footer={
        <>
          <SubmitError error={deletion.error} onRetry={() => deletion.mutate()} />
          <Button
            label={getText('accountData.deletion.action')}
            variant="destructive"
            isLoading={deletion.isPending}
            onPress={confirmDeletion}
          />
        </>
      }
    >
      <Introduction
        title={getText('accountData.deletion.title')}
        message={getText('accountData.deletion.message')}
      />
      {suspensionReason !== null && (
        <Notice
          icon={TriangleAlert}
          tone="warning"
          message={getText('accountData.deletion.keptSuspended')}
        />
      )}
      <Section title={getText('accountData.deletion.erasedTitle')}>
        {ERASED_DATA.map(({ name, icon }) => (
          <Row key={name} icon={icon} label={getText(`accountData.deletion.erased.${name}`)} />
        ))}
      </Section>
      <Section title={getText('accountData.deletion.keptTitle')}>
        <Text variant="secondary" color="foregroundMuted">
          {getText('accountData.deletion.kept')}
        </Text>
      </Section>
    </ScrollScreen>
  );
}
