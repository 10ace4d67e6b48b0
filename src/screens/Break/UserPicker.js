import { createSelector } from '@reduxjs/toolkit';
import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { HeaderSelect, PickerSheet } from '../../components';
import { downloadRecentBreaks } from '../../controllers/breakController';
import { compareByName } from '../../store/records';
import { selectUser, selectUsersById } from '../../store/selectors';
import { UserRow } from './UserRow';

/** The signed-in user first, then the active users by name, then the others. */
const selectSortedUsers = createSelector(
  [selectUsersById, state => selectUser(state)?.id],
  (usersById, ownUserId) =>
    Object.values(usersById).sort(
      (first, second) =>
        (second.id === ownUserId) - (first.id === ownUserId) ||
        second.active - first.active ||
        compareByName(first, second),
    ),
);

/** Lets a supervisor choose whose breaks the screen shows. */
export function UserPicker({ user, onChange }) {
  const dispatch = useDispatch();
  const ownUserId = useSelector(selectUser).id;
  const users = useSelector(selectSortedUsers);
  const [isVisible, setIsVisible] = useState(false);

  function openSheet() {
    dispatch(downloadRecentBreaks());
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
      <PickerSheet
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
        title="Show breaks for"
        searchLabel="Search people"
        noMatchText="No one matches that name."
        items={users}
        renderItem={({ item }) => (
          <UserRow
            user={item}
            isSelected={item.id === user.id}
            onPress={() => pickUser(item.id)}
          />
        )}
      />
    </View>
  );
}
