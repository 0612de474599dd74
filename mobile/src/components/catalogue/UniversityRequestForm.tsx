import { zodResolver } from '@hookform/resolvers/zod';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { ScrollView, StyleSheet } from 'react-native';
import { z } from 'zod';

import { findFieldErrorText } from '../../api/errorText';
import type { Schema } from '../../api/types';
import { useRequestUniversity } from '../../api/universityRequests';
import { getText } from '../../locales';
import { sizes, spacing } from '../../theme';
import { createRequiredTextSchema } from '../../utils/fieldSchemas';
import { ActionBar } from '../ui/ActionBar';
import { Button } from '../ui/Button';
import { ControlledTextField } from '../ui/ControlledTextField';
import { Row } from '../ui/Row';
import { SubmitError } from '../ui/SubmitError';
import { Text } from '../ui/Text';
import { CitySearch } from './CitySearch';

export const MAX_UNIVERSITY_NAME_LENGTH = 120;

const requestSchema = z.object({
  name: createRequiredTextSchema(MAX_UNIVERSITY_NAME_LENGTH),
  city: z.custom<Schema<'City'>>(Boolean, {
    error: () => getText('universityRequest.cityRequired'),
  }),
  website: z.string(),
});

export type RequestedUniversity = z.infer<typeof requestSchema>;

interface UniversityRequestFormProps {
  /** What the user had searched for. */
  initialName: string;
  onSent: (university: RequestedUniversity) => void;
}

/** The content of a full-height sheet that asks the moderators for a university. */
export function UniversityRequestForm({
  initialName,
  onSent,
}: UniversityRequestFormProps): ReactElement {
  const request = useRequestUniversity();
  const [isChoosingCity, setIsChoosingCity] = useState(false);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(requestSchema),
    defaultValues: { name: initialName, website: '' },
  });
  const city = useController({ control, name: 'city' });

  function showWebsiteError(error: Error): void {
    if (findFieldErrorText(error, 'website')) {
      request.reset();
      setError('website', { message: getText('universityRequest.websiteFormat') });
    }
  }

  const sendRequest = handleSubmit((values) =>
    request.mutate(
      { name: values.name, cityId: values.city.id, website: values.website },
      { onSuccess: () => onSent(values), onError: showWebsiteError },
    ),
  );

  if (isChoosingCity) {
    return (
      <CitySearch
        onSelect={(selectedCity) => {
          city.field.onChange(selectedCity);
          setIsChoosingCity(false);
        }}
      />
    );
  }
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <Text variant="secondary" color="foregroundMuted">
          {getText('universityRequest.message')}
        </Text>
        <ControlledTextField
          control={control}
          name="name"
          label={getText('universityRequest.name')}
          autoCapitalize="words"
        />
        <Row
          icon={MapPin}
          label={getText('catalogue.city.label')}
          value={city.field.value?.name ?? getText('catalogue.choose')}
          error={city.fieldState.error?.message}
          onPress={() => setIsChoosingCity(true)}
        />
        <ControlledTextField
          control={control}
          name="website"
          label={getText('universityRequest.website')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </ScrollView>
      <ActionBar>
        <SubmitError error={request.error} onRetry={sendRequest} />
        <Button
          label={getText('universityRequest.send')}
          isLoading={request.isPending}
          onPress={sendRequest}
        />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingBottom: spacing.md, paddingHorizontal: sizes.sideInset },
});
