import { useStore } from 'zustand';

import { useServices } from '~/context/ServicesContext';
import { notificationPermissionStore } from '~/stores/notificationPermission';

export function useNotificationPermission() {
  const { pushGateway } = useServices();
  const { permission } = useStore(notificationPermissionStore);

  async function requestPermission() {
    notificationPermissionStore.setState({ permission: await pushGateway.register() });
  }

  return {
    permission,
    areRemindersOff: permission !== undefined && permission !== 'granted',
    requestPermission,
  };
}
