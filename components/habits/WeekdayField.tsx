import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { FieldError } from '~/components/common/FieldError';
import { GroupLabel } from '~/components/common/GroupLabel';
import { PressableScale } from '~/components/common/PressableScale';
import { MAX_CHROME_FONT_SCALE } from '~/constants/theme';
import { toggleItem } from '~/utils/arrays';
import { formatWeekday } from '~/utils/dateFormats';
import { listWeekdays } from '~/utils/deviceLocale';
import { playSelectionHaptic } from '~/utils/haptics';

import { formatSchedule } from './habitLabels';

interface WeekdayFieldProps {
  days: readonly number[];
  hint?: string;
  onChange(days: number[]): void;
}

export function WeekdayField({ days, hint, onChange }: WeekdayFieldProps) {
  const { t } = useTranslation();

  function handleToggle(weekday: number) {
    playSelectionHaptic();
    onChange(toggleItem(days, weekday).sort());
  }

  return (
    <>
      <GroupLabel title={t('habits.editor.days')} />
      <View className="-mx-[3px] flex-row">
        {listWeekdays().map((weekday) => {
          const isSelected = days.includes(weekday);
          return (
            <PressableScale
              key={weekday}
              role="checkbox"
              aria-label={formatWeekday(weekday, 'weekdayLong')}
              aria-checked={isSelected}
              onPress={() => handleToggle(weekday)}
              className="flex-1 px-[3px]"
            >
              <View
                className={`min-h-11 items-center justify-center rounded-[14px] border ${isSelected ? 'border-primary bg-primary' : 'border-outline bg-surface'}`}
              >
                <AppText
                  font="medium"
                  color={isSelected ? 'onPrimary' : 'text'}
                  maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                >
                  {formatWeekday(weekday, 'weekdayNarrow')}
                </AppText>
              </View>
            </PressableScale>
          );
        })}
      </View>
      {days.length === 0 ? (
        <FieldError message={t('habits.editor.daysError')} />
      ) : (
        <AppText variant="secondary" color="textMuted">
          {hint ?? formatSchedule(days)}
        </AppText>
      )}
    </>
  );
}
