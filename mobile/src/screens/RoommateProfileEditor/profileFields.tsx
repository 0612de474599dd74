import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useCurrentUser } from '../../api/currentUser';
import { ControlledTextField } from '../../components/ui/ControlledTextField';
import { PickerField } from '../../components/ui/PickerField';
import { Row } from '../../components/ui/Row';
import { PhotoGrid } from '../../components/uploads/PhotoGrid';
import type { Uploads } from '../../components/uploads/useUploads';
import { getText } from '../../locales';
import { spacing } from '../../theme';
import { formatMonth } from '../../utils/roommateText';
import { FieldWithVisibility } from './FieldWithVisibility';
import {
  listMoveInMonths,
  MAX_BIO_LENGTH,
  MAX_PHOTO_COUNT,
  type ProfileControl,
} from './profileForm';

interface FieldProps {
  control: ProfileControl;
}

export function PhotosField({ control, uploads }: FieldProps & { uploads: Uploads }): ReactElement {
  const { value, onChange } = useController({ control, name: 'photos' }).field;
  return (
    <FieldWithVisibility control={control} field="photos">
      <PhotoGrid
        photos={value}
        maxCount={MAX_PHOTO_COUNT}
        uploads={uploads}
        orientation="portrait"
        onChange={onChange}
      />
    </FieldWithVisibility>
  );
}

export function BudgetField({ control }: FieldProps): ReactElement {
  const currency = useWatch({ control, name: 'currency' });
  return (
    <FieldWithVisibility control={control} field="budget">
      <View style={styles.amounts}>
        {(['budgetMin', 'budgetMax'] as const).map((name) => (
          <ControlledTextField
            key={name}
            control={control}
            name={name}
            label={getText(`profileEditor.${name}`)}
            currency={currency}
            inputMode="decimal"
            style={styles.amount}
          />
        ))}
      </View>
    </FieldWithVisibility>
  );
}

/** The university belongs to the account, so the row opens the account's details. */
export function UniversityField({ control }: FieldProps): ReactElement {
  const navigation = useNavigation();
  const { university } = useCurrentUser();
  const isPublic = useWatch({ control, name: 'visibility.university' }) === 'everyone';
  return (
    <FieldWithVisibility control={control} field="university">
      <Row
        label={university?.name ?? getText('profileEditor.noUniversity')}
        description={isPublic ? undefined : getText('profileEditor.universityHint')}
        onPress={() => navigation.navigate('AccountDetails')}
      />
    </FieldWithVisibility>
  );
}

export function MoveInField({ control }: FieldProps): ReactElement {
  const { value, onChange } = useController({ control, name: 'moveIn' }).field;
  return (
    <FieldWithVisibility control={control} field="moveIn">
      <PickerField
        label={getText('roommateProfile.fields.moveIn')}
        isLabelHidden
        options={listMoveInMonths(value).map((month) => ({
          value: month,
          label: formatMonth(month),
        }))}
        value={value}
        onChange={onChange}
      />
    </FieldWithVisibility>
  );
}

export function BioField({ control }: FieldProps): ReactElement {
  return (
    <FieldWithVisibility control={control} field="bio">
      <ControlledTextField
        control={control}
        name="bio"
        label={getText('roommateProfile.fields.bio')}
        isLabelHidden
        placeholder={getText('profileEditor.bioPlaceholder')}
        lengthLimit={MAX_BIO_LENGTH}
        multiline
      />
    </FieldWithVisibility>
  );
}

const styles = StyleSheet.create({
  amounts: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  amount: { flex: 1 },
});
