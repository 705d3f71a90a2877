import type { LinkOpener } from '~/services/linkOpener';

export function createFakeLinkOpener(): LinkOpener & { openedUrls: string[] } {
  const openedUrls: string[] = [];
  const openUrl = async (url: string) => void openedUrls.push(url);

  return {
    openedUrls,
    openUrl,
    dialNumber: (phoneNumber) => openUrl(`tel:${phoneNumber}`),
    composeSms: (phoneNumber, body) => openUrl(`sms:${phoneNumber}${body ? `?body=${body}` : ''}`),
    openSystemSettings: () => openUrl('app-settings:'),
  };
}
