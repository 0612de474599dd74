import Eye from 'lucide-react-native/icons/eye';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useCityUniversities } from '../../api/catalogue';
import { useCurrentUser } from '../../api/currentUser';
import { usePublicStreet } from '../../api/ownListings';
import { ListingFacts } from '../../components/listings/ListingFacts';
import { ListingGallery } from '../../components/listings/ListingGallery';
import { ListingPrice } from '../../components/listings/ListingPrice';
import { Notice } from '../../components/ui/Notice';
import { Skeleton, SkeletonBlock } from '../../components/ui/Skeleton';
import type { FormFile } from '../../components/uploads/formFiles';
import { UploadFailure } from '../../components/uploads/UploadFailure';
import type { Uploads } from '../../components/uploads/useUploads';
import { getText } from '../../locales';
import { radii } from '../../theme';
import { parsePriceInput } from '../../utils/money';
import { extractFirstName } from '../../utils/text';
import type { ListingValues } from './listingForm';

interface ListingPreviewProps {
  values: ListingValues;
  photoUploads: Uploads;
  hasReviewNotice: boolean;
}

/** The unsaved listing as seekers will see it. */
export function ListingPreview(props: ListingPreviewProps): ReactElement {
  const { values, photoUploads, hasReviewNotice } = props;
  const listing = usePreviewListing(values);
  return (
    <>
      <Notice
        icon={Eye}
        tone="brand"
        message={getText(`editor.preview.${hasReviewNotice ? 'reviewNotice' : 'notice'}`)}
      />
      <PreviewGallery photos={values.photos} uploads={photoUploads} />
      <ListingFacts listing={listing}>
        <ListingPrice listing={{ ...listing, priceMonthly: parsePriceInput(values.price) }} />
      </ListingFacts>
    </>
  );
}

function usePreviewListing(values: ListingValues): ComponentProps<typeof ListingFacts>['listing'] {
  const user = useCurrentUser();
  const { data: street = null } = usePublicStreet(values.address.trim());
  const { data: universities = [] } = useCityUniversities(values.city?.id);
  return {
    ...values,
    owner: { ...user, firstName: extractFirstName(user.displayName) },
    title: values.title.trim(),
    description: values.description.trim() || null,
    deposit: parsePriceInput(values.deposit) ?? 0,
    currency: values.city?.currency ?? null,
    street,
    lat: values.pin?.latitude ?? null,
    lng: values.pin?.longitude ?? null,
    isLocationExact: false,
    universities: universities.filter(({ id }) => values.universityIds.includes(id)),
    distance: null,
  };
}

function PreviewGallery({
  photos,
  uploads,
}: {
  photos: FormFile[];
  uploads: Uploads;
}): ReactElement {
  const states = photos.map(uploads.getState);
  const failures = states.filter((state) => state.status === 'failed');
  const photoKeys = states.flatMap((state) => (state.status === 'uploaded' ? state.mediaKey : []));
  if (failures[0]) {
    return (
      <UploadFailure
        title={getText('uploads.photosFailed', { count: failures.length })}
        error={failures[0].error}
        onRetry={uploads.retryFailed}
      />
    );
  }
  if (photoKeys.length < photos.length) {
    return (
      <Skeleton>
        <SkeletonBlock aspectRatio={4 / 3} borderRadius={radii.photo} />
      </Skeleton>
    );
  }
  return <ListingGallery photoKeys={photoKeys} style={styles.gallery} />;
}

const styles = StyleSheet.create({ gallery: { borderRadius: radii.photo } });
