import { screen } from 'expo-router/testing-library';

import { safetyPlanItemStore } from '~/stores/safetyPlan';
import { enterText, pressControl, renderApp } from '~/tests/support/renderApp';
import { rejectAllWrites } from '~/tests/support/storageFailures';

const CONTACT = {
  id: 'contact',
  createdAt: '2026-06-01T12:00:00.000Z',
  section: 'supporters',
  text: 'My sister',
  phoneNumber: '202-555-0142',
};

const renderPlanWithContact = () =>
  renderApp({ path: '/tools/safety-plan', seed: () => safetyPlanItemStore.save(CONTACT) });

async function openContactEditor() {
  await renderPlanWithContact();
  await pressControl('Edit: People I can ask for help');
  await pressControl(/My sister/);
}

it('leads from Crisis through six steps and the reasons', async () => {
  await renderApp({ path: '/crisis' });
  await pressControl(/My safety plan/);
  await pressControl('Make my plan');

  await pressControl('I can’t sleep');
  await pressControl('Next');
  for (let stepNumber = 2; stepNumber <= 6; stepNumber += 1) await pressControl('Skip');
  await pressControl('Done');

  expect(screen).toHavePathname('/tools/safety-plan');
  expect(safetyPlanItemStore.getRecords()).toMatchObject([
    { section: 'warningSigns', text: 'I can’t sleep' },
  ]);
});

it('saves text that was typed but not added', async () => {
  await renderApp({ path: '/tools/safety-plan/edit?section=reasons' });

  enterText('Something that matters to me', 'Spring');
  await pressControl('Done');

  expect(safetyPlanItemStore.getRecords()).toMatchObject([{ section: 'reasons', text: 'Spring' }]);
});

it.each([
  ['Call My sister', 'dialNumber'],
  ['Text My sister', 'composeSms'],
])('passes the number from "%s" to %s', async (controlName, methodName) => {
  const { services } = await renderPlanWithContact();
  const openLink = jest.spyOn(services.linkOpener, methodName);

  await pressControl(controlName);

  expect(openLink.mock.lastCall[0]).toBe('202-555-0142');
});

it('stays on the step with its text when the write rejects', async () => {
  const { services } = await renderApp({ path: '/tools/safety-plan/edit' });
  rejectAllWrites(services.storage);

  enterText('A sign I notice', 'Pacing');
  await pressControl('Next');

  expect(screen.getByLabelText('A sign I notice')).toHaveDisplayValue('Pacing');
});

it('edits an item under the same id', async () => {
  await openContactEditor();

  enterText('Phone number (optional)', '202-555-0199');
  await pressControl('Save');

  expect(safetyPlanItemStore.getRecords()).toMatchObject([
    { id: 'contact', phoneNumber: '202-555-0199' },
  ]);
});

it('shows an error instead of leaving with an invalid number', async () => {
  await openContactEditor();

  enterText('Phone number (optional)', '12');
  await pressControl('Done');

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter one full number/);
});

it('removes an item after confirmation', async () => {
  await openContactEditor();

  await pressControl('Remove from plan');
  await pressControl('Delete');

  expect(safetyPlanItemStore.getRecords()).toEqual([]);
});
