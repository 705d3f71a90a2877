import { libraryBookmarkStore, libraryNoteStore } from '../library';

export const libraryCollections = [libraryNoteStore, libraryBookmarkStore];
