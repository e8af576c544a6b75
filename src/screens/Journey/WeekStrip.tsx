import { useState } from 'react';
import { View } from 'react-native';
import type { LocalDate } from '../../../libs/common/types';
import {
  AppText,
  Card,
  IconButton,
  useAnnouncement,
} from '../../../libs/components';
import { getWeekDates } from '../../../libs/core/calendar';
import { formatDate, formatDateRange } from '../../../libs/core/formatting';
import {
  selectPrayedDates,
  selectToday,
  useAppSelector,
} from '../../../libs/redux';
import { MAX_SCALES } from '../../../libs/styles';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { styles } from './WeekStrip.styles';

interface DayCellProps {
  date: LocalDate;
  isPrayed: boolean;
  isToday: boolean;
}

function DayCell({ date, isPrayed, isToday }: DayCellProps) {
  const dateLabel = isToday ? 'Today' : formatDate(date, 'EEEE, MMMM d');
  return (
    <View
      accessible
      role="img"
      aria-label={`${dateLabel}: ${isPrayed ? 'prayed' : 'not prayed'}`}
      style={styles.day}
    >
      <AppText
        variant="caption"
        color="muted"
        maxScale={MAX_SCALES.constrained}
      >
        {formatDate(date, 'EEE')}
      </AppText>
      <View style={[styles.ring, isToday && styles.todayRing]}>
        <View style={[styles.dot, isPrayed && styles.prayedDot]}>
          <AppText
            variant="label"
            color={isPrayed ? 'onGold' : 'muted'}
            maxScale={MAX_SCALES.constrained}
          >
            {formatDate(date, 'd')}
          </AppText>
        </View>
      </View>
    </View>
  );
}

export function WeekStrip() {
  const today = useAppSelector(selectToday);
  const prayedDates = useFocusedSelector(selectPrayedDates);
  const [weeksAgo, setWeeksAgo] = useState(0);
  const dates = getWeekDates(today, weeksAgo);
  const rangeLabel = formatDateRange(dates[0], dates[dates.length - 1], today);
  const liveRegionProps = useAnnouncement(weeksAgo === 0 ? '' : rangeLabel);
  return (
    <Card style={styles.card}>
      <View {...liveRegionProps} style={styles.row}>
        <IconButton
          icon="chevron-back"
          label="Earlier week"
          onPress={() => setWeeksAgo(weeksAgo + 1)}
        />
        <AppText
          testID="week-range"
          variant="title"
          isCentered

          maxScale={MAX_SCALES.constrained}
          style={styles.range}
        >
          {rangeLabel}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label="Later week"
          disabled={weeksAgo === 0}
          onPress={() => setWeeksAgo(weeksAgo - 1)}
        />
      </View>
      <View style={styles.row}>
        {dates.map(date => (
          <DayCell
            key={date}
            date={date}
            isPrayed={prayedDates.has(date)}
            isToday={date === today}
          />
        ))}
      </View>
    </Card>
  );
}
