import type { ReactElement } from 'react';

import { ControlledTextField } from '../../components/ui/ControlledTextField';
import { getText } from '../../locales';
import { MAX_DESCRIPTION_LENGTH, MAX_TITLE_LENGTH, type EditorStepProps } from './listingForm';

export function DescriptionStep({ form }: EditorStepProps): ReactElement {
  return (
    <>
      <ControlledTextField
        control={form.control}
        name="title"
        label={getText('editor.description.title')}
        placeholder={getText('editor.description.titlePlaceholder')}
        lengthLimit={MAX_TITLE_LENGTH}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('description')}
      />
      <ControlledTextField
        control={form.control}
        name="description"
        label={getText('editor.description.text')}
        placeholder={getText('editor.description.textPlaceholder')}
        hint={getText('editor.description.textHint')}
        lengthLimit={MAX_DESCRIPTION_LENGTH}
        multiline
      />
    </>
  );
}
