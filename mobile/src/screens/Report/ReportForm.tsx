import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { findFieldErrorText } from '../../api/errorText';
import { useSendReport } from '../../api/safety';
import type { Schema } from '../../api/types';
import { Button } from '../../components/ui/Button';
import { ControlledTextField } from '../../components/ui/ControlledTextField';
import { FieldError } from '../../components/ui/FieldError';
import { Introduction } from '../../components/ui/Introduction';
import { NavigationBar } from '../../components/ui/NavigationBar';
import { OptionRow } from '../../components/ui/OptionRow';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { SubmitError } from '../../components/ui/SubmitError';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { getText } from '../../locales';
import type { StackRoutes } from '../../navigation/routes';
import { getMemberName } from '../../utils/chatText';
import { createOptionalTextSchema } from '../../utils/fieldSchemas';

type Reason = Schema<'ReportReason'>;

const MAX_DETAILS_LENGTH = 1000;

const REASONS: Record<Schema<'ReportTargetType'>, Reason[]> = {
  listing: ['scam', 'inaccurate', 'unavailable', 'discrimination', 'inappropriate', 'other'],
  user: ['scam', 'harassment', 'impersonation', 'discrimination', 'inappropriate', 'other'],
  message: ['scam', 'harassment', 'discrimination', 'inappropriate', 'spam', 'other'],
};

const reportSchema = z.object({
  reason: z.custom<Reason>(Boolean, { error: () => getText('report.reasonRequired') }),
  details: createOptionalTextSchema(MAX_DETAILS_LENGTH),
});

interface ReportFormProps {
  target: StackRoutes['Report'];
  onSent: () => void;
}

export function ReportForm({ target, onSent }: ReportFormProps): ReactElement {
  const { targetType, targetId, author } = target;
  const report = useSendReport();
  const { control, handleSubmit, setError } = useForm<z.infer<typeof reportSchema>>({
    resolver: zodResolver(reportSchema),
    defaultValues: { reason: target.reason, details: '' },
  });
  const reason = useController({ control, name: 'reason' });
  const question = getText(`report.question.${targetType}`);
  useDiscardGuard(useWatch({ control, name: 'details' }).trim() !== '');

  function showDetailsError(error: Error): void {
    const message = findFieldErrorText(error, 'details');
    if (message) {
      setError('details', { message });
    }
  }

  const sendReport = handleSubmit((values) =>
    report.mutate(
      { targetType, targetId, ...values },
      { onSuccess: onSent, onError: showDetailsError },
    ),
  );

  return (
    <ScrollScreen
      header={<NavigationBar />}
      footer={
        <>
          <FieldError message={reason.fieldState.error?.message} />
          <SubmitError error={report.error} onRetry={sendReport} />
          <Button
            label={getText('report.send')}
            isLoading={report.isPending}
            onPress={sendReport}
          />
        </>
      }
    >
      <Introduction
        title={question}
        message={getText(`report.explanation.${targetType}`, { name: getMemberName(author) })}
      />
      <View role="radiogroup" aria-label={question}>
        {REASONS[targetType].map((value) => (
          <OptionRow
            key={value}
            label={getText(`report.reason.${value}`)}
            isSelected={value === reason.field.value}
            onPress={() => reason.field.onChange(value)}
          />
        ))}
      </View>
      <ControlledTextField
        control={control}
        name="details"
        label={getText('report.details')}
        lengthLimit={MAX_DETAILS_LENGTH}
        multiline
      />
    </ScrollScreen>
  );
}
