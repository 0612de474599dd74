import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState, type ReactElement } from 'react';
import { Keyboard, TextInput, View } from 'react-native';

import { useChatClient } from '../../chat/ChatProvider';
import { setDraft, useDraft } from '../../chat/drafts';
import { enqueueMessage } from '../../chat/outbox';
import { PhotoSourceSheet } from '../../components/PhotoSourceSheet';
import { FieldError } from '../../components/ui/FieldError';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import { getText } from '../../locales';
import { useOfferNotifications } from '../../push/permission';
import type { LocalFile } from '../../services/files';
import { createStylesHook, sizes, spacing, typography, useColors } from '../../theme';
import { countCodePoints } from '../../utils/text';

const MAX_BODY_LENGTH = 2000;
const MAX_PHOTO_COUNT = 5;
const MAX_VISIBLE_LINE_COUNT = 5;
const FIELD_PADDING = (sizes.touchTarget - typography.body.lineHeight) / 2;
/** Keeps text that scrolls clear of the field's rounded edge. */
const SCROLL_INSET = spacing.xs;

interface ComposerProps {
  conversationId: string;
  /** A further button, which gives its room to the text once the user types. */
  extraAction: ReactElement;
}

export function Composer({ conversationId, extraAction }: ComposerProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const client = useChatClient();
  const offerNotifications = useOfferNotifications();
  const draft = useDraft(conversationId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const body = draft.trim();
  const excessLength = countCodePoints(body) - MAX_BODY_LENGTH;

  function changeDraft(text: string): void {
    setDraft(conversationId, text);
    if (text.trim()) {
      client.reportTyping(conversationId);
    }
  }

  function sendText(): void {
    enqueueMessage({ conversationId, body });
    setDraft(conversationId, '');
    void offerNotifications();
  }

  function sendPhotos(images: LocalFile[]): void {
    images.forEach((image) => enqueueMessage({ conversationId, body: '', image }));
    void offerNotifications();
  }

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  return (
    <>
      {excessLength > 0 && (
        <FieldError message={getText('conversation.composer.tooLong', { count: excessLength })} />
      )}
      <View style={styles.bar}>
        <IconButton
          icon={ImageIcon}
          label={getText('conversation.composer.attach')}
          onPress={openPicker}
        />
        {draft === '' && extraAction}
        <View style={styles.field}>
          {/* A hidden copy of the text gives the field its height. */}
          <Text
            aria-hidden
            numberOfLines={MAX_VISIBLE_LINE_COUNT}
            style={[styles.text, styles.sizer]}
          >
            {`${draft}\u200b`}
          </Text>
          <TextInput
            multiline
            hitSlop={{ top: SCROLL_INSET, bottom: SCROLL_INSET }}
            aria-label={getText('conversation.composer.label')}
            placeholder={getText('conversation.composer.label')}
            placeholderTextColor={colors.foregroundMuted}
            selectionColor={colors.brand}
            value={draft}
            onChangeText={changeDraft}
            style={[styles.text, styles.input]}
          />
        </View>
        <IconButton
          icon={ArrowUp}
          label={getText('conversation.composer.send')}
          fill="brand"
          disabled={body === '' || excessLength > 0}
          onPress={sendText}
        />
      </View>
      <PhotoSourceSheet
        isOpen={isPickerOpen}
        maxCount={MAX_PHOTO_COUNT}
        onPick={sendPhotos}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  field: {
    flex: 1,
    paddingVertical: FIELD_PADDING,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.inputBackground,
  },
  text: { ...typography.body, paddingHorizontal: spacing.md },
  sizer: { opacity: 0 },
  input: {
    position: 'absolute',
    top: SCROLL_INSET,
    bottom: SCROLL_INSET,
    left: 0,
    right: 0,
    paddingTop: FIELD_PADDING - SCROLL_INSET,
    paddingBottom: FIELD_PADDING - SCROLL_INSET,
    color: colors.foreground,
    textAlignVertical: 'top',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
