import { EMULATOR_PORTS } from '~/dev/backend/addresses';
import { callFunction } from '~/dev/backend/emulatorClient';
import { COMMITMENT_TERMS } from '~/tests/server/support/partnerships';
import { createUser } from '~/tests/server/support/users';

import { signInAsNewUser } from '../support/account';
import { enterText, getControl, getText, pressControl } from '../support/app';
import { addPartnerHistory, getPageDate, signInWithPartner } from '../support/partners';
import type { Scene } from '../support/scenes';

const createScene = (name, prepare, path = '/together', data = undefined): Scene => ({
  name: `together-${name}`,
  path,
  data,
  prepare,
});

async function showHistory(page) {
  await addPartnerHistory(await signInWithPartner(page), await getPageDate(page));
  await getText(page, 'Partner B is proud of you').waitFor();
}

async function openPartner(page) {
  await pressControl(page, /^Partner B/);
  await getText(page, 'Commitments').waitFor();
}

async function submitCode(page, code) {
  await signInAsNewUser(page);
  await enterText(page, 'Invitation code', code);
  await pressControl(page, 'See invitation');
}

async function showInvitePreview(page) {
  const { code } = await callFunction('createInvite', {}, await createUser('Partner B'));
  await submitCode(page, code);
  await getControl(page, 'Become partners').waitFor();
}

async function submitInviteName(page, displayName) {
  await signInAsNewUser(page);
  await pressControl(page, 'Invite a partner');
  await enterText(page, 'Name your partners see', displayName);
  await pressControl(page, 'Create invitation');
}

async function choosePartner(page) {
  await signInWithPartner(page);
  await pressControl(page, /^Share with partners/, 'switch');
  await pressControl(page, 'Partner B', 'checkbox');
}

async function showLinks(page) {
  await showHistory(page);
  await openPartner(page);
  await pressControl(page, /^Move 5 times/);
  await page.getByRole('switch').first().click();
}

async function showSharing(page) {
  await showLinks(page);
  await pressControl(page, 'Done');
  await pressControl(page, /^What they see/);
  await getText(page, 'Habits that count').waitFor();
}

async function showSharedReduceHabit(page) {
  await pressControl(page, 'Add your first habit');
  await getText(page, 'Cut down').click();
  await enterText(page, 'Title', 'Late scrolling');
  await choosePartner(page);
  await pressControl(page, 'Done');
  await pressControl(page, 'Save habit');
  await getControl(page, /^Share today/, 'checkbox').waitFor();
}

export const scenes: Scene[] = [
  createScene('signed-out', undefined),
  createScene('empty', async (page) => {
    await signInAsNewUser(page);
    await getControl(page, 'I have a code').waitFor();
  }),
  createScene('name-invalid', (page) => submitInviteName(page, 'name@example.com')),
  createScene('invite', async (page) => {
    await submitInviteName(page, 'Partner A');
    await getControl(page, 'Share invitation').waitFor();
  }),
  createScene(
    'code-unknown',
    async (page) => {
      await submitCode(page, 'aaaaa-aaaaa');
      await getText(page, /can’t find that code/).waitFor();
    },
    '/together/join',
  ),
  createScene('invite-preview', showInvitePreview, '/together/join'),
  createScene(
    'invite-accepted',
    async (page) => {
      await showInvitePreview(page);
      await pressControl(page, 'Become partners');
      await enterText(page, 'Name your partners see', 'Partner A');
      await pressControl(page, 'Accept invitation');
      await getControl(page, 'Go to Together').waitFor();
    },
    '/together/join',
  ),
  createScene('partners', showHistory),
  createScene('offline', async (page) => {
    await showHistory(page);
    await page.context().setOffline(true);
    await getText(page, /what we last knew/).waitFor();
  }),
  createScene('unreachable-after-restart', async (page) => {
    const partners = await signInWithPartner(page);
    const displayName = 'Partner with a very long name';
    await callFunction('setDisplayName', { displayName }, partners.invitee);
    await addPartnerHistory(partners, await getPageDate(page));
    await getText(page, /is proud of you/).waitFor();
    await page.route(
      ({ port }) => port === String(EMULATOR_PORTS.firestore),
      (route) => route.abort(),
    );
    await page.reload();
    await getText(page, /what we last knew/).waitFor();
    await getText(page, displayName).first().waitFor();
  }),
  createScene('celebration', async (page) => {
    await signInWithPartner(page);
    await pressControl(page, 'Celebrate');
  }),
  createScene('partner', async (page) => {
    await showHistory(page);
    await openPartner(page);
  }),
  createScene('new-commitment', async (page) => {
    await signInWithPartner(page);
    await openPartner(page);
    await pressControl(page, /^Propose a commitment/);
  }),
  createScene('proposal', async (page) => {
    const { invitee, partnershipId } = await signInWithPartner(page);
    await callFunction('proposeCommitment', { partnershipId, ...COMMITMENT_TERMS }, invitee);
    await pressControl(page, /^New proposal/);
    await pressControl(page, /^Move 5 times/);
  }),
  createScene('ended', async (page) => {
    const { invitee, partnershipId } = await signInWithPartner(page);
    await openPartner(page);
    await callFunction('endPartnership', { partnershipId }, invitee);
    await getText(page, 'This partnership has ended').waitFor();
  }),
  createScene('links', showLinks, '/together', 'months'),
  createScene('sharing', showSharing, '/together', 'months'),
  createScene('habit-partners', choosePartner, '/habits/edit'),
  createScene('reduce-habit', showSharedReduceHabit, '/habits'),
];
