import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { press, runAndFlush } from '../../test/renderApp';
import { renderComponent } from '../../test/renderComponent';
import { Button } from './Button';
import { DOUBLE_TAP_WINDOW_MS, recordTap } from './doubleTap';
import { Checkbox } from './SelectionRows';

function tap(role, { timeStamp, touchTimestamp = timeStamp, pageY = 800 }) {
  const event = {
    timeStamp,
    nativeEvent: { pageX: 200, pageY, timestamp: touchTimestamp },
  };
  fireEvent.press(screen.getByRole(role), event);
}

function StartThenComplete({ onComplete }) {
  const [isStarted, setIsStarted] = useState(false);
  return isStarted ? (
    <Button key="complete" label="Complete" onPress={onComplete} />
  ) : (
    <Button key="start" label="Start Stop" onPress={() => setIsStarted(true)} />
  );
}

beforeEach(() => recordTap(undefined));

test.each([
  ['ignores the second tap of a double tap', { timeStamp: 150 }, 0],
  [
    'ignores a second tap that is handled late',
    { timeStamp: 2000, touchTimestamp: 150 },
    0,
  ],
  ['accepts a later tap', { timeStamp: DOUBLE_TAP_WINDOW_MS + 1 }, 1],
  ['accepts a quick tap elsewhere', { timeStamp: 150, pageY: 700 }, 1],
])('a replacing button %s', async (_, secondTap, expectedCallCount) => {
  const onComplete = jest.fn();
  await renderComponent(<StartThenComplete onComplete={onComplete} />);

  tap('button', { timeStamp: 0 });
  tap('button', secondTap);

  expect(onComplete).toHaveBeenCalledTimes(expectedCallCount);
});

test('a button ignores presses while its action is pending', async () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  await renderComponent(<Button label="Save" onPress={onPress} />);

  await press('Save');
  await press('Save');

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a button accepts presses again after its action resolves', async () => {
  const onPress = jest.fn(async () => {});
  await renderComponent(<Button label="Save" onPress={onPress} />);

  await press('Save');
  await press('Save');

  expect(onPress).toHaveBeenCalledTimes(2);
});

test('a checkbox counts two quick taps', async () => {
  const onChange = jest.fn();
  await renderComponent(
    <Checkbox label="A" isChecked={false} onChange={onChange} />,
  );

  await runAndFlush(() => {
    tap('checkbox', { timeStamp: 0 });
    tap('checkbox', { timeStamp: 150 });
  });

  expect(onChange).toHaveBeenCalledTimes(2);
});

test('a button cannot be rendered without a label', () => {
  expect(() => renderComponent(<Button onPress={() => {}} />)).toThrow(
    'Button label must be a non-empty string, received undefined',
  );
});
