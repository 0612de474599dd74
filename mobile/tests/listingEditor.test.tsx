import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import { readData } from '../../dev/client/api';
import { approveListing, createPendingListing } from '../../dev/client/listings';
import { createUniversity, createUser, type SignedInUser } from '../../dev/client/users';
import { stubRateLimit } from './support/network';
import {
  fillField,
  pressButton,
  pressTab,
  renderApp,
  restartApp,
  stack,
} from './support/renderApp';

afterEach(() => jest.restoreAllMocks());

async function createLister() {
  const university = await createUniversity(stack);
  return { university, lister: await createUser(stack, { university, roles: ['lister'] }) };
}

async function openStep(title: string) {
  await pressButton(new RegExp(`^Step \\d, ${title}`));
}

async function startAtStep(title: string) {
  const { lister, university } = await createLister();
  const services = await renderApp(lister);
  await pressButton('List a place');
  await openStep(title);
  return { lister, university, services };
}

async function addPhoto() {
  await pressButton(/^Add photos/);
  await pressButton('Choose from library');
}

async function listOwnListings(lister: SignedInUser) {
  return (await readData(lister.api.GET('/me/listings'))).items;
}

async function saveDraft(lister: SignedInUser) {
  await pressButton('Save draft');
  await screen.findByText('Drafts');
  return (await listOwnListings(lister))[0];
}

describe('a new listing', () => {
  it('is published with the city and the nearby university as defaults', async () => {
    const { lister, university } = await startAtStep('Address');
    await fillField('Street and house number', 'Lindenstraße 12');
    await screen.findByRole('checkbox', { checked: true });
    await pressButton('Next');
    await fillField('Monthly rent', '1.200');
    await openStep('Photos');
    await addPhoto();
    await screen.findByText('Cover');
    await pressButton('Next');
    await fillField('Title', 'Quiet room');
    await pressButton('Next');
    await pressButton('Preview');

    await pressButton('Publish');

    await screen.findByText('Pending review');
    expect(await listOwnListings(lister)).toMatchObject([
      { priceMonthly: 120_000, cityId: university.city.id, universityIds: [university.id] },
    ]);
  });

  it('opens no second picker while picked photos are being resized', async () => {
    const { services } = await startAtStep('Photos');
    services.files.pickPhotos.mockReturnValue(new Promise(() => {}));
    await addPhoto();

    await userEvent.press(await screen.findByRole('button', { name: /^Add photos/, busy: true }));

    expect(screen.queryByRole('button', { name: 'Choose from library' })).toBeNull();
  });

  it('takes its type from the picker', async () => {
    const { lister } = await startAtStep('Type');

    await fireEvent(screen.getByLabelText('What are you letting?'), 'valueChange', 'studio', 1);

    expect(await saveDraft(lister)).toMatchObject({ type: 'studio' });
  });

  it('opens the first incomplete step instead of the preview', async () => {
    await startAtStep('Proof');

    await pressButton('Preview');

    expect(await screen.findByText('Enter the street and the house number.')).toBeOnTheScreen();
  });

  it('shows an error of the server at its field and step', async () => {
    await startAtStep('Dates');
    await fireEvent(screen.getByLabelText('Available from'), 'change', addDays(new Date(), -3));
    await openStep('Details');

    await pressButton('Save draft');

    expect(await screen.findByText('Choose today or a later date.')).toBeOnTheScreen();
  });

  it('asks for a manual pin when geocoding is rate limited', async () => {
    await startAtStep('Address');
    stubRateLimit('/geocode');

    await fillField('Street and house number', 'Lindenstraße 12');

    expect(await screen.findByText(/^You’ve looked up a lot of addresses/)).toBeOnTheScreen();
  });

  it('keeps the form when it is saved offline', async () => {
    const { lister, services } = await startAtStep('Details');
    await fillField('Title', 'Quiet room');
    await act(() => services.setOnline(false));
    await pressButton('Save draft');
    await screen.findByText('You’re offline. Connect and try again.');

    await act(() => services.setOnline(true));

    expect(await saveDraft(lister)).toMatchObject({ title: 'Quiet room' });
  });

  it('continues at the same step after a restart', async () => {
    const { services } = await startAtStep('Details');
    await fillField('Title', 'Quiet room');

    await restartApp(services);
    await pressButton('List a place');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Quiet room');
  });
});

describe('files', () => {
  it('saves the photos in the chosen order', async () => {
    const { lister, services } = await startAtStep('Photos');
    await addPhoto();
    await screen.findByText('Cover');
    await addPhoto();
    await pressButton('Photo 2 of 2');

    await pressButton('Use as the cover');

    const listing = await saveDraft(lister);
    const responses = await Promise.all(
      services.files.uploadFile.mock.results.map((result) => result.value),
    );
    const uploadedKeys = responses.map((response) => JSON.parse(response.body).key);
    expect(listing?.photoKeys).toEqual(uploadedKeys.reverse());
  });

  it('says how many picked photos could not be opened', async () => {
    const { services } = await startAtStep('Photos');
    services.files.pickPhotos.mockResolvedValue({
      status: 'picked',
      files: [],
      unreadableCount: 2,
    });

    await addPhoto();

    expect(await screen.findByText(/^2 photos couldn’t be opened/)).toBeOnTheScreen();
  });

  it('deletes the copy of a removed photo', async () => {
    const { services } = await startAtStep('Photos');
    await addPhoto();
    await screen.findByText('Cover');
    await pressButton('Photo 1 of 1');

    await pressButton('Remove photo');

    await waitFor(() => expect(services.files.deleteFile).toHaveBeenCalled());
    expect(screen.queryByText('Cover')).not.toBeOnTheScreen();
  });

  it('deletes the copy of the proof once it is saved', async () => {
    const { lister, services } = await startAtStep('Proof');
    await pressButton(/^Add a document/);
    await screen.findByText('Uploaded');

    const listing = await saveDraft(lister);

    expect(listing?.proofKey).toEqual(expect.any(String));
    expect(services.files.deleteFile).toHaveBeenCalledTimes(1);
  });

  it('deletes the copies when the form is discarded', async () => {
    const { services } = await startAtStep('Photos');
    await addPhoto();
    await screen.findByText('Cover');

    await pressButton('Close');
    await pressButton('Discard');

    await waitFor(() => expect(services.files.deleteFile).toHaveBeenCalledTimes(1));
  });

  it('refuses a document over 10 MB without uploading it', async () => {
    const { services } = await startAtStep('Proof');
    services.files.pickDocument.mockResolvedValue({
      storageName: 'lease.pdf',
      displayName: 'lease.pdf',
      mimeType: 'application/pdf',
      byteCount: 11 * 1024 * 1024,
    });

    await pressButton(/^Add a document/);

    expect(await screen.findByText(/over 10 MB/)).toBeOnTheScreen();
    expect(services.files.uploadFile).not.toHaveBeenCalled();
  });

  it('links to the settings when the camera is denied', async () => {
    const { services } = await startAtStep('Photos');
    services.files.pickPhotos.mockResolvedValue({ status: 'permissionDenied' });
    await pressButton(/^Add photos/);
    await pressButton('Take a photo');

    await pressButton('Open settings');

    await waitFor(() => expect(services.system.openAppSettings).toHaveBeenCalled());
  });
});

describe('an edit of an approved listing', () => {
  async function saveNewRent() {
    const { lister, university } = await createLister();
    const moderator = await createUser(stack, { university, roles: ['seeker', 'moderator'] });
    await approveListing(moderator, (await createPendingListing(stack, lister, university)).id);
    await renderApp(lister);
    await pressTab('My listings');
    await pressButton(/^Bright room/);
    await openStep('Price');
    await fillField('Monthly rent', '450');
    await pressButton('Save');
    await screen.findByText(/loses its Verified badge/);
    return lister;
  }

  it('is not saved while the review notice is open', async () => {
    const lister = await saveNewRent();

    expect(await listOwnListings(lister)).toMatchObject([{ priceMonthly: 42_000, verified: true }]);
  });

  it('is saved when the lister accepts the review', async () => {
    await saveNewRent();

    await pressButton('Save anyway');

    expect(await screen.findByText('Edits in review')).toBeOnTheScreen();
  });
});
