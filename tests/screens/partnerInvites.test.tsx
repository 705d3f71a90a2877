import { screen } from 'expo-router/testing-library';

import {
  createFailingHandler,
  listRequests,
  renderWithPartners,
} from '~/tests/support/partnerScreen';
import { advanceTime, enterText, pressControl, renderApp } from '~/tests/support/renderApp';

const CODE = 'ACDEFHJKMN';
const INVITE = {
  code: CODE,
  createdAt: '2026-06-04T13:00:00.000Z',
  expiresAt: '2026-06-11T13:00:00.000Z',
};
const LINK_PATH = `/together/join?code=${CODE}`;
const NAME_LABEL = 'Name your partners see';

const previewInvite = () => ({ inviterName: 'Partner B', expiresAt: INVITE.expiresAt });
const renderWithoutPartners = (path, handlers) =>
  renderWithPartners({ path, handlers, partnerships: [] });

describe('inviting', () => {
  async function createInvite(displayName) {
    const view = await renderWithoutPartners('/together', { createInvite: () => INVITE });
    await pressControl('Invite a partner');
    enterText(NAME_LABEL, displayName);
    await pressControl('Create invitation');
    return view;
  }

  it('shares the code and its deep link', async () => {
    const { services } = await createInvite('Partner A');

    await pressControl('Share invitation');

    expect(services.textSharer.messages).toEqual([
      expect.stringMatching(/together\/join.* ACDEF-HJKMN .*June 11/),
    ]);
  });

  it('does not send an email address as the display name', async () => {
    const { services } = await createInvite('user@example.com');

    expect(screen.getByText(/not an email address/)).toBeOnTheScreen();
    expect(listRequests(services, 'setDisplayName')).toEqual([]);
  });

  it('removes a cancelled invite from the list', async () => {
    let invites = [INVITE];
    await renderWithoutPartners('/together', {
      listInvites: () => ({ invites }),
      cancelInvite: ({ code }) => {
        invites = invites.filter((invite) => invite.code !== code);
        return {};
      },
    });

    await pressControl(/ACDEF-HJKMN/);
    await pressControl('Cancel invitation');
    await advanceTime();

    expect(screen.queryByText('ACDEF-HJKMN')).toBeNull();
  });
});

describe('joining', () => {
  it('previews a deep link after sign-in, without accepting it', async () => {
    const { services } = await renderApp({ path: LINK_PATH });
    services.functionClient.handlers.previewInvite = previewInvite;

    await pressControl('Sign in');
    enterText('Email', 'user@example.com');
    enterText('Password', 'password');
    await pressControl('Sign in');
    await advanceTime();

    expect(screen.getByText('Partner B invited you')).toBeOnTheScreen();
    expect(listRequests(services, 'acceptInvite')).toEqual([]);
  });

  it('ignores case, spaces and dashes in a typed code', async () => {
    const { services } = await renderWithoutPartners('/together/join', { previewInvite });

    enterText('Invitation code', ' acd ef-hjk MN');
    await pressControl('See invitation');

    expect(listRequests(services, 'previewInvite')).toEqual([{ code: CODE }]);
  });

  it('makes no request for a malformed code', async () => {
    const { services } = await renderWithoutPartners('/together/join?code=short');

    await pressControl('See invitation');

    expect(screen.getByText(/A code has 10 letters/)).toBeOnTheScreen();
    expect(services.functionClient.calls).toEqual([]);
  });

  it('sets the display name before it accepts', async () => {
    const acceptInvite = () => ({ partnershipId: 'partnershipB' });
    const { services } = await renderWithoutPartners(LINK_PATH, { previewInvite, acceptInvite });

    await pressControl('Become partners');
    enterText(NAME_LABEL, ' Partner A ');
    await pressControl('Accept invitation');

    expect(services.functionClient.calls.slice(1)).toEqual([
      { name: 'setDisplayName', request: { displayName: 'Partner A' } },
      { name: 'acceptInvite', request: { code: CODE } },
    ]);
  });

  it.each([
    ['ownInvite', /your own code/],
    ['inviteUsed', /already been used/],
    ['inviteExpired', /has expired/],
    ['inviteNotFound', /can’t find that code/],
    ['alreadyPartners', /already partners/],
    ['partnerLimitReached', /as many partners/],
    ['rateLimited', /a lot of tries/],
  ])('explains %s', async (errorCode, expectedMessage) => {
    await renderWithoutPartners(LINK_PATH, { previewInvite: createFailingHandler(errorCode) });

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});
