import Lock from 'lucide-react-native/icons/lock';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { useSubmitStudentDocument } from '../../api/students';
import type { Schema } from '../../api/types';
import { Button } from '../../components/ui/Button';
import { FieldError } from '../../components/ui/FieldError';
import { Introduction } from '../../components/ui/Introduction';
import { Notice } from '../../components/ui/Notice';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { SubmitError } from '../../components/ui/SubmitError';
import { TextButton } from '../../components/ui/TextButton';
import { DocumentField } from '../../components/uploads/DocumentField';
import { deleteLocalFiles, type FormFile } from '../../components/uploads/formFiles';
import { useUploads } from '../../components/uploads/useUploads';
import { getText } from '../../locales';
import { useServices } from '../../services';
import { showToast } from '../../stores/toast';

interface LetterStepProps {
  header: ReactElement;
  university: Schema<'University'>;
  rejectReason: string | null;
  /** Undefined for a university without email domains. */
  onChooseEmail: (() => void) | undefined;
  onSent: () => void;
}

export function LetterStep(props: LetterStepProps): ReactElement {
  const { header, university, rejectReason, onChooseEmail, onSent } = props;
  const { files } = useServices();
  const [documents, setDocuments] = useState<FormFile[]>([]);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const uploads = useUploads('proof', 'documentKey', documents);
  const submission = useSubmitStudentDocument(uploads);
  const isMissing = documents.length === 0;

  // The app's copy of the letter stays on the phone no longer than this step.
  const deleteLocalCopy = useEffectEvent(() => deleteLocalFiles(files, documents));
  useEffect(() => () => deleteLocalCopy(), []);

  function submitLetter(): void {
    setWasSubmitted(true);
    if (!isMissing) {
      submission.mutate(undefined, {
        onSuccess: () => {
          showToast({ message: getText('student.letter.sent') });
          onSent();
        },
      });
    }
  }

  return (
    <ScrollScreen
      header={header}
      footer={
        <>
          <FieldError
            message={wasSubmitted && isMissing ? getText('student.letter.missing') : undefined}
          />
          <SubmitError error={submission.error} onRetry={submitLetter} />
          <Button
            label={getText('student.letter.submit')}
            isLoading={submission.isPending}
            onPress={submitLetter}
          />
        </>
      }
    >
      <Introduction
        title={getText('student.letter.title')}
        message={getText('student.letter.message', { university: university.shortName })}
      />
      {rejectReason !== null && (
        <Notice
          icon={MessageSquareWarning}
          tone="warning"
          title={getText('student.rejected.title')}
          message={rejectReason}
        />
      )}
      <DocumentField documents={documents} uploads={uploads} onChange={setDocuments} />
      <Notice icon={Lock} tone="brand" message={getText('student.letter.privacy')} />
      {onChooseEmail && (
        <TextButton label={getText('student.letter.useEmail')} onPress={onChooseEmail} />
      )}
    </ScrollScreen>
  );
}
