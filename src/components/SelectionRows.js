import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { ANIMATION_DURATION_MS, makeStyles, radii } from '../theme';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

const SWITCH_TRAVEL = 18;

/** A list row that is one checkbox. `children` replace the visible `label`. */
export function Checkbox({
  label,
  isChecked,
  hasError = false,
  isDisabled = false,
  onChange,
  children,
  ...rowProps
}) {
  return (
    <ListRow
      role="checkbox"
      label={label}
      title={children ? undefined : label}
      aria-checked={isChecked}
      leading={
        <CheckboxMark
          isChecked={isChecked}
          hasError={hasError}
          isDisabled={isDisabled}
        />
      }
      isDisabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      {...rowProps}
    >
      {children}
    </ListRow>
  );
}

function CheckboxMark({ isChecked, hasError, isDisabled }) {
  const styles = useStyles();
  const fillStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isChecked ? 1 : 0, { duration: ANIMATION_DURATION_MS }),
  }));
  return (
    <View style={styles.checkbox}>
      <View
        style={[
          styles.checkboxOutline,
          hasError && styles.checkboxError,
          isDisabled && styles.checkboxDisabled,
        ]}
      />
      <Animated.View style={[styles.checkboxFill, fillStyle]}>
        <Icon name="check-bold" size={18} color="onPrimary" />
      </Animated.View>
    </View>
  );
}

/** A list row that is one radio button. */
export function Radio({ label, isSelected, onPress, ...rowProps }) {
  return (
    <ListRow
      role="radio"
      label={label}
      title={label}
      titleVariant="reading"
      aria-checked={isSelected}
      leading={
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          size={24}
          color={isSelected ? 'primary' : 'textSecondary'}
        />
      }
      onPress={onPress}
      {...rowProps}
    />
  );
}

/** A list row that is one switch. */
export function Switch({ label, isOn, onChange, ...rowProps }) {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? SWITCH_TRAVEL : 0, {
          duration: ANIMATION_DURATION_MS,
        }),
      },
    ],
  }));
  return (
    <ListRow
      role="switch"
      label={label}
      title={label}
      aria-checked={isOn}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <Animated.View
            style={[styles.thumb, isOn && styles.thumbOn, thumbPosition]}
          />
        </View>
      }
      onPress={() => onChange(!isOn)}
      {...rowProps}
    />
  );
}

const useStyles = makeStyles(({ colors }) => {
  const checkboxLayer = { position: 'absolute', inset: 0, borderRadius: 6 };
  return {
    checkbox: { width: 24, height: 24 },
    checkboxOutline: {
      ...checkboxLayer,
      borderWidth: 2,
      borderColor: colors.textSecondary,
    },
    checkboxError: { borderColor: colors.danger },
    checkboxDisabled: {
      borderColor: colors.border,
      backgroundColor: colors.neutralTint,
    },
    checkboxFill: {
      ...checkboxLayer,
      backgroundColor: colors.success,
      alignItems: 'center',
      justifyContent: 'center',
    },
    track: {
      width: 44,
      padding: 3,
      borderWidth: 2,
      borderRadius: radii.pill,
      borderColor: colors.textSecondary,
    },
    trackOn: { borderColor: colors.primary, backgroundColor: colors.primary },
    thumb: {
      width: 16,
      height: 16,
      borderRadius: radii.pill,
      backgroundColor: colors.textSecondary,
    },
    thumbOn: { backgroundColor: colors.onPrimary },
  };
});
