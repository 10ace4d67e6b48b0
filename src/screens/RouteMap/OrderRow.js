import { View } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';
import { useSelector } from 'react-redux';
import { Icon } from '../../components';
import {
  selectCurrentMinute,
  selectLocation,
  selectToday,
} from '../../store/selectors';
import { makeStyles, radii, shadows, sizes, spacing } from '../../theme';
import { describeStop } from './describeStop';
import { StopLine } from './StopLine';

const MOVE_UP_ACTION = { name: 'moveUp', label: 'Move up' };
const MOVE_DOWN_ACTION = { name: 'moveDown', label: 'Move down' };
const INDEX_OFFSETS = { moveUp: -1, moveDown: 1 };

function OrderRow({ assignment, onSelect, ...props }) {
  const today = useSelector(selectToday);
  const currentMinute = useSelector(selectCurrentMinute);
  const location = useSelector(state =>
    selectLocation(state, assignment.locationId),
  );
  const { text, isClosed } = describeStop(assignment, location, {
    today,
    currentMinute,
  });
  return (
    <StopLine
      assignment={assignment}
      name={location.name}
      detail={text}
      isClosed={isClosed}
      label={`Stop ${assignment.sequence}, ${location.name}, ${text}`}
      onPress={() => onSelect(assignment.id)}
      {...props}
    />
  );
}

/** A stop that keeps its index. */
export function LockedRow(props) {
  return <OrderRow trailing={<Icon name="lock-outline" />} {...props} />;
}

/**
 * A pending stop at `index` of `rowCount`. It moves by its handle, after a long
 * press anywhere on it, or by an accessibility action.
 */
export function MovableRow({ index, rowCount, onMove, ...props }) {
  const styles = useStyles();
  const startDrag = useReorderableDrag();
  const isDragging = useIsActive();

  function handleAction({ nativeEvent: { actionName } }) {
    onMove({ from: index, to: index + INDEX_OFFSETS[actionName] });
  }

  return (
    <View>
      {isDragging && <View style={styles.liftedCard} />}
      <OrderRow
        trailing={<Icon name="drag-horizontal-variant" />}
        style={isDragging && styles.liftedRow}
        onLongPress={startDrag}
        accessibilityActions={[
          ...(index > 0 ? [MOVE_UP_ACTION] : []),
          ...(index < rowCount - 1 ? [MOVE_DOWN_ACTION] : []),
        ]}
        onAccessibilityAction={handleAction}
        {...props}
      />
      <View
        testID="drag-handle"
        onStartShouldSetResponder={() => true}
        onResponderGrant={startDrag}
        style={styles.handleArea}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  liftedCard: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: spacing.sm,
    right: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.primaryTint,
    boxShadow: shadows.floating,
  },
  liftedRow: { borderTopColor: colors.primaryTint },
  handleArea: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: 0,
    width: sizes.touchTarget + spacing.sm,
  },
}));
