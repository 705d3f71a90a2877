import { screen } from 'expo-router/testing-library';

import { journalEntryStore } from '~/stores/journalEntries';
import { createJournalEntry } from '~/tests/support/reflectionFactories';
import { advanceTime, enterText, pressControl, renderApp } from '~/tests/support/renderApp';

const waitForSnapshot = () => advanceTime(500);

describe('appointment summary', () => {
  const path = '/settings/summary';
  const seed = () => journalEntryStore.merge([createJournalEntry()]);

  async function shareSummary({ fileSharer }) {
    await pressControl('Preview');
    await waitForSnapshot();
    await pressControl('Share PDF');
    return fileSharer.sharedFiles[0].text;
  }

  it('leaves journal text out by default', async () => {
    const { services } = await renderApp({ path, seed });

    expect(await shareSummary(services)).not.toContain('A quiet day.');
  });

  it('shows chosen journal text in both the preview and the PDF', async () => {
    const { services } = await renderApp({ path, seed });

    await pressControl(/^Journal/, 'switch');

    expect(await shareSummary(services)).toContain('A quiet day.');
    expect(screen.getByText('A quiet day.')).toBeOnTheScreen();
  });

  it('covers the chosen period', async () => {
    const { services } = await renderApp({ path });

    await pressControl('90 days', 'radio');

    expect(await shareSummary(services)).toContain('March 7, 2026 to June 4, 2026');
  });

  it('keeps the note across a restart', async () => {
    const { services, unmount } = await renderApp({ path });
    enterText('What do you want to bring up?', 'Side effects');
    await advanceTime(500);
    unmount();

    await renderApp({ path, services });

    expect(await shareSummary(services)).toContain('Side effects');
  });
});
