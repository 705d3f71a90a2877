import { useEvent } from 'expo';
import { useIsFocused } from 'expo-router';
import { useVideoPlayer, VideoView, type VideoSource } from 'expo-video';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InlineNotice } from '~/components/common/InlineNotice';

const VIDEO_SOURCES: Record<string, VideoSource> = {
  'original-slow-breathing': require('~/assets/videos/original-slow-breathing.mp4'),
  'original-grounding': require('~/assets/videos/original-grounding.mp4'),
  'original-small-habit': require('~/assets/videos/original-small-habit.mp4'),
};

interface OriginalVideoPlayerProps {
  videoId: string;
  /** Must remount this component, which creates a new player. */
  onRetry(): void;
}

export function OriginalVideoPlayer({ videoId, onRetry }: OriginalVideoPlayerProps) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const player = useVideoPlayer(VIDEO_SOURCES[videoId] ?? null, (newPlayer) => {
    // The videos have no audio track, so they must not interrupt another app's audio.
    newPlayer.audioMixingMode = 'mixWithOthers';
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });

  useEffect(() => {
    if (!isFocused) player.pause();
  }, [isFocused, player]);

  if (status === 'error') {
    return (
      <View className="px-4 pt-4">
        <InlineNotice
          tone="warning"
          message={t('library.video.failed')}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      </View>
    );
  }
  return (
    <View className="aspect-square bg-primaryTint">
      <VideoView
        player={player}
        nativeControls
        playsInline
        // Full screen would hide "Get help now".
        fullscreenOptions={{ enable: false }}
        allowsVideoFrameAnalysis={false}
        // Android does not clip the default SurfaceView to rounded corners.
        surfaceType="textureView"
        style={{ width: '100%', height: '100%' }}
      />
    </View>
  );
}
