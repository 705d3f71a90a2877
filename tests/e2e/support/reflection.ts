import { getControl, pressControl } from './app';

const FREQUENCY_LABELS = [
  'Not at all',
  'Several days',
  'More than half the days',
  'Nearly every day',
];

/** Chooses the PHQ-9 or GAD-7 option of each of `values`, and stays on the last answered page. */
export async function answerQuestions(page, values) {
  for (const [index, value] of values.entries()) {
    if (index > 0) await pressControl(page, 'Next');
    await pressControl(page, FREQUENCY_LABELS[value], 'radio');
  }
}

export function getJournalBody(page) {
  return getControl(page, 'Entry text', 'textbox');
}

export async function pasteIntoJournal(page, mimeType, content) {
  await getJournalBody(page).evaluate(
    (element, clipboard) => {
      const clipboardData = new DataTransfer();
      clipboardData.setData(clipboard.mimeType, clipboard.content);
      element.dispatchEvent(
        new ClipboardEvent('paste', { clipboardData, bubbles: true, cancelable: true }),
      );
    },
    { mimeType, content },
  );
}

export function rejectWrites(page) {
  return page.evaluate(() => {
    window.cirroServices.storage.setItem = () => Promise.reject(new Error('disk full'));
  });
}

export function readStoredRecords(page, collectionName) {
  return page.evaluate(async (prefix) => {
    const { storage } = window.cirroServices;
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
    const values = await Promise.all(keys.map((key) => storage.getItem(key)));
    return values.flatMap((value) => JSON.parse(value));
  }, `cirro/${collectionName}/`);
}
