import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import {
  BackHeader,
  EmptyState,
  Screen,
  ScreenScrollView,
  useAmountVisibility,
} from '../../components';
import { selectAssignmentNotice } from '../../store/selectors';

export function RemovedStop({ assignmentId }) {
  const navigation = useNavigation();
  const { formatAmount } = useAmountVisibility();
  const notice = useSelector(state =>
    selectAssignmentNotice(state, assignmentId, 'removed'),
  );
  const cashText =
    notice?.returnCents > 0
      ? `\nBring back ${formatAmount(notice.returnCents)}.`
      : '';
  return (
    <Screen>
      <BackHeader title={notice?.locationName ?? 'Stop'} />
      <ScreenScrollView>
        <EmptyState
          icon="map-marker-remove-outline"
          tone="warning"
          title="This stop is no longer on your list."
          message={`It was removed or reassigned.${cashText}`}
          action={{
            label: 'Back to stops',
            onPress: () => navigation.popTo('Tabs', { screen: 'Stops' }),
          }}
        />
      </ScreenScrollView>
    </Screen>
  );
}
