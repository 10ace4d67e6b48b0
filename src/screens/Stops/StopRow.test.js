import { MS_PER_MINUTE } from '@dropline/domain';
import { screen, within } from '@testing-library/react-native';
import {
  buildAssignment,
  buildCanLine,
  buildCassetteLine,
  buildCoinLine,
  buildLocation,
  buildRecords,
  TOMORROW,
} from '../../../test/factories';
import {
  advanceAppTime,
  press,
  renderApp,
  renderAppWithQueuedWrites,
} from '../../../test/renderApp';
import { getStopRow, pickStopsDate } from '../../../test/stopListHelpers';
import { createTestServer, signInDevice } from '../../../test/testDevice';
import {
  completeAssignment,
  reassignAssignments,
  skipAssignment,
  startAssignment,
} from '../../controllers/assignmentController';

const MONDAY = 1;
const TUESDAY = 2;
const WEDNESDAY = 3;

function renderStop({ location, assignment }) {
  const records = buildRecords({
    locations: [buildLocation(1, location)],
    assignments: [buildAssignment(1, assignment)],
  });
  return renderApp({ records });
}

function queryRowText(text) {
  return within(getStopRow(1)).queryByText(text);
}

test.each([
  'Location 1',
  'Pending',
  'North Loop · Restaurant',
  '09:00–17:00',
  '1 cassette · 2 cans · coin',
])('shows "%s"', async text => {
  await renderStop({
    location: { hours: { [TUESDAY]: { open: '09:00', close: '17:00' } } },
    assignment: {
      cashLoadLines: [
        buildCassetteLine('cassette'),
        buildCanLine('can-1'),
        buildCanLine('can-2'),
        buildCoinLine('coin'),
      ],
    },
  });

  expect(queryRowText(text)).toBeOnTheScreen();
});

describe('"Closed now"', () => {
  test.each([
    [
      'before opening',
      { hours: { [TUESDAY]: { open: '11:00', close: '22:00' } } },
    ],
    ['on a closed weekday', { hours: { [TUESDAY]: null } }],
    [
      'by the time zone of the location',
      {
        timeZone: 'America/New_York',
        hours: { [TUESDAY]: { open: '06:00', close: '10:30' } },
      },
    ],
  ])('shows %s', async (_, location) => {
    await renderStop({ location });

    expect(queryRowText('Closed now')).toBeOnTheScreen();
  });

  test('appears when the closing time passes', async () => {
    const hours = { [TUESDAY]: { open: '06:00', close: '10:01' } };
    await renderStop({ location: { hours } });
    expect(queryRowText('Closed now')).toBeNull();

    await advanceAppTime(MS_PER_MINUTE);

    expect(queryRowText('Closed now')).toBeOnTheScreen();
  });

  test('is absent when the hours are unknown', async () => {
    await renderStop({});

    expect(queryRowText('Hours unknown')).toBeOnTheScreen();
    expect(queryRowText('Closed now')).toBeNull();
  });

  test('is absent while the previous night’s hours still run', async () => {
    const hours = {
      [MONDAY]: { open: '20:00', close: '11:00' },
      [TUESDAY]: null,
    };
    await renderStop({ location: { hours } });

    expect(queryRowText('Open until 11:00')).toBeOnTheScreen();
  });

  test('is absent on another date', async () => {
    const hours = {
      [TUESDAY]: null,
      [WEDNESDAY]: { open: '11:00', close: '22:00' },
    };
    await renderStop({ location: { hours }, assignment: { date: TOMORROW } });

    await pickStopsDate(TOMORROW);

    expect(queryRowText('11:00–22:00')).toBeOnTheScreen();
  });
});

describe('current stop', () => {
  test('is the first pending stop', async () => {
    const { services } = await renderAppWithQueuedWrites(
      skipAssignment('stop-1', 'Closed'),
    );

    await press('Navigate');

    const { lat, lng } = buildLocation(2);
    expect(services.linking.opened).toEqual([{ lat, lng }]);
  });

  test('offers Continue while in progress', async () => {
    await renderAppWithQueuedWrites(startAssignment('stop-2'));

    expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
  });

  test('is absent on a future date', async () => {
    await renderStop({ assignment: { date: TOMORROW } });

    await pickStopsDate(TOMORROW);

    expect(screen.queryByRole('button', { name: 'Navigate' })).toBeNull();
  });

  test('gives the address when no maps app opens', async () => {
    const { services } = await renderApp();
    services.linking.openNavigation = () => Promise.reject(new Error('No app'));

    await press('Navigate');

    expect(screen.getByRole('alert')).toHaveTextContent(/1 Main St/);
  });
});

describe('sync marks', () => {
  test('marks a stop whose write is queued', async () => {
    await renderAppWithQueuedWrites(skipAssignment('stop-1', 'Closed'));

    expect(queryRowText('Waiting to sync')).toBeOnTheScreen();
  });

  test('removes the mark after the upload', async () => {
    const app = await renderAppWithQueuedWrites(
      skipAssignment('stop-1', 'Closed'),
    );

    await app.goOnline();

    expect(queryRowText('Waiting to sync')).toBeNull();
  });

  test('warns the new collector of a rejected completion', async () => {
    const server = createTestServer();
    const dana = await signInDevice(server);
    const sam = await signInDevice(server, 'sam');
    await dana.goOffline();
    await dana.run(startAssignment('stop-1'));
    await dana.run(completeAssignment('stop-1', 'Jammed'));
    await sam.run(reassignAssignments(['stop-1'], 'marcus'));
    await dana.goOnline();

    await renderApp({ server, userId: 'marcus' });

    expect(
      queryRowText(/^Dana Reyes completed this stop, but it wasn’t saved/),
    ).toBeOnTheScreen();
  });
});

test('marks a stop that has a discrepancy note', async () => {
  await renderAppWithQueuedWrites(
    startAssignment('stop-1'),
    completeAssignment('stop-1', 'The hopper is jammed'),
  );

  expect(queryRowText('Discrepancy noted')).toBeOnTheScreen();
});
