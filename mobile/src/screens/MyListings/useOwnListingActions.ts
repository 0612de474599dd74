import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import KeyRound from 'lucide-react-native/icons/key-round';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Send from 'lucide-react-native/icons/send';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { hasErrorCode } from '../../api/errors';
import { useDeleteListing, useListingAction } from '../../api/ownListings';
import type { Schema } from '../../api/types';
import type { SheetAction } from '../../components/ui/ActionSheet';
import { getText } from '../../locales';
import { useServices } from '../../services';
import { requestConfirmation } from '../../stores/confirmation';
import { showToast } from '../../stores/toast';
import { deletePersistedForm, findPersistedForm } from '../ListingEditor/persistedForms';

type ListingAction = Schema<'ListingAction'>;

const ACTION_ICONS = { publish: Send, pause: Pause, resume: Play, 'mark-rented': KeyRound };

interface OwnListingActions {
  menuActions: SheetAction[];
  isPending: boolean;
  openEditor: () => void;
}

function getActionLabel(action: ListingAction, status: Schema<'ListingStatus'>): string {
  return action === 'publish'
    ? getText(`myListings.publishLabel.${status === 'rented' ? 'rented' : 'rejected'}`)
    : getText(`myListings.action.${action}`);
}

function getResultMessage({ status }: Schema<'Listing'>): string {
  return status === 'active' || status === 'paused' || status === 'rented'
    ? getText(`myListings.done.${status}`)
    : getText('editor.saved.pending');
}

export function useOwnListingActions(listing: Schema<'Listing'>, title: string): OwnListingActions {
  const navigation = useNavigation();
  const { files } = useServices();
  const { id: listingId, status } = listing;
  const statusChange = useListingAction(listingId);
  const deletion = useDeleteListing(listingId, () => {
    const persistedForm = findPersistedForm(listingId);
    if (persistedForm) {
      deletePersistedForm(files, persistedForm.formId);
    }
    showToast({ message: getText('myListings.delete.done') });
  });
  const openEditor = (): void => navigation.navigate('ListingEditor', { listingId });

  // The row can unmount as it moves to another group, which would drop the callbacks of `mutate`.
  function changeStatus(action: ListingAction): void {
    statusChange.mutateAsync(action).then(
      (changedListing) => showToast({ message: getResultMessage(changedListing) }),
      (error: unknown) => hasErrorCode(error, 'validation_failed') && openEditor(),
    );
  }

  /** Asks first if the change sends a notice to enquirers, which cannot be taken back. */
  async function requestStatusChange(action: ListingAction): Promise<void> {
    const count = action === 'mark-rented' ? (listing.activity?.enquiryCount ?? 0) : 0;
    const isConfirmed =
      count === 0 ||
      (await requestConfirmation({
        title: getText('enquiries.rented.title'),
        message: getText('enquiries.rented.message', { count }),
        confirmLabel: getText('enquiries.rented.confirm'),
      }));
    if (isConfirmed) {
      changeStatus(action);
    }
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: getText('myListings.delete.title'),
      message: getText('myListings.delete.message', { title }),
      confirmLabel: getText('myListings.delete.label'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate();
    }
  }

  // A draft is published from its preview in the editor.
  const isDraft = status === 'draft';
  const publishedActions: SheetAction[] = [
    {
      label: getText('myListings.view'),
      icon: Eye,
      onPress: () => navigation.navigate('ListingDetail', { listingId }),
    },
    ...listing.allowedActions.map((action) => ({
      label: getActionLabel(action, status),
      icon: ACTION_ICONS[action],
      onPress: () => requestStatusChange(action),
    })),
  ];
  return {
    menuActions: [
      { label: getText('myListings.edit'), icon: Pencil, onPress: openEditor },
      ...(isDraft ? [] : publishedActions),
      {
        label: getText('myListings.delete.label'),
        icon: Trash2,
        isDestructive: true,
        onPress: confirmDeletion,
      },
    ],
    isPending: statusChange.isPending || deletion.isPending,
    openEditor,
  };
}
