import { zodResolver } from '@hookform/resolvers/zod';
import Globe from 'lucide-react-native/icons/globe';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { Schema } from '../../api/types';
import { useUniversityDecision, type UniversityDecision } from '../../api/universityRequests';
import { Button } from '../../components/ui/Button';
import { FieldError } from '../../components/ui/FieldError';
import { NavigationBar } from '../../components/ui/NavigationBar';
import { Notice } from '../../components/ui/Notice';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { SubmitError } from '../../components/ui/SubmitError';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { getText } from '../../locales';
import type { ScreenProps } from '../../navigation/routes';
import { showToast } from '../../stores/toast';
import { spacing } from '../../theme';
import { RejectSheet } from './RejectSheet';
import { UniversityFields } from './UniversityFields';
import { showFieldErrors, toNewUniversity, universitySchema } from './universityForm';

const COMMON_REASONS = ['listed', 'unknown', 'notUniversity'] as const;

export function UniversityReviewScreen({
  route,
  navigation,
}: ScreenProps<'UniversityReview'>): ReactElement | null {
  const { request } = route.params;
  // The form unmounts before the screen is left, so that its discard guard does not ask.
  useEffect(() => {
    if (!request) {
      navigation.goBack();
    }
  }, [request, navigation]);
  return (
    request && (
      <UniversityReview
        key={request.id}
        request={request}
        onDone={(next) => navigation.setParams({ request: next })}
      />
    )
  );
}

interface UniversityReviewProps {
  request: Schema<'UniversityRequest'>;
  /** Receives the next request, or null when the queue is empty. */
  onDone: (nextRequest: Schema<'UniversityRequest'> | null) => void;
}

function UniversityReview({ request, onDone }: UniversityReviewProps): ReactElement {
  const decision = useUniversityDecision(request.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // The student's website is no default for the domains, which would verify whoever owns it.
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(universitySchema),
    defaultValues: { name: request.name, shortName: '', emailDomains: '', city: request.city },
  });
  const { dirtyFields, errors } = useFormState({ control });
  useDiscardGuard(Object.keys(dirtyFields).length > 0);
  const { isPending, error, variables } = decision;
  const isDeclining = isPending && variables.verdict === 'decline';

  function submitDecision(choice: UniversityDecision): void {
    decision.mutate(choice, {
      onSuccess: (nextRequest) => {
        showToast({ message: getText(`universityReview.done.${choice.verdict}`) });
        onDone(nextRequest);
      },
      onError: (failure) => showFieldErrors(setError, failure),
    });
  }

  return (
    <ScrollScreen
      header={<NavigationBar title={getText('universityReview.title')} />}
      footer={
        <>
          {/* On a small phone the map is out of view when the button is pressed. */}
          <FieldError message={errors.campus?.message} />
          {variables && <SubmitError error={error} onRetry={() => submitDecision(variables)} />}
          <View style={styles.buttons}>
            <Button
              label={getText('universityReview.decline')}
              variant="destructive"
              isLoading={isDeclining}
              isDisabled={isPending && !isDeclining}
              onPress={() => setIsSheetOpen(true)}
            />
            <Button
              label={getText('universityReview.add')}
              isLoading={isPending && !isDeclining}
              isDisabled={isDeclining}
              onPress={handleSubmit((values) =>
                submitDecision({ verdict: 'add', university: toNewUniversity(values) }),
              )}
              style={styles.add}
            />
          </View>
        </>
      }
    >
      {request.domain !== null && (
        <Notice
          icon={Globe}
          message={getText('universityReview.website', { domain: request.domain })}
        />
      )}
      <UniversityFields control={control} />
      <RejectSheet
        isOpen={isSheetOpen}
        title={getText('universityReview.declineTitle')}
        confirmLabel={getText('universityReview.confirmDecline')}
        commonReasons={COMMON_REASONS.map((name) => getText(`universityReview.reasons.${name}`))}
        onReject={(reason) => submitDecision({ verdict: 'decline', reason })}
        onClose={() => setIsSheetOpen(false)}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  add: { flex: 1 },
});
