import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Schema } from '../../api/types';
import { getFormattingLocale, getText } from '../../locales';
import { createStylesHook, radii, spacing } from '../../theme';
import { formatAnswer, HABITS } from '../../utils/roommateText';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { getAnswerIcon } from './answerIcons';

const FIELDS = ['budget', 'university', ...HABITS] as const;

/** One row per scored answer, with its points if the profile has a score. */
export function ProfileAnswers({ profile }: { profile: Schema<'RoommateProfile'> }): ReactElement {
  return (
    <View>
      {FIELDS.map((field) => {
        const answer = formatAnswer(field, profile);
        const part = profile.compatibility?.parts.find((candidate) => candidate.field === field);
        return (
          <Row
            key={field}
            icon={answer ? getAnswerIcon(field, profile) : Lock}
            label={answer ?? getText('roommateProfile.private')}
            color={answer ? 'foreground' : 'foregroundMuted'}
            description={getText(`roommateProfile.fields.${field}`)}
            trailing={part && <PartPoints part={part} />}
          />
        );
      })}
    </View>
  );
}

function PartPoints({ part }: { part: Schema<'ScorePart'> }): ReactElement {
  const styles = useStyles();
  const points = part.points.toLocaleString(getFormattingLocale());
  const width = `${(100 * part.points) / part.maxPoints}%` as const;
  return (
    <View style={styles.points}>
      <Text variant="captionStrong" color={part.isPrivate ? 'foregroundMuted' : 'foreground'}>
        {getText('roommateProfile.score.points', { points, max: part.maxPoints })}
      </Text>
      <View style={styles.track}>
        <View style={[styles.bar, part.isPrivate && styles.privateBar, { width }]} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  points: { alignItems: 'flex-end', gap: spacing.xxs },
  track: { width: 64, borderRadius: radii.pill, backgroundColor: colors.separator },
  bar: { height: 5, borderRadius: radii.pill, backgroundColor: colors.brand },
  privateBar: { backgroundColor: colors.foregroundMuted },
}));
