import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';

import { useListingSearch } from '../../api/listings';
import type { Schema } from '../../api/types';
import { ListingCardList } from '../../components/listings/ListingCardList';
import { EmptyView } from '../../components/ui/EmptyView';
import { Sheet } from '../../components/ui/Sheet';
import { getText } from '../../locales';
import type { SearchParameters } from '../../utils/searchFilters';

interface ClusterSheetProps {
  parameters: SearchParameters;
  /** Null while the sheet is closed. */
  bounds: Schema<'MapBounds'> | null;
  onClose: () => void;
}

/** Lists the places of a cluster that no zoom would separate. */
export function ClusterSheet(props: ClusterSheetProps): ReactElement {
  return (
    <Sheet
      isOpen={props.bounds !== null}
      title={getText('map.clusterTitle')}
      isFullHeight
      onClose={props.onClose}
    >
      <ClusterList {...props} />
    </Sheet>
  );
}

function ClusterList({ parameters, bounds, onClose }: ClusterSheetProps): ReactElement {
  // The list keeps its content while the sheet slides away.
  const [openedBounds] = useState(bounds);
  const query = useListingSearch({ ...parameters, ...openedBounds });
  return (
    <ListingCardList
      query={query}
      emptyView={<EmptyView icon={SearchX} title={getText('map.empty')} />}
      onOpen={onClose}
    />
  );
}
