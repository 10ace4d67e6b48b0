import moment from 'moment';
import { useControlState } from '../useControlState.js';
import { CONTROL_GROUPS } from './controlGroups.js';

function ControlInput({ options, value, onChange }) {
  if (!options) {
    return (
      <input
        type="checkbox"
        checked={value}
        onChange={event => onChange(event.target.checked)}
      />
    );
  }
  return (
    <select
      value={JSON.stringify(value)}
      onChange={event => onChange(JSON.parse(event.target.value))}
    >
      {Object.entries(options).map(([label, optionValue]) => (
        <option key={label} value={JSON.stringify(optionValue)}>
          {label}
        </option>
      ))}
    </select>
  );
}

export function ControlPanel({ controls }) {
  const state = useControlState(controls);
  return (
    <>
      {Object.entries(CONTROL_GROUPS).map(([title, group]) => (
        <section key={title}>
          <h2>{title}</h2>
          {group.map(({ name, label, options }) => (
            <label key={name}>
              {label}
              <ControlInput
                options={options}
                value={state[name]}
                onChange={value => controls.setState({ [name]: value })}
              />
            </label>
          ))}
        </section>
      ))}
      <section>
        <h2>Last opened URL</h2>
        <p>{state.openedUrls.at(-1) ?? 'None'}</p>
        <h2>Scheduled notifications</h2>
        {state.notifications.length === 0 && <p>None</p>}
        {state.notifications.map(({ id, title, timestamp }) => (
          <p key={id}>
            {moment(timestamp).format('HH:mm')} · {title}
          </p>
        ))}
      </section>
    </>
  );
}
