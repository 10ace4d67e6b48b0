import { act, renderHook } from '@testing-library/react-native';
import { useDrawDistance } from './useDrawDistance';

const INITIAL_PROPS = { items: ['stop-1', 'stop-2'], filters: { query: '' } };
const NEW_ITEMS = { items: ['stop-2'] };
const NEW_FILTERS = { filters: { query: '2' } };

function renderAfterChange(changedProps) {
  const { result, rerender } = renderHook(
    ({ items, filters }) => useDrawDistance(items, filters),
    { initialProps: INITIAL_PROPS },
  );
  rerender({ ...INITIAL_PROPS, ...changedProps });
  return result;
}

test.each([
  ['a search that changes the items', { ...NEW_ITEMS, ...NEW_FILTERS }, 0],
  ['a search that keeps the items', NEW_FILTERS, 250],
  ['a sync that changes the items', NEW_ITEMS, 250],
])('the distance after %s', (_, changedProps, expectedDistance) => {
  const result = renderAfterChange(changedProps);

  expect(result.current.drawDistance).toBe(expectedDistance);
});

test('a scroll restores the distance', () => {
  const result = renderAfterChange({ ...NEW_ITEMS, ...NEW_FILTERS });

  act(() => result.current.onScroll());

  expect(result.current.drawDistance).toBe(250);
});
