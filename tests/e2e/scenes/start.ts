import { getText, pressControl } from '../support/app';
import type { Scene } from '../support/scenes';

function storeValue(key, value) {
  return (page) => page.addInitScript((entry) => localStorage.setItem(...entry), [key, value]);
}

function chooseRegion(name) {
  return async (page) => {
    await pressControl(page, /change region/);
    await pressControl(page, name, 'radio');
  };
}

export const scenes: Scene[] = [
  { name: 'start-welcome', path: '/', data: 'fresh' },
  {
    name: 'start-welcome-accepted',
    path: '/',
    data: 'fresh',
    prepare: (page) => pressControl(page, 'I understand', 'checkbox'),
  },
  { name: 'start-today-empty', path: '/' },
  { name: 'start-today', path: '/', data: 'months' },
  { name: 'start-unreadable', path: '/', setUp: storeValue('cirro/moodEntries/2026-05', '{') },
  { name: 'start-newer-format', path: '/', setUp: storeValue('cirro/formatVersion', '2') },
  { name: 'start-not-found', path: '/unknown' },
  { name: 'crisis', path: '/crisis' },
  {
    name: 'crisis-regions',
    path: '/crisis',
    prepare: (page) => pressControl(page, /change region/),
  },
  { name: 'crisis-youth-line', path: '/crisis', prepare: chooseRegion('Australia') },
  { name: 'crisis-manual-dial', path: '/crisis', prepare: chooseRegion('Chile') },
  { name: 'crisis-unlisted', path: '/crisis', prepare: chooseRegion('Somewhere else') },
  { name: 'breathing', path: '/tools/breathing' },
  {
    name: 'breathing-running',
    path: '/tools/breathing',
    prepare: async (page) => {
      await pressControl(page, 'Box', 'radio');
      await pressControl(page, 'Start');
      await getText(page, '3').waitFor();
    },
  },
  {
    name: 'grounding',
    path: '/tools/grounding',
    prepare: (page) => pressControl(page, 'Thing 1 of 5', 'checkbox'),
  },
  {
    name: 'grounding-finished',
    path: '/tools/grounding',
    prepare: async (page) => {
      for (let stepIndex = 0; stepIndex < 5; stepIndex += 1) await pressControl(page, 'Next');
    },
  },
  { name: 'you', path: '/you' },
  { name: 'you-appearance', path: '/you', prepare: (page) => pressControl(page, /^Appearance/) },
  { name: 'you-about', path: '/settings/about' },
];
