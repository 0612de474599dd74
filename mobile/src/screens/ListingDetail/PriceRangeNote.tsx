import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import type { ReactElement } from 'react';

import type { Schema } from '../../api/types';
import { Notice } from '../../components/ui/Notice';
import { usePriceRangeText } from '../../hooks/usePriceRangeText';

export function PriceRangeNote({ listing }: { listing: Schema<'Listing'> }): ReactElement | null {
  const text = usePriceRangeText(listing.city, listing.type);
  return text === null ? null : <Notice icon={ChartNoAxesColumn} message={text} />;
}
