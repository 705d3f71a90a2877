import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/common/Button';
import { ChoiceRow } from '~/components/common/ChoiceRow';
import { ListGroup } from '~/components/common/ListGroup';
import { ListRow } from '~/components/common/ListRow';
import { Sheet } from '~/components/common/Sheet';
import { APPEARANCES } from '~/domain/profile';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useSingleton } from '~/hooks/useCollection';
import { profileStore } from '~/stores/profile';

const ICONS = { system: Smartphone, light: Sun, dark: Moon };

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
        <ListGroup>
          {APPEARANCES.map((appearance) => (
            <ChoiceRow
              key={appearance}
              role="radio"
              icon={ICONS[appearance]}
              title={t(`settings.appearance.${appearance}`)}
              isSelected={appearance === profile.appearance}
              onPress={() => appearanceChange.run(appearance)}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
