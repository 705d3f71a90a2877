import type { TextSharer } from '~/services/textSharer';
import { showToast } from '~/utils/toast';

/** Desktop browsers have no share sheet, so the preview uses the clipboard. */
export const browserTextSharer: TextSharer = {
  async shareText(message) {
    await navigator.clipboard.writeText(message);
    showToast('Copied. A phone opens its share sheet here.', 'info');
  },
};
