import { Calendar } from './Calendar.js';
import './picker.css';
import { TimeWheels } from './TimeWheels.js';

export function FakeDateTimePicker({ mode, isDark, accentColor, ...props }) {
  const accentStyle = { '--accent': accentColor };
  return (
    <div className="picker" data-dark={isDark} style={accentStyle}>
      {mode === 'date' ? <Calendar {...props} /> : <TimeWheels {...props} />}
    </div>
  );
}

FakeDateTimePicker.isInline = true;
