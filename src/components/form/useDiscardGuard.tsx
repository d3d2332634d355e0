import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useAppNavigation } from '../../hooks';
import { DiscardDialog } from './DiscardDialog';

/** Asks before a changed form is left by the Back button, a swipe or Android's back. */
export const useDiscardGuard = (isChanged: boolean) => {
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  // A ref, because the screen leaves in the same tick as it saves.
  const isSavedRef = useRef(false);

  usePreventRemove(isChanged, ({ data }) => {
    if (isSavedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    markSaved: () => {
      isSavedRef.current = true;
    },
    discardDialog: blockedAction && (
      <DiscardDialog
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    ),
  };
};
