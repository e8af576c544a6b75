import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import type { SetId } from '../../../libs/common/types';
import { selectHasSaveError, useAppSelector } from '../../../libs/redux';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useSheetState } from '../../hooks/useSheetState';
import { DiscardDialog } from './DiscardDialog';
import { EyesClosedView } from './EyesClosedView';
import { GuidedView } from './GuidedView';
import { HandsFreeBar } from './HandsFreeBar';
import { KeepAwake } from './KeepAwake';
import { OptionsSheet } from './OptionsSheet';
import { useStepTimer } from './useStepTimer';

type HandsFreeState = 'off' | 'playing' | 'paused';

/** Holds the player's modes. Only its descendants re-render on a step change. */
export function ActivePlayer({
  setId,
  onClose,
}: {
  setId: SetId;
  onClose(): void;
}) {
  const { isSheetOpen, openSheet, closeSheet } = useSheetState();
  const [isDiscardDialogOpen, setIsDiscardDialogOpen] = useState(false);
  const [isEyesClosed, setIsEyesClosed] = useState(false);
  const [handsFree, setHandsFree] = useState<HandsFreeState>('off');
  const hasSaveError = useAppSelector(selectHasSaveError);
  const isForeground = useIsForeground();
  const isVisible = useIsFocused() && isForeground;
  useStepTimer(isVisible);

  const isSuspended =
    !isVisible || isSheetOpen || isDiscardDialogOpen || hasSaveError;
  const handsFreeBar =
    handsFree === 'off' ? null : (
      <HandsFreeBar
        isPaused={handsFree === 'paused'}
        isSuspended={isSuspended}
        isEyesClosed={isEyesClosed}
        onPausedChange={isPaused =>
          setHandsFree(isPaused ? 'paused' : 'playing')
        }
      />
    );

  return (
    <>
      {isVisible && <KeepAwake />}
      {isEyesClosed ? (
        <EyesClosedView
          handsFreeBar={handsFreeBar}
          onExit={() => setIsEyesClosed(false)}
        />
      ) : (
        <GuidedView
          setId={setId}
          isAutoScrolling={handsFree === 'playing' && !isSuspended}
          handsFreeBar={handsFreeBar}
          onClose={onClose}
          onOpenOptions={openSheet}
        />
      )}
      {isSheetOpen && (
        <OptionsSheet
          isHandsFree={handsFree !== 'off'}
          onHandsFreeChange={isEnabled =>
            setHandsFree(isEnabled ? 'playing' : 'off')
          }
          onEyesClosed={() => setIsEyesClosed(true)}
          onDiscard={() => setIsDiscardDialogOpen(true)}
          onClose={closeSheet}
        />
      )}
      {isDiscardDialogOpen && (
        <DiscardDialog
          onDiscarded={onClose}
          onClose={() => setIsDiscardDialogOpen(false)}
        />
      )}
    </>
  );
}
