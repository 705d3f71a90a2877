import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/common/Button';
import type { Countdown } from '~/hooks/useCountdown';
import { navigateBack } from '~/utils/navigation';

export function CountdownControls({ countdown }: { countdown: Countdown }) {
  const { t } = useTranslation();
  const { status, startTimer, toggleTimer, endTimer } = countdown;

  if (status === 'idle')
    return <Button label={t('common.start')} icon={Play} onPress={startTimer} />;

  const primaryActions = {
    running: { label: t('common.pause'), icon: Pause, onPress: toggleTimer },
    paused: { label: t('common.resume'), icon: Play, onPress: toggleTimer },
    finished: { label: t('common.done'), onPress: navigateBack },
  };
  return (
    <View className="flex-row flex-wrap gap-2.5">
      <Button
        label={t(status === 'finished' ? 'timers.again' : 'timers.end')}
        variant="translucent"
        onPress={endTimer}
        className="min-w-[45%] grow"
      />
      <Button {...primaryActions[status]} className="min-w-[45%] grow" />
    </View>
  );
}
