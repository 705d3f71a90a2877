import { router } from 'expo-router';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Smile from 'lucide-react-native/icons/smile';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/common/Button';
import { DiscardDialog } from '~/components/common/DiscardDialog';
import { GroupLabel } from '~/components/common/GroupLabel';
import type { Badge } from '~/components/common/IconBadge';
import { ListGroup } from '~/components/common/ListGroup';
import { PageHeading } from '~/components/common/PageHeading';
import { Screen } from '~/components/common/Screen';
import { SegmentedControl } from '~/components/common/SegmentedControl';
import { SwitchRow } from '~/components/common/SwitchRow';
import { TextField } from '~/components/common/TextField';
import { getToolBadge } from '~/components/tools/toolLinks';
import {
  DEFAULT_SUMMARY_OPTIONS,
  SUMMARY_DAY_COUNTS,
  SUMMARY_SECTION_IDS,
  type SummarySectionId,
} from '~/domain/appointmentSummary';
import { useAutosave } from '~/hooks/useAutosave';
import { useLeaveGuard } from '~/hooks/useLeaveGuard';
import { appointmentNoteStore } from '~/stores/appointmentNote';
import { toggleItem } from '~/utils/arrays';

const SECTION_BADGES: Record<SummarySectionId, Badge> = {
  note: { icon: MessageCircle, tone: 'primary' },
  mood: { icon: Smile, tone: 'warning' },
  assessments: getToolBadge('assessments'),
  habits: getToolBadge('habits'),
  health: { icon: HeartPulse, tone: 'info' },
  journal: getToolBadge('journal'),
};

export default function SummaryRoute() {
  const { t } = useTranslation();
  const [dayCount, setDayCount] = useState(DEFAULT_SUMMARY_OPTIONS.dayCount);
  const [sectionIds, setSectionIds] = useState(DEFAULT_SUMMARY_OPTIONS.sectionIds);
  const [note, setNote] = useState(appointmentNoteStore.getValue().text);
  const autosave = useAutosave((text: string) => appointmentNoteStore.updateValue({ text }));
  const guard = useLeaveGuard(autosave.status === 'failed');

  function handleNoteChange(text: string) {
    setNote(text);
    autosave.scheduleSave(text);
  }

  async function handlePreview() {
    if (!(await autosave.flush())) return;
    const params = { dayCount, sectionIds: sectionIds.join(',') };
    router.navigate({ pathname: '/settings/summary-preview', params });
  }

  return (
    <Screen
      title={t('summary.header')}
      footer={
        <Button
          label={t('summary.preview')}
          isDisabled={sectionIds.length === 0}
          onPress={handlePreview}
        />
      }
    >
      <PageHeading title={t('summary.title')} message={t('summary.message')} />
      <SegmentedControl
        label={t('summary.periodLabel')}
        options={SUMMARY_DAY_COUNTS.map((count) => ({
          value: count,
          label: t('summary.dayCount', { count }),
        }))}
        value={dayCount}
        onChange={setDayCount}
      />
      <TextField
        multiline
        label={t('summary.noteLabel')}
        placeholder={t('summary.notePlaceholder')}
        value={note}
        onChangeText={handleNoteChange}
      />
      <GroupLabel title={t('summary.includeLabel')} />
      <ListGroup>
        {SUMMARY_SECTION_IDS.map((id) => (
          <SwitchRow
            key={id}
            {...SECTION_BADGES[id]}
            title={t(`summary.sections.${id}.title`)}
            subtitle={t(`summary.sections.${id}.hint`)}
            isOn={sectionIds.includes(id)}
            onChange={() => setSectionIds(toggleItem(sectionIds, id))}
          />
        ))}
      </ListGroup>
      <DiscardDialog guard={guard} />
    </Screen>
  );
}
