import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, Card, Text } from '../../components';
import { endLunch, startLunch } from '../../controllers/breakController';
import { useRunController } from '../../hooks/useRunController';
import {
  selectAllowanceEndAt,
  selectLunchReminderState,
} from '../../store/selectors';
import { spacing } from '../../theme';
import {
  formatDate,
  formatTime,
  formatTimestamp,
} from '../../utils/formatDate';
import { joinParts } from '../../utils/formatText';
import { LunchTimer } from './LunchTimer';

export function LunchCard({ user, day, minutesLeft, now, isOwn }) {
  const { date, openBreak, syncedAt } = day;
  return (
    <Card style={styles.card}>
      <LunchTimer
        day={day}
        allowanceMinutes={user.breakAllowanceMin}
        minutesLeft={minutesLeft}
      />
      {isOwn ? (
        <>
          <LunchButton isOnLunch={Boolean(openBreak)} />
          {openBreak && openBreak.date !== date ? (
            <Caption>{`This break counts toward ${formatDate(openBreak.date)}.`}</Caption>
          ) : (
            <ReminderLine now={now} timeZone={user.timeZone} />
          )}
        </>
      ) : (
        <Caption>
          {joinParts(
            'View only',
            syncedAt &&
              `synced at ${formatTimestamp(syncedAt, user.timeZone, date)}`,
          )}
        </Caption>
      )}
    </Card>
  );
}

function LunchButton({ isOnLunch }) {
  const runController = useRunController();
  return (
    <Button
      label={isOnLunch ? 'End lunch' : 'Start lunch'}
      icon={isOnLunch ? 'stop' : 'play'}
      onPress={() => runController(isOnLunch ? endLunch() : startLunch())}
    />
  );
}

function describeReminder(reminderState, time) {
  switch (reminderState) {
    case 'exact':
      return `We’ll remind you at ${time}.`;
    case 'inexact':
      return `We’ll remind you around ${time}.`;
    default:
      return `Your allowance runs out at ${time}.`;
  }
}

function ReminderLine({ now, timeZone }) {
  const allowanceEndAt = useSelector(selectAllowanceEndAt);
  const reminderState = useSelector(selectLunchReminderState);
  if (!allowanceEndAt) {
    return null;
  }
  return (
    <Caption>
      {allowanceEndAt > now
        ? describeReminder(reminderState, formatTime(allowanceEndAt, timeZone))
        : 'Your allowance is used up.'}
    </Caption>
  );
}

function Caption({ children }) {
  return (
    <Text variant="secondary" align="center">
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
