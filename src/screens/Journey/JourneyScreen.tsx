import { FlatList, View, type ListRenderItemInfo } from 'react-native';
import type { CompletedSession } from '../../../libs/common/types';
import { AppText, Screen, ScreenTitle } from '../../../libs/components';
import { selectCompletedSessions } from '../../../libs/redux';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { EmptyHistory } from './EmptyHistory';
import { HistoryRow } from './HistoryRow';
import { JourneyStatistics } from './JourneyStatistics';
import { useHistoryItemLayout } from './useHistoryItemLayout';
import { WeekStrip } from './WeekStrip';
import { styles } from './JourneyScreen.styles';

export function JourneyScreen() {
  const sessions = useFocusedSelector(selectCompletedSessions);
  const getItemLayout = useHistoryItemLayout();

  const renderItem = ({
    item,
    index,
  }: ListRenderItemInfo<CompletedSession>) => (
    <HistoryRow
      session={item}
      isFirst={index === 0}
      isLast={index === sessions.length - 1}
    />
  );

  return (
    <Screen hasTabBar>
      <FlatList
        testID="history-list"
        data={sessions}
        renderItem={renderItem}
        getItemLayout={getItemLayout}
        initialNumToRender={7}
        maxToRenderPerBatch={5}
        windowSize={3}
        contentContainerStyle={styles.content}
        ListEmptyComponent={EmptyHistory}
        ListHeaderComponent={
          <View style={styles.header}>
            <ScreenTitle title="Journey" />
            <JourneyStatistics rosaryCount={sessions.length} />
            <WeekStrip />
            {sessions.length > 0 && (
              <View style={styles.historyHeading}>
                <AppText role="heading" variant="overline" color="gold">
                  History
                </AppText>
                <AppText variant="caption" color="muted">
                  Swipe left to delete
                </AppText>
              </View>
            )}
          </View>
        }
      />
    </Screen>
  );
}
