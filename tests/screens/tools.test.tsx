import { screen } from 'expo-router/testing-library';

import { journalEntryStore } from '~/stores/journalEntries';
import { createJournalEntry } from '~/tests/support/reflectionFactories';
import { pressControl, renderApp } from '~/tests/support/renderApp';

describe('Tools tab', () => {
  it.each([
    ['Breathe', '/tools/breathing'],
    ['Grounding', '/tools/grounding'],
    ['Affirmations', '/tools/affirmations'],
    ['Journal', '/journal'],
    ['Assessments', '/assessments'],
    ['Habits', '/habits'],
    ['Goals', '/goals'],
    ['Life map', '/planner/life-map'],
    ['Routines', '/planner/routines'],
    ['Library', '/library'],
    ['Games', '/tools/games'],
    ['Safety plan', '/tools/safety-plan'],
    ['Support resources', '/tools/resources'],
    ['Together', '/together'],
  ])('opens %s', async (title, expectedPathname) => {
    await renderApp({ path: '/tools' });

    await pressControl(new RegExp(title));

    expect(screen).toHavePathname(expectedPathname);
  });

  it('counts the journal entries', async () => {
    await renderApp({
      path: '/tools',
      seed: () =>
        journalEntryStore.save(createJournalEntry({ id: 'a' }), createJournalEntry({ id: 'b' })),
    });

    expect(screen.getByText('2 entries')).toBeOnTheScreen();
  });
});

describe('support resources', () => {
  it.each(['suicidalThoughts', 'panicAttack', 'supportingSomeone'])(
    'opens Crisis from the %s page',
    async (resourceId) => {
      await renderApp({ path: `/tools/resources/${resourceId}` });

      await pressControl('See who you can call');

      expect(screen).toHavePathname('/crisis');
    },
  );

  it('shows the missing record state for an unknown page', async () => {
    await renderApp({ path: '/tools/resources/constructor' });

    expect(screen.getByText('We can’t find that')).toBeOnTheScreen();
  });
});
