import { memo, useState } from 'react';
import { View } from 'react-native';
import { getMysterySet } from '../../../libs/common/content';
import type { CompletedSession } from '../../../libs/common/types';
import {
  AppText,
  ConfirmDialog,
  EmblemDisc,
  Row,
  RowGroupItem,
  SwipeToDelete,
} from '../../../libs/components';
import {
  formatDate,
  formatDuration,
  formatHistoryDate,
} from '../../../libs/core/formatting';
import {
  deleteSession,
  selectToday,
  useAppDispatch,
  useAppSelector,
} from '../../../libs/redux';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface HistoryRowProps {
  session: CompletedSession;
  isFirst: boolean;
  isLast: boolean;
}

export const HistoryRow = memo(function HistoryRowComponent({
  session,
  isFirst,
  isLast,
}: HistoryRowProps) {
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const setName = getMysterySet(session.setId).name;
  const openDialog = () => setIsDialogOpen(true);
  const closeDialog = () => setIsDialogOpen(false);

  function confirmDeletion() {
    closeDialog();
    dispatch(deleteSession(session.id));
  }

  return (
    <RowGroupItem isFirst={isFirst} isLast={isLast}>
      <SwipeToDelete onSwipe={openDialog}>
        <View
          testID="history-row"
          accessible
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={openDialog}
        >
          <Row
            leading={<EmblemDisc setId={session.setId} />}
            title={setName}
            caption={formatHistoryDate(session.localDate, today)}
            trailing={
              <AppText variant="caption" color="muted">
                {formatDuration(session.durationMs)}
              </AppText>
            }
          />
        </View>
      </SwipeToDelete>
      {isDialogOpen && (
        <ConfirmDialog
          title="Delete this Rosary?"
          message={`The ${setName} of ${formatDate(session.localDate, 'MMMM d, yyyy')} will be removed from your history. Your streaks may change.`}
          confirmLabel="Delete"
          onConfirm={confirmDeletion}
          onCancel={closeDialog}
        />
      )}
    </RowGroupItem>
  );
});
