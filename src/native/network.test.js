import NetInfo from '@react-native-community/netinfo';
import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const API_BASE_URL = 'https://dropline.example.com';

function collectReports(states) {
  const reports = [];
  NetInfo.addEventListener.mockImplementation(handler =>
    states.forEach(handler),
  );
  createNetwork(API_BASE_URL).subscribe(isOnline => reports.push(isOnline));
  return reports;
}

test('probes the API for reachability', () => {
  createNetwork(API_BASE_URL);

  expect(NetInfo.configure).toHaveBeenCalledWith({
    reachabilityUrl: 'https://dropline.example.com/healthz',
    useNativeReachability: false,
  });
});

test.each([
  { isConnected: true, isInternetReachable: true, expected: true },
  { isConnected: null, isInternetReachable: null, expected: true },
  { isConnected: true, isInternetReachable: false, expected: false },
  { isConnected: false, isInternetReachable: null, expected: false },
])(
  'reports $expected when isConnected is $isConnected and isInternetReachable is $isInternetReachable',
  ({ expected, ...state }) => {
    expect(collectReports([state])).toEqual([expected]);
  },
);

test('does not report a change of connection type', () => {
  const reports = collectReports([
    { type: 'wifi', isConnected: true },
    { type: 'cellular', isConnected: true },
  ]);

  expect(reports).toEqual([true]);
});

test('returns the unsubscribe function of NetInfo', () => {
  const unsubscribe = jest.fn();
  NetInfo.addEventListener.mockReturnValue(unsubscribe);

  expect(createNetwork(API_BASE_URL).subscribe(jest.fn())).toBe(unsubscribe);
});
