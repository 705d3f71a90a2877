import { screen } from 'expo-router/testing-library';

import { FAKE_UID } from '~/dev/fakes/fakeAuthClient';
import { habitStore, toggleHabitLog } from '~/stores/habits';
import {
  createCommitmentDocument,
  createEventDocument,
  createPartnershipDocument,
  PARTNER_UID,
  PARTNERSHIP_ID,
} from '~/tests/support/partnerFactories';
import {
  createFailingHandler,
  listRequests,
  renderWithPartners,
} from '~/tests/support/partnerScreen';
import { createHabit } from '~/tests/support/planningFactories';
import { advanceTime, pressControl, renderApp, runAction } from '~/tests/support/renderApp';

const TODAY = '2026-06-04';
const DETAIL_PATH = `/together/${PARTNERSHIP_ID}`;

describe('the partner list', () => {
  it('shows the sign-in prompt to an anonymous user and makes no request', async () => {
    const { services } = await renderApp({ path: '/together' });

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(services.functionClient.calls).toEqual([]);
    expect(services.partnerClient.observers.size).toBe(0);
  });

  it('shows the last known state after an offline restart, and says so', async () => {
    const { services, unmount } = await renderWithPartners({ events: [createEventDocument('1')] });
    unmount();
    services.networkMonitor.setIsOnline(false);
    services.partnerClient.server.setState({ errorCode: 'unreachable' });

    await renderApp({ path: '/together', services });

    expect(screen.getByText('Partner B checked in')).toBeOnTheScreen();
    expect(screen.getByText(/what we last knew/)).toBeOnTheScreen();
  });

  it('shows the shared check-in streak', async () => {
    const streak = { startDate: '2026-06-02', endDate: TODAY, lastCheckInAt: `${TODAY}T12:00:00Z` };

    await renderWithPartners({ partnerships: [createPartnershipDocument('B', streak)] });

    expect(screen.getByLabelText('3-day shared check-in streak')).toBeOnTheScreen();
  });

  it.each([
    ['Check in', 'It’s going well', { type: 'checkin', templateId: 'goingWell' }],
    ['Celebrate', 'Proud of you', { type: 'celebration', templateId: 'proudOfYou' }],
  ])('sends only a template id for "%s"', async (action, message, content) => {
    const { services } = await renderWithPartners();

    await pressControl(action);
    await pressControl(message);

    expect(listRequests(services, 'sendPartnerEvent')).toEqual([
      { partnershipId: PARTNERSHIP_ID, localDate: TODAY, ...content },
    ]);
  });

  it('reports a check-in that was not sent', async () => {
    await renderWithPartners({
      handlers: { sendPartnerEvent: createFailingHandler('unreachable') },
    });

    await pressControl('Check in');
    await pressControl('Just checking in');

    expect(screen.getByText(/couldn’t reach/)).toBeOnTheScreen();
  });
});

describe("a partner's page", () => {
  it('loads the feed one page at a time', async () => {
    const events = Array.from({ length: 25 }, (_, index) => createEventDocument(String(index)));
    await renderWithPartners({ path: DETAIL_PATH, events });
    expect(screen.getAllByText('Partner B checked in')).toHaveLength(20);

    await pressControl('Show earlier');

    expect(screen.getAllByText('Partner B checked in')).toHaveLength(25);
    expect(screen.queryByText('Show earlier')).toBeNull();
  });

  it('removes its content and its open sheet when the partner ends the partnership', async () => {
    const { services } = await renderWithPartners({ path: DETAIL_PATH });
    await pressControl('Celebrate');

    await runAction(() => services.partnerClient.server.setState({ partnerships: [] }));

    expect(screen.getByText('This partnership has ended')).toBeOnTheScreen();
    expect(screen.queryByText(/Partner B/)).toBeNull();
  });

  it('retries a failed endPartnership after access has ended', async () => {
    const handlers = { endPartnership: createFailingHandler('internal', 1) };
    const { services } = await renderWithPartners({ path: DETAIL_PATH, handlers });
    await pressControl('End partnership');
    await pressControl('End partnership');

    await runAction(() => services.partnerClient.server.setState({ partnerships: [] }));
    await advanceTime(5000);

    expect(listRequests(services, 'endPartnership')).toHaveLength(2);
  });
});

describe('commitments', () => {
  const dailyCounts = {
    [FAKE_UID]: { '2026-05-31': 1, '2026-06-01': 1, [TODAY]: 3 },
    [PARTNER_UID]: { [TODAY]: 2 },
  };

  it.each([
    ['/together', ['You: 4 of 5', 'Partner B: 2 of 5']],
    [`/together/sharing?id=${PARTNERSHIP_ID}`, ['You: 2 of 5', 'Partner A: 4 of 5']],
  ])("shows this week's two progress bars on %s", async (path, expectedLabels) => {
    await renderWithPartners({ path, commitments: [createCommitmentDocument({ dailyCounts })] });

    const progressBars = screen.getAllByRole('progressbar');

    expect(progressBars.map(({ props }) => props['aria-label'])).toEqual(expectedLabels);
  });

  it('proposes a template with a weekly target', async () => {
    const handlers = { proposeCommitment: () => ({ commitmentId: 'commitment1' }) };
    const { services } = await renderWithPartners({ path: DETAIL_PATH, handlers });

    await pressControl(/^Propose a commitment/);
    await pressControl('Read', 'radio');
    await pressControl('More times');
    await pressControl('Send proposal');

    expect(listRequests(services, 'proposeCommitment')).toMatchObject([
      { templateId: 'read', weeklyTarget: 4 },
    ]);
  });

  it.each([
    ['Accept', 'acceptCommitment', PARTNER_UID],
    ['Decline', 'endCommitment', PARTNER_UID],
    ['Withdraw proposal', 'endCommitment', FAKE_UID],
  ])('responds to "%s" with %s', async (label, functionName, proposerUid) => {
    const commitments = [createCommitmentDocument({ status: 'proposed', proposerUid })];
    const { services } = await renderWithPartners({ path: DETAIL_PATH, commitments });

    await pressControl(/^Move 5 times/);
    await pressControl(label);

    expect(listRequests(services, functionName)).toMatchObject([{ commitmentId: 'commitment1' }]);
  });

  it('counts a linked habit towards the commitment', async () => {
    const { services } = await renderWithPartners({
      path: DETAIL_PATH,
      commitments: [createCommitmentDocument()],
      seed: () => habitStore.save(createHabit()),
    });
    await pressControl(/^Move 5 times/);
    await pressControl('Walk', 'switch');

    await runAction(() => toggleHabitLog(habitStore.findRecord('habit-1'), TODAY));
    await advanceTime();
    await advanceTime();

    expect(listRequests(services, 'sendPartnerEvent')).toMatchObject([
      { count: 1 },
      { count: 1, commitmentId: 'commitment1' },
    ]);
  });
});
