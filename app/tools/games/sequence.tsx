import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { Button } from '~/components/common/Button';
import { Screen } from '~/components/common/Screen';
import { StatisticTile } from '~/components/common/StatisticTile';
import { GAME_SYMBOL_NAMES } from '~/components/games/gameSymbols';
import { SequenceTile } from '~/components/games/SequenceTile';
import { TileGrid } from '~/components/games/TileGrid';
import {
  createSequenceGame,
  enterTile,
  getSequenceLevel,
  SEQUENCE_TILE_COUNT,
  startRound,
} from '~/domain/sequenceGame';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { usePersonalBest } from '~/hooks/usePersonalBest';
import { useSequencePlayback } from '~/hooks/useSequencePlayback';
import { playSelectionHaptic, playSuccessHaptic } from '~/utils/haptics';

const TILE_SYMBOLS = GAME_SYMBOL_NAMES.slice(0, SEQUENCE_TILE_COUNT);
const START_LABEL_KEYS = {
  ready: 'common.start',
  passed: 'games.nextLevel',
  missed: 'games.sequence.replay',
} as const;

export default function SequenceGameRoute() {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [game, setGame] = useState(createSequenceGame);
  const { bestScoreLabel, recordScore } = usePersonalBest('sequence');
  const { sequence, enteredCount, phase } = game;
  const level = getSequenceLevel(game);
  const highlightedIndex = useSequencePlayback(sequence, phase === 'playback' && isFocused, () =>
    setGame({ ...game, phase: 'input' }),
  );
  const instruction = t(`games.sequence.phases.${phase}`, {
    entered: enteredCount,
    total: sequence.length,
  });
  useAnnouncement(phase === 'ready' ? undefined : instruction);

  function handleTilePress(tileIndex: number) {
    const nextGame = enterTile(game, tileIndex);
    if (nextGame === game) return;
    setGame(nextGame);
    if (nextGame.phase !== 'passed') return playSelectionHaptic();
    playSuccessHaptic();
    void recordScore(level);
  }

  const footer =
    phase === 'playback' || phase === 'input' ? (
      <Button
        variant="outlined"
        label={t('games.restart')}
        onPress={() => setGame(createSequenceGame())}
      />
    ) : (
      <Button label={t(START_LABEL_KEYS[phase])} onPress={() => setGame(startRound(game))} />
    );

  return (
    <Screen title={t('games.sequence.title')} footer={footer}>
      <View className="flex-row flex-wrap gap-3">
        <StatisticTile label={t('games.level')} value={String(level)} />
        <StatisticTile label={t('games.best')} value={bestScoreLabel} />
      </View>
      <TileGrid
        tileCount={SEQUENCE_TILE_COUNT}
        columnCount={2}
        renderTiles={(size) =>
          TILE_SYMBOLS.map((symbol, index) => (
            <SequenceTile
              key={symbol}
              symbol={symbol}
              size={size}
              isPlayback={phase === 'playback'}
              isHighlighted={index === highlightedIndex}
              onPress={() => handleTilePress(index)}
            />
          ))
        }
      />
      <AppText variant="button" className="text-center">
        {instruction}
      </AppText>
    </Screen>
  );
}
