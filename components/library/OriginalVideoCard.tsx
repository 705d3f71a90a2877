import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { TextLink } from '~/components/common/TextLink';
import type { OriginalVideo } from '~/domain/library';

import { OriginalVideoPlayer } from './OriginalVideoPlayer';

export function OriginalVideoCard({ video }: { video: OriginalVideo }) {
  const { t } = useTranslation();
  const [retryCount, setRetryCount] = useState(0);
  const [isTranscriptVisible, setIsTranscriptVisible] = useState(false);

  return (
    <View className="overflow-hidden rounded-3xl border border-border bg-surface">
      <OriginalVideoPlayer
        key={retryCount}
        videoId={video.id}
        onRetry={() => setRetryCount(retryCount + 1)}
      />
      <View className="px-4 pb-1 pt-3">
        <AppText variant="secondary" color="textMuted">
          {t('library.video.description')}
        </AppText>
        <TextLink
          label={t(
            isTranscriptVisible ? 'library.video.hideTranscript' : 'library.video.showTranscript',
          )}
          onPress={() => setIsTranscriptVisible(!isTranscriptVisible)}
        />
        {isTranscriptVisible && (
          <AppText className="pb-3">{video.captions.map(({ text }) => text).join(' ')}</AppText>
        )}
      </View>
    </View>
  );
}
