import { act, renderHook } from '@testing-library/react-native';
import { useDrawDistance } from './useDrawDistance';

function renderWithChangedItems() {
  const { result, rerender } = renderHook(useDrawDistance, {
    initialProps: ['stop-1', 'stop-2'],
  });
  rerender(['stop-2']);
  return result;
}

test('the distance is 0 after the items change', () => {
  const result = renderWithChangedItems();

  expect(result.current.drawDistance).toBe(0);
});

test('a scroll restores the distance', () => {
  const result = renderWithChangedItems();

  act(() => result.current.onScroll());

  expect(result.current.drawDistance).toBe(250);
});
