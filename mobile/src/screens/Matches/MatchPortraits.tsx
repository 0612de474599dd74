import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentUser } from '../../api/currentUser';
import { useOwnRoommateProfile } from '../../api/roommates';
import type { Schema } from '../../api/types';
import { MediaImage } from '../../components/MediaImage';
import { ScoreRing } from '../../components/roommates/ScoreRing';
import { Text } from '../../components/ui/Text';
import { createStylesHook, radii, spacing } from '../../theme';
import { getInitial } from '../../utils/text';
import { getFirstName } from '../../utils/roommateText';
import { getMatchPhotoKey } from './matchPhoto';

/** The two students in the two doors of the logo, with their score between them. */
export function MatchPortraits({ match }: { match: Schema<'Match'> }): ReactElement {
  const styles = useStyles();
  const user = useCurrentUser();
  const ownPhotoKey = useOwnRoommateProfile().data?.photoKeys?.[0] ?? user.avatarKey;
  const score = match.profile?.compatibility?.score;
  return (
    <View style={styles.portraits}>
      <View style={styles.row}>
        <Portrait name={user.displayName ?? ''} photoKey={ownPhotoKey} />
        <Portrait name={getFirstName(match.user)} photoKey={getMatchPhotoKey(match)} />
      </View>
      {score !== undefined && (
        <View style={styles.score}>
          <ScoreRing score={score} diameter={56} />
        </View>
      )}
    </View>
  );
}

function Portrait({ name, photoKey }: { name: string; photoKey: string | null }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.portrait}>
      {photoKey ? (
        <MediaImage mediaKey={photoKey} size="card" style={StyleSheet.absoluteFill} />
      ) : (
        <Text variant="hero" color="onBrand">
          {getInitial(name)}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  portraits: { alignItems: 'center', marginBottom: spacing.xxs },
  row: { flexDirection: 'row', gap: spacing.xs },
  portrait: {
    width: 128,
    height: 168,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderTopLeftRadius: 64,
    borderTopRightRadius: 64,
    borderBottomLeftRadius: radii.photo,
    borderBottomRightRadius: radii.photo,
    backgroundColor: colors.brand,
  },
  score: {
    marginTop: -40,
    padding: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
}));
