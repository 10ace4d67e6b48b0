import { DATE_RANGE_DAYS, getDateRange } from '@dropline/domain';
import { useDispatch, useSelector } from 'react-redux';
import { Button, Sheet } from '../../components';
import { openDate } from '../../controllers/syncController';
import { useServices } from '../../hooks/useServices';
import { selectSelectedDate, selectToday } from '../../store/selectors';
import { useColors, useIsDark } from '../../theme';

/** The platform's date picker: in a sheet if it draws inline, else as its own dialog. */
export function DatePicker({ isVisible, onClose }) {
  const { DateTimePicker } = useServices();
  const dispatch = useDispatch();
  const colors = useColors();
  const isDark = useIsDark();
  const date = useSelector(selectSelectedDate);
  const today = useSelector(selectToday);
  const { firstDate, lastDate } = getDateRange(today);

  function pickDate(pickedDate) {
    dispatch(openDate(pickedDate));
    onClose();
  }

  const picker = (
    <DateTimePicker
      mode="date"
      value={date}
      minimumDate={firstDate}
      maximumDate={lastDate}
      isDark={isDark}
      accentColor={colors.primary}
      onChange={pickDate}
      onDismiss={onClose}
    />
  );
  if (!DateTimePicker.isInline) {
    return isVisible && picker;
  }
  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title="Choose a date"
      subtitle={`Up to ${DATE_RANGE_DAYS} days before or after today`}
      accessory={
        <Button label="Today" variant="text" onPress={() => pickDate(today)} />
      }
    >
      {picker}
    </Sheet>
  );
}
