import { ActivityIndicator, StyleSheet } from 'react-native';
import { BrandScreen } from '../../components';
import { useColors } from '../../theme';

export function LaunchScreen() {
  const colors = useColors();
  return (
    <BrandScreen>
      <ActivityIndicator
        aria-label="Opening Dropline"
        color={colors.onHeader}
        style={styles.spinner}
      />
    </BrandScreen>
  );
}

const styles = StyleSheet.create({
  // As tall as the sign-in controls, so that the logo stays where it is.
  spinner: { height: 86 },
});
