import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { openInstrumentPage } from '~/components/assessments/assessmentNavigation';
import { ResultRow } from '~/components/assessments/ResultRow';
import { ScoreTrendCard } from '~/components/assessments/ScoreTrendCard';
import { ListGroupSegment } from '~/components/common/ListGroupSegment';
import { LoadingState } from '~/components/common/LoadingState';
import { PageState } from '~/components/common/PageState';
import { RecordList } from '~/components/common/RecordList';
import { Screen } from '~/components/common/Screen';
import { SegmentedControl } from '~/components/common/SegmentedControl';
import { UnreadableDataNotice } from '~/components/common/UnreadableDataNotice';
import { INSTRUMENT_IDS, parseInstrumentId } from '~/domain/instruments';
import { useIsLoaded, useRecords } from '~/hooks/useCollection';
import { assessmentResultStore } from '~/stores/assessmentResults';

export default function AssessmentHistoryRoute() {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const [instrument, setInstrument] = useState(parseInstrumentId(params.instrument) ?? 'PHQ9');
  const isLoaded = useIsLoaded(assessmentResultStore);
  const results = useRecords(assessmentResultStore).filter(
    (result) => result.instrument === instrument,
  );

  const header = (
    <View className="gap-3 pb-3">
      <SegmentedControl
        label={t('assessments.history.instrumentLabel')}
        options={INSTRUMENT_IDS.map((id) => ({
          value: id,
          label: t(`assessments.instruments.${id}.shortName`),
        }))}
        value={instrument}
        onChange={setInstrument}
      />
      <UnreadableDataNotice />
      {results.length > 0 && <ScoreTrendCard instrument={instrument} results={results} />}
    </View>
  );
  const emptyState = (
    <PageState
      title={t('assessments.history.emptyTitle')}
      message={t('assessments.history.emptyMessage')}
      action={{ label: t('common.start'), onPress: () => openInstrumentPage('about', instrument) }}
    />
  );

  return (
    <Screen title={t('assessments.history.title')} layout="fixed">
      <RecordList
        data={[...results].reverse()}
        renderItem={({ item, index }) => (
          <ListGroupSegment isFirst={index === 0} isLast={index === results.length - 1}>
            <ResultRow result={item} />
          </ListGroupSegment>
        )}
        ListHeaderComponent={header}
        emptyPage={isLoaded ? emptyState : <LoadingState />}
      />
    </Screen>
  );
}
