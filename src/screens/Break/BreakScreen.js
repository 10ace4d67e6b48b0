import { useState } from 'react';
import { useSelector } from 'react-redux';
import { RootHeader, Screen, ScreenScrollView } from '../../components';
import { useManualSync } from '../../hooks/useManualSync';
import {
  selectIsSupervisor,
  selectUser,
  selectUserById,
} from '../../store/selectors';
import { formatDate } from '../../utils/formatDate';
import { joinParts } from '../../utils/formatText';
import { BreakList } from './BreakList';
import { EditBreakSheet } from './EditBreakSheet';
import { LunchCard } from './LunchCard';
import { ReminderNotice } from './ReminderNotice';
import { selectBreakDay } from './selectBreakDay';
import { useAllowanceLeft } from './useAllowanceLeft';
import { UserPicker } from './UserPicker';

export function BreakScreen() {
  const ownUser = useSelector(selectUser);
  const isSupervisor = useSelector(selectIsSupervisor);
  const [pickedUserId, setPickedUserId] = useState(ownUser.id);
  const pickedUser = useSelector(state => selectUserById(state, pickedUserId));
  const user = (isSupervisor && pickedUser) || ownUser;
  const day = useSelector(state => selectBreakDay(state, user));
  return (
    <Screen>
      <RootHeader
        title="Break"
        subtitle={joinParts(
          formatDate(day.date),
          `${user.breakAllowanceMin} min allowance`,
        )}
      >
        {isSupervisor && <UserPicker user={user} onChange={setPickedUserId} />}
      </RootHeader>
      <BreakDay user={user} day={day} isOwn={user.id === ownUser.id} />
    </Screen>
  );
}

function BreakDay({ user, day, isOwn }) {
  const { todayBreaks, earlierBreaks, syncedAt } = day;
  const { refreshControl } = useManualSync();
  const [editedBreak, setEditedBreak] = useState(null);
  const { minutesLeft, now } = useAllowanceLeft(user, day);
  return (
    <>
      <ScreenScrollView refreshControl={refreshControl}>
        <LunchCard
          user={user}
          day={day}
          minutesLeft={minutesLeft}
          now={now}
          isOwn={isOwn}
        />
        {isOwn && <ReminderNotice />}
        <BreakList
          title="Today’s breaks"
          emptyMessage={
            syncedAt
              ? 'No breaks yet today.'
              : 'Today’s breaks aren’t downloaded yet.'
          }
          breaks={todayBreaks}
          timeZone={user.timeZone}
          now={now}
          onEdit={isOwn ? setEditedBreak : undefined}
        />
        {earlierBreaks.length > 0 && (
          <BreakList
            title="From earlier days"
            breaks={earlierBreaks}
            timeZone={user.timeZone}
            now={now}
            shouldShowDates
          />
        )}
      </ScreenScrollView>
      <EditBreakSheet
        breakRecord={editedBreak}
        onClose={() => setEditedBreak(null)}
      />
    </>
  );
}
