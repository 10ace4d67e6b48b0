import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../../components';

export function RemovedLocation() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="map-marker-remove-outline"
      tone="warning"
      title="This location is no longer on your list."
      message="Its stop was removed or reassigned."
      action={{
        label: 'Back to stops',
        onPress: () => navigation.popTo('Tabs', { screen: 'Stops' }),
      }}
    />
  );
}
