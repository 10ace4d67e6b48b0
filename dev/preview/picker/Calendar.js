import moment from 'moment';
import { useState } from 'react';
import { Glyph } from '../Glyph.js';

export function Calendar({ value, minimumDate, maximumDate, onChange }) {
  const [month, setMonth] = useState(() => moment(value).startOf('month'));
  const days = Array.from({ length: month.daysInMonth() }, (_, index) =>
    month.clone().add(index, 'days'),
  );

  function isInRange(day, unit) {
    return day.isBetween(minimumDate ?? day, maximumDate ?? day, unit, '[]');
  }

  function renderMonthButton({ label, icon, monthOffset }) {
    const targetMonth = month.clone().add(monthOffset, 'months');
    return (
      <button
        type="button"
        aria-label={label}
        disabled={!isInRange(targetMonth, 'month')}
        onClick={() => setMonth(targetMonth)}
      >
        <Glyph name={icon} />
      </button>
    );
  }

  return (
    <>
      <div className="calendar-header">
        <span>{month.format('MMMM YYYY')}</span>
        {renderMonthButton({
          label: 'Previous month',
          icon: 'chevron-left',
          monthOffset: -1,
        })}
        {renderMonthButton({
          label: 'Next month',
          icon: 'chevron-right',
          monthOffset: 1,
        })}
      </div>
      <div className="calendar-grid">
        {moment.weekdaysShort().map(weekday => (
          <span key={weekday}>{weekday}</span>
        ))}
        {days.map(day => (
          <button
            key={day.date()}
            type="button"
            style={{ gridColumn: day.day() + 1 }}
            aria-label={day.format('dddd, MMMM D')}
            aria-pressed={day.isSame(value, 'day')}
            disabled={!isInRange(day, 'day')}
            onClick={() => onChange(day.format('YYYY-MM-DD'))}
          >
            {day.date()}
          </button>
        ))}
      </div>
    </>
  );
}
