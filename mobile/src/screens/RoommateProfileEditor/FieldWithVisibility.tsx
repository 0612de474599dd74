import Eye from 'lucide-react-native/icons/eye';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useController } from 'react-hook-form';

import type { Schema } from '../../api/types';
import { OptionRow } from '../../components/ui/OptionRow';
import { Sheet } from '../../components/ui/Sheet';
import { Tag } from '../../components/ui/Tag';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { getText } from '../../locales';
import { sizes, spacing } from '../../theme';
import type { ProfileControl, ProfileField } from './profileForm';

const VISIBILITIES = ['everyone', 'matches', 'hidden'] as const;
const VISIBILITY_ICONS = { everyone: Eye, matches: HeartHandshake, hidden: Lock };

interface FieldWithVisibilityProps {
  control: ProfileControl;
  field: ProfileField;
  children: ReactNode;
}

/** A field under its title, with the button that sets who sees it. */
export function FieldWithVisibility(props: FieldWithVisibilityProps): ReactElement {
  const { control, field, children } = props;
  const { value, onChange } = useController({ control, name: `visibility.${field}` }).field;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = getText(`roommateProfile.fields.${field}`);
  const visibility = getText(`profileEditor.visibility.${value}.label`);

  // `ChoiceSheet` reports a choice only once it has closed, and a quick save would miss it.
  function chooseVisibility(choice: Schema<'Visibility'>): void {
    onChange(choice);
    setIsSheetOpen(false);
  }

  return (
    <View>
      <View style={styles.header}>
        <Text variant="bodyStrong" style={styles.title}>
          {title}
        </Text>
        <Touchable
          aria-label={getText('profileEditor.visibility.button', { field: title, visibility })}
          onPress={() => setIsSheetOpen(true)}
          style={styles.button}
        >
          <Tag
            icon={VISIBILITY_ICONS[value]}
            label={visibility}
            tone={value === 'everyone' ? 'neutral' : 'brand'}
          />
        </Touchable>
      </View>
      {children}
      <Sheet
        isOpen={isSheetOpen}
        title={getText('profileEditor.visibility.title')}
        onClose={() => setIsSheetOpen(false)}
      >
        {VISIBILITIES.map((choice, index) => (
          <OptionRow
            key={choice}
            icon={VISIBILITY_ICONS[choice]}
            label={getText(`profileEditor.visibility.${choice}.label`)}
            description={getText(`profileEditor.visibility.${choice}.description`)}
            isSelected={choice === value}
            hasSeparator={index < VISIBILITIES.length - 1}
            onPress={() => chooseVisibility(choice)}
          />
        ))}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flex: 1 },
  button: { minHeight: sizes.touchTarget, maxWidth: '60%', justifyContent: 'center' },
});
