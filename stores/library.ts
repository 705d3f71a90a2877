import { libraryBookmarkSchema, libraryNoteSchema } from '~/domain/library';

import { Collection } from './persistence/Collection';

export const libraryNoteStore = new Collection({
  name: 'libraryNotes',
  schema: libraryNoteSchema,
  portability: 'restorable',
  getPartitionKey: (note) => note.id,
});

export const libraryBookmarkStore = new Collection({
  name: 'libraryBookmarks',
  schema: libraryBookmarkSchema,
  portability: 'restorable',
  getPartitionKey: () => 'all',
});

/** A blank `text` deletes the note. */
export function saveLibraryNote(itemId: string, text: string): Promise<void> {
  return text.trim()
    ? libraryNoteStore.save({ id: itemId, itemId, text })
    : libraryNoteStore.remove([itemId]);
}

export function setLibraryBookmark(itemId: string, isBookmarked: boolean): Promise<void> {
  return isBookmarked
    ? libraryBookmarkStore.save({ id: itemId })
    : libraryBookmarkStore.remove([itemId]);
}
