import { useTranslation } from 'react-i18next';

import { AppText } from '~/components/common/AppText';
import { Screen } from '~/components/common/Screen';
import { GameCard } from '~/components/games/GameCard';

export default function GamesRoute() {
  const { t } = useTranslation();

  return (
    <Screen title={t('games.title')}>
      <AppText color="textMuted">{t('games.intro')}</AppText>
      <GameCard game="memory" />
      <GameCard game="sequence" />
    </Screen>
  );
}
