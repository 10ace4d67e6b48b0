import isEqual from 'fast-deep-equal';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { countFinished } from '../../store/selectors';
import { spacing } from '../../theme';
import { formatProgress } from '../../utils/formatNumber';
import { joinParts } from '../../utils/formatText';
import { PickerRow } from '../PickerRow';
import { ProgressBar } from '../ProgressBar';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { WrappingRow } from '../WrappingRow';
import { selectEntryDescription } from './scopeDescriptions';

const ICONS = { everyone: 'account-group-outline', route: 'routes' };

/** `listType` tells whether "Everyone" counts collectors or routes. */
export function ScopeRow({ entry, listType, isSelected, onPress }) {
  const { subtitle, tags } = useSelector(
    state => selectEntryDescription(state, entry, listType),
    isEqual,
  );
  const { name, scope, assignments } = entry;
  const stopCount = assignments.length;
  const doneCount = countFinished(assignments);
  const progress = stopCount > 0 && formatProgress(doneCount, stopCount);

  return (
    <PickerRow
      label={joinParts(
        name,
        progress && `${progress} done`,
        subtitle,
        ...tags.map(({ label }) => label),
      )}
      name={name}
      icon={ICONS[scope.type]}
      isSelected={isSelected}
      onPress={onPress}
    >
      <View style={styles.titleRow}>
        <Text variant="rowTitle" style={styles.name}>
          {name}
        </Text>
        {tags.map(tag => (
          <Tag key={tag.label} {...tag} />
        ))}
      </View>
      <WrappingRow
        trailing={
          progress && (
            <Text variant="secondary" isTabular>
              {progress}
            </Text>
          )
        }
        style={styles.detailRow}
      >
        <Text variant="secondary">{subtitle}</Text>
      </WrappingRow>
      {progress && (
        <View aria-hidden style={styles.progress}>
          <ProgressBar
            label={progress}
            fraction={doneCount / stopCount}
            color="success"
          />
        </View>
      )}
    </PickerRow>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  name: { flexGrow: 1, flexShrink: 1 },
  detailRow: { marginTop: 2, rowGap: 0, alignItems: 'flex-end' },
  progress: { marginTop: spacing.xs },
});
