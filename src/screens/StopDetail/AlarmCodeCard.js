import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import {
  Button,
  Card,
  ListRow,
  ProgressBar,
  Text,
  WrappingRow,
} from '../../components';
import { syncNow } from '../../controllers/syncController';
import { useRunController } from '../../hooks/useRunController';
import { selectCanRevealAlarmCode, selectSync } from '../../store/selectors';
import { COMPACT_MAX_FONT_SCALE, spacing } from '../../theme';
import { getErrorMessage } from '../../utils/errorMessages';
import {
  REVEAL_DURATION_SECONDS,
  useAlarmCodeReveal,
} from './useAlarmCodeReveal';

// The mask has a fixed length, so that it does not give away the code's.
const MASK = '••••';
const MAX_LARGE_CODE_LENGTH = 8;

export function AlarmCodeCard({ location, isInView }) {
  const canReveal = useSelector(selectCanRevealAlarmCode);
  const { remainingSeconds, revealCode, hideCode } = useAlarmCodeReveal(
    location.id,
    isInView,
  );
  if (!location.alarmCode) {
    return (
      <Card isList>
        <ListRow
          icon="shield-off-outline"
          title="No alarm code for this location."
          hasDivider={false}
        />
      </Card>
    );
  }

  const isRevealed = remainingSeconds > 0;
  if (!isRevealed && !canReveal) {
    return <SyncRequiredCard />;
  }
  const buttonProps = isRevealed
    ? {
        label: `Hide · ${remainingSeconds} s`,
        accessibilityLabel: 'Hide alarm code',
        icon: 'eye-off-outline',
        onPress: hideCode,
      }
    : {
        label: 'Reveal',
        accessibilityLabel: 'Reveal alarm code',
        icon: 'eye-outline',
        onPress: revealCode,
      };
  return (
    <Card style={styles.card}>
      <CodeRow
        code={isRevealed ? location.alarmCode : null}
        buttonProps={buttonProps}
      />
      {isRevealed && (
        <ProgressBar
          label="Time until the code is hidden"
          fraction={remainingSeconds / REVEAL_DURATION_SECONDS}
        />
      )}
      <Text variant="secondary">Each reveal is logged.</Text>
    </Card>
  );
}

function SyncRequiredCard() {
  const runController = useRunController();
  const isSyncing = useSelector(state => selectSync(state).isSyncing);
  return (
    <Card style={styles.card}>
      <CodeRow
        code={null}
        buttonProps={{
          label: 'Sync now',
          icon: 'sync',
          isLoading: isSyncing,
          onPress: () => runController(syncNow()),
        }}
      />
      <Text variant="label" color="warning">
        {getErrorMessage('sync_required')}
      </Text>
    </Card>
  );
}

/** `code` is `null` while masked. Screen readers get it one character at a time. */
function CodeRow({ code, buttonProps }) {
  const isLongCode = code !== null && code.length > MAX_LARGE_CODE_LENGTH;
  return (
    <WrappingRow
      shouldKeepWidth
      trailing={<Button variant="tonal" isCompact {...buttonProps} />}
    >
      <Text variant="secondary">Alarm code</Text>
      <Text
        aria-label={code === null ? 'Hidden' : Array.from(code).join(' ')}
        aria-live="polite"
        variant={isLongCode ? 'heading' : 'total'}
        isTabular
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={isLongCode ? styles.longCode : styles.code}
      >
        {code ?? MASK}
      </Text>
    </WrappingRow>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  code: { letterSpacing: 4 },
  longCode: { letterSpacing: 1.5 },
});
