import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { checkListingEdit, publishListing, saveListing } from '../../api/ownListings';
import type { Schema } from '../../api/types';
import type { Uploads } from '../../components/uploads/useUploads';
import { getText } from '../../locales';
import { requestConfirmation } from '../../stores/confirmation';
import { toListingPatch, type ListingValues } from './listingForm';

interface SubmissionOptions {
  formId: string;
  /** Undefined for a new listing. */
  listing: Schema<'Listing'> | undefined;
  photoUploads: Uploads;
  proofUploads: Uploads;
  /** Called once the server has the listing, which is before it is published. */
  onSaved: (listingId: string) => void;
}

interface Submission {
  values: ListingValues;
  shouldPublish: boolean;
}

async function confirmReview(
  listing: Schema<'Listing'>,
  patch: Schema<'ListingPatch'>,
): Promise<boolean> {
  const review = await checkListingEdit(listing.id, patch);
  return (
    review === 'none' ||
    requestConfirmation({
      title: getText('editor.review.title'),
      message: getText(`editor.review.${review}`),
      confirmLabel: getText('editor.review.confirm'),
      cancelLabel: getText('common.discard.cancel'),
    })
  );
}

/** Uploads the files, then saves. Resolves to null if the lister declines a new review. */
export function useListingSubmission({
  formId,
  listing,
  photoUploads,
  proofUploads,
  onSaved,
}: SubmissionOptions): UseMutationResult<Schema<'Listing'> | null, Error, Submission> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ values, shouldPublish }) =>
      photoUploads.sendWithKeys((photoKeys) =>
        proofUploads.sendWithKeys(async (proofKeys) => {
          const patch = toListingPatch(values, photoKeys, proofKeys);
          if (listing && !(await confirmReview(listing, patch))) {
            return null;
          }
          const target = listing ? { id: listing.id } : { clientId: formId };
          const savedListing = await saveListing(queryClient, target, patch);
          onSaved(savedListing.id);
          return shouldPublish ? publishListing(queryClient, savedListing) : savedListing;
        }),
      ),
    meta: { handlesError: true },
  });
}
