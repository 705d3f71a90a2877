import Eye from 'lucide-react-native/icons/eye';
import { useTranslation } from 'react-i18next';

import { GroupLabel } from '~/components/common/GroupLabel';
import { InlineNotice } from '~/components/common/InlineNotice';
import { ListGroup } from '~/components/common/ListGroup';
import { Screen } from '~/components/common/Screen';
import { SwitchRow } from '~/components/common/SwitchRow';
import { UnreadableDataNotice } from '~/components/common/UnreadableDataNotice';
import { NotificationPreview } from '~/components/reminders/NotificationPreview';
import { ReminderGroup } from '~/components/reminders/ReminderGroup';
import { RemindersOffNotice } from '~/components/reminders/RemindersOffNotice';
import { ReminderTimeRow } from '~/components/reminders/ReminderTimeRow';
import {
  deriveReminderSchedule,
  listReminders,
  MAX_REMINDER_TRIGGER_COUNT,
  type ReminderState,
} from '~/domain/reminders';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useReminderState } from '~/hooks/useReminderState';
import { useToday } from '~/hooks/useToday';
import { reminderSettingsStore } from '~/stores/reminders';

export default function RemindersRoute() {
  const { t } = useTranslation();
  const today = useToday();
  const state = useReminderState();
  const reminders = listReminders(state);
  const triggers = deriveReminderSchedule(state, today);
  const isOverLimit = triggers.length > MAX_REMINDER_TRIGGER_COUNT;
  const update = useAsyncAction((changes: Partial<ReminderState['settings']>) =>
    reminderSettingsStore.updateValue(changes),
  );

  return (
    <Screen title={t('reminders.title')}>
      <UnreadableDataNotice />
      {reminders.length > 0 && <RemindersOffNotice />}
      {isOverLimit && <InlineNotice message={t('reminders.overLimit')} />}
      <NotificationPreview trigger={triggers.find(({ kind }) => kind !== 'mood')} />
      <GroupLabel title={t('reminders.groups.mood')} />
      <ListGroup>
        <ReminderTimeRow
          title={t('reminders.mood')}
          value={state.settings.moodReminderAt}
          onChange={(moodReminderAt) => update.run({ moodReminderAt })}
        />
      </ListGroup>
      <ReminderGroup kind="habit" reminders={reminders} />
      <ReminderGroup kind="goal" reminders={reminders} />
      <GroupLabel title={t('reminders.groups.privacy')} />
      <ListGroup>
        <SwitchRow
          icon={Eye}
          title={t('reminders.showTitles.title')}
          subtitle={t('reminders.showTitles.subtitle')}
          isOn={state.settings.areTitlesShown}
          onChange={(areTitlesShown) => update.run({ areTitlesShown })}
        />
      </ListGroup>
    </Screen>
  );
}
