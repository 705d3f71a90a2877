import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { cubicBezier, useReducedMotion } from 'react-native-reanimated';

import { Mascot } from '~/components/common/Mascot';
import { PressableScale } from '~/components/common/PressableScale';
import { ANIMATION_DURATION_MS, SHADOWS } from '~/constants/theme';
import { MOOD_SCORES, type MoodScore } from '~/domain/mood';
import { playSelectionHaptic } from '~/utils/haptics';

import { describeMoodScore } from './moodLabels';

const OVERSHOOT_EASING = cubicBezier(0.3, 2.6, 0.6, 1);

interface MoodScorePickerProps {
  value: MoodScore;
  onChange(score: MoodScore): void;
}

export function MoodScorePicker({ value, onChange }: MoodScorePickerProps) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();

  function handleSelect(score: MoodScore) {
    playSelectionHaptic();
    onChange(score);
  }

  return (
    <View role="radiogroup" aria-label={t('mood.checkIn.scoreLabel')} className="flex-row gap-2.5">
      {MOOD_SCORES.map((score) => {
        const isSelected = score === value;
        return (
          <PressableScale
            key={score}
            role="radio"
            aria-label={describeMoodScore(score)}
            aria-checked={isSelected}
            // VoiceOver says "selected" only for this state. ARIA forbids aria-selected on a radio.
            accessibilityState={{ selected: isSelected }}
            onPress={() => handleSelect(score)}
            className={`aspect-square flex-1 rounded-[20px] bg-surface ${isSelected ? 'border-2 border-accent p-[5px]' : 'border border-border p-1.5'}`}
            style={isSelected ? SHADOWS.primary : undefined}
          >
            <Animated.View
              style={{
                flex: 1,
                transform: [{ scale: isSelected && !isMotionReduced ? 1.08 : 1 }],
                transitionProperty: 'transform',
                transitionDuration: ANIMATION_DURATION_MS,
                transitionTimingFunction: OVERSHOOT_EASING,
              }}
            >
              <Mascot expression={score} size="100%" />
            </Animated.View>
          </PressableScale>
        );
      })}
    </View>
  );
}
