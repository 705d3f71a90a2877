import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/common/Button';
import { ListRow } from '~/components/common/ListRow';
import { RadioTiles } from '~/components/common/RadioTiles';
import { Sheet } from '~/components/common/Sheet';
import { APPEARANCES } from '~/domain/profile';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useSingleton } from '~/hooks/useCollection';
import { profileStore } from '~/stores/profile';

const BADGES = {
  system: { icon: Smartphone, tone: 'info' },
  light: { icon: Sun, tone: 'warning' },
  dark: { icon: Moon, tone: 'primary' },
} as const;

export function AppearanceRow() {
  const { t } = useTranslation();
  const profile = useSingleton(profileStore);
  const [isOpen, setIsOpen] = useState(false);
  const appearanceChange = useAsyncAction((appearance: typeof profile.appearance) =>
    profileStore.updateValue({ appearance }),
  );

  return (
    <>
      <ListRow
        icon={SunMoon}
        title={t('settings.appearance.title')}
        value={t(`settings.appearance.${profile.appearance}`)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title={t('settings.appearance.title')}
        onClose={() => setIsOpen(false)}
        footer={<Button label={t('common.done')} onPress={() => setIsOpen(false)} />}
      >
        <RadioTiles
          label={t('settings.appearance.title')}
          options={APPEARANCES.map((value) => ({
            value,
            label: t(`settings.appearance.${value}`),
            ...BADGES[value],
          }))}
          minColumnWidth={90}
          value={profile.appearance}
          onChange={appearanceChange.run}
        />
      </Sheet>
    </>
  );
}
