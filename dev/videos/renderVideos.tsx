// Renders assets/videos/<id>.mp4 for each original video of the library.
// Requires ffmpeg with libx264 and Chromium. Usage: npx tsx dev/videos/renderVideos.tsx
import { chromium, type Page } from '@playwright/test';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { ComponentType } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';

import { COLORS } from '~/constants/theme';
import { getDurationSeconds, isOriginalVideo, type OriginalVideo } from '~/domain/library';
import { loadLibraryItems } from '~/domain/libraryContent';

import { findExecutable } from '../scripts/childProcesses';
import { BreathingScene } from './BreathingScene';
import { Captions } from './Captions';
import { GroundingScene } from './GroundingScene';
import { HabitScene } from './HabitScene';
import { createTimeline, FRAME_SIZE, type SceneProps } from './timeline';

const FRAMES_PER_SECOND = 30;
const PIXEL_RATIO = 2;
const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/videos');
const FONT_PATH = require.resolve('@expo-google-fonts/poppins/500Medium/Poppins_500Medium.ttf');
const FFMPEG_ARGUMENTS = [
  '-y -loglevel error',
  `-f image2pipe -framerate ${FRAMES_PER_SECOND} -i -`,
  '-vf scale=out_color_matrix=bt709,format=yuv420p',
  '-colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1',
  '-c:v libx264 -profile:v high -level 4.0 -preset slow -tune animation -crf 29',
  '-movflags +faststart',
].flatMap((line) => line.split(' '));

const SCENES: Record<string, { Scene: ComponentType<SceneProps>; captionColor: string }> = {
  'original-slow-breathing': { Scene: BreathingScene, captionColor: COLORS.light.onPrimary },
  'original-grounding': { Scene: GroundingScene, captionColor: COLORS.light.onMood },
  'original-small-habit': { Scene: HabitScene, captionColor: COLORS.light.onMood },
};

function renderFrame(video: OriginalVideo, seconds: number): string {
  const scene = SCENES[video.id];
  if (!scene) throw new Error(`SCENES has no entry for video.id "${video.id}"`);
  const timeline = createTimeline(video.captions, seconds);

  return renderToStaticMarkup(
    <svg
      width={FRAME_SIZE}
      height={FRAME_SIZE}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <scene.Scene timeline={timeline} />
      <Captions captions={video.captions} timeline={timeline} color={scene.captionColor} />
    </svg>,
  );
}

async function loadFont(page: Page): Promise<void> {
  await page.addStyleTag({
    content: `
      @font-face { font-family: Poppins; src: url(data:font/ttf;base64,${readFileSync(FONT_PATH, 'base64')}); }
      body { margin: 0; overflow: hidden; font-family: Poppins; text-rendering: geometricPrecision; }`,
  });
  await page.evaluate(() => document.fonts.load('1em Poppins'));
}

async function* captureFrames(page: Page, video: OriginalVideo): AsyncGenerator<Buffer> {
  const frameCount = getDurationSeconds(video) * FRAMES_PER_SECOND;
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) {
    const frameMarkup = renderFrame(video, frameIndex / FRAMES_PER_SECOND);
    await page.evaluate((markup) => {
      document.body.innerHTML = markup;
    }, frameMarkup);
    yield await page.screenshot();
  }
}

async function encodeVideo(frames: AsyncIterable<Buffer>, outputPath: string): Promise<void> {
  const ffmpeg = spawn('ffmpeg', [...FFMPEG_ARGUMENTS, outputPath], {
    stdio: ['pipe', 'inherit', 'inherit'],
  });
  const [[exitCode]] = await Promise.all([once(ffmpeg, 'close'), pipeline(frames, ffmpeg.stdin)]);
  if (exitCode !== 0) throw new Error(`ffmpeg exited with code ${exitCode} for ${outputPath}`);
}

async function renderVideos(): Promise<void> {
  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? findExecutable('chromium'),
  });
  try {
    const page = await browser.newPage({
      viewport: { width: FRAME_SIZE, height: FRAME_SIZE },
      deviceScaleFactor: PIXEL_RATIO,
    });
    await loadFont(page);
    for (const video of loadLibraryItems().filter(isOriginalVideo)) {
      const outputPath = path.join(OUTPUT_DIRECTORY, `${video.id}.mp4`);
      await encodeVideo(captureFrames(page, video), outputPath);
      console.log(`Wrote ${outputPath}`);
    }
  } finally {
    await browser.close();
  }
}

void renderVideos();
