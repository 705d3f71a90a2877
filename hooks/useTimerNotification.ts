import { noop } from 'es-toolkit/function/noop';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '~/context/ServicesContext';
import { getTimerEndMs, type TimerKind } from '~/domain/timers';
import { activeTimerStore } from '~/stores/activeTimers';
import { createTaskQueue } from '~/utils/taskQueue';

import { useRecord } from './useCollection';
import { useLastDefined } from './useLastDefined';
import { useNotificationPermission } from './useNotificationPermission';

/** Keeps one notification scheduled for the end of the timer of `kind`, only while it runs. */
export function useTimerNotification(kind: TimerKind): void {
  const { t } = useTranslation();
  const { pushGateway } = useServices();
  const { permission } = useNotificationPermission();
  // Scheduling takes two native calls, so an unqueued cancellation could overtake it.
  const [enqueueTask] = useState(createTaskQueue);
  const timer = useRecord(activeTimerStore, kind);
  const endMs = timer && getTimerEndMs(timer);
  const wasStarted = useLastDefined(timer) !== undefined;

  useEffect(() => {
    if (!wasStarted || permission !== 'granted') return;
    const id = `timer:${kind}`;

    function syncNotification() {
      if (endMs === undefined || endMs <= Date.now()) return pushGateway.cancel(id);
      return pushGateway.scheduleOnce({
        id,
        title: t(`timers.${kind}.notification.title`),
        body: t(`timers.${kind}.notification.body`),
        route: `/tools/${kind}`,
        instant: new Date(endMs),
      });
    }

    // The timer keeps time and logs its session without the notification.
    enqueueTask(syncNotification).catch(noop);
  }, [endMs, enqueueTask, kind, permission, pushGateway, t, wasStarted]);
}
