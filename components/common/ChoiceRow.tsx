import { playSelectionHaptic } from '~/utils/haptics';

import { CheckMark } from './CheckMark';
import { PressableScale } from './PressableScale';
import { RowContent, type RowContentProps } from './RowContent';

interface ChoiceRowProps extends RowContentProps {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress(): void;
}

export function ChoiceRow({ role, isSelected, onPress, ...content }: ChoiceRowProps) {
  function handlePress() {
    playSelectionHaptic();
    onPress();
  }

  return (
    <PressableScale role={role} aria-checked={isSelected} onPress={handlePress}>
      <RowContent {...content}>
        <CheckMark isChecked={isSelected} shape={role === 'radio' ? 'circle' : 'square'} />
      </RowContent>
    </PressableScale>
  );
}
