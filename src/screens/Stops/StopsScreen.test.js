import { MS_PER_HOUR } from '@dropline/domain';
import { screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import {
  buildAssignment,
  buildRecords,
  TOMORROW,
  YESTERDAY,
} from '../../../test/factories';
import { createApiError } from '../../../test/fakes/createFakeConnection';
import {
  createAppServices,
  advanceAppTime,
  press,
  renderApp,
  runAndFlush,
} from '../../../test/renderApp';
import { getStopNames, pickStopsDate } from '../../../test/stopListHelpers';
import { createTestServer } from '../../../test/testDevice';

const FRIDAY = '2027-01-15';

async function renderWithFailedDownload() {
  const services = createAppServices(createTestServer());
  services.connection.intercept(/GET \/sync/, () => createApiError(500));
  await renderApp({ services });
}

describe('loading', () => {
  test('shows a skeleton until the first download arrives', async () => {
    const services = createAppServices(createTestServer());
    services.connection.delayNextResponse(/GET \/sync/);

    await renderApp({ services });

    expect(screen.getByLabelText('Loading stops')).toBeOnTheScreen();
  });

  test('lists the stops in sequence order', async () => {
    const assignments = [
      buildAssignment(1, { sequence: 2 }),
      buildAssignment(2, { sequence: 1 }),
    ];
    await renderApp({ records: buildRecords({ assignments }) });

    expect(getStopNames()).toEqual(['Location 2', 'Location 1']);
  });

  test('reports a failed download', async () => {
    await renderWithFailedDownload();

    expect(screen.getByText('Couldn’t load your stops')).toBeOnTheScreen();
    expect(screen.getByText(/^The server had a problem/)).toBeOnTheScreen();
  });

  test('names the storage as the cause when a download cannot be stored', async () => {
    const { services } = await renderApp();
    jest.spyOn(services.encryptedCache, 'set').mockImplementation(() => {
      throw new Error('The disk is full');
    });

    await pickStopsDate(FRIDAY);

    expect(screen.getByText(/^Couldn’t save on this phone/)).toBeOnTheScreen();
  });

  test('loads the stops on Retry', async () => {
    await renderWithFailedDownload();

    await press('Retry');

    expect(getStopNames()).toHaveLength(3);
  });

  test('says that an uncached date is not downloaded while offline', async () => {
    const app = await renderApp();
    await app.goOffline();

    await pickStopsDate(FRIDAY);

    expect(screen.getByText('This date isn’t downloaded')).toBeOnTheScreen();
  });

  test('downloads on pull to refresh', async () => {
    const { server } = await renderApp();
    server.deleteAssignment('stop-2');

    await runAndFlush(screen.UNSAFE_getByType(RefreshControl).props.onRefresh);

    expect(getStopNames()).toEqual(['Location 1', 'Location 3']);
  });

  test('keeps the cached stops when a later sync fails', async () => {
    const app = await renderApp();
    app.services.connection.intercept(/GET \/sync/, () => createApiError(500));

    await app.sync();

    expect(
      screen.getByText('Sync failed – showing data synced at 10:00'),
    ).toBeOnTheScreen();
  });
});

describe('dates', () => {
  function renderWithStopOn(date) {
    const assignments = [buildAssignment(1), buildAssignment(2, { date })];
    return renderApp({ records: buildRecords({ assignments }) });
  }

  test('limits the picker to 7 days either side of today', async () => {
    await renderApp();

    await press(/^Change date/);

    expect(screen.getByLabelText('Date picker').props).toMatchObject({
      minimumDate: '2027-01-05',
      maximumDate: '2027-01-19',
    });
  });

  test('shows the stops of the picked date', async () => {
    await renderWithStopOn(FRIDAY);

    await pickStopsDate(FRIDAY);

    expect(screen.getByText('Fri, Jan 15 · 0 of 1 done')).toBeOnTheScreen();
    expect(getStopNames()).toEqual(['Location 2']);
  });

  test('opens a system date dialog without a sheet', async () => {
    const services = createAppServices(createTestServer());
    const InlinePicker = services.DateTimePicker;
    services.DateTimePicker = props => <InlinePicker {...props} />;
    await renderApp({ services });

    await press(/^Change date/);

    expect(screen.getByLabelText('Date picker')).toBeOnTheScreen();
    expect(screen.queryByText('Choose a date')).toBeNull();
  });

  test('marks a past date as read-only', async () => {
    await renderWithStopOn(YESTERDAY);

    await pickStopsDate(YESTERDAY);

    expect(screen.getByText('Past date – view only')).toBeOnTheScreen();
  });

  test('returns to today from an empty date', async () => {
    await renderApp();
    await pickStopsDate(FRIDAY);

    await press('Back to today');

    expect(getStopNames()).toHaveLength(3);
  });

  test('moves to the new day on returning to the foreground', async () => {
    const app = await renderWithStopOn(TOMORROW);
    await app.setAppState('background');
    await advanceAppTime(14 * MS_PER_HOUR);

    await app.setAppState('active');

    expect(screen.getByText('Today')).toBeOnTheScreen();
    expect(getStopNames()).toEqual(['Location 2']);
  });
});
