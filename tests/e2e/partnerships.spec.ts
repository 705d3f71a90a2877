import { readCollection, readDocument } from '~/tests/server/support/documents';
import { createUser } from '~/tests/server/support/users';

import { signInAs, signInAsNewUser, submitLogin } from './support/account';
import {
  enterText,
  expect,
  getControl,
  getText,
  openApp,
  pressControl,
  test as baseTest,
} from './support/app';
import { getPageDate, signInWithPartner } from './support/partners';

const HABIT_TITLE = 'Take medication';
const EVENT_URL_PATTERN = /sendPartnerEvent/;

const test = baseTest.extend({
  /** A second client, with its own storage and session. */
  partnerPage: async ({ browser }, runTest) => {
    const context = await browser.newContext();
    await runTest(await context.newPage());
    await context.close();
  },
});

/** Leaves `page` on the habit list, with one habit that is shared with "Partner B". */
async function createSharedHabit(page) {
  await openApp(page, '/habits');
  const partners = await signInWithPartner(page);
  await pressControl(page, 'Add your first habit');
  await enterText(page, 'Title', HABIT_TITLE);
  await pressControl(page, /^Share with partners/, 'switch');
  await pressControl(page, 'Partner B', 'checkbox');
  await pressControl(page, 'Done');
  await pressControl(page, 'Save habit');
  return { ...partners, partnershipPath: `partnerships/${partners.partnershipId}` };
}

test('acceptance check 9: a partner sees the count of a shared habit rise, and nothing else', async ({
  page,
  partnerPage,
}) => {
  const { inviter, invitee, partnershipId, partnershipPath } = await createSharedHabit(page);
  await openApp(partnerPage, '/together');
  await signInAs(partnerPage, invitee);
  await getText(partnerPage, 'Nothing here yet').waitFor();
  const request = page.waitForRequest(EVENT_URL_PATTERN);

  await pressControl(page, HABIT_TITLE, 'checkbox');

  await expect(getText(partnerPage, 'Habits: 1 today · 1 this week')).toBeVisible();
  await expect(getText(partnerPage, 'Partner A completed 1 habit')).toBeVisible();
  const localDate = await getPageDate(page);
  const content = { localDate, type: 'countUpdate', templateId: 'habitsCompleted', count: 1 };
  expect((await request).postDataJSON()).toEqual({ partnershipId, ...content });
  expect(await readCollection(`${partnershipPath}/events`)).toEqual([
    { ...content, senderUid: inviter.uid, at: expect.any(String) },
  ]);
  expect(await readDocument(partnershipPath)).toEqual({
    status: 'active',
    createdAt: expect.any(String),
    memberUids: [inviter.uid, invitee.uid],
    members: {
      [inviter.uid]: { displayName: 'Partner A', checkInStreak: null },
      [invitee.uid]: { displayName: 'Partner B', checkInStreak: null },
    },
    dailyCounts: { [inviter.uid]: { [localDate]: 1 }, [invitee.uid]: {} },
  });
});

test('a completion, its removal and a second completion offline raise the count by 1 when the request is retried', async ({
  page,
  context,
}) => {
  const { inviter, partnershipPath } = await createSharedHabit(page);
  const checkbox = getControl(page, HABIT_TITLE, 'checkbox');
  const deliveredCounts = [];
  // The server handles the first request, but its response is lost.
  await page.route(EVENT_URL_PATTERN, async (route) => {
    const response = await route.fetch();
    await (deliveredCounts.length === 0 ? route.abort() : route.fulfill({ response }));
    deliveredCounts.push(route.request().postDataJSON().count);
  });

  await context.setOffline(true);
  for (const checked of [true, false, true]) {
    await checkbox.click();
    await expect(checkbox).toBeChecked({ checked });
  }
  await context.setOffline(false);

  await expect.poll(() => deliveredCounts).toEqual([1, 1]);
  const { dailyCounts } = await readDocument(partnershipPath);
  expect(Object.values(dailyCounts[inviter.uid])).toEqual([1]);
  expect(await readCollection(`${partnershipPath}/events`)).toMatchObject([{ count: 1 }]);
});

test('two clients form a partnership through the invite link', async ({
  page,
  context,
  partnerPage,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(page, '/together');
  await signInAsNewUser(page);
  await pressControl(page, 'Invite a partner');
  await enterText(page, 'Name your partners see', 'Partner A');
  await pressControl(page, 'Create invitation');
  await pressControl(page, 'Share invitation');
  const [link] = (await page.evaluate(() => navigator.clipboard.readText())).match(/http\S+/);

  await openApp(partnerPage, link);
  await pressControl(partnerPage, 'Sign in');
  await submitLogin(partnerPage, await createUser());
  await expect(getText(partnerPage, 'Partner A invited you')).toBeVisible();
  await pressControl(partnerPage, 'Become partners');
  await enterText(partnerPage, 'Name your partners see', 'Partner B');
  await pressControl(partnerPage, 'Accept invitation');
  await pressControl(partnerPage, 'Go to Together');

  await expect(getControl(partnerPage, /^Partner A/)).toBeVisible();
  await expect(getControl(page, /^Partner B/)).toBeVisible();
});

test('an open partnership closes when the partner ends it', async ({ page, partnerPage }) => {
  await openApp(page, '/together');
  const { invitee } = await signInWithPartner(page);
  await openApp(partnerPage, '/together');
  await signInAs(partnerPage, invitee);
  await pressControl(partnerPage, /^Partner A/);
  await pressControl(page, /^Partner B/);

  await pressControl(partnerPage, 'End partnership');
  await partnerPage.getByRole('dialog').getByRole('button', { name: 'End partnership' }).click();

  await expect(getText(page, 'This partnership has ended')).toBeVisible();
});
