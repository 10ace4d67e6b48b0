import { getAllowanceLeftMinutes } from '@dropline/domain';
import { useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { FlatList } from 'react-native-actions-sheet';
import { useDispatch, useSelector } from 'react-redux';
import {
  Avatar,
  HeaderSelect,
  ListRow,
  SearchField,
  Sheet,
  Tag,
  Text,
} from '../../components';
import { downloadRecentBreaks } from '../../controllers/breakController';
import {
  selectCurrentMinute,
  selectUser,
  selectUsersById,
} from '../../store/selectors';
import { spacing } from '../../theme';
import { joinParts } from '../../utils/formatText';
import { createSearchMatcher, toSearchKey } from '../../utils/searchText';
import { formatAllowanceLeft, ON_LUNCH_TAG } from './breakLabels';
import { selectBreakDay } from './selectBreakDay';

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

function getTags({ openBreak, todayBreaks, earlierBreaks }) {
  const breaks = [...todayBreaks, ...earlierBreaks];
  return [
    openBreak && ON_LUNCH_TAG,
    breaks.some(({ isAutoClosed }) => isAutoClosed) && {
      label: 'Auto-closed',
      tone: 'danger',
    },
    breaks.some(({ note }) => note) && { label: 'Edited', tone: 'neutral' },
  ].filter(Boolean);
}

function UserRow({ user, isSelected, onPress }) {
  const day = useSelector(state => selectBreakDay(state, user));
  const currentMinute = useSelector(selectCurrentMinute);
  const minutesLeft = getAllowanceLeftMinutes(
    user.breakAllowanceMin,
    day.todayBreaks,
    currentMinute,
  );
  const subtitle = user.active
    ? formatAllowanceLeft(minutesLeft)
    : 'Inactive account';
  const tags = getTags(day);
  return (
    <ListRow
      role="radio"
      label={joinParts(user.name, subtitle, ...tags.map(({ label }) => label))}
      aria-checked={isSelected}
      leading={
        isSelected ? (
          <Avatar icon="check" variant="primary" />
        ) : (
          <Avatar name={user.name} />
        )
      }
      title={user.name}
      titleVariant="rowTitle"
      onPress={onPress}
    >
      <View style={styles.details}>
        <Text
          variant="secondary"
          color={minutesLeft < 0 ? 'danger' : 'textSecondary'}
          style={styles.subtitle}
        >
          {subtitle}
        </Text>
        {tags.map(tag => (
          <Tag key={tag.label} {...tag} />
        ))}
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg },
  noMatch: { paddingVertical: spacing.xl },
  details: {
    minHeight: spacing.xl,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  subtitle: { flexGrow: 1, flexShrink: 1 },
});
