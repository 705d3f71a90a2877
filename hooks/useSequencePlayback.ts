import { useEffect, useEffectEvent, useState } from 'react';

const START_DELAY_MS = 600;
const STEP_DURATION_MS = 900;
/** Shorter than a step, so that a repeated tile is seen twice. */
const HIGHLIGHT_DURATION_MS = 600;

/** Steps through `sequence` while `isPlaying`, and returns the highlighted element, if any. */
export function useSequencePlayback(
  sequence: readonly number[],
  isPlaying: boolean,
  onEnd: () => void,
): number | undefined {
  const [highlightedTile, setHighlightedTile] = useState<number>();
  const handleEnd = useEffectEvent(onEnd);

  useEffect(() => {
    if (!isPlaying) return;
    const getStepStartMs = (index: number) => START_DELAY_MS + index * STEP_DURATION_MS;
    const timeouts = sequence.flatMap((tile, index) => [
      setTimeout(() => setHighlightedTile(tile), getStepStartMs(index)),
      setTimeout(
        () => setHighlightedTile(undefined),
        getStepStartMs(index) + HIGHLIGHT_DURATION_MS,
      ),
    ]);
    timeouts.push(
      setTimeout(() => handleEnd(), getStepStartMs(sequence.length - 1) + HIGHLIGHT_DURATION_MS),
    );

    return () => {
      timeouts.forEach((timeout) => clearTimeout(timeout));
      setHighlightedTile(undefined);
    };
  }, [sequence, isPlaying]);

  return highlightedTile;
}
