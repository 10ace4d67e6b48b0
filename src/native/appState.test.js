import { AppState, Platform } from 'react-native';
import { appState } from './appState';

function subscribeOn(platform) {
  Platform.OS = platform;
  AppState.currentState = 'active';
  const handlers = new Map();
  AppState.addEventListener = (type, handler) => {
    handlers.set(type, handler);
    return { remove: () => handlers.delete(type) };
  };
  const states = [];
  const unsubscribe = appState.subscribe(state => states.push(state));
  return { handlers, states, unsubscribe };
}

test('reports state changes', () => {
  const { handlers, states } = subscribeOn('ios');

  handlers.get('change')('background');

  expect(states).toEqual(['background']);
});

test('reports blur and focus on Android as inactive and active', () => {
  const { handlers, states } = subscribeOn('android');

  handlers.get('blur')();
  handlers.get('focus')();

  expect(states).toEqual(['inactive', 'active']);
});

test('ignores the blur that follows a move to the background', () => {
  const { handlers, states } = subscribeOn('android');
  AppState.currentState = 'background';

  handlers.get('blur')();

  expect(states).toEqual([]);
});

test('reports active once when focus follows a return to the foreground', () => {
  const { handlers, states } = subscribeOn('android');

  handlers.get('change')('active');
  handlers.get('focus')();

  expect(states).toEqual(['active']);
});

test('removes every handler on unsubscribe', () => {
  const { handlers, unsubscribe } = subscribeOn('android');

  unsubscribe();

  expect(handlers.size).toBe(0);
});
