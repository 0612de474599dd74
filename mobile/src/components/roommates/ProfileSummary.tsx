import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schema } from '../../api/types';
import { getText } from '../../locales';
import { spacing } from '../../theme';
import {
  formatBudget,
  formatStudyPlan,
  getFirstName,
  hasPrivateAnswers,
} from '../../utils/roommateText';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { ScoreRing } from './ScoreRing';

interface ProfileSummaryProps {
  profile: Schema<'RoommateProfile'>;
  isCompact?: boolean;
}

/** The name, the university, the budget and the score. */
export function ProfileSummary({ profile, isCompact = false }: ProfileSummaryProps): ReactElement {
  const facts = [formatStudyPlan(profile), formatBudget(profile)].filter(Boolean);
  const verifiedLabel = getText('roommateProfile.verified');
  return (
    <View style={styles.summary}>
      <View style={styles.text}>
        <View style={styles.line}>
          <Text variant="heading" numberOfLines={1} style={styles.lineText}>
            {getFirstName(profile.user)}
          </Text>
          {profile.user.studentVerified && (
            <View accessible role="img" aria-label={verifiedLabel}>
              <Icon icon={BadgeCheck} color="brand" />
            </View>
          )}
        </View>
        {facts.map((fact) => (
          <Text
            key={fact}
            variant={isCompact ? 'caption' : 'secondary'}
            color="foregroundMuted"
            numberOfLines={2}
          >
            {fact}
          </Text>
        ))}
        {hasPrivateAnswers(profile) && (
          <View style={styles.line}>
            <Icon icon={Lock} size={12} color="foregroundMuted" />
            <Text variant="caption" color="foregroundMuted" style={styles.lineText}>
              {getText('roommateProfile.somePrivate')}
            </Text>
          </View>
        )}
      </View>
      {profile.compatibility && (
        <ScoreRing score={profile.compatibility.score} diameter={isCompact ? 48 : 68} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  lineText: { flexShrink: 1 },
});
