import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schema } from '../../api/types';
import { RejectionNotice } from '../../components/RejectionNotice';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { SubmitError } from '../../components/ui/SubmitError';
import { TextButton } from '../../components/ui/TextButton';
import { TitleBar } from '../../components/ui/TitleBar';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getText } from '../../locales';
import { spacing } from '../../theme';
import { EditorStepper } from './EditorStepper';
import { EDITOR_STEPS, PREVIEW_INDEX } from './editorSteps';
import type { ListingValues } from './listingForm';
import { ListingPreview } from './ListingPreview';
import { useListingEditor, type ListingEditorState } from './useListingEditor';

interface ListingEditorProps {
  /** Undefined for a new listing. */
  listing?: Schema<'Listing'>;
  savedValues: ListingValues;
}

export function ListingEditor({ listing, savedValues }: ListingEditorProps): ReactElement {
  const editor = useListingEditor(listing, savedValues);
  const step = EDITOR_STEPS[editor.stepIndex];
  const status = listing?.status ?? 'draft';
  const canPublish = listing?.allowedActions.includes('publish') ?? true;
  return (
    <ScrollScreen
      contentKey={editor.stepIndex}
      header={<EditorHeader editor={editor} status={status} />}
      footer={<EditorFooter editor={editor} status={status} canPublish={canPublish} />}
    >
      <View style={[styles.content, editor.isSubmitting && styles.inert]}>
        {status === 'rejected' && <RejectionNotice reason={listing?.rejectReason} />}
        {step ? (
          <step.Content {...editor.stepProps} />
        ) : (
          <ListingPreview
            values={editor.values}
            photoUploads={editor.stepProps.photoUploads}
            hasReviewNotice={status === 'draft'}
          />
        )}
      </View>
    </ScrollScreen>
  );
}

interface EditorHeaderProps {
  editor: ListingEditorState;
  status: Schema<'ListingStatus'>;
}

function EditorHeader({ editor, status }: EditorHeaderProps): ReactElement {
  const navigation = useNavigation();
  const title = editor.steps[editor.stepIndex]?.title ?? getText('editor.preview.step');
  useAnnouncement(title);
  // A fix that is only saved would stay rejected. The preview offers both.
  const isResubmit = status === 'rejected' && editor.stepIndex < PREVIEW_INDEX;
  const saveLabel = getText(status === 'draft' ? 'editor.saveDraft' : 'common.save');
  return (
    <>
      <TitleBar title={title}>
        <TextButton
          label={isResubmit ? getText('myListings.publishLabel.rejected') : saveLabel}
          isDisabled={editor.isSubmitting}
          onPress={() => editor.submitListing(isResubmit)}
          style={styles.save}
        />
        <IconButton icon={X} label={getText('common.close')} onPress={navigation.goBack} />
      </TitleBar>
      <EditorStepper
        steps={editor.steps}
        currentIndex={editor.stepIndex}
        onSelect={editor.showStep}
      />
    </>
  );
}

interface EditorFooterProps extends EditorHeaderProps {
  canPublish: boolean;
}

function getMainLabel({ editor, status, canPublish }: EditorFooterProps): string {
  if (editor.stepIndex < PREVIEW_INDEX) {
    return getText(editor.stepIndex + 1 < PREVIEW_INDEX ? 'common.next' : 'editor.preview.step');
  }
  if (status === 'rejected' || status === 'rented') {
    return getText(`myListings.publishLabel.${status}`);
  }
  return getText(canPublish ? 'editor.publish' : 'editor.saveChanges');
}

function EditorFooter(props: EditorFooterProps): ReactElement {
  const { editor, canPublish } = props;
  const isPreview = editor.stepIndex === PREVIEW_INDEX;
  return (
    <>
      <SubmitError error={editor.submitError} onRetry={editor.retrySubmit} />
      <View style={styles.buttons}>
        {editor.stepIndex > 0 && (
          <Button
            label={getText('common.back')}
            variant="secondary"
            onPress={() => editor.showStep(editor.stepIndex - 1)}
          />
        )}
        <Button
          label={getMainLabel(props)}
          isLoading={editor.isSubmitting}
          onPress={isPreview ? () => editor.submitListing(canPublish) : editor.showNextStep}
          style={styles.mainButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  inert: { pointerEvents: 'none' },
  save: { maxWidth: '36%', marginRight: spacing.xxs },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  mainButton: { flex: 1 },
});
