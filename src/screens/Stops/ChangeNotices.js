import { useState } from 'react';
import { useSelector } from 'react-redux';
import {
  Banner,
  ButtonRow,
  ListRow,
  Sheet,
  useAmountVisibility,
} from '../../components';
import { dismissChangeNotices } from '../../controllers/syncController';
import { useRunController } from '../../hooks/useRunController';
import { selectChangeNotices, selectToday } from '../../store/selectors';
import { describeChangeNotice } from './describeChangeNotice';

/** One notice shows in full. Several share a banner that opens their list. */
export function ChangeNotices({ style }) {
  const runController = useRunController();
  const { formatAmount, isMasked, revealAmounts } = useAmountVisibility();
  const notices = useSelector(selectChangeNotices);
  const today = useSelector(selectToday);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const describeNotice = notice =>
    describeChangeNotice(notice, { today, formatAmount });
  const returnCents = notices.reduce(
    (total, notice) => total + (notice.returnCents ?? 0),
    0,
  );
  const revealAction =
    isMasked && returnCents > 0
      ? {
          label: 'Show',
          accessibilityLabel: 'Show cash amounts',
          onPress: revealAmounts,
        }
      : undefined;
  const bannerProps = { tone: returnCents > 0 ? 'warning' : 'primary', style };
  const closeSheet = () => setIsSheetVisible(false);

  function dismissNotices() {
    closeSheet();
    return runController(dismissChangeNotices(notices.map(({ id }) => id)));
  }

  return (
    <>
      {notices.length === 1 && (
        <Banner
          {...bannerProps}
          {...describeNotice(notices[0])}
          action={revealAction}
          onDismiss={dismissNotices}
        />
      )}
      {notices.length > 1 && (
        <Banner
          {...bannerProps}
          icon="bell-outline"
          title={`${notices.length} changes to your stops`}
          message={
            returnCents > 0 && `Bring back ${formatAmount(returnCents)}.`
          }
          action={{
            label: 'Review',
            accessibilityLabel: 'Review changes to your stops',
            onPress: () => setIsSheetVisible(true),
          }}
        />
      )}
      <Sheet
        isVisible={isSheetVisible}
        onClose={closeSheet}
        title="Changes to your stops"
        footer={
          <ButtonRow
            secondary={revealAction}
            primary={{ label: 'Dismiss all', onPress: dismissNotices }}
          />
        }
      >
        {notices.map(notice => {
          const { icon, title, message } = describeNotice(notice);
          return (
            <ListRow
              key={notice.id}
              icon={icon}
              title={title}
              subtitle={message}
            />
          );
        })}
      </Sheet>
    </>
  );
}
