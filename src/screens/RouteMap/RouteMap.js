import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { IconButton, useToast } from '../../components';
import { refreshPosition } from '../../controllers/positionController';
import { useServices } from '../../hooks/useServices';
import {
  selectDayCollectorId,
  selectLocationsById,
  selectMapAssignments,
  selectPosition,
  selectVisibleDays,
} from '../../store/selectors';
import { radii, spacing, useColors, useIsDark } from '../../theme';
import { MapNotice } from './MapNotice';
import {
  createCollectorPolylines,
  createDayPolylines,
  createPins,
  getCoordinates,
} from './mapOverlays';
import { useMapPadding } from './useMapPadding';
import { usePositionUpdates } from './usePositionUpdates';
import { useTileState } from './useTileState';

function useOverlays(selectedId) {
  const colors = useColors();
  const locations = useSelector(selectLocationsById);
  const assignments = useSelector(selectMapAssignments);
  const days = useSelector(selectVisibleDays);
  const isWholeDay = useSelector(selectDayCollectorId) !== null;

  const pins = useMemo(
    () => createPins(assignments, { locations, colors, selectedId }),
    [assignments, locations, colors, selectedId],
  );
  const polylines = useMemo(
    () =>
      isWholeDay
        ? createDayPolylines(assignments, { locations, colors })
        : createCollectorPolylines(days, { locations, colors }),
    [isWholeDay, assignments, days, locations, colors],
  );
  const coordinates = useMemo(
    () => getCoordinates(assignments, locations),
    [assignments, locations],
  );
  return { pins, polylines, coordinates };
}

/** Fits the route when its points or the free area change, but not its order or statuses. */
function useAutomaticFit(fitRoute, coordinates, layoutKey) {
  const pointsKey = useMemo(
    () =>
      coordinates
        .map(({ lat, lng }) => `${lat} ${lng}`)
        .sort()
        .join(),
    [coordinates],
  );
  const handleChange = useEffectEvent(fitRoute);
  useEffect(() => {
    handleChange();
  }, [pointsKey, layoutKey]);
}

/** The map with its notice and buttons, behind the drawer from `useDrawer`. */
export function RouteMap({ drawer, selectedId, onPinPress }) {
  const { MapView } = useServices();
  const dispatch = useDispatch();
  const showToast = useToast();
  const isDark = useIsDark();
  const mapRef = useRef(null);
  const { coordinate: currentPosition } = useSelector(selectPosition);
  const { pins, polylines, coordinates } = useOverlays(selectedId);
  const { tileState, handleTilesLoad } = useTileState();
  const { padding, layoutKey, hasButtonRow, handleNoticeLayout } =
    useMapPadding(drawer);

  function fitRoute() {
    mapRef.current.fitToCoordinates(coordinates);
  }

  async function centerOnPosition() {
    const position = await dispatch(refreshPosition({ shouldPrompt: true }));
    if (position) {
      mapRef.current?.centerOn(position);
      return;
    }
    showToast({
      tone: 'warning',
      title: 'Can’t find your position',
      message: 'Check that location is on for this phone and for Dropline.',
    });
  }

  usePositionUpdates();
  useAutomaticFit(fitRoute, coordinates, layoutKey);

  return (
    <View aria-hidden={drawer.isExpanded} style={styles.container}>
      <View style={styles.map}>
        <MapView
          ref={mapRef}
          pins={pins}
          polylines={polylines}
          currentPosition={currentPosition}
          isDark={isDark}
          padding={padding}
          onPinPress={onPinPress}
          onMapPress={() => drawer.setIsExpanded(false)}
          onTilesLoad={handleTilesLoad}
        />
      </View>
      {!drawer.isExpanded && (
        <View
          style={[
            styles.buttons,
            hasButtonRow && styles.buttonRow,
            { bottom: drawer.collapsedHeight + spacing.md },
          ]}
        >
          <IconButton
            label="Show whole route"
            icon="fit-to-screen-outline"
            variant="floating"
            onPress={fitRoute}
          />
          <IconButton
            label="Center on my position"
            icon={currentPosition ? 'crosshairs-gps' : 'crosshairs-question'}
            variant="floating"
            onPress={centerOnPosition}
          />
        </View>
      )}
      <View onLayout={handleNoticeLayout} style={styles.notice}>
        <MapNotice tileState={tileState} stopCount={coordinates.length} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  // The map slides under the header's rounded corners.
  map: { position: 'absolute', inset: 0, top: -radii.sheet },
  notice: { pointerEvents: 'box-none' },
  buttonRow: { flexDirection: 'row' },
  buttons: {
    position: 'absolute',
    right: spacing.lg,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
