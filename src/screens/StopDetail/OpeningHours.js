import { getWeekday } from '@dropline/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Icon, ListRow, Text, WrappingRow } from '../../components';
import {
  selectCurrentMinute,
  selectOpeningStatus,
} from '../../store/selectors';
import { spacing } from '../../theme';
import { formatDayHours, joinParts } from '../../utils/formatText';
import { WEEKDAY_LABELS } from '../../utils/labels';
import { toLocalDateTime } from '../../utils/time';
import { OPENING_STATE_COLORS } from './openingStateColors';

const STATE_LABELS = {
  open: 'Open',
  closed: 'Closed now',
  unknown: 'Hours unknown today',
};

/** Today's hours in the location's time zone, as a row that expands to the week. */
export function OpeningHours({ location }) {
  const { hours, timeZone } = location;
  const [isExpanded, setIsExpanded] = useState(false);
  const currentMinute = useSelector(selectCurrentMinute);
  const openingState = useSelector(
    state => selectOpeningStatus(state, location).state,
  );
  if (!hours) {
    return <ListRow icon="clock-outline" title="Hours unknown" />;
  }

  const localDate = toLocalDateTime(currentMinute, timeZone).slice(0, 10);
  const currentWeekday = getWeekday(localDate);
  const todayText =
    hours[currentWeekday] &&
    `${WEEKDAY_LABELS[currentWeekday].slice(0, 3)} ${formatDayHours(hours[currentWeekday])}`;
  return (
    <>
      <ListRow
        label={`Weekly hours. ${joinParts(STATE_LABELS[openingState], todayText)}`}
        aria-expanded={isExpanded}
        icon="clock-outline"
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Text>
          <Text variant="bodyStrong" color={OPENING_STATE_COLORS[openingState]}>
            {STATE_LABELS[openingState]}
          </Text>
          {todayText && ` · ${todayText}`}
        </Text>
      </ListRow>
      {isExpanded && (
        <View style={styles.week}>
          {WEEKDAY_LABELS.map((label, weekday) => (
            <WeekdayRow
              key={label}
              label={label}
              dayHours={hours[weekday]}
              isToday={weekday === currentWeekday}
            />
          ))}
        </View>
      )}
    </>
  );
}

function WeekdayRow({ label, dayHours, isToday }) {
  const textProps = isToday ? { variant: 'bodyStrong', color: 'primary' } : {};
  return (
    <View accessible>
      <WrappingRow
        shouldKeepWidth
        style={styles.weekday}
        trailing={
          <Text isTabular {...textProps}>
            {formatDayHours(dayHours)}
          </Text>
        }
      >
        <Text {...textProps}>{joinParts(label, isToday && 'Today')}</Text>
      </WrappingRow>
    </View>
  );
}

const styles = StyleSheet.create({
  weekday: { rowGap: 0 },
  week: { gap: spacing.sm, paddingBottom: spacing.lg },
});
