import { Share } from 'react-native';

export interface TextSharer {
  /** Opens the system share sheet. Dismissing the sheet is not an error. */
  shareText(message: string): Promise<void>;
}

export const textSharer: TextSharer = {
  async shareText(message) {
    await Share.share({ message });
  },
};
