import { getText, pressControl } from '../support/app';
import { addPhotos, setNotificationPermission } from '../support/planning';
import type { Scene } from '../support/scenes';

function createSampleScene(name, path, prepare = undefined): Scene {
  return {
    name: `planning-${name}`,
    path,
    data: 'months',
    prepare: async (page) => {
      await setNotificationPermission(page, 'granted');
      await prepare?.(page);
    },
  };
}

export const scenes: Scene[] = [
  createSampleScene('today-reward-and-lapse', '/', async (page) => {
    await pressControl(page, 'Read in bed', 'checkbox');
    await pressControl(page, 'Log a slip, Late scrolling');
    await getText(page, /^A slip is part/).scrollIntoViewIfNeeded();
  }),
  { name: 'planning-habits-empty', path: '/habits' },
  createSampleScene('habits', '/habits'),
  createSampleScene('habit', '/habits/sample-reading'),
  createSampleScene('habit-paused', '/habits/sample-scrolling', async (page) => {
    await pressControl(page, /^Pause/);
    await getText(page, /^It’s off your day/).scrollIntoViewIfNeeded();
  }),
  createSampleScene('habit-new', '/habits/edit?sourceId=lifeItem:sample-life-5'),
  createSampleScene('habit-edit', '/habits/edit?id=sample-reading'),
  { name: 'planning-goals-empty', path: '/goals' },
  createSampleScene('goals', '/goals'),
  createSampleScene('goal', '/goals/sample-run'),
  createSampleScene('goal-done', '/goals/sample-dentist'),
  { name: 'planning-goal-new', path: '/goals/edit' },
  createSampleScene('goal-milestone', '/goals/sample-run', (page) => pressControl(page, /^3 km/)),
  createSampleScene('goal-key-result', '/goals/sample-evenings', (page) =>
    pressControl(page, /^Dinners/),
  ),
  createSampleScene('goal-photo-limit', '/goals/sample-evenings', async (page) => {
    await addPhotos(page, 11);
    await getText(page, /^A goal holds/).scrollIntoViewIfNeeded();
  }),
  createSampleScene('goal-photo-denied', '/goals/sample-dentist', async (page) => {
    await page.evaluate(() => {
      window.cirroServices.photoPicker.pickPhotos = async () => ({ status: 'denied' });
    });
    await pressControl(page, 'Add photos');
    await getText(page, 'Open settings').scrollIntoViewIfNeeded();
  }),
  createSampleScene('goal-photo-viewer', '/goals/sample-run', async (page) => {
    await addPhotos(page, 2);
    await pressControl(page, 'Photo 1 of 2');
    await getText(page, 'Photo 1 of 2').waitFor();
  }),
  { name: 'planning-routines-empty', path: '/planner/routines' },
  createSampleScene('routines', '/planner/routines'),
  createSampleScene('routine-block', '/planner/block?id=sample-block-0'),
  { name: 'planning-routine-block-new', path: '/planner/block' },
  { name: 'planning-life-map-empty', path: '/planner/life-map' },
  createSampleScene('life-map', '/planner/life-map'),
  createSampleScene('life-map-actions', '/planner/life-map', (page) =>
    pressControl(page, /Feel fit/),
  ),
  { name: 'planning-life-item', path: '/planner/life-item' },
  { name: 'planning-reminders-empty', path: '/settings/reminders' },
  createSampleScene('reminders-denied', '/settings/reminders', async (page) => {
    await setNotificationPermission(page, 'denied');
    await getText(page, 'Open settings').waitFor();
  }),
  {
    name: 'planning-health-denied',
    path: '/you',
    prepare: async (page) => {
      await page.evaluate(() => {
        window.cirroServices.healthSource.access = 'denied';
      });
      await pressControl(page, 'Health summaries', 'switch');
      await getText(page, 'There’s nothing we can read').waitFor();
    },
  },
];
