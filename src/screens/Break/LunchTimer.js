import { MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '@dropline/domain';
import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { ProgressBar, Tag, Text } from '../../components';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../theme';
import { moment } from '../../utils/time';
import { formatAllowanceLeft, ON_LUNCH_TAG, WORKING_TAG } from './breakLabels';
import { ProgressRing } from './ProgressRing';

/** The only component that renders each second, and only while it shows a lunch. */
export function LunchTimer({ day, allowanceMinutes, minutesLeft }) {
  const { date, openBreak } = day;
  const isFocused = useIsFocused();
  const isLargeText = useIsLargeText();
  const startMs = openBreak ? Date.parse(openBreak.startAt) : 0;
  const nowMs = useNow(
    openBreak && isFocused ? MS_PER_SECOND : MS_PER_MINUTE,
    startMs,
  );
  const elapsedMs = openBreak ? Math.max(0, nowMs - startMs) : 0;
  const isOverAllowance = minutesLeft < 0;
  // `minutesLeft` counts whole minutes, and the ring moves each second.
  const partialMinute =
    openBreak?.date === date ? (elapsedMs / MS_PER_MINUTE) % 1 : 0;
  const usedMinutes = allowanceMinutes - minutesLeft + partialMinute;

  const stateTag = <Tag {...(openBreak ? ON_LUNCH_TAG : WORKING_TAG)} />;
  const allowance = (
    <Text
      variant="bodyStrong"
      color={isOverAllowance ? 'danger' : 'textSecondary'}
      align="center"
    >
      {formatAllowanceLeft(minutesLeft)}
    </Text>
  );
  const elapsedTime = (
    <ElapsedTime elapsedMs={elapsedMs} isRunning={Boolean(openBreak)} />
  );
  const progressProps = {
    fraction: minutesLeft > 0 ? usedMinutes / allowanceMinutes : 1,
    color: isOverAllowance ? 'danger' : 'primary',
  };

  // Large text does not fit in the ring, and beside it would push the button out of view.
  if (isLargeText) {
    return (
      <View style={styles.container}>
        {stateTag}
        {elapsedTime}
        <ProgressBar
          label="Allowance used"
          {...progressProps}
          style={styles.bar}
        />
        {allowance}
      </View>
    );
  }
  return (
    <View style={styles.container}>
      <ProgressRing {...progressProps}>
        {stateTag}
        {elapsedTime}
        {allowance}
      </ProgressRing>
    </View>
  );
}

function ElapsedTime({ elapsedMs, isRunning }) {
  const hasHours = elapsedMs >= MS_PER_HOUR;
  const { hours, minutes, seconds } = moment.utc(elapsedMs).toObject();
  return (
    <Text
      role="timer"
      aria-label={`Lunch timer: ${hours * 60 + minutes} min ${seconds} s`}
      variant={hasHours ? 'display' : 'timer'}
      color={isRunning ? 'text' : 'textSecondary'}
      isTabular
      allowFontScaling={false}
    >
      {moment.utc(elapsedMs).format(hasHours ? 'H:mm:ss' : 'mm:ss')}
    </Text>
  );
}

const styles = StyleSheet.create({
  container: {
    paddingVertical: spacing.sm,
    alignItems: 'center',
    gap: spacing.sm,
  },
  bar: { alignSelf: 'stretch', height: 8 },
});
