import { useSelector } from 'react-redux';
import { BackHeader, IconButton, SegmentedControl } from '../../components';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useOpenNavigation } from '../../hooks/useOpenNavigation';
import { selectLocation, selectRoute } from '../../store/selectors';
import { joinParts } from '../../utils/formatText';
import { ACCOUNT_TYPE_LABELS } from '../../utils/labels';
import { TAB_ROUTES } from './tabRoutes';
import { useAssignment } from './useAssignment';

const TAB_OPTIONS = TAB_ROUTES.map(({ key, title }) => ({
  value: key,
  label: title,
}));

export function StopHeader({ assignmentId, tabKey, onTabChange }) {
  const { sequence, locationId, routeId } = useAssignment(assignmentId);
  const openNavigation = useOpenNavigation();
  const isNarrow = useIsNarrowLayout();
  const location = useSelector(state => selectLocation(state, locationId));
  const route = useSelector(state => selectRoute(state, routeId));
  return (
    <BackHeader
      title={location.name}
      subtitle={joinParts(
        `Stop ${sequence}`,
        route?.name,
        !isNarrow && ACCOUNT_TYPE_LABELS[location.accountType],
      )}
      actions={
        <IconButton
          label="Navigate"
          icon="navigation-variant"
          variant="header"
          onPress={() => openNavigation(location)}
        />
      }
    >
      <SegmentedControl
        variant="header"
        options={TAB_OPTIONS}
        value={tabKey}
        onChange={onTabChange}
      />
    </BackHeader>
  );
}
