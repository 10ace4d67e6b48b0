import { useSelector } from 'react-redux';
import { selectAssignment } from '../../store/selectors';

/** The stop exists, because `StopDetailScreen` unmounts the caller when it is removed. */
export function useAssignment(assignmentId) {
  return useSelector(state => selectAssignment(state, assignmentId));
}
