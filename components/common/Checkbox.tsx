import { playImpactHaptic } from '~/utils/haptics';

import { CheckMark } from './CheckMark';
import { PressableScale } from './PressableScale';

interface CheckboxProps {
  /** The accessible name. */
  label: string;
  isChecked: boolean;
  onToggle(): void;
}

/** A round checkbox with a 44 pt target and no visible label. */
export function Checkbox({ label, isChecked, onToggle }: CheckboxProps) {
  function handlePress() {
    playImpactHaptic();
    onToggle();
  }

  return (
    <PressableScale
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={handlePress}
      className="h-11 w-11 items-center justify-center"
    >
      <CheckMark isChecked={isChecked} />
    </PressableScale>
  );
}
