import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { FlatList } from 'react-native-actions-sheet';
import { spacing } from '../theme';
import { createSearchMatcher, toSearchKey } from '../utils/searchText';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** A fixed height keeps the header still while the items change. */
const LIST_HEIGHT_FRACTION = 0.5;

/**
 * A `Sheet` for choosing one item. With `searchLabel` it searches the items by
 * their `name`. `header` goes above the search field. Other props go to `FlatList`.
 */
export function PickerSheet({
  isVisible,
  onClose,
  title,
  header,
  searchLabel,
  noMatchText,
  items,
  ...listProps
}) {
  const { height } = useWindowDimensions();
  const [query, setQuery] = useState('');
  if (!isVisible && query !== '') {
    setQuery('');
  }
  const matchesQuery = createSearchMatcher(query);

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={title}
      header={
        <>
          {header}
          {searchLabel && (
            <SearchField
              label={searchLabel}
              value={query}
              onChangeText={setQuery}
            />
          )}
        </>
      }
      isScrollable={false}
    >
      <FlatList
        {...listProps}
        data={items.filter(({ name }) => matchesQuery(toSearchKey(name)))}
        ListEmptyComponent={
          <Text color="textSecondary" align="center" style={styles.noMatch}>
            {noMatchText}
          </Text>
        }
        keyboardShouldPersistTaps="handled"
        style={{ height: height * LIST_HEIGHT_FRACTION }}
        contentContainerStyle={styles.list}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg },
  noMatch: { paddingVertical: spacing.xl },
});
