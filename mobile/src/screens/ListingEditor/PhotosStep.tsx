import type { ReactElement } from 'react';

import { Text } from '../../components/ui/Text';
import { PhotoGrid } from '../../components/uploads/PhotoGrid';
import { getText } from '../../locales';
import { MAX_PHOTO_COUNT, type EditorStepProps } from './listingForm';
import { useListingField } from './useListingField';

export function PhotosStep({ form, photoUploads }: EditorStepProps): ReactElement {
  const { value, error, onChange } = useListingField(form, 'photos');
  return (
    <>
      <Text color="foregroundMuted">
        {getText(value.length === 0 ? 'editor.photos.emptyMessage' : 'editor.photos.message')}
      </Text>
      <PhotoGrid
        photos={value}
        maxCount={MAX_PHOTO_COUNT}
        uploads={photoUploads}
        error={error}
        onChange={onChange}
      />
    </>
  );
}
