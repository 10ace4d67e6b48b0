import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { selectUser } from '../store/selectors';
import {
  COMPACT_MAX_FONT_SCALE,
  makeStyles,
  radii,
  sizes,
  spacing,
} from '../theme';
import { Avatar } from './Avatar';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The header of a tab. With `onTitlePress` the title is a button named `titleLabel`. */
export function RootHeader({
  title,
  subtitle,
  titleLabel,
  onTitlePress,
  actions,
  children,
}) {
  const styles = useStyles();
  const titles = (
    <Titles
      variant="title"
      title={title}
      subtitle={subtitle}
      hasChevron={Boolean(onTitlePress)}
    />
  );
  return (
    <HeaderSurface>
      <View style={styles.bar}>
        {onTitlePress ? (
          <Touchable
            label={titleLabel}
            onPress={onTitlePress}
            style={styles.titles}
          >
            {titles}
          </Touchable>
        ) : (
          <View style={styles.titles}>{titles}</View>
        )}
        {actions}
        <SettingsButton />
      </View>
      {children}
    </HeaderSurface>
  );
}

/** The header of a pushed screen. */
export function BackHeader({ title, subtitle, actions, children }) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <HeaderSurface>
      <View style={styles.bar}>
        <IconButton
          label="Back"
          icon="arrow-left"
          variant="header"
          onPress={() => navigation.goBack()}
          style={styles.backButton}
        />
        <View style={styles.titles}>
          <Titles
            variant="heading"
            title={title}
            subtitle={subtitle}
            titleLineCount={2}
          />
        </View>
        {actions}
      </View>
      {children}
    </HeaderSurface>
  );
}

function HeaderSurface({ children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.surface, { paddingTop: insets.top + spacing.sm }]}>
      {children}
    </View>
  );
}

function Titles({ variant, title, subtitle, titleLineCount = 1, hasChevron }) {
  const styles = useStyles();
  return (
    <>
      <View style={styles.titleRow}>
        <Text
          role="heading"
          variant={variant}
          color="onHeader"
          numberOfLines={titleLineCount}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        {hasChevron && <Icon name="chevron-down" color="onHeader" />}
      </View>
      {subtitle ? (
        <Text
          variant="secondary"
          color="onHeaderSecondary"
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {subtitle}
        </Text>
      ) : null}
    </>
  );
}

function SettingsButton() {
  const navigation = useNavigation();
  const name = useSelector(state => selectUser(state)?.name ?? '');
  return (
    <Touchable label="Settings" onPress={() => navigation.navigate('Settings')}>
      <Avatar name={name} variant="header" size={sizes.touchTarget} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  surface: {
    zIndex: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: colors.header,
  },
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  backButton: { marginRight: spacing.xs },
  titles: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  title: { flexShrink: 1 },
}));
