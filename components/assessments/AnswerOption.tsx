import { AppText } from '~/components/common/AppText';
import { CheckMark } from '~/components/common/CheckMark';
import { PressableScale } from '~/components/common/PressableScale';
import { playSelectionHaptic } from '~/utils/haptics';

interface AnswerOptionProps {
  label: string;
  isSelected: boolean;
  onSelect(): void;
}

export function AnswerOption({ label, isSelected, onSelect }: AnswerOptionProps) {
  function handlePress() {
    playSelectionHaptic();
    onSelect();
  }

  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      onPress={handlePress}
      className={`flex-row items-center gap-3 rounded-2xl ${isSelected ? 'border-2 border-accent bg-primaryTint p-[15px]' : 'border border-border bg-surface p-4'}`}
    >
      <AppText variant="button" font={isSelected ? 'medium' : 'regular'} className="flex-1">
        {label}
      </AppText>
      <CheckMark isChecked={isSelected} />
    </PressableScale>
  );
}
