import { screen } from 'expo-router/testing-library';

import { assessmentResultStore } from '~/stores/assessmentResults';
import { createAssessmentResult } from '~/tests/support/reflectionFactories';
import { pressControl, renderApp } from '~/tests/support/renderApp';
import { rejectWrite, rejectAllWrites } from '~/tests/support/storageFailures';

const seedResults =
  (...overrides) =>
  () =>
    assessmentResultStore.save(...overrides.map(createAssessmentResult));

async function openSelfHarmItem() {
  const app = await renderApp({ path: '/assessments/questions?instrument=PHQ9' });
  for (let itemIndex = 0; itemIndex < 8; itemIndex += 1) {
    await pressControl('Not at all', 'radio');
    await pressControl('Next');
  }
  return app;
}

describe('a positive answer to PHQ-9 item 9', () => {
  it('opens Crisis while the write is pending', async () => {
    const { services } = await openSelfHarmItem();
    jest.spyOn(services.storage, 'setItem').mockReturnValue(new Promise(() => {}));

    await pressControl('Several days', 'radio');

    expect(screen.getByText(/Nobody has been notified/)).toBeOnTheScreen();
  });

  it('opens Crisis when the write rejects', async () => {
    const { services } = await openSelfHarmItem();
    rejectAllWrites(services.storage);

    await pressControl('Several days', 'radio');

    expect(screen).toHavePathname('/crisis');
  });

  it('is saved by a retry on the result after the write rejects', async () => {
    const { services } = await openSelfHarmItem();
    rejectWrite(services.storage);

    await pressControl('Several days', 'radio');
    await pressControl('Close');
    await pressControl('Try again');

    expect(assessmentResultStore.getRecords()).toMatchObject([{ total: 1, selfHarmFlag: true }]);
  });

  it('leads the result with safety guidance', async () => {
    await openSelfHarmItem();

    await pressControl('Several days', 'radio');
    await pressControl('Close');

    const headings = screen.getAllByRole('heading', { name: /safety|symptoms/ });
    expect(headings.map(({ props }) => props.children)).toEqual([
      'Your safety comes first',
      'Minimal depression symptoms',
    ]);
  });

  it.each(['/assessments', '/assessments/history'])(
    'replaces the range with safety guidance on %s',
    async (path) => {
      await renderApp({
        path,
        seed: seedResults({ instrument: 'PHQ9', answers: [0, 0, 0, 0, 0, 0, 0, 0, 1] }),
      });

      expect(screen.getByText('Your safety comes first')).toBeOnTheScreen();
      expect(screen.queryByText(/minimal/i)).toBeNull();
    },
  );
});

describe('questions', () => {
  it('keeps an answer after Back', async () => {
    await renderApp({ path: '/assessments/questions?instrument=CBI' });

    await pressControl('Often', 'radio');
    await pressControl('Next');
    await pressControl('Back');

    expect(screen.getByRole('radio', { name: 'Often' })).toBeChecked();
  });

  it('disables Next without an answer', async () => {
    await renderApp({ path: '/assessments/questions?instrument=GAD7' });

    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  });

  it('shows the missing record state for an unknown instrument', async () => {
    await renderApp({ path: '/assessments/questions?instrument=constructor' });

    expect(screen.getByText('We can’t find that')).toBeOnTheScreen();
  });
});

describe('a saved result', () => {
  it('shows the change from the previous result', async () => {
    await renderApp({
      path: '/assessments/result?id=latest',
      seed: seedResults(
        { localDate: '2026-05-18', answers: [2, 2, 2, 2, 1, 1, 1] },
        { id: 'latest' },
      ),
    });

    expect(screen.getByText('4 lower than last time')).toBeOnTheScreen();
  });

  it('links to the statement that the CBI has no recall period', async () => {
    await renderApp({
      path: '/assessments/result?id=latest',
      seed: seedResults({ id: 'latest', instrument: 'CBI', answers: [0, 0, 0, 0, 0, 0] }),
    });

    await pressControl('Recall period and scoring limits');

    expect(screen.getByText(/no fixed recall period/)).toBeOnTheScreen();
  });

  it('is deleted after confirmation', async () => {
    await renderApp({ path: '/assessments/history?instrument=GAD7', seed: seedResults({}) });

    await pressControl(/Mild anxiety symptoms/);
    await pressControl('Delete result');
    await pressControl('Delete');

    expect(screen.getByText('No results yet')).toBeOnTheScreen();
  });
});
