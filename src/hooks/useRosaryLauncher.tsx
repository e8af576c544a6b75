import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { getMysterySet } from '../../libs/common/content';
import type { RosarySession, SetId } from '../../libs/common/types';
import { ConfirmDialog } from '../../libs/components';
import { selectInProgress, startSession, useAppStore } from '../../libs/redux';

interface Conflict {
  setId: SetId;
  inProgress: RosarySession;
}

/** Starts a Rosary, after a confirmation if one is in progress. Render `discardDialog`. */
export function useRosaryLauncher() {
  const store = useAppStore();
  const navigation = useNavigation();
  const [conflict, setConflict] = useState<Conflict | null>(null);

  const openPlayer = () => navigation.navigate('Player');

  function startRosary(setId: SetId) {
    const inProgress = selectInProgress(store.getState());
    if (!inProgress) {
      store.dispatch(startSession({ setId, onStarted: openPlayer }));
    } else if (navigation.isFocused()) {
      // The focus check ignores the second tap of a double tap, which arrives
      // while the player is opening.
      setConflict({ setId, inProgress });
    }
  }

  function replaceSession({ setId, inProgress }: Conflict) {
    setConflict(null);
    store.dispatch(
      startSession({
        setId,
        discardedSessionId: inProgress.id,
        onStarted: openPlayer,
      }),
    );
  }

  function keepSession() {
    setConflict(null);
    openPlayer();
  }

  const discardDialog = conflict && (
    <ConfirmDialog
      title="Discard the Rosary in progress?"
      message={`You will lose your place in the ${getMysterySet(conflict.inProgress.setId).name}.`}
      confirmLabel="Discard and start"
      onConfirm={() => replaceSession(conflict)}
      alternative={{ label: 'Keep praying', onPress: keepSession }}
      onCancel={() => setConflict(null)}
    />
  );

  return { startRosary, openPlayer, discardDialog };
}
