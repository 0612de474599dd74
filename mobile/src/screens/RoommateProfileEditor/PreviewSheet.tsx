import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useCurrentUser } from '../../api/currentUser';
import { ProfileAnswers } from '../../components/roommates/ProfileAnswers';
import { RoommateCard } from '../../components/roommates/RoommateCard';
import { Chip, ChipGroup } from '../../components/ui/Chip';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { TextButton } from '../../components/ui/TextButton';
import { getText } from '../../locales';
import { spacing } from '../../theme';
import { buildPreviewProfile, type Audience } from './previewProfile';
import type { ProfileControl, ProfileValues } from './profileForm';

const AUDIENCES = ['everyone', 'matches'] as const;

interface PreviewSheetProps {
  control: ProfileControl;
  isOpen: boolean;
  onClose: () => void;
}

export function PreviewSheet({ control, isOpen, onClose }: PreviewSheetProps): ReactElement {
  return (
    <Sheet
      isOpen={isOpen}
      title={getText('profileEditor.preview.open')}
      headerAction={<TextButton label={getText('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <Preview control={control} />
    </Sheet>
  );
}

function Preview({ control }: { control: ProfileControl }): ReactElement {
  const [audience, setAudience] = useState<Audience>('everyone');
  const cardHeight = useWindowDimensions().height * 0.58;
  const values = useWatch({ control, compute: (allValues: ProfileValues) => allValues });
  const profile = buildPreviewProfile(values, useCurrentUser(), audience);
  return (
    <View style={styles.preview}>
      <View role="radiogroup">
        <ChipGroup>
          {AUDIENCES.map((option) => (
            <Chip
              key={option}
              role="radio"
              label={getText(`profileEditor.preview.${option}`)}
              isSelected={option === audience}
              onPress={() => setAudience(option)}
            />
          ))}
        </ChipGroup>
      </View>
      <View style={{ height: cardHeight }}>
        <RoommateCard profile={profile} photos={profile.photoKeys ? values.photos : []} />
      </View>
      {profile.bio ? <Text>{profile.bio}</Text> : null}
      <ProfileAnswers profile={profile} />
    </View>
  );
}

const styles = StyleSheet.create({ preview: { gap: spacing.sm } });
