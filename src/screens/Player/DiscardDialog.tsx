import { ConfirmDialog, useHasElapsed } from '../../../libs/components';
import { discardSession, useAppDispatch } from '../../../libs/redux';

/** iOS cannot present a modal while it is dismissing the options sheet. */
const SHEET_DISMISSAL_MS = 200;

interface DiscardDialogProps {
  onDiscarded(): void;
  onClose(): void;
}

export function DiscardDialog({ onDiscarded, onClose }: DiscardDialogProps) {
  const dispatch = useAppDispatch();
  const isSheetDismissed = useHasElapsed(SHEET_DISMISSAL_MS);
  if (!isSheetDismissed) {
    return null;
  }
  return (
    <ConfirmDialog
      title="Discard this Rosary?"
      message="You will lose your place, and it will not count in your journey."
      confirmLabel="Discard"
      onConfirm={() => {
        onClose();
        dispatch(discardSession(onDiscarded));
      }}
      onCancel={onClose}
    />
  );
}
