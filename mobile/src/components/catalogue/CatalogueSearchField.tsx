import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';

import { sizes, spacing } from '../../theme';
import { TextField } from '../ui/TextField';

interface CatalogueSearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function CatalogueSearchField({
  label,
  value,
  onChange,
}: CatalogueSearchFieldProps): ReactElement {
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      icon={Search}
      value={value}
      onChangeText={onChange}
      autoCorrect={false}
      autoFocus
      enterKeyHint="search"
      style={{ marginHorizontal: sizes.sideInset, marginVertical: spacing.xs }}
    />
  );
}
