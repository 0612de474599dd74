import type { ReactElement } from 'react';

import { ControlledTextField } from '../../components/ui/ControlledTextField';
import { translate } from '../../locales';
import { MAX_DESCRIPTION_LENGTH, MAX_TITLE_LENGTH, type EditorStepProps } from './listingForm';

export function DescriptionStep({ form }: EditorStepProps): ReactElement {
  return (
    <>
      <ControlledTextField
        control={form.control}
        name="title"
        label={translate('editor.description.title')}
        placeholder={translate('editor.description.titlePlaceholder')}
        lengthLimit={MAX_TITLE_LENGTH}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('description')}
      />
      <ControlledTextField
        control={form.control}
        name="description"
        label={translate('editor.description.text')}
        placeholder={translate('editor.description.textPlaceholder')}
        hint={translate('editor.description.textHint')}
        lengthLimit={MAX_DESCRIPTION_LENGTH}
        multiline
      />
    </>
  );
}
