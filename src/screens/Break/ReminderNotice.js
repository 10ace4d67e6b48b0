import { useSelector } from 'react-redux';
import { Banner, useToast } from '../../components';
import { useServices } from '../../hooks/useServices';
import { selectLunchReminderState } from '../../store/selectors';

/** Says what keeps the lunch reminder from arriving on time, and links to the remedy. */
export function ReminderNotice() {
  const { linking, notifications } = useServices();
  const showToast = useToast();
  const reminderState = useSelector(selectLunchReminderState);

  function createAction(label, openSettings) {
    const showFailure = () =>
      showToast({
        tone: 'danger',
        title: 'Couldn’t open your phone’s settings',
        message: 'Open them yourself and look for Dropline.',
      });
    return { label, onPress: () => openSettings().catch(showFailure) };
  }

  switch (reminderState) {
    case 'denied':
      return (
        <Banner
          tone="warning"
          icon="bell-off-outline"
          title="Notifications are off"
          message="We can’t remind you when your allowance runs out."
          action={createAction('Turn on', linking.openSettings)}
        />
      );
    case 'failed':
      return (
        <Banner
          tone="danger"
          icon="bell-alert-outline"
          title="Couldn’t set the reminder"
          message="Your break is still recorded. Keep an eye on the timer."
        />
      );
    case 'inexact':
      return (
        <Banner
          icon="alarm"
          title="The reminder may be late"
          message="Allow alarms and reminders to get it on time."
          action={createAction('Allow', notifications.openAlarmSettings)}
        />
      );
    default:
      return null;
  }
}
