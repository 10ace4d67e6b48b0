import { useSelector } from 'react-redux';
import { Text } from '../../components';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import {
  selectAssignment,
  selectLocation,
  selectMapAssignments,
} from '../../store/selectors';
import { joinParts } from '../../utils/formatText';
import { describeArrival } from './describeStop';
import { StopLine } from './StopLine';

/** One entry of the preview's `stops`, with its proposed number. */
export function ArrivalRow({ arrival }) {
  const { assignmentId } = arrival;
  const isNarrow = useIsNarrowLayout();
  const current = useSelector(state => selectAssignment(state, assignmentId));
  const proposed = useSelector(selectMapAssignments).find(
    ({ id }) => id === assignmentId,
  );
  const location = useSelector(state =>
    selectLocation(state, current.locationId),
  );
  const { time, text, isClosed } = describeArrival(arrival, location);
  const detail = joinParts(
    text,
    proposed.sequence !== current.sequence && `was stop ${current.sequence}`,
  );
  const timeText = (
    <Text variant="bodyStrong" isTabular>
      {time}
    </Text>
  );

  return (
    <StopLine
      accessible
      role="listitem"
      aria-label={`Stop ${proposed.sequence}, ${location.name}, arrive ${time}, ${detail}`}
      assignment={proposed}
      name={location.name}
      detail={detail}
      isClosed={isClosed}
      trailing={!isNarrow && timeText}
    >
      {isNarrow && timeText}
    </StopLine>
  );
}
