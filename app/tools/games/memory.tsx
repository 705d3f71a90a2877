import PartyPopper from 'lucide-react-native/icons/party-popper';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/common/Button';
import { InlineNotice } from '~/components/common/InlineNotice';
import { Screen } from '~/components/common/Screen';
import { SegmentedControl } from '~/components/common/SegmentedControl';
import { StatisticTile } from '~/components/common/StatisticTile';
import { GAME_SYMBOL_NAMES, type GameSymbol } from '~/components/games/gameSymbols';
import { MemoryBoard } from '~/components/games/MemoryBoard';
import {
  createMemoryGame,
  isMemoryGameWon,
  MEMORY_LEVELS,
  revealCard,
  type MemoryLevel,
} from '~/domain/memoryGame';
import { usePersonalBest } from '~/hooks/usePersonalBest';
import { playSelectionHaptic, playSuccessHaptic } from '~/utils/haptics';
import { announceMessage } from '~/utils/toast';

const MISMATCH_DURATION_MS = 1200;

export default function MemoryGameRoute() {
  const { t } = useTranslation();
  const [level, setLevel] = useState<MemoryLevel>(1);
  const [game, setGame] = useState(() => createMemoryGame(level, GAME_SYMBOL_NAMES));
  const { bestScoreLabel, recordScore } = usePersonalBest(`memory-${level}`);
  const nextLevel = MEMORY_LEVELS.find((other) => other > level);

  useEffect(() => {
    if (game.revealedIndexes.length < 2) return;
    const timeout = setTimeout(
      () => setGame({ ...game, revealedIndexes: [] }),
      MISMATCH_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [game]);

  function startLevel(newLevel: MemoryLevel) {
    setLevel(newLevel);
    setGame(createMemoryGame(newLevel, GAME_SYMBOL_NAMES));
  }

  function handleReveal(index: number, symbol: GameSymbol) {
    const nextGame = revealCard(game, index);
    if (nextGame === game) return;
    setGame(nextGame);

    const name = t(`games.symbols.${symbol}`);
    const isMatch = nextGame.matchedFaces.includes(symbol);
    announceMessage(isMatch ? t('games.memory.matchAnnouncement', { name }) : name);
    if (isMatch) playSuccessHaptic();
    else playSelectionHaptic();
    if (isMemoryGameWon(nextGame)) void recordScore(nextGame.turnCount);
  }

  const footer = isMemoryGameWon(game) ? (
    <>
      <InlineNotice
        tone="success"
        icon={PartyPopper}
        message={t('games.memory.won', { count: game.turnCount })}
      />
      <Button
        label={t(nextLevel ? 'games.nextLevel' : 'games.memory.again')}
        onPress={() => startLevel(nextLevel ?? level)}
      />
    </>
  ) : (
    <Button variant="outlined" label={t('games.restart')} onPress={() => startLevel(level)} />
  );

  return (
    <Screen title={t('games.memory.title')} footer={footer}>
      <View className="flex-row flex-wrap gap-3">
        <StatisticTile
          label={t('games.memory.pairs')}
          value={`${game.matchedFaces.length}/${game.cards.length / 2}`}
        />
        <StatisticTile label={t('games.memory.turns')} value={String(game.turnCount)} />
        <StatisticTile label={t('games.best')} value={bestScoreLabel} />
      </View>
      <SegmentedControl
        label={t('games.level')}
        options={MEMORY_LEVELS.map((value) => ({
          value,
          label: value === level ? t('games.levelNumber', { level }) : String(value),
        }))}
        value={level}
        onChange={startLevel}
      />
      <MemoryBoard game={game} onReveal={handleReveal} />
    </Screen>
  );
}
