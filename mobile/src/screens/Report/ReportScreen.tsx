import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';

import { Button } from '../../components/ui/Button';
import { EmptyView } from '../../components/ui/EmptyView';
import { Screen } from '../../components/ui/Screen';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBlockAction } from '../../hooks/useSafetyActions';
import { getText } from '../../locales';
import type { ScreenProps } from '../../navigation/routes';
import { getMemberName } from '../../utils/chatText';
import { ReportForm } from './ReportForm';

export function ReportScreen({ route, navigation }: ScreenProps<'Report'>): ReactElement {
  const { author, isAuthorBlocked = false } = route.params;
  const [isSent, setIsSent] = useState(false);
  const blockAction = useBlockAction(author, navigation.goBack);
  useAnnouncement(isSent ? getText('report.sent.title') : undefined);

  if (!isSent) {
    return <ReportForm target={route.params} onSent={() => setIsSent(true)} />;
  }
  return (
    <Screen>
      <EmptyView
        icon={ShieldCheck}
        title={getText('report.sent.title')}
        message={getText(isAuthorBlocked ? 'report.sent.message' : 'report.sent.blockOffer', {
          name: getMemberName(author),
        })}
      >
        <Button label={getText('common.done')} onPress={navigation.goBack} />
        {!isAuthorBlocked && (
          <Button
            label={blockAction.label}
            variant="destructive"
            isLoading={blockAction.isPending}
            onPress={blockAction.onPress}
          />
        )}
      </EmptyView>
    </Screen>
  );
}
