import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { DocumentField } from '../../components/uploads/DocumentField';
import { getText } from '../../locales';
import type { EditorStepProps } from './listingForm';
import { useListingField } from './useListingField';

export function ProofStep({ form, proofUploads }: EditorStepProps): ReactElement {
  const { value, error, onChange } = useListingField(form, 'proofs');
  return (
    <>
      <Text color="foregroundMuted">{getText('editor.proof.message')}</Text>
      <DocumentField documents={value} uploads={proofUploads} error={error} onChange={onChange} />
      <Notice icon={Lock} tone="brand" message={getText('editor.proof.privacy')} />
    </>
  );
}
