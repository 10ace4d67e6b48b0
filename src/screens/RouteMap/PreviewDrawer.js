import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import {
  ButtonRow,
  CompactTextScope,
  Divider,
  Switch,
  Tag,
  useToast,
} from '../../components';
import { applyPreview, optimizeRoute } from '../../controllers/routeController';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRunController } from '../../hooks/useRunController';
import { previewClosed } from '../../store/optimizationSlice';
import {
  selectOptimization,
  selectShouldUseTimeWindows,
} from '../../store/selectors';
import { spacing } from '../../theme';
import { joinParts } from '../../utils/formatText';
import { ArrivalRow } from './ArrivalRow';
import { describeSaving } from './describeSaving';
import { Drawer } from './Drawer';
import { formatTotals, PreviewSummary } from './PreviewSummary';
import { useAndroidBack } from './useAndroidBack';

/** Apply and Cancel replace the tab bar. */
function useHiddenTabBar() {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: { display: 'none' } });
    return () => navigation.setOptions({ tabBarStyle: undefined });
  }, [navigation]);
}

export function PreviewDrawer({ drawer, preview }) {
  const dispatch = useDispatch();
  const runController = useRunController();
  const showToast = useToast();
  const insets = useSafeAreaInsets();
  const shouldUseTimeWindows = useSelector(selectShouldUseTimeWindows);
  const isOptimizing = useSelector(selectOptimization).request !== null;
  const { isCurrentOrder, stops, totals } = preview;
  const title = isCurrentOrder ? 'Already the best order' : 'Best order found';

  function closePreview() {
    dispatch(previewClosed());
  }

  async function applyOrder() {
    const { errorCode } = await runController(applyPreview());
    if (!errorCode) {
      const { distance, duration } = formatTotals(totals);
      showToast({
        tone: 'success',
        title: 'New order applied',
        message: joinParts(distance, `${duration} driving`),
      });
    }
  }

  useHiddenTabBar();
  useAnnouncement(title);
  useAndroidBack(!drawer.isExpanded, closePreview);

  return (
    <Drawer
      drawer={drawer}
      title={title}
      subtitle={isOptimizing && 'Finding the best order…'}
      accessory={
        !isCurrentOrder && (
          <Tag {...describeSaving(preview)} style={styles.saving} />
        )
      }
    >
      <ScrollView>
        <View style={styles.section}>
          <PreviewSummary preview={preview} />
          <Switch
            label="Follow opening hours"
            icon="clock-outline"
            isOn={shouldUseTimeWindows}
            onChange={isOn =>
              runController(optimizeRoute({ shouldUseTimeWindows: isOn }))
            }
          />
        </View>
        <View role="list">
          {stops.map(arrival => (
            <ArrivalRow key={arrival.assignmentId} arrival={arrival} />
          ))}
        </View>
      </ScrollView>
      <Divider />
      <View
        style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
      >
        <CompactTextScope>
          {isCurrentOrder ? (
            <ButtonRow primary={{ label: 'Done', onPress: closePreview }} />
          ) : (
            <ButtonRow
              secondary={{ label: 'Cancel', onPress: closePreview }}
              primary={{
                label: 'Apply',
                isLoading: isOptimizing,
                onPress: applyOrder,
              }}
            />
          )}
        </CompactTextScope>
      </View>
    </Drawer>
  );
}

const styles = StyleSheet.create({
  saving: { maxWidth: '45%', pointerEvents: 'none' },
  section: { paddingHorizontal: spacing.lg },
  footer: { paddingTop: spacing.md, paddingHorizontal: spacing.lg },
});
