import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

export interface DiscardGuard {
  /** Call it after a successful save, before navigating away. */
  allowLeaving: () => void;
  isAsking: boolean;
  discard: () => void;
  keepEditing: () => void;
}

/** Holds back leaving the screen while it has unsaved input. Render `DiscardSheet` with the result. */
export function useDiscardGuard(hasUnsavedInput: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isLeavingAllowedRef = useRef(false);
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedInput, ({ data: { action } }) => {
    if (isLeavingAllowedRef.current) navigation.dispatch(action);
    else setPendingAction(action);
  });

  return {
    allowLeaving() {
      isLeavingAllowedRef.current = true;
    },
    isAsking: pendingAction !== null,
    discard() {
      setPendingAction(null);
      if (pendingAction) navigation.dispatch(pendingAction);
    },
    keepEditing: () => setPendingAction(null),
  };
}
