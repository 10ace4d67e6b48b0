import { ScrollView, StatusBar } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { makeStyles, useIsDark } from '../theme';
import { EmptyState } from './EmptyState';

/** A full screen for a failure that leaves nothing else to show. */
export function RecoveryScreen({ title, message, onRetry }) {
  const styles = useStyles();
  const isDark = useIsDark();
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={title}
          message={message}
          action={{ label: 'Try again', variant: 'primary', onPress: onRetry }}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
}));
