import { startConversation } from '../../dev/client/chat.ts';
import { verifyStudent } from '../../dev/client/roommates.ts';
import {
  askAvailability,
  bookViewing,
  getViewingTime,
  offerViewing,
} from '../../dev/client/viewings.ts';
import { getButton, openApp } from '../support/app.ts';
import { captureLoadStates } from '../support/loadStates.ts';
import { failRequests, setOffline, stallRequests } from '../support/network.ts';
import { expect, scene } from '../support/scene.ts';

const TITLE = 'Bright room near campus';

scene(
  'lister',
  async ({ page, text, stack, seeker, lister, createUser, createActiveListing, capture }) => {
    const { id } = await createActiveListing();
    const visitor = await createUser({ displayName: 'Mei Lin' });
    await verifyStudent(stack, visitor);
    const visitorChatId = await startConversation(stack, visitor, id);
    await bookViewing(visitor, await offerViewing(lister, visitorChatId));
    await verifyStudent(stack, seeker);
    await startConversation(stack, seeker, id);
    await askAvailability(stack, id);

    await openApp(page, lister);
    await page.getByRole('tab', { name: text.tabs.myListings }).click();
    await expect(getButton(page, text.availability.confirm)).toBeVisible();
    await capture('01-my-listings');
    await getButton(page, text.myListings.menuLabel.replace('%{title}', TITLE)).click();
    await getButton(page, text.myListings.action['mark-rented']).click();
    await expect(getButton(page, text.enquiries.rented.confirm)).toBeVisible();
    await capture('02-mark-rented');
    await getButton(page, text.common.cancel).click();

    const restoreFailed = await failRequests(page, `/listings/${id}/enquiries`);
    await page.getByRole('button', { name: new RegExp(`^2 .*${TITLE}$`) }).click();
    await expect(getButton(page, text.common.retry)).toBeVisible();
    await capture('03-enquiries-error');
    await restoreFailed();
    await getButton(page, text.common.retry).click();
    const enquiry = page.getByRole('button', { name: /^Ana, / });
    await expect(enquiry).toBeVisible();
    await capture('04-enquiries');
    await setOffline(page);
    await capture('04-enquiries-offline');
    await setOffline(page, false);

    await enquiry.click();
    await getButton(page, text.viewingOffer.title).click();
    await getButton(page, text.viewingOffer.addTime).click();
    await capture('05-offer');
    await page.getByRole('radio', { name: text.viewingOffer.mode.video }).click();
    await getButton(page, text.viewingOffer.send).click();
    await expect(page.getByText(text.viewingOffer.invalidLink)).toBeVisible();
    await capture('06-offer-invalid-link');
    await page.getByLabel(text.viewingOffer.link).fill('meet.example/room');
    await getButton(page, text.viewingOffer.send).click();
    await expect(getButton(page, text.viewing.withdraw.label)).toBeVisible();
    await capture('07-offered');
  },
);

scene(
  'seeker',
  async ({ page, text, stack, seeker, lister, createUser, createActiveListing, capture }) => {
    const { id } = await createActiveListing();
    const times = [getViewingTime(2), getViewingTime(3), getViewingTime(4, 10)];
    const video = { mode: 'video', videoUrl: 'https://meet.example/bright-room' } as const;
    const conversationId = await startConversation(stack, seeker, id);
    const viewing = await offerViewing(lister, conversationId, { ...video, times });
    const rival = await createUser({ displayName: 'Mei Lin' });
    const rivalChatId = await startConversation(stack, rival, id);
    await bookViewing(rival, await offerViewing(lister, rivalChatId, { times }));

    const openChat = async () => {
      await openApp(page, seeker);
      await page.getByRole('tab', { name: text.tabs.chats }).click();
      await page.getByRole('button', { name: /^Lena, / }).click();
    };
    await captureLoadStates(
      { page, text, capture },
      '08-card',
      `/viewings/${viewing.id}`,
      openChat,
    );
    await openChat();
    const choice = page.getByText(text.viewing.choose, { exact: true }).first();
    await expect(choice).toBeVisible();
    await capture('09-choose');

    await choice.click();
    await expect(getButton(page, text.viewing.join)).toBeVisible();
    await capture('10-booked');
    await getButton(page, text.viewing.cancel.label).click();
    await expect(getButton(page, text.viewing.cancel.confirm)).toBeVisible();
    await capture('11-cancel');
    await getButton(page, text.viewing.cancel.confirm).click();
    await expect(page.getByText(text.viewing.status.cancelled, { exact: true })).toBeVisible();
    await offerViewing(lister, conversationId);
    await lister.api.POST('/listings/{id}/mark-rented', { params: { path: { id } } });
    await expect(page.getByText(text.viewing.offerClosed)).toBeVisible();
    await capture('12-cancelled-and-rented');
  },
);

scene(
  'no enquiries',
  async ({ page, text, stack, seeker, lister, createActiveListing, capture }) => {
    const { id } = await createActiveListing();
    await startConversation(stack, seeker, id);
    const restoreStalled = await stallRequests(page, `/listings/${id}/enquiries`);
    await openApp(page, lister);
    await page.getByRole('tab', { name: text.tabs.myListings }).click();
    await page.getByRole('button', { name: new RegExp(`^1 .*${TITLE}$`) }).click();
    await capture('13-enquiries-loading');

    await restoreStalled();
    await lister.api.PUT('/blocks/{userId}', { params: { path: { userId: seeker.id } } });
    await expect(page.getByText(text.enquiries.emptyTitle)).toBeVisible();
    await capture('14-enquiries-empty');
  },
);
