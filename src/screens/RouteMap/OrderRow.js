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
  const styles = useStyles();
  return (
    <OrderRow
      trailing={
        <View style={styles.trailing}>
          <Icon name="lock-outline" size={20} />
        </View>
      }
      {...props}
    />
  );
}

/**
 * A pending stop at `index` of `count`. It moves by its handle, after a long
 * press anywhere on it, or by an accessibility action.
 */
export function MovableRow({ index, count, onMove, ...props }) {
  const styles = useStyles();
  const startDrag = useReorderableDrag();
  const isDragging = useIsActive();

  function handleAction({ nativeEvent: { actionName } }) {
    onMove({ from: index, to: index + INDEX_OFFSETS[actionName] });
  }

  return (
    <OrderRow
      hasDivider={!isDragging}
      style={isDragging && styles.dragging}
      onLongPress={startDrag}
      accessibilityActions={[
        ...(index > 0 ? [MOVE_UP_ACTION] : []),
        ...(index < count - 1 ? [MOVE_DOWN_ACTION] : []),
      ]}
      onAccessibilityAction={handleAction}
      trailing={
        <View
          testID="drag-handle"
          onStartShouldSetResponder={() => true}
          onResponderGrant={() => {
            startDrag();
          }}
          style={styles.trailing}
        >
          <Icon
            name="drag-horizontal-variant"
            color={isDragging ? 'primary' : undefined}
          />
        </View>
      }
      {...props}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  trailing: {
    width: sizes.touchTarget,
    marginLeft: -spacing.md,
    alignSelf: 'stretch',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  dragging: {
    marginHorizontal: spacing.sm,
    paddingHorizontal: spacing.sm,
    // Replaces the divider, so that the row keeps its height.
    paddingTop: 1,
    borderRadius: radii.card,
    backgroundColor: colors.primaryTint,
    boxShadow: shadows.floating,
    opacity: 1,
  },
}));
