import { useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { FlatList } from 'react-native-actions-sheet';
import { useDispatch, useSelector } from 'react-redux';
import { HeaderSelect, SearchField, Sheet, Text } from '../../components';
import { downloadRecentBreaks } from '../../controllers/breakController';
import { selectUser, selectUsersById } from '../../store/selectors';
import { spacing } from '../../theme';
import { createSearchMatcher, toSearchKey } from '../../utils/searchText';
import { UserRow } from './UserRow';

/** A fixed height keeps the search field still while the matches change. */
const LIST_HEIGHT_FRACTION = 0.5;

/** Lets a supervisor choose whose breaks the screen shows. */
export function UserPicker({ user, onChange }) {
  const dispatch = useDispatch();
  const ownUserId = useSelector(selectUser).id;
  const [isVisible, setIsVisible] = useState(false);
  const [query, setQuery] = useState('');

  function openSheet() {
    dispatch(downloadRecentBreaks());
    setQuery('');
    setIsVisible(true);
  }

  function pickUser(userId) {
    onChange(userId);
    setIsVisible(false);
  }

  return (
    <View>
      <HeaderSelect
        label="Show breaks for"
        icon="account-switch-outline"
        value={user.id === ownUserId ? `${user.name} (you)` : user.name}
        onPress={openSheet}
      />
      <Sheet
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
        title="Show breaks for"
        header={
          <SearchField
            label="Search people"
            value={query}
            onChangeText={setQuery}
          />
        }
        isScrollable={false}
      >
        <UserList query={query} selectedUserId={user.id} onPick={pickUser} />
      </Sheet>
    </View>
  );
}

/** Returns the users that match `query` by name, the signed-in user first. */
function findUsers(usersById, query, ownUserId) {
  const matchesQuery = createSearchMatcher(query);
  return Object.values(usersById)
    .filter(({ name }) => matchesQuery(toSearchKey(name)))
    .sort(
      (first, second) =>
        (second.id === ownUserId) - (first.id === ownUserId) ||
        second.active - first.active ||
        first.name.localeCompare(second.name),
    );
}

function UserList({ query, selectedUserId, onPick }) {
  const { height } = useWindowDimensions();
  const ownUserId = useSelector(selectUser).id;
  const usersById = useSelector(selectUsersById);
  return (
    <FlatList
      data={findUsers(usersById, query, ownUserId)}
      keyExtractor={user => user.id}
      renderItem={({ item: user }) => (
        <UserRow
          user={user}
          isSelected={user.id === selectedUserId}
          onPress={() => onPick(user.id)}
        />
      )}
      ListEmptyComponent={
        <Text color="textSecondary" align="center" style={styles.noMatch}>
          No one matches that name.
        </Text>
      }
      keyboardShouldPersistTaps="handled"
      style={{ height: height * LIST_HEIGHT_FRACTION }}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg },
  noMatch: { paddingVertical: spacing.xl },
});
