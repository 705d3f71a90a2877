import { Linking } from 'react-native';

/** Opens other apps. Each method rejects if no app handles the request. */
export interface LinkOpener {
  openUrl(url: string): Promise<void>;
  dialNumber(phoneNumber: string): Promise<void>;
  composeSms(phoneNumber: string, body?: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

function removeSeparators(phoneNumber: string): string {
  return phoneNumber.replace(/[^\d+]/g, '');
}

export function createLinkOpener(platform: string): LinkOpener {
  const bodySeparator = platform === 'ios' ? '&' : '?';

  return {
    openUrl: (url) => Linking.openURL(url),
    dialNumber: (phoneNumber) => Linking.openURL(`tel:${removeSeparators(phoneNumber)}`),
    composeSms(phoneNumber, body) {
      const query = body ? `${bodySeparator}body=${encodeURIComponent(body)}` : '';
      return Linking.openURL(`sms:${removeSeparators(phoneNumber)}${query}`);
    },
    openSystemSettings: () => Linking.openSettings(),
  };
}
