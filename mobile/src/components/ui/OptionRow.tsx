import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

interface OptionRowProps extends Pick<RowProps, 'label' | 'description' | 'icon' | 'hasSeparator'> {
  isSelected: boolean;
  onPress: () => void;
}

/** One option of a single choice. */
export function OptionRow({ isSelected, ...rowProps }: OptionRowProps): ReactElement {
  return (
    <Row
      {...rowProps}
      isChecked={isSelected}
      trailing={
        <Icon
          icon={isSelected ? CircleCheck : Circle}
          size={24}
          color={isSelected ? 'brand' : 'foregroundMuted'}
        />
      }
    />
  );
}
