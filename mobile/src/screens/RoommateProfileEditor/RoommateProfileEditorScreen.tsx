import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOwnRoommateProfile } from '../../api/roommates';
import type { Schema } from '../../api/types';
import { Button } from '../../components/ui/Button';
import { ControlledSwitchRow } from '../../components/ui/ControlledSwitchRow';
import { IconButton } from '../../components/ui/IconButton';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { Screen } from '../../components/ui/Screen';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { RowsSkeleton } from '../../components/ui/Skeleton';
import { SubmitError } from '../../components/ui/SubmitError';
import { TitleBar } from '../../components/ui/TitleBar';
import { getText } from '../../locales';
import { spacing } from '../../theme';
import { HabitFields } from './HabitFields';
import { PreviewSheet } from './PreviewSheet';
import { BioField, BudgetField, MoveInField, PhotosField, UniversityField } from './profileFields';
import { useProfileEditor } from './useProfileEditor';

export function RoommateProfileEditorScreen(): ReactElement {
  // A save replaces the whole profile, so the form starts from the server's version. A cached one
  // would undo what another phone or a moderator has changed.
  const query = useOwnRoommateProfile({ refetchOnMount: 'always' });
  const [hasLoaded, setHasLoaded] = useState(false);
  if (!hasLoaded && query.data !== undefined && !query.isFetching) {
    setHasLoaded(true);
  }
  if (!hasLoaded || query.data === undefined) {
    return (
      <Screen header={<EditorHeader />}>
        <QueryFallback query={query} skeleton={<RowsSkeleton />} />
      </Screen>
    );
  }
  return <ProfileEditor profile={query.data} />;
}

function EditorHeader(): ReactElement {
  const navigation = useNavigation();
  return (
    <TitleBar title={getText('profileEditor.title')}>
      <IconButton icon={X} label={getText('common.close')} onPress={navigation.goBack} />
    </TitleBar>
  );
}

interface ProfileEditorProps {
  profile: Schema<'OwnRoommateProfile'> | null;
}

function ProfileEditor({ profile }: ProfileEditorProps): ReactElement {
  const { control, uploads, isSaving, error, saveProfile } = useProfileEditor(profile);
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  return (
    <ScrollScreen
      header={<EditorHeader />}
      footer={
        <>
          <SubmitError error={error} onRetry={saveProfile} />
          <View style={styles.buttons}>
            <Button
              label={getText('profileEditor.preview.open')}
              variant="secondary"
              onPress={() => setIsPreviewOpen(true)}
            />
            <Button
              label={getText('common.save')}
              isLoading={isSaving}
              onPress={saveProfile}
              style={styles.save}
            />
          </View>
        </>
      }
    >
      <View style={styles.fields}>
        <PhotosField control={control} uploads={uploads} />
        <BudgetField control={control} />
        <UniversityField control={control} />
        <MoveInField control={control} />
        <HabitFields control={control} />
        <BioField control={control} />
        {profile && (
          <ControlledSwitchRow
            control={control}
            name="isPaused"
            label={getText('profileEditor.paused.label')}
            description={getText('profileEditor.paused.description')}
          />
        )}
        <PreviewSheet
          control={control}
          isOpen={isPreviewOpen}
          onClose={() => setIsPreviewOpen(false)}
        />
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  save: { flex: 1 },
});
