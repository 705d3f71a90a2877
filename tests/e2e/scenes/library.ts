import { enterText, getText, pressControl } from '../support/app';
import type { Scene } from '../support/scenes';

const SEARCH_LABEL = 'Search the library';

const showSavedItems = (page) => pressControl(page, 'Saved', 'checkbox');

export const scenes: Scene[] = [
  { name: 'library', path: '/library', data: 'months' },
  { name: 'library-topic', path: '/library?topic=grief' },
  {
    name: 'library-search',
    path: '/library',
    prepare: (page) => enterText(page, SEARCH_LABEL, 'brene'),
  },
  {
    name: 'library-no-results',
    path: '/library',
    prepare: (page) => enterText(page, SEARCH_LABEL, 'xylophone'),
  },
  { name: 'library-saved', path: '/library', data: 'months', prepare: showSavedItems },
  { name: 'library-saved-empty', path: '/library', prepare: showSavedItems },
  { name: 'library-book', path: '/library/book-tiny-habits', data: 'months' },
  { name: 'library-talk', path: '/library/video-move-forward-with-grief' },
  { name: 'library-profile', path: '/library/profile-michael-phelps' },
  {
    name: 'library-original-video',
    path: '/library/original-slow-breathing',
    prepare: async (page) => {
      await page.waitForFunction(() => document.querySelector('video')?.readyState >= 2);
      await pressControl(page, 'Show transcript');
    },
  },
  {
    name: 'library-video-error',
    path: '/library/original-grounding',
    setUp: (page) => page.route(/\.mp4/, (route) => route.abort()),
    prepare: (page) => getText(page, /We couldn’t play this video/).waitFor(),
  },
  {
    name: 'library-note',
    path: '/library/profile-simone-biles',
    prepare: async (page) => {
      await enterText(page, 'Your note', 'My signal is rereading the same line.');
      await getText(page, 'Saved on this phone.').scrollIntoViewIfNeeded();
    },
  },
  { name: 'library-missing', path: '/library/unknown' },
];
