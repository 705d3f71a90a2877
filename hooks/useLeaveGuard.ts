import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

export interface LeaveGuard {
  isConfirming: boolean;
  /** Lets later navigation through without a question. Call it after a save or a delete. */
  allowLeaving(): void;
  confirmLeaving(): void;
  cancelLeaving(): void;
}

/** Intercepts back navigation, gestures included, while `hasChanges`. Pair with DiscardDialog. */
export function useLeaveGuard(hasChanges: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction>();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeavingAllowedRef.current) navigation.dispatch(data.action);
    else setPendingAction(data.action);
  });

  return {
    isConfirming: pendingAction !== undefined,
    allowLeaving() {
      isLeavingAllowedRef.current = true;
    },
    confirmLeaving() {
      setPendingAction(undefined);
      if (pendingAction) navigation.dispatch(pendingAction);
    },
    cancelLeaving: () => setPendingAction(undefined),
  };
}
