import { screen } from '@testing-library/react-native';
import { buildLocation } from '../../../test/factories';
import { advanceAppTime, press, runAndFlush } from '../../../test/renderApp';
import {
  buildRouteRecords,
  getPins,
  getRow,
  getStoredOrder,
  renderMap,
  renderPreview,
} from '../../../test/routeMapHelpers';
import { signOutFromSettings } from '../../../test/settingsHelpers';
import { queryButton } from '../../../test/stopDetailHelpers';
import { REQUEST_TIMEOUT_MS } from '../../api/createApiClient';
import { startAssignment } from '../../controllers/assignmentController';

const CURRENT_PINS = ['1 stop-3', '2 stop-1', '3 stop-4', '4 stop-2'];
const FAILURE_MESSAGE = "Couldn't optimize – try again.";
const HOURS_SWITCH = 'Follow opening hours';
const TUESDAY = 2;

describe('while optimizing', () => {
  test('shows progress and locks the order', async () => {
    const { services } = await renderMap();
    services.connection.delayNextResponse(/optimize/);

    await press('Optimize');

    expect(screen.getByText('Finding the best order…')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Optimize' })).toBeBusy();
    expect(screen.queryAllByTestId('drag-handle')).toEqual([]);
  });

  test('a timeout shows the failure and keeps the order', async () => {
    const { server } = await renderMap();
    server.switches.delayMs = 2 * REQUEST_TIMEOUT_MS;

    await press('Optimize');
    await advanceAppTime(REQUEST_TIMEOUT_MS);

    expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
    expect(getPins()).toEqual(CURRENT_PINS);
  });

  test('another try can succeed after a failure', async () => {
    const { services } = await renderMap();
    services.connection.loseNextResponse(/optimize/);
    await press('Optimize');

    await press('Optimize');

    expect(screen.getByText('Best order found')).toBeOnTheScreen();
  });

  test.each([
    [1, 'Optimize needs at least 2 pending stops.'],
    [26, 'Optimize takes up to 25 pending stops.'],
  ])('states the limit for %i pending stops', async (length, message) => {
    const numbers = Array.from({ length }, (_, index) => index + 1);

    await renderPreview({ records: buildRouteRecords(numbers) });

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

describe('the preview', () => {
  test('draws the proposed order without storing it', async () => {
    const { server } = await renderPreview();

    expect(getPins()).toEqual(['1 stop-1', '2 stop-2', '3 stop-3', '4 stop-4']);
    expect(getStoredOrder(server)).toEqual([
      'stop-3',
      'stop-1',
      'stop-4',
      'stop-2',
    ]);
  });

  test('leaves a stop that is not pending at its index', async () => {
    await renderPreview({ actions: [startAssignment('stop-4')] });

    expect(getPins()).toEqual(['1 stop-1', '2 stop-2', '3 stop-4', '4 stop-3']);
  });

  test('shows the distance, driving time, finish and saving', async () => {
    await renderPreview();

    expect(screen.getByText('2.8 mi')).toBeOnTheScreen();
    expect(screen.getByText('7 min')).toBeOnTheScreen();
    expect(screen.getByText('11:06')).toBeOnTheScreen();
    expect(screen.getByText('Saves 10 min')).toBeOnTheScreen();
  });

  test('shows each arrival and the stop’s previous number', async () => {
    await renderPreview();

    expect(getRow('Location 2')).toHaveAccessibleName(
      'Stop 2, Location 2, arrive 10:18, Hours unknown · was stop 4',
    );
  });

  test('flags the stops that would be closed', async () => {
    const records = buildRouteRecords();
    records.locations[1] = buildLocation(2, { hours: { [TUESDAY]: null } });

    await renderPreview({ records });

    expect(getRow('Location 2')).toHaveTextContent(/Closed on arrival/);
    expect(screen.getByText('1 stop closed')).toBeOnTheScreen();
  });

  test('labels estimated figures', async () => {
    await renderPreview();

    expect(
      screen.getByText('Estimated · From your position'),
    ).toBeOnTheScreen();
  });

  test('does not label road figures as estimated', async () => {
    const { services } = await renderMap();
    services.connection.intercept(/optimize/, async sendRequest => {
      const response = await sendRequest();
      const body = { ...(await response.json()), isEstimate: false };
      return Response.json(body, { headers: response.headers });
    });

    await press('Optimize');

    expect(screen.getByText('From your position')).toBeOnTheScreen();
  });

  test('has nothing to apply when the order is already the best', async () => {
    await renderPreview({ records: buildRouteRecords([1, 2, 3]) });

    expect(screen.getByText('Already the best order')).toBeOnTheScreen();
    expect(queryButton('Apply')).toBeNull();
  });

  test('replaces the tab bar until it closes', async () => {
    await renderPreview();
    expect(screen.queryByRole('tab', { name: 'Stops' })).toBeNull();

    await press('Cancel');

    expect(screen.getByRole('tab', { name: 'Stops' })).toBeOnTheScreen();
  });

  test('ends with the session', async () => {
    await renderPreview();
    await press('Settings');

    await signOutFromSettings();

    expect(
      screen.getByRole('button', { name: 'Sign in with your organization' }),
    ).toBeOnTheScreen();
  });

  test('Cancel restores the current order', async () => {
    await renderPreview();

    await press('Cancel');

    expect(getPins()).toEqual(CURRENT_PINS);
  });

  test('Apply works after the connection drops', async () => {
    const app = await renderPreview();
    await app.goOffline();

    await press('Apply');
    await app.goOnline();

    expect(getStoredOrder(app.server)).toEqual([
      'stop-1',
      'stop-2',
      'stop-3',
      'stop-4',
    ]);
  });

  test('stays open when Apply cannot be stored', async () => {
    const { services } = await renderPreview();
    jest
      .spyOn(services.keyValueStorage, 'setItem')
      .mockRejectedValue(new Error('ENOSPC'));

    await press('Apply');

    expect(screen.getByText(/^Couldn’t save on this phone/)).toBeOnTheScreen();
    expect(queryButton('Apply')).toBeEnabled();
  });
});

describe('Follow opening hours', () => {
  test('is on by default', async () => {
    await renderPreview();

    expect(screen.getByRole('switch', { name: HOURS_SWITCH })).toBeChecked();
  });

  test('optimizes again when it is turned off', async () => {
    const { services } = await renderPreview();
    const body = services.connection.captureNextBody(/optimize/);

    await press(HOURS_SWITCH, 'switch');

    expect(await body).toMatchObject({ shouldUseTimeWindows: false });
    expect(
      screen.getByRole('switch', { name: HOURS_SWITCH }),
    ).not.toBeChecked();
  });

  test('blocks Apply until the new order arrives', async () => {
    const { services } = await renderPreview();
    services.connection.delayNextResponse(/optimize/);

    await press(HOURS_SWITCH, 'switch');

    expect(queryButton('Apply')).toBeDisabled();
  });

  test('returns to the previewed setting when its request fails', async () => {
    const app = await renderPreview();
    await app.goOffline();

    await press(HOURS_SWITCH, 'switch');

    expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: HOURS_SWITCH })).toBeChecked();
  });

  test('does not reopen a cancelled preview with its late response', async () => {
    const { services } = await renderPreview();
    const deliverResponse = services.connection.delayNextResponse(/optimize/);
    await press(HOURS_SWITCH, 'switch');

    await press('Cancel');
    await runAndFlush(deliverResponse);

    expect(queryButton('Apply')).toBeNull();
  });
});
