import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { FlatList } from 'react-native-actions-sheet';
import { Button, Divider, Sheet } from '../../components';
import { spacing } from '../../theme';
import { formatCount } from '../../utils/formatNumber';
import { groupWrites } from './groupWrites';

const MAX_INLINE_ROW_COUNT = 5;

/**
 * Shows the first rows of `writes`, and all of them in a virtualized sheet named
 * `title`. `RowComponent` receives the `writes` of one row.
 */
export function WriteList({ title, writes, RowComponent }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const groups = groupWrites(writes);
  const countLabel = formatCount(writes.length, 'change');
  return (
    <>
      {groups.slice(0, MAX_INLINE_ROW_COUNT).map(group => (
        <RowComponent key={group[0].id} writes={group} />
      ))}
      {groups.length > MAX_INLINE_ROW_COUNT && (
        <>
          <Divider />
          <Button
            label={`Show all ${countLabel}`}
            variant="text"
            onPress={() => setIsSheetVisible(true)}
          />
        </>
      )}
      <Sheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={title}
        subtitle={countLabel}
        isScrollable={false}
      >
        <FlatList
          data={groups}
          keyExtractor={group => group[0].id}
          renderItem={({ item }) => <RowComponent writes={item} />}
          contentContainerStyle={styles.list}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg },
});
