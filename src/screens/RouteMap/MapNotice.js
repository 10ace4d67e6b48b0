import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Banner, CompactTextScope, useToast } from '../../components';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useServices } from '../../hooks/useServices';
import { selectPosition, selectPreview } from '../../store/selectors';
import { shadows, spacing } from '../../theme';
import { formatInteger } from '../../utils/formatNumber';
import { MAX_PIN_COUNT } from './mapOverlays';

/** Returns the notices that apply, the most important first. */
function getNotices({ tileState, stopCount, position, openSettings }) {
  return [
    tileState === 'failed' && {
      id: 'tiles_failed',
      icon: 'map-marker-alert-outline',
      title: 'The map didn’t load',
      message: 'Pins and the list still work.',
    },
    stopCount > MAX_PIN_COUNT && {
      id: 'pin_limit',
      tone: 'primary',
      icon: 'map-marker-multiple-outline',
      title: `Showing ${MAX_PIN_COUNT} of ${formatInteger(stopCount)} pins`,
      message: 'Current and next stops come first.',
    },
    position.permission === 'denied' && {
      id: 'permission_denied',
      icon: 'map-marker-off-outline',
      title: 'Location is off',
      action: {
        label: 'Settings',
        accessibilityLabel: 'Open location settings',
        onPress: openSettings,
      },
    },
    position.isUnavailable && {
      id: 'position_unavailable',
      icon: 'crosshairs-question',
      title: 'Position unavailable',
      message: 'The map works without it.',
    },
    tileState === 'offline' && {
      id: 'offline',
      icon: 'cloud-off-outline',
      title: 'Offline – the map may have gaps',
    },
  ].filter(Boolean);
}

/**
 * Shows one notice at a time, only its title with large text, and none over a
 * preview, so that the route stays in view.
 */
export function MapNotice({ tileState, stopCount }) {
  const { linking } = useServices();
  const showToast = useToast();
  const isLargeText = useIsLargeText();
  const position = useSelector(selectPosition);
  const hasPreview = useSelector(selectPreview) !== null;
  const [dismissedIds, setDismissedIds] = useState([]);

  function openSettings() {
    return linking.openSettings().catch(() =>
      showToast({
        tone: 'danger',
        title: 'Couldn’t open settings',
        message: 'Allow location for Dropline in your phone’s settings.',
      }),
    );
  }

  const notice = getNotices({
    tileState,
    stopCount,
    position,
    openSettings,
  }).find(({ id }) => !dismissedIds.includes(id));
  if (!notice || hasPreview) {
    return null;
  }
  const { id, message, ...bannerProps } = notice;
  return (
    <CompactTextScope>
      <Banner
        tone="warning"
        {...bannerProps}
        message={isLargeText ? null : message}
        onDismiss={() => setDismissedIds([...dismissedIds, id])}
        style={styles.banner}
      />
    </CompactTextScope>
  );
}

const styles = StyleSheet.create({
  banner: {
    marginTop: spacing.md,
    marginHorizontal: spacing.lg,
    boxShadow: shadows.floating,
  },
});
