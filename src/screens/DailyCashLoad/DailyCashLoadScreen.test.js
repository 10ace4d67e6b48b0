import { fireEvent, screen, within } from '@testing-library/react-native';
import {
  buildAssignment,
  buildCanLine,
  buildCassetteLine,
  buildCoinLine,
  buildRecords,
  YESTERDAY,
} from '../../../test/factories';
import { createApiError } from '../../../test/fakes/createFakeConnection';
import {
  enterText,
  press,
  renderApp,
  runAndFlush,
} from '../../../test/renderApp';
import { pickStopsDate } from '../../../test/stopListHelpers';
import { createTestServer, signInDevice } from '../../../test/testDevice';
import {
  setLineDone,
  skipAssignment,
  startAssignment,
} from '../../controllers/assignmentController';

const openCashLoad = () => press('Day’s cash load');

async function openCashLoadWith(cashLoadLines) {
  const assignments = [buildAssignment(1, { cashLoadLines })];
  await renderApp({ records: buildRecords({ assignments }) });
  await openCashLoad();
}

async function openMaskedCashLoad() {
  await renderApp();
  await press('Settings');
  await press('Hide cash amounts', 'switch');
  await press('Back');
  await openCashLoad();
}

/** Returns the table row whose first cell is `label`. */
function getRow(label) {
  return screen
    .getAllByTestId('amount-row')
    .find(row => within(row).queryAllByText(label).length > 0);
}

test('totals the cassettes and coin of every stop', async () => {
  await renderApp();

  await openCashLoad();

  expect(screen.getByText('Tue, Jan 12 · 3 stops')).toBeOnTheScreen();
  expect(getRow('$20.00')).toHaveTextContent('$20.00300 bills$6,000.00');
  expect(getRow('$0.25')).toHaveTextContent('$0.2515 rolls$150.00');
});

test('counts cassettes, cans to swap, and rolls apart from bags', async () => {
  await openCashLoadWith([
    buildCassetteLine('a'),
    buildCassetteLine('b'),
    buildCanLine('swapped'),
    buildCanLine('kept', { swap: false }),
    buildCoinLine('rolls'),
    buildCoinLine('bags', { unit: 'bag', quantity: 3 }),
  ]);

  const labels = [
    'Cassettes: 2',
    'Empty cans: 1',
    'Coin rolls: 5',
    'Coin bags: 3',
  ];
  labels.forEach(label =>
    expect(screen.getByLabelText(label)).toBeOnTheScreen(),
  );
});

test('splits the total into delivered, to bring back and still to deliver', async () => {
  const server = createTestServer();
  const device = await signInDevice(server);
  await device.run(skipAssignment('stop-1', 'Closed'));
  await device.run(startAssignment('stop-2'));
  await device.run(setLineDone('stop-2', 'cassette-2', true));
  await renderApp({ server });

  await openCashLoad();

  expect(screen.getByText('$6,150.00')).toBeOnTheScreen();
  expect(getRow('Delivered')).toHaveTextContent(/1 stop\$2,000\.00$/);
  expect(getRow('To bring back')).toHaveTextContent(/1 stop\$2,050\.00$/);
  expect(getRow('Still to deliver')).toHaveTextContent(/2 stops\$2,100\.00$/);
});

test('ignores the search on Stops', async () => {
  await renderApp();
  await enterText('Search stops', 'Location 2');

  await openCashLoad();

  expect(getRow('Still to deliver')).toHaveTextContent(/3 stops\$6,150\.00$/);
});

test('says that there is no load when the stops have no lines', async () => {
  await openCashLoadWith([]);

  expect(screen.getByText('No cash load for this date')).toBeOnTheScreen();
});

test('shows the cans of a day that needs no cash', async () => {
  await openCashLoadWith([buildCanLine('can')]);

  expect(screen.getByLabelText('Empty cans: 1')).toBeOnTheScreen();
  expect(screen.queryByText('Bills')).toBeNull();
});

test('masks amounts and the quantities that would give them away', async () => {
  await openMaskedCashLoad();

  expect(screen.queryByText(/6,150/)).toBeNull();
  expect(getRow('$20.00')).toHaveTextContent('$20.00••• bills$••••');
  expect(screen.getByLabelText('Coin rolls: •••')).toBeOnTheScreen();
});

test('shows amounts and quantities after a tap on a masked amount', async () => {
  await openMaskedCashLoad();
  const [total] = screen.getAllByRole('button', { name: 'Show cash amounts' });

  await runAndFlush(() => fireEvent.press(total));

  expect(getRow('$20.00')).toHaveTextContent('$20.00300 bills$6,000.00');
});

test('says that an uncached date is not downloaded, not that it has no load', async () => {
  const app = await renderApp();
  await app.goOffline();
  await pickStopsDate(YESTERDAY);

  await openCashLoad();

  expect(screen.getByText('This date isn’t downloaded')).toBeOnTheScreen();
  expect(screen.getByText('Mon, Jan 11')).toBeOnTheScreen();
});

test('shows a skeleton while the date downloads', async () => {
  const { services } = await renderApp();
  services.connection.delayNextResponse(/GET \/sync/);
  await pickStopsDate(YESTERDAY);

  await openCashLoad();

  expect(screen.getByLabelText('Loading the cash load')).toBeOnTheScreen();
});

test('downloads the date on Retry after a server error', async () => {
  const { services } = await renderApp();
  services.connection.intercept(/GET \/sync/, () => createApiError(500));
  await pickStopsDate(YESTERDAY);
  await openCashLoad();
  expect(screen.getByText('Couldn’t get the cash load')).toBeOnTheScreen();

  await press('Retry');

  expect(screen.getByText('No cash load for this date')).toBeOnTheScreen();
});

test('names the storage as the cause when a download cannot be stored', async () => {
  const { services } = await renderApp();
  jest.spyOn(services.encryptedCache, 'set').mockImplementation(() => {
    throw new Error('The disk is full');
  });
  await pickStopsDate(YESTERDAY);

  await openCashLoad();

  expect(screen.getByText(/^Couldn’t save on this phone/)).toBeOnTheScreen();
});

test('names whose load a supervisor sees', async () => {
  await renderApp({ userId: 'sam' });

  await openCashLoad();

  expect(
    screen.getByText('Everyone · Tue, Jan 12 · 3 stops'),
  ).toBeOnTheScreen();
});
