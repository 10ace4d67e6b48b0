import { render, screen } from '@testing-library/react-native';
import { ListCell } from './ListCell';

const LAYOUT_EVENT = { nativeEvent: { layout: { width: 390, height: 120 } } };

test('passes a late layout event to the current handler', () => {
  const currentHandler = jest.fn();
  render(<ListCell onLayout={jest.fn()} />);
  const sendLateEvent = screen.root.props.onLayout;
  screen.rerender(<ListCell onLayout={currentHandler} />);

  sendLateEvent(LAYOUT_EVENT);

  expect(currentHandler).toHaveBeenCalledWith(LAYOUT_EVENT);
});

test('drops a layout event that arrives after its removal', () => {
  const handler = jest.fn();
  render(<ListCell onLayout={handler} />);
  const sendLateEvent = screen.root.props.onLayout;
  screen.unmount();

  sendLateEvent(LAYOUT_EVENT);

  expect(handler).not.toHaveBeenCalled();
});
