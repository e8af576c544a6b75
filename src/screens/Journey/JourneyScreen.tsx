import { FlatList, View, type ListRenderItemInfo } from 'react-native';
import type { CompletedSession } from '../../../libs/common/types';
import {
  AppText,
  RowGroupItem,
  Screen,
  ScreenTitle,
} from '../../../libs/components';
import { selectCompletedSessions } from '../../../libs/redux';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { EmptyHistory } from './EmptyHistory';
import { HistoryRow } from './HistoryRow';
import { JourneyStatistics } from './JourneyStatistics';
import { WeekStrip } from './WeekStrip';
import { styles } from './JourneyScreen.styles';

export function JourneyScreen() {
  const sessions = useFocusedSelector(selectCompletedSessions);

  const renderItem = ({
    item,
    index,
  }: ListRenderItemInfo<CompletedSession>) => (
    <RowGroupItem isFirst={index === 0} isLast={index === sessions.length - 1}>
      <HistoryRow session={item} />
    </RowGroupItem>
  );

  return (
    <Screen hasTabBar>
      <FlatList
        testID="history-list"
        data={sessions}
        renderItem={renderItem}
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
