import { noop } from 'es-toolkit/function/noop';
import Archive from 'lucide-react-native/icons/archive';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DeleteButton } from '~/components/common/DeleteButton';
import { ListGroup } from '~/components/common/ListGroup';
import { ListRow } from '~/components/common/ListRow';
import { useServices } from '~/context/ServicesContext';
import { GOAL_STATUSES, type Goal, type GoalStatus } from '~/domain/goals';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useNavigateWhenFocused } from '~/hooks/useNavigateWhenFocused';
import { goalStore } from '~/stores/goals';
import { playSuccessHaptic } from '~/utils/haptics';
import { navigateBack } from '~/utils/navigation';
import { showToast } from '~/utils/toast';

const STATUS_ICONS = { active: RotateCcw, done: CircleCheck, archived: Archive };

export function GoalActions({ goal }: { goal: Goal }) {
  const { t } = useTranslation();
  const navigateWhenFocused = useNavigateWhenFocused();
  const services = useServices();
  const statusChange = useAsyncAction(async (status: GoalStatus) => {
    await goalStore.update(goal.id, () => ({ status }));
    playSuccessHaptic();
    showToast(t(`goals.statusChanged.${status}`));
  });

  async function handleDelete() {
    await goalStore.remove([goal.id]);
    navigateWhenFocused(navigateBack);
    // After a failure, the next start deletes the files.
    await services.photoStore.deletePhotos(goal.attachments).catch(noop);
  }

  return (
    <View className="mt-3 gap-3">
      <ListGroup>
        {GOAL_STATUSES.filter((status) => status !== goal.status).map((status) => (
          <ListRow
            key={status}
            icon={STATUS_ICONS[status]}
            title={t(`goals.actions.${status}`)}
            trailingIcon={null}
            onPress={() => statusChange.run(status)}
          />
        ))}
      </ListGroup>
      <DeleteButton
        label={t('goals.delete.label')}
        dialogTitle={t('goals.delete.title')}
        dialogMessage={t('goals.delete.message')}
        onDelete={handleDelete}
      />
    </View>
  );
}
