import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { DocumentField } from '../../components/uploads/DocumentField';
import { translate } from '../../locales';
import type { EditorStepProps } from './listingForm';
import { useListingField } from './useListingField';

export function ProofStep({ form, proofUploads }: EditorStepProps): ReactElement {
  const { value, error, onChange } = useListingField(form, 'proofs');
  return (
    <>
      <Text color="foregroundMuted">{translate('editor.proof.message')}</Text>
      <DocumentField documents={value} uploads={proofUploads} error={error} onChange={onChange} />
      <Notice icon={Lock} tone="brand" message={translate('editor.proof.privacy')} />
    </>
  );
}
