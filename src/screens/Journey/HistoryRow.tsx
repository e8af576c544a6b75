import { memo, useRef, useState } from 'react';
import { View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { getMysterySet } from '../../../libs/common/content';
import type { CompletedSession } from '../../../libs/common/types';
import {
  AppText,
  ConfirmDialog,
  EmblemDisc,
  Glyph,
  Row,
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
import { styles } from './HistoryRow.styles';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

const renderDeleteIndicator = () => (
  <View style={styles.deleteIndicator}>
    <Glyph name="trash" color="onGold" />
  </View>
);

export const HistoryRow = memo(function HistoryRowComponent({
  session,
}: {
  session: CompletedSession;
}) {
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const swipeable = useRef<SwipeableMethods>(null);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const setName = getMysterySet(session.setId).name;
  const openDialog = () => setIsDialogOpen(true);

  function closeDialog() {
    setIsDialogOpen(false);
    swipeable.current?.close();
  }

  function confirmDeletion() {
    closeDialog();
    dispatch(deleteSession(session.id));
  }

  return (
    <>
      <Swipeable
        ref={swipeable}
        overshootRight={false}
        renderRightActions={renderDeleteIndicator}
        onSwipeableWillOpen={openDialog}
      >
        <View
          testID="history-row"
          accessible
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={openDialog}
          style={styles.row}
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
      </Swipeable>
      {isDialogOpen && (
        <ConfirmDialog
          title="Delete this Rosary?"
          message={`The ${setName} of ${formatDate(session.localDate, 'MMMM d, yyyy')} will be removed from your history. Your streaks may change.`}
          confirmLabel="Delete"
          onConfirm={confirmDeletion}
          onCancel={closeDialog}
        />
      )}
    </>
  );
});
