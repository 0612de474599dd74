import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { getText } from '../../locales';
import { useColors } from '../../theme';
import { Row, type RowProps } from './Row';

interface ActionRowProps extends Pick<RowProps, 'label' | 'description' | 'icon' | 'color'> {
  /** Shows a spinner and ignores presses. */
  isLoading: boolean;
  onPress: () => void;
}

/** A row that runs a request instead of opening something. */
export function ActionRow({ isLoading, onPress, ...rowProps }: ActionRowProps): ReactElement {
  const { brand } = useColors();
  const spinner = <ActivityIndicator aria-label={getText('common.loading')} color={brand} />;
  return (
    <Row
      {...rowProps}
      trailing={isLoading ? spinner : null}
      onPress={() => !isLoading && onPress()}
    />
  );
}
