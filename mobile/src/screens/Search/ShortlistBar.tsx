import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { hasErrorCode } from '../../api/errors';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { TextButton } from '../../components/ui/TextButton';
import { useLiveShortlist } from '../../hooks/useLiveShortlist';
import { getText } from '../../locales';
import { endSharedSearch } from '../../stores/sharedSearch';
import { createStylesHook, radii, sizes, spacing } from '../../theme';
import { getMemberName } from '../../utils/chatText';

/** Says whom the user is searching with, and leads back to their shortlist. */
export function ShortlistBar({ matchId }: { matchId: string }): ReactElement | null {
  const styles = useStyles();
  const navigation = useNavigation();
  const { data: shortlist, error } = useLiveShortlist(matchId);
  const hasEnded = hasErrorCode(error, 'not_found');

  useEffect(() => {
    if (hasEnded) {
      endSharedSearch();
    }
  }, [hasEnded]);

  function returnToShortlist(): void {
    endSharedSearch();
    navigation.navigate('Shortlist', { matchId });
  }

  if (!shortlist) {
    return null;
  }
  return (
    <View style={styles.bar}>
      <Icon icon={Users} size={18} color="brand" />
      <Text variant="secondaryStrong" numberOfLines={1} style={styles.label}>
        {getText('shortlist.searchingWith', { name: getMemberName(shortlist.partner) })}
      </Text>
      <TextButton label={getText('common.done')} onPress={returnToShortlist} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginHorizontal: sizes.sideInset,
    marginBottom: spacing.xxs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: colors.brandContainer,
  },
  label: { flex: 1 },
}));
