import { Modal, Platform, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, radii, spacing } from '../theme';
import { Button } from './Button';
import { CompactTextScope, Text } from './Text';

/** At this scale the title is as large as the message is at 200%. */
const MAX_TITLE_FONT_SCALE = 1.5;

/**
 * A modal question, shown while mounted. `actions` hold `Button` props, from the
 * top down. Android's back button calls `onRequestClose`.
 */
export function Dialog({ title, message, actions, onRequestClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // While a modal fades out, iOS can neither present the next dialog nor close
  // the sheet below, and the screen then ignores every tap.
  const shouldFade = !useReducedMotion() && Platform.OS !== 'ios';
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={shouldFade ? 'fade' : 'none'}
      onRequestClose={onRequestClose}
    >
      <View
        style={[
          styles.backdrop,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <View
          aria-modal
          role="alertdialog"
          aria-label={title}
          style={styles.dialog}
        >
          <ScrollView bounces={false} contentContainerStyle={styles.content}>
            <Text
              role="heading"
              variant="heading"
              maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            >
              {title}
            </Text>
            {message ? <Text color="textSecondary">{message}</Text> : null}
            {children}
          </ScrollView>
          <View style={styles.actions}>
            <CompactTextScope>
              {actions.map(action => (
                <Button key={action.label} {...action} />
              ))}
            </CompactTextScope>
          </View>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  backdrop: {
    flex: 1,
    paddingHorizontal: spacing.lg,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.backdropTranslucent,
  },
  dialog: {
    width: '100%',
    maxWidth: 344,
    flexShrink: 1,
    marginVertical: spacing.lg,
    paddingVertical: spacing.xl,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.xl },
  actions: {
    gap: spacing.sm,
    marginTop: spacing.lg,
    paddingHorizontal: spacing.xl,
  },
}));
