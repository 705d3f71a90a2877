import { clamp } from 'es-toolkit/math/clamp';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { OriginalVideo } from '~/domain/library';

/** Width and height of a frame in SVG units. */
export const FRAME_SIZE = 480;
export const CENTER_X = FRAME_SIZE / 2;

/** The time of one frame, relative to the captions. */
export interface Timeline {
  seconds: number;
  /** Returns the seconds since the caption started, negative before its start. */
  getElapsedSeconds: (captionIndex: number) => number;
}

export interface SceneProps {
  timeline: Timeline;
}

export function createTimeline(captions: OriginalVideo['captions'], seconds: number): Timeline {
  return {
    seconds,
    getElapsedSeconds: (captionIndex) =>
      seconds - sumBy(captions.slice(0, captionIndex), (caption) => caption.seconds),
  };
}

/** Returns 0 until `elapsedSeconds` is 0, then eases to 1 over `durationSeconds`. */
export function easeProgress(elapsedSeconds: number, durationSeconds: number): number {
  return (1 - Math.cos(Math.PI * clamp(elapsedSeconds / durationSeconds, 0, 1))) / 2;
}

export function interpolateValue(start: number, end: number, progress: number): number {
  return start + (end - start) * progress;
}

export function interpolateColor(start: string, end: string, progress: number): string {
  return `color-mix(in srgb, ${start}, ${end} ${(progress * 100).toFixed(1)}%)`;
}
