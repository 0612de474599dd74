import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';

import type { Schema } from '../../api/types';
import { useIsCompactWindow } from '../../hooks/useIsCompactWindow';
import { createStylesHook, radii, spacing } from '../../theme';
import { formatAnswer, getFirstName } from '../../utils/roommateText';
import { Tag } from '../ui/Tag';
import { toFormFiles, type FormFile } from '../uploads/formFiles';
import { getAnswerIcon } from './answerIcons';
import { CardPhotos, MAX_TAP_DISTANCE } from './CardPhotos';
import { InitialPortrait } from './InitialPortrait';
import { ProfileSummary } from './ProfileSummary';

/** More tags would wrap, and take their second line from the photo. */
const COMPACT_HABIT_COUNT = 2;

interface RoommateCardProps {
  profile: Schema<'RoommateProfile'>;
  /** Replaces the profile's photos, for a preview of unsaved ones. */
  photos?: FormFile[];
  onOpen?: () => void;
}

/** Fills its parent. The photo takes the height that the text leaves. */
export function RoommateCard({ profile, photos, onOpen }: RoommateCardProps): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompactWindow();
  const shownPhotos = photos ?? toFormFiles(profile.photoKeys ?? []);
  const sharedHabits = profile.compatibility?.sharedHabits ?? [];
  const shownHabits = isCompact ? sharedHabits.slice(0, COMPACT_HABIT_COUNT) : sharedHabits;
  const tap = useTapGesture({
    runOnJS: true,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: () => onOpen?.(),
  });
  return (
    <View style={styles.card}>
      <View style={styles.picture}>
        {shownPhotos.length > 0 ? (
          <CardPhotos key={shownPhotos.length} photos={shownPhotos} />
        ) : (
          <InitialPortrait name={getFirstName(profile.user)} bio={profile.bio} />
        )}
      </View>
      <GestureDetector gesture={tap}>
        <View style={[styles.panel, isCompact && styles.compactPanel]}>
          <ProfileSummary profile={profile} isCompact={isCompact} />
          {shownHabits.length > 0 && (
            <View style={styles.habits}>
              {shownHabits.map((habit) => (
                <Tag
                  key={habit}
                  icon={isCompact ? undefined : getAnswerIcon(habit, profile)}
                  label={formatAnswer(habit, profile) ?? ''}
                  style={styles.habit}
                />
              ))}
            </View>
          )}
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.inputBackground,
  },
  picture: { flex: 1, overflow: 'hidden' },
  panel: { gap: spacing.sm, padding: spacing.md },
  compactPanel: { gap: spacing.xs, paddingTop: spacing.xs, padding: spacing.sm },
  habits: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xxs },
  habit: { paddingHorizontal: spacing.xs },
}));
