import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '~/components/common/SwitchRow';

interface HabitSharingFieldProps {
  isShared: boolean;
  onChange(isShared: boolean): void;
}

export function HabitSharingField({ isShared, onChange }: HabitSharingFieldProps) {
  const { t } = useTranslation();

  return (
    <SwitchRow
      icon={UsersRound}
      title={t('habits.editor.share.title')}
      subtitle={t('habits.editor.share.subtitle')}
      isOn={isShared}
      onChange={onChange}
    />
  );
}
