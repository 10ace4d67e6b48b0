import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Screen, StopsEmptyState } from '../../components';
import {
  selectDateLoadState,
  selectDayCollectorId,
  selectPreview,
  selectVisibleAssignments,
} from '../../store/selectors';
import { useColors } from '../../theme';
import { CollectorDrawer } from './CollectorDrawer';
import { OrderDrawer } from './OrderDrawer';
import { PauseWhileUnfocused } from './PauseWhileUnfocused';
import { PinCard } from './PinCard';
import { PreviewDrawer } from './PreviewDrawer';
import { RouteMap } from './RouteMap';
import { RouteMapHeader } from './RouteMapHeader';
import { useDiscardOutdatedPreview } from './useDiscardOutdatedPreview';
import { useDrawer } from './useDrawer';

export function RouteMapScreen() {
  useDiscardOutdatedPreview();
  return (
    <Screen>
      <PauseWhileUnfocused>
        <RouteMapHeader />
        <RouteMapBody />
      </PauseWhileUnfocused>
    </Screen>
  );
}

function RouteMapBody() {
  const colors = useColors();
  const loadState = useSelector(selectDateLoadState);
  const hasStops = useSelector(
    state => selectVisibleAssignments(state).length > 0,
  );

  if (loadState === 'loading') {
    return (
      <ActivityIndicator
        aria-label="Loading stops"
        size="large"
        color={colors.primary}
        style={styles.fill}
      />
    );
  }
  if (loadState !== 'ready' || !hasStops) {
    return <StopsEmptyState loadState={loadState} />;
  }
  return <MapWithDrawer />;
}

function MapWithDrawer() {
  const preview = useSelector(selectPreview);
  const isWholeDay = useSelector(selectDayCollectorId) !== null;
  const [selectedId, setSelectedId] = useState(null);
  const drawer = useDrawer(preview ? 'preview' : 'list');

  function renderDrawer() {
    if (preview) {
      return <PreviewDrawer drawer={drawer} preview={preview} />;
    }
    return isWholeDay ? (
      <OrderDrawer drawer={drawer} onSelect={setSelectedId} />
    ) : (
      <CollectorDrawer drawer={drawer} />
    );
  }

  return (
    <View style={styles.fill} onLayout={drawer.handleAreaLayout}>
      <RouteMap
        drawer={drawer}
        selectedId={selectedId}
        onPinPress={setSelectedId}
      />
      {renderDrawer()}
      <PinCard assignmentId={selectedId} onClose={() => setSelectedId(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
