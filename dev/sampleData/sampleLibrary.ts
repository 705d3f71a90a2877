import { loadLibraryItems } from '~/domain/libraryContent';
import { saveLibraryNote, setLibraryBookmark } from '~/stores/library';

import type { SampleContext } from './sampleContext';

const NOTES_BY_ITEM_ID: Record<string, string> = {
  'book-tiny-habits': 'Shoes on straight after lunch. That alone got me out three times this week.',
  'book-self-compassion': 'I would never say that to a friend. Reread before the next review.',
  'original-slow-breathing': 'Works best for me with my eyes open.',
  'profile-benjamin-franklin': 'One thing a week is plenty.',
};

export async function addSampleLibrary({ isDense, pickItem }: SampleContext): Promise<void> {
  const itemIds = isDense ? loadLibraryItems().map(({ id }) => id) : Object.keys(NOTES_BY_ITEM_ID);

  for (const itemId of itemIds) {
    await saveLibraryNote(
      itemId,
      NOTES_BY_ITEM_ID[itemId] ?? pickItem(Object.values(NOTES_BY_ITEM_ID)),
    );
    await setLibraryBookmark(itemId, true);
  }
}
