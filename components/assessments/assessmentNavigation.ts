import { router } from 'expo-router';

import type { InstrumentId } from '~/domain/instruments';

export function openInstrumentPage(
  page: 'about' | 'questions' | 'history',
  instrument: InstrumentId,
): void {
  router.navigate({ pathname: `/assessments/${page}`, params: { instrument } });
}
