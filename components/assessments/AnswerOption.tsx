import { AppText } from '~/components/common/AppText';
import { CheckMark } from '~/components/common/CheckMark';
import { PressableScale } from '~/components/common/PressableScale';
import { playSelectionHaptic } from '~/utils/haptics';

interface AnswerOptionProps {
  label: string;
  isSelected: boolean;
  isCompact: boolean;
  onSelect(): void;
}

export function AnswerOption({ label, isSelected, isCompact, onSelect }: AnswerOptionProps) {
  function handlePress() {
    playSelectionHaptic();
    onSelect();
  }

  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      onPress={handlePress}
      className={`flex-row items-center gap-3 rounded-2xl py-1.5 ${isCompact ? 'min-h-12' : 'min-h-16'} ${isSelected ? 'border-2 border-accent bg-primaryTint px-[15px]' : 'border border-border bg-surface px-4'}`}
    >
      <AppText variant="button" font={isSelected ? 'medium' : 'regular'} className="flex-1">
        {label}
      </AppText>
      <CheckMark isChecked={isSelected} />
    </PressableScale>
  );
}
