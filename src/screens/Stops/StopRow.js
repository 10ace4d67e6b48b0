import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import {
  Button,
  Icon,
  SequenceBadge,
  StatusChip,
  Text,
  Touchable,
} from '../../components';
import { useOpenNavigation } from '../../hooks/useOpenNavigation';
import {
  makeStyles,
  radii,
  shadows,
  sizes,
  spacing,
  STATUS_APPEARANCE,
} from '../../theme';
import { selectStopRow } from './selectStopRow';

/** A longer name takes the whole width, and the status goes below it. */
const MAX_INLINE_NAME_LENGTH = 28;
const VERTICAL_PADDING = 10;

export function StopRow({ assignmentId }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const row = useSelector(
    state => selectStopRow(state, assignmentId),
    shallowEqual,
  );
  if (!row) {
    return null;
  }

  const { status, sequence, location, isCurrent, isFinished } = row;
  const openStop = () => navigation.navigate('StopDetail', { assignmentId });

  return (
    <View
      testID="stop-row"
      style={[styles.card, isCurrent && styles[STATUS_APPEARANCE[status].tone]]}
    >
      <Touchable label={row.label} onPress={openStop} style={styles.summary}>
        <SequenceBadge
          sequence={sequence}
          status={status}
          style={styles.badge}
        />
        <View style={styles.titleRow}>
          <Text
            variant="rowTitle"
            color={isFinished ? 'textSecondary' : 'text'}
            style={[
              styles.name,
              location.name.length > MAX_INLINE_NAME_LENGTH && styles.longName,
            ]}
          >
            {location.name}
          </Text>
          <StatusChip status={status} />
        </View>
        <Text variant="secondary">{location.address}</Text>
        <Text variant="secondary">{row.routeAndType}</Text>
        <Detail icon="clock-outline">
          {row.hours}
          {row.hours && row.closedNow ? ' · ' : ''}
          {row.closedNow && (
            <Text variant="label" color={isFinished ? undefined : 'danger'}>
              {row.closedNow}
            </Text>
          )}
        </Detail>
        <Detail icon="cash-multiple">{row.cashLoad}</Detail>
        {row.discrepancyLabel && (
          <Detail icon="note-alert-outline" tone="danger">
            {row.discrepancyLabel}
          </Detail>
        )}
        {row.queuedLabel && (
          <Detail icon="cloud-upload-outline" tone="warning">
            {row.queuedLabel}
          </Detail>
        )}
        {row.rejectionWarning && (
          <Detail icon="alert-outline" tone="danger">
            {row.rejectionWarning}
          </Detail>
        )}
      </Touchable>
      {isCurrent && (
        <CurrentStopActions
          location={location}
          status={status}
          onOpen={openStop}
        />
      )}
    </View>
  );
}

function Detail({ icon, tone, children }) {
  const styles = useStyles();
  return (
    <View style={styles.detail}>
      <Icon name={icon} size={16} color={tone} style={styles.detailIcon} />
      <Text
        variant={tone ? 'label' : 'secondary'}
        color={tone}
        style={styles.detailText}
      >
        {children}
      </Text>
    </View>
  );
}

function CurrentStopActions({ location, status, onOpen }) {
  const styles = useStyles();
  const openNavigation = useOpenNavigation();
  return (
    <View style={styles.actions}>
      <Button
        label="Navigate"
        icon="near-me"
        variant="tonal"
        isCompact
        onPress={() => openNavigation(location)}
        style={styles.action}
      />
      <Button
        label={status === 'in_progress' ? 'Continue' : 'Open'}
        trailingIcon="arrow-right"
        isCompact
        onPress={onOpen}
        style={styles.action}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  primary: { borderColor: colors.primary },
  warning: { borderColor: colors.warning },
  summary: {
    paddingLeft: sizes.sequenceBadge + 2 * spacing.md,
    paddingRight: spacing.md,
    paddingVertical: VERTICAL_PADDING,
  },
  badge: { position: 'absolute', top: VERTICAL_PADDING, left: spacing.md },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: spacing.sm,
  },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 104 },
  longName: { flexBasis: '100%' },
  detail: { marginTop: 2, flexDirection: 'row', gap: spacing.xs },
  detailIcon: { marginTop: 1 },
  detailText: { flex: 1 },
  actions: {
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
  },
  action: { flexGrow: 1, minWidth: '45%', paddingHorizontal: spacing.md },
}));
