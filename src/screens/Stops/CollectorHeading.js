import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { CompactTextScope, Icon, Tag, Text, Touchable } from '../../components';
import { scopeSelected } from '../../store/selectionSlice';
import {
  countFinished,
  selectUserById,
  selectUserName,
  selectVisibleDays,
} from '../../store/selectors';
import { makeStyles, sizes, spacing } from '../../theme';
import { formatProgress } from '../../utils/formatNumber';
import { joinParts } from '../../utils/formatText';

function selectHeading(state, collectorId) {
  const assignments =
    selectVisibleDays(state).find(day => day.collectorId === collectorId)
      ?.assignments ?? [];
  return {
    name: selectUserName(state, collectorId),
    isInactive: selectUserById(state, collectorId)?.active === false,
    progress: formatProgress(countFinished(assignments), assignments.length),
  };
}

/** Starts a collector's group of stops, and opens that collector's day. */
export function CollectorHeading({ collectorId }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const { name, isInactive, progress } = useSelector(
    state => selectHeading(state, collectorId),
    shallowEqual,
  );
  return (
    <Touchable
      label={joinParts(
        `Stops of ${name}`,
        `${progress} done`,
        isInactive && 'Inactive',
      )}
      onPress={() =>
        dispatch(scopeSelected({ type: 'collector', id: collectorId }))
      }
      style={styles.heading}
    >
      <CompactTextScope>
        <Text variant="rowTitle" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        {isInactive && <Tag label="Inactive" tone="danger" />}
        <Text variant="label" isTabular>
          {progress}
        </Text>
      </CompactTextScope>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  heading: {
    height: sizes.touchTarget,
    paddingLeft: spacing.lg + spacing.xs,
    paddingRight: spacing.lg,
    backgroundColor: colors.background,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  name: { flex: 1 },
}));
