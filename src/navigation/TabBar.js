import { View } from 'react-native';
import { Icon, Text, Touchable } from '../components';
import {
  COMPACT_MAX_FONT_SCALE,
  makeStyles,
  radii,
  sizes,
  spacing,
} from '../theme';

const TAB_ICONS = {
  Stops: 'format-list-numbered',
  Map: 'map-outline',
  Break: 'silverware-fork-knife',
};

export function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();
  const { tabBarStyle } = descriptors[state.routes[state.index].key].options;

  function selectTab(route) {
    navigation.emit({ type: 'tabPress', target: route.key });
    navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: insets.bottom }, tabBarStyle]}
    >
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          name={route.name}
          isSelected={index === state.index}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
}

function Tab({ name, isSelected, onPress }) {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      label={name}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <Icon name={TAB_ICONS[name]} color={color} />
      </View>
      <Text
        variant="chip"
        color={color}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {name}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
    flexDirection: 'row',
  },
  tab: {
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    alignItems: 'center',
    gap: 2,
  },
  pill: {
    width: 60,
    height: 30,
    borderRadius: radii.pill,
    // Android drops the radius of a view that gains a background later.
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedPill: { backgroundColor: colors.primaryTint },
}));
