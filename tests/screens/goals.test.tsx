import { screen } from 'expo-router/testing-library';

import { goalStore } from '~/stores/goals';
import { createGoal, createMilestone } from '~/tests/support/planningFactories';
import { enterText, pressControl, renderApp } from '~/tests/support/renderApp';

async function selectPhotos(services, photoCount) {
  const uris = Array.from({ length: photoCount }, (_, index) => `file:///cache/${index}.jpg`);
  services.photoPicker.queuedSelections.push({ status: 'selected', uris });
  await pressControl('Add photos');
}

async function seedGoalWithPhoto(services) {
  await services.photoStore.writeBase64('stored.jpg', 'AQID');
  await goalStore.save(createGoal({ attachments: ['stored.jpg'] }));
}

describe('goal editor', () => {
  it('keeps the text of a framework after a switch to another', async () => {
    await renderApp({ path: '/goals/edit' });

    enterText('Title', 'Run');
    enterText('Specific', 'Five kilometres');
    await pressControl('WOOP', 'radio');
    await pressControl(/Obstacle/);
    enterText('Obstacle', 'Rain');
    await pressControl('Save goal');

    expect(goalStore.getRecords()[0].frameworkFields).toEqual({
      specific: 'Five kilometres',
      obstacle: 'Rain',
    });
  });

  it('saves a key result with its current and target values', async () => {
    await renderApp({ path: '/goals/edit' });
    enterText('Title', 'Run');
    await pressControl('OKR', 'radio');

    await pressControl('Add a key result');
    enterText('What you’ll measure', 'Distance');
    enterText('Current', '1,5');
    enterText('Target', '5');
    await pressControl('Save key result');
    await pressControl('Save goal');

    expect(goalStore.getRecords()[0].keyResults).toMatchObject([{ current: 1.5, target: 5 }]);
  });
});

describe('milestones', () => {
  it('adds a milestone with a due date', async () => {
    const { services } = await renderApp({ path: '/goals/goal-1', seed: seedGoalWithPhoto });
    services.dateTimePicker.queuedValues.push(new Date('2026-06-10T12:00'));

    await pressControl('Add a milestone');
    enterText('Milestone title', 'Run 1 km');
    await pressControl(/^Due date/);
    await pressControl('Save milestone');

    expect(goalStore.findRecord('goal-1').milestones).toMatchObject([
      { title: 'Run 1 km', dueDate: '2026-06-10' },
    ]);
  });

  it('keeps an overdue milestone on Today after its completion', async () => {
    await renderApp({
      seed: () =>
        goalStore.save(createGoal({ milestones: [createMilestone({ dueDate: '2026-06-01' })] })),
    });

    await pressControl('Buy shoes', 'checkbox');

    expect(screen.getByRole('checkbox', { name: 'Buy shoes' })).toBeChecked();
  });
});

describe('photos', () => {
  const renderGoal = () => renderApp({ path: '/goals/goal-1', seed: seedGoalWithPhoto });

  it('refuses the eleventh photo with a message', async () => {
    const { services } = await renderGoal();
    await selectPhotos(services, 9);

    await selectPhotos(services, 1);

    expect(screen.getByText(/A goal holds up to 10 photos/)).toBeOnTheScreen();
    expect(await services.photoStore.listNames()).toHaveLength(10);
  });

  it('links to the system settings after a denial', async () => {
    const { services } = await renderGoal();
    services.photoPicker.queuedSelections.push({ status: 'denied' });

    await pressControl('Add photos');
    await pressControl('Open settings');

    expect(services.linkOpener.openedUrls).toEqual(['app-settings:']);
  });

  it('changes no file when the editor is discarded', async () => {
    const { services } = await renderGoal();
    await pressControl('Edit goal');
    await selectPhotos(services, 2);
    await pressControl('Remove photo 1');
    await pressControl('Remove');

    await pressControl('Close');
    await pressControl('Discard changes');

    expect(await services.photoStore.listNames()).toEqual(['stored.jpg']);
  });

  it('keeps exactly the attached files when the editor is saved', async () => {
    const { services } = await renderGoal();
    await pressControl('Edit goal');
    await selectPhotos(services, 1);
    await pressControl('Remove photo 1');
    await pressControl('Remove');

    await pressControl('Save goal');

    const { attachments } = goalStore.findRecord('goal-1');
    expect(attachments).toEqual([expect.stringMatching(/^photo-/)]);
    expect(await services.photoStore.listNames()).toEqual(attachments);
  });

  it('deletes the photos with their goal', async () => {
    const { services } = await renderGoal();

    await pressControl('Delete goal');
    await pressControl('Delete');

    expect(await services.photoStore.listNames()).toEqual([]);
  });

  it('deletes unattached files on start', async () => {
    const { services } = await renderApp({
      seed: async (fakes) => {
        await seedGoalWithPhoto(fakes);
        await fakes.photoStore.writeBase64('orphan.jpg', 'AQID');
      },
    });

    expect(await services.photoStore.listNames()).toEqual(['stored.jpg']);
  });

  it('deletes no file on start while a goal is unreadable', async () => {
    const { services } = await renderApp({
      seed: async (fakes) => {
        await seedGoalWithPhoto(fakes);
        await fakes.storage.setItem('cirro/goals/goal-1', '{');
      },
    });

    expect(await services.photoStore.listNames()).toEqual(['stored.jpg']);
  });
});
