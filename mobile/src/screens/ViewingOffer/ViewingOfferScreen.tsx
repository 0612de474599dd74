import { zodResolver } from '@hookform/resolvers/zod';
import MapPin from 'lucide-react-native/icons/map-pin';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { hasErrorCode } from '../../api/errors';
import { useOfferViewing } from '../../api/viewings';
import { Button } from '../../components/ui/Button';
import { Chip, ChipGroup } from '../../components/ui/Chip';
import { ControlledTextField } from '../../components/ui/ControlledTextField';
import { FieldError } from '../../components/ui/FieldError';
import { NavigationBar } from '../../components/ui/NavigationBar';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { SubmitError } from '../../components/ui/SubmitError';
import { Text } from '../../components/ui/Text';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useGoBackAfterSave } from '../../hooks/useGoBackAfterSave';
import { getText } from '../../locales';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import {
  describeOfferErrors,
  offerSchema,
  suggestTime,
  VIEWING_MODES,
  type OfferValues,
} from './offerForm';
import { TimeRows } from './TimeRows';

const MODE_ICONS = { in_person: MapPin, video: Video };

export function ViewingOfferScreen({ route }: ScreenProps<'ViewingOffer'>): ReactElement {
  const offer = useOfferViewing(route.params.conversationId);
  const { control, handleSubmit, setError, formState } = useForm<OfferValues>({
    resolver: zodResolver(offerSchema),
    defaultValues: { mode: 'in_person', videoUrl: '', times: [{ startsAt: suggestTime() }] },
  });
  const mode = useController({ control, name: 'mode' }).field;
  useDiscardGuard(formState.isDirty && !offer.isSuccess);
  useGoBackAfterSave(offer.isSuccess);

  function showLinkError(error: Error): void {
    const message = describeOfferErrors(error).videoUrl;
    if (message) {
      setError('videoUrl', { message }, { shouldFocus: true });
    }
  }

  const sendOffer = handleSubmit(({ times, ...values }) =>
    offer.mutate(
      { ...values, times: times.map(({ startsAt }) => startsAt.toISOString()) },
      { onError: showLinkError },
    ),
  );

  return (
    <ScrollScreen
      header={<NavigationBar title={getText('viewingOffer.title')} />}
      footer={
        <>
          <FieldError message={describeOfferErrors(offer.error).times} />
          {!hasErrorCode(offer.error, 'validation_failed') && (
            <SubmitError error={offer.error} onRetry={sendOffer} />
          )}
          <Button
            label={getText('viewingOffer.send')}
            isLoading={offer.isPending}
            onPress={sendOffer}
          />
        </>
      }
    >
      <View role="radiogroup" aria-label={getText('viewingOffer.modeLabel')} style={styles.mode}>
        <ChipGroup>
          {VIEWING_MODES.map((value) => (
            <Chip
              key={value}
              role="radio"
              icon={MODE_ICONS[value]}
              label={getText(`viewingOffer.mode.${value}`)}
              isSelected={value === mode.value}
              onPress={() => mode.onChange(value)}
            />
          ))}
        </ChipGroup>
        {mode.value === 'video' && (
          <ControlledTextField
            control={control}
            name="videoUrl"
            label={getText('viewingOffer.link')}
            placeholder="https://"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
        <Text variant="caption" color="foregroundMuted">
          {getText(`viewingOffer.hint.${mode.value}`)}
        </Text>
      </View>
      <TimeRows control={control} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ mode: { gap: spacing.sm } });
