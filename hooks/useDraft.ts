import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useState } from 'react';

import { useLeaveGuard } from './useLeaveGuard';

/** The state of an editor. `guard` asks before leaving while the draft differs from its start. */
export function useDraft<Draft extends object>(initialDraft: Draft) {
  const [originalDraft] = useState(initialDraft);
  const [draft, setDraft] = useState(initialDraft);
  const guard = useLeaveGuard(!isEqual(draft, originalDraft));

  function updateDraft(changes: Partial<Draft> | ((draft: Draft) => Partial<Draft>)) {
    setDraft((current) => ({
      ...current,
      ...(typeof changes === 'function' ? changes(current) : changes),
    }));
  }

  return { draft, originalDraft, updateDraft, guard };
}
