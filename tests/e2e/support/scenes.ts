import type { Browser, Page } from '@playwright/test';
import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { openApp } from './app';

/** One state of one screen. Screenshots and the accessibility pass cover every scene. */
export interface Scene {
  name: string;
  path: string;
  /** See `openApp`. */
  data?: 'fresh' | 'empty' | 'months';
  /** Runs before the app opens. */
  setUp?(page: Page): Promise<unknown>;
  /** Brings the open app into the state, and waits until it is visible. */
  prepare?(page: Page, browser: Browser): Promise<unknown>;
}

const SCENE_DIRECTORY = path.join(__dirname, '../scenes');

/** Returns the `scenes` export of every file in tests/e2e/scenes. */
export function listScenes(): Scene[] {
  const requireModule = createRequire(__filename);
  return readdirSync(SCENE_DIRECTORY).flatMap(
    (fileName) => requireModule(path.join(SCENE_DIRECTORY, fileName)).scenes,
  );
}

export async function openScene(page, browser, scene) {
  await scene.setUp?.(page);
  await openApp(page, scene.path, scene.data);
  await scene.prepare?.(page, browser);
}

/** Waits until layout has settled and every finite animation has ended. */
export function waitForAnimations(page) {
  return page.evaluate(async () => {
    for (let frameIndex = 0; frameIndex < 4; frameIndex += 1) {
      await new Promise(requestAnimationFrame);
    }
    const animations = document
      .getAnimations()
      .filter((animation) => animation.effect.getComputedTiming().endTime < 2000);
    await Promise.allSettled(animations.map((animation) => animation.finished));
  });
}
