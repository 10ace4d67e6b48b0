import { useLayoutEffect, useRef } from 'react';

function Wheel({ label, length, value, onChange }) {
  const wheelRef = useRef(null);
  const options = Array.from({ length }, (_, index) =>
    String(index).padStart(2, '0'),
  );

  useLayoutEffect(() => {
    const wheel = wheelRef.current;
    wheel.scrollTop = Number(value) * wheel.firstElementChild.offsetHeight;
  }, [value]);

  return (
    <div ref={wheelRef} className="time-wheel">
      {options.map(option => (
        <button
          key={option}
          type="button"
          aria-label={`${label} ${option}`}
          aria-pressed={option === value}
          onClick={() => onChange(option)}
        >
          {option}
        </button>
      ))}
    </div>
  );
}

export function TimeWheels({ value, onChange }) {
  const [hour, minute] = value.split(':');
  return (
    <div className="time-wheels">
      <Wheel
        label="Hour"
        length={24}
        value={hour}
        onChange={newHour => onChange(`${newHour}:${minute}`)}
      />
      :
      <Wheel
        label="Minute"
        length={60}
        value={minute}
        onChange={newMinute => onChange(`${hour}:${newMinute}`)}
      />
    </div>
  );
}
