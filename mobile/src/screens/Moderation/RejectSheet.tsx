import { zodResolver } from '@hookform/resolvers/zod';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '../../components/ui/Button';
import { ControlledTextField } from '../../components/ui/ControlledTextField';
import { Row } from '../../components/ui/Row';
import { Sheet } from '../../components/ui/Sheet';
import { TextButton } from '../../components/ui/TextButton';
import { getText } from '../../locales';
import { createRequiredTextSchema } from '../../utils/fieldSchemas';

const MAX_REASON_LENGTH = 500;

const rejectionSchema = z.object({ reason: createRequiredTextSchema(MAX_REASON_LENGTH) });

interface RejectSheetProps {
  isOpen: boolean;
  title?: string;
  /** The label of the button that sends a typed reason. */
  confirmLabel?: string;
  commonReasons: string[];
  /** Called once the sheet has gone. A typed reason is kept, in case the request fails. */
  onReject: (reason: string) => void;
  onClose: () => void;
}

export function RejectSheet(props: RejectSheetProps): ReactElement {
  const { isOpen, title, confirmLabel, commonReasons, onReject, onClose } = props;
  const [isWriting, setIsWriting] = useState(false);
  const [chosenReason, setChosenReason] = useState<string | null>(null);
  const form = useForm({ resolver: zodResolver(rejectionSchema), defaultValues: { reason: '' } });

  function chooseReason(reason: string): void {
    setChosenReason(reason);
    onClose();
  }

  function reportChosenReason(): void {
    setChosenReason(null);
    if (chosenReason !== null) {
      onReject(chosenReason);
    }
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={title ?? getText('moderation.rejectTitle')}
      headerAction={
        isWriting && (
          <TextButton label={getText('common.back')} onPress={() => setIsWriting(false)} />
        )
      }
      footer={
        isWriting && (
          <Button
            label={confirmLabel ?? getText('moderation.sendRejection')}
            onPress={form.handleSubmit(({ reason }) => chooseReason(reason))}
          />
        )
      }
      onClose={onClose}
      onDismissed={reportChosenReason}
    >
      {isWriting ? (
        <ControlledTextField
          control={form.control}
          name="reason"
          label={getText('moderation.reason')}
          hint={getText('moderation.reasonHint')}
          lengthLimit={MAX_REASON_LENGTH}
          multiline
          autoFocus
        />
      ) : (
        <>
          {commonReasons.map((reason) => (
            <Row key={reason} label={reason} trailing={null} onPress={() => chooseReason(reason)} />
          ))}
          <Row
            icon={Pencil}
            color="brand"
            label={getText('moderation.otherReason')}
            hasSeparator={false}
            onPress={() => setIsWriting(true)}
          />
        </>
      )}
    </Sheet>
  );
}
