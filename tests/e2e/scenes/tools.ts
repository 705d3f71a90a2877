import { enterText, getText, pressControl } from '../support/app';
import type { Scene } from '../support/scenes';

function createFocusScene(name, elapsedTime, expectedText): Scene {
  return {
    name,
    path: '/tools/focus',
    setUp: (page) => page.clock.install(),
    prepare: async (page) => {
      await pressControl(page, 'Start');
      await getText(page, 'Pause').waitFor();
      await page.clock.fastForward(elapsedTime);
      await getText(page, expectedText).waitFor();
    },
  };
}

export const scenes: Scene[] = [
  {
    name: 'tools-tab',
    path: '/tools',
    data: 'months',
    prepare: (page) => getText(page, /^\d+ entries$/).waitFor(),
  },
  { name: 'tools-focus', path: '/tools/focus' },
  createFocusScene('tools-focus-running', '09:10', /^15:/),
  createFocusScene('tools-focus-finished', '25:00', 'Session complete'),
  { name: 'tools-focus-history', path: '/tools/focus/history', data: 'months' },
  { name: 'tools-focus-history-empty', path: '/tools/focus/history' },
  { name: 'tools-meditation', path: '/tools/meditation' },
  {
    name: 'tools-meditation-notifications-denied',
    path: '/tools/meditation',
    prepare: async (page) => {
      await page.evaluate(() => (window.cirroServices.pushGateway.promptResult = 'denied'));
      await pressControl(page, 'Start');
      await getText(page, 'Open settings').waitFor();
    },
  },
  { name: 'tools-games', path: '/tools/games' },
  {
    name: 'tools-memory',
    path: '/tools/games/memory',
    prepare: async (page) => {
      await pressControl(page, '3', 'radio');
      await pressControl(page, 'Card 6, face down');
    },
  },
  { name: 'tools-sequence', path: '/tools/games/sequence', data: 'months' },
  { name: 'tools-affirmations', path: '/tools/affirmations', data: 'months' },
  {
    name: 'tools-affirmations-no-favorites',
    path: '/tools/affirmations',
    prepare: (page) => pressControl(page, 'Favourites', 'radio'),
  },
  { name: 'tools-affirmations-edit', path: '/tools/affirmations/edit' },
  { name: 'tools-safety-plan-empty', path: '/tools/safety-plan' },
  { name: 'tools-safety-plan', path: '/tools/safety-plan', data: 'months' },
  { name: 'tools-safety-plan-step', path: '/tools/safety-plan/edit', data: 'months' },
  {
    name: 'tools-safety-plan-invalid-contact',
    path: '/tools/safety-plan/edit?section=supporters',
    prepare: async (page) => {
      await enterText(page, 'Their name', 'My neighbour');
      await enterText(page, 'Phone number (optional)', '12');
      await pressControl(page, 'Add to my plan');
    },
  },
  { name: 'tools-resources', path: '/tools/resources' },
  { name: 'tools-resources-article', path: '/tools/resources/suicidalThoughts' },
];
