import type { OriginalVideo } from '~/domain/library';

import { easeProgress, FRAME_SIZE, type Timeline } from './timeline';

const FADE_SECONDS = 0.25;
const MARGIN = 28;

interface CaptionsProps {
  captions: OriginalVideo['captions'];
  timeline: Timeline;
  color: string;
}

/** Draws the current caption at the top, clear of a player's seek bar. */
export function Captions({ captions, timeline, color }: CaptionsProps) {
  const { getElapsedSeconds } = timeline;
  const index = captions.findLastIndex((_, captionIndex) => getElapsedSeconds(captionIndex) >= 0);
  // A paused player shows the first or the last frame, so those two keep their caption.
  const fadeIn = index === 0 ? 1 : easeProgress(getElapsedSeconds(index), FADE_SECONDS);
  const fadeOut =
    index === captions.length - 1 ? 1 : easeProgress(-getElapsedSeconds(index + 1), FADE_SECONDS);

  return (
    <foreignObject x={MARGIN} y={MARGIN} width={FRAME_SIZE - 2 * MARGIN} height={104}>
      <div
        style={{
          display: 'grid',
          height: '100%',
          alignItems: 'center',
          color,
          fontSize: 25,
          lineHeight: 1.35,
          opacity: fadeIn * fadeOut,
          textAlign: 'center',
          textWrap: 'balance',
        }}
      >
        {captions[index]?.text}
      </div>
    </foreignObject>
  );
}
