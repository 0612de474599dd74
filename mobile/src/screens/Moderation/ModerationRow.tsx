import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { moderationCountsKey, useModerationCounts } from '../../api/moderation';
import { CountBadge } from '../../components/ui/CountBadge';
import { Icon } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Row';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { getText } from '../../locales';

/** Opens the queue and shows how many items wait in it. Render it for moderators only. */
export function ModerationRow(): ReactElement {
  const navigation = useNavigation();
  const counts = Object.values(useModerationCounts().data ?? {});
  useRefetchOnFocus(moderationCountsKey);
  return (
    <Row
      icon={ShieldCheck}
      label={getText('moderation.title')}
      trailing={
        <>
          <CountBadge count={counts.reduce((total, count) => total + count, 0)} />
          <Icon icon={ChevronRight} size={18} color="foregroundMuted" />
        </>
      }
      onPress={() => navigation.navigate('ModerationQueue')}
    />
  );
}
