import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { hasErrorCode } from '../../api/errors';
import type { Schema } from '../../api/types';
import { Notice } from '../../components/ui/Notice';
import { Touchable } from '../../components/ui/Touchable';
import { useLiveShortlist } from '../../hooks/useLiveShortlist';
import { getText } from '../../locales';
import { spacing } from '../../theme';
import { joinFacts } from '../../utils/text';

function describeEntries(entries: Schema<'ShortlistEntry'>[]): string {
  if (entries.length === 0) {
    return getText('shortlist.invitation');
  }
  const unvotedCount = entries.filter((entry) => entry.own.vote === null).length;
  return joinFacts([
    getText('shortlist.entryCount', { count: entries.length }),
    unvotedCount > 0 && getText('shortlist.unvotedCount', { count: unvotedCount }),
  ]);
}

export function ShortlistHeaderCard({ matchId }: { matchId: string }): ReactElement | null {
  const navigation = useNavigation();
  const { data: shortlist, error } = useLiveShortlist(matchId);
  if (hasErrorCode(error, 'not_found')) {
    return null;
  }
  return (
    <Touchable onPress={() => navigation.navigate('Shortlist', { matchId })} style={styles.card}>
      <Notice
        icon={ListChecks}
        tone="brand"
        title={getText('shortlist.title')}
        message={describeEntries(shortlist?.entries ?? [])}
        hasChevron
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.md, marginVertical: spacing.xxs },
});
