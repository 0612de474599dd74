import BedSingle from 'lucide-react-native/icons/bed-single';
import Building2 from 'lucide-react-native/icons/building-2';
import Sofa from 'lucide-react-native/icons/sofa';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ControlledSwitchRow } from '../../components/ui/ControlledSwitchRow';
import { Icon } from '../../components/ui/Icon';
import { PickerField } from '../../components/ui/PickerField';
import { Text } from '../../components/ui/Text';
import { getText } from '../../locales';
import { createStylesHook, radii, spacing } from '../../theme';
import { LISTING_TYPES } from '../../utils/searchFilters';
import type { EditorStepProps } from './listingForm';
import { useListingField } from './useListingField';

const TYPE_ICONS = { room: BedSingle, studio: Sofa, flat: Building2 };

export function TypeStep({ form }: EditorStepProps): ReactElement {
  const styles = useStyles();
  const type = useListingField(form, 'type');
  return (
    <>
      <PickerField
        label={getText('editor.type.label')}
        options={LISTING_TYPES.map((value) => ({
          value,
          label: getText(`listing.type.${value}`),
        }))}
        value={type.value}
        onChange={type.onChange}
      />
      <View style={styles.explanation}>
        <View style={styles.arch}>
          <Icon icon={TYPE_ICONS[type.value]} size={30} color="brand" />
        </View>
        <Text variant="secondary" color="foregroundMuted" style={styles.text}>
          {getText(`editor.type.explanation.${type.value}`)}
        </Text>
      </View>
      <ControlledSwitchRow
        control={form.control}
        name="furnished"
        label={getText('editor.type.furnished')}
        description={getText('editor.type.furnishedHint')}
        hasSeparator={false}
      />
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  explanation: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  arch: {
    width: 64,
    height: 74,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: spacing.xs,
    borderRadius: radii.field / 2,
    borderTopLeftRadius: 32,
    borderTopRightRadius: 32,
    backgroundColor: colors.brandContainer,
  },
  text: { flex: 1 },
}));
