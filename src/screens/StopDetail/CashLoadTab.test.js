import { screen } from '@testing-library/react-native';
import {
  buildAssignment,
  buildCanLine,
  buildCassetteLine,
  buildCoinLine,
} from '../../../test/factories';
import { press, renderApp } from '../../../test/renderApp';
import {
  buildStopRecords,
  finishTransition,
  openStop,
  renderStartedStop,
  renderStopDetail,
} from '../../../test/stopDetailHelpers';

async function renderCashLoad(cashLoadLines) {
  await renderStopDetail({
    records: buildStopRecords({ assignment: { cashLoadLines } }),
  });
  await press('Cash Load', 'tab');
}

function getLine(name) {
  return screen.getByRole('checkbox', { name });
}

test.each([
  ['Cassette A, 100 × $20.00, $2,000.00', buildCassetteLine('line')],
  ['Can at Machine 1, Swap: yes', buildCanLine('line')],
  ['Can at Machine 1, Swap: no', buildCanLine('line', { swap: false })],
  ['Coin Hopper, 5 rolls of $0.25, $50.00', buildCoinLine('line')],
  ['Coin, 5 rolls of $0.25, $50.00', buildCoinLine('line', { position: null })],
  [
    'Coin Hopper, 1 bag of $0.25, $50.00',
    buildCoinLine('line', { unit: 'bag', quantity: 1 }),
  ],
])('lists the line "%s"', async (expectedName, line) => {
  await renderCashLoad([line]);

  expect(getLine(expectedName)).toBeOnTheScreen();
});

test('names the unit on each coin line when rolls and bags are mixed', async () => {
  await renderCashLoad([
    buildCoinLine('rolls'),
    buildCoinLine('bags', { unit: 'bag', quantity: 2 }),
  ]);

  expect(screen.getByText('5 rolls of $0.25')).toBeOnTheScreen();
  expect(screen.getByText('2 bags of $0.25')).toBeOnTheScreen();
});

test('shows a message when the stop has no cash load', async () => {
  await renderCashLoad([]);

  expect(screen.getByRole('heading', { name: 'No cash load' })).toBeVisible();
});

test('disables the lines until the stop starts', async () => {
  await renderCashLoad([buildCassetteLine('line')]);

  expect(getLine(/^Cassette A/)).toBeDisabled();
});

test('masks the total and the line values when amounts are hidden', async () => {
  await renderApp();
  await press('Settings');
  await press('Hide cash amounts', 'switch');
  await press('Back');
  await finishTransition();

  await openStop();
  await press('Cash Load', 'tab');

  expect(getLine('Cassette A, 100 × $20.00, $••••')).toBeOnTheScreen();
  expect(screen.queryByText(/\$2,0/)).toBeNull();
});

test('counts a pressed line as done', async () => {
  await renderStartedStop();

  await press(/^Cassette A/, 'checkbox');

  expect(screen.getByText('1 of 2 done')).toBeOnTheScreen();
});

test('marks a line as not done on a second press', async () => {
  await renderStartedStop();
  await press(/^Cassette A/, 'checkbox');

  await press(/^Cassette A/, 'checkbox');

  expect(getLine(/^Cassette A/)).not.toBeChecked();
});

test('keeps a line marked done offline after a restart', async () => {
  const { goOffline, restart } = await renderStartedStop();
  await goOffline();
  await press(/^Cassette A/, 'checkbox');

  await restart();
  await openStop();

  expect(getLine(/^Cassette A/)).toBeChecked();
  expect(getLine(/^Coin Hopper/)).not.toBeChecked();
});

// A host element gets a new props object each time its component renders.
test('renders neither the other lines nor the header again when a line is marked done', async () => {
  await renderStartedStop();
  const getTab = () => screen.getByRole('tab', { name: 'Cash Load' });
  const lineProps = getLine(/^Coin Hopper/).props;
  const tabProps = getTab().props;

  await press(/^Cassette A/, 'checkbox');

  expect(getLine(/^Coin Hopper/).props).toBe(lineProps);
  expect(getTab().props).toBe(tabProps);
});

describe('a blocked completion', () => {
  test('names the lines that are not done', async () => {
    await renderStartedStop();
    await press(/^Cassette A/, 'checkbox');

    await press('Complete');

    expect(screen.getByText('Not ticked: Coin Hopper')).toBeOnTheScreen();
  });

  test('moves from another tab to the note field', async () => {
    await renderStartedStop();
    await press('Location', 'tab');

    await press('Complete');

    expect(screen.getByLabelText('Discrepancy note')).toBeOnTheScreen();
  });

  test('loses its error once every line is done', async () => {
    await renderStartedStop();
    await press(/^Cassette A/, 'checkbox');
    await press('Complete');

    await press(/^Coin Hopper/, 'checkbox');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('when the back office changes the load', () => {
  async function changeCassetteQuantity({ server, sync }) {
    const cashLoadLines = [buildCassetteLine('cassette-1', { quantity: 150 })];
    server.putRecords({ assignments: [buildAssignment(1, { cashLoadLines })] });
    await sync();
  }

  test('warns the collector', async () => {
    const app = await renderStartedStop();

    await changeCassetteQuantity(app);

    expect(screen.getByText('The cash load changed')).toBeOnTheScreen();
  });

  test('shows the changed line as not done', async () => {
    const app = await renderStartedStop();
    await press(/^Cassette A/, 'checkbox');

    await changeCassetteQuantity(app);

    expect(getLine(/^Cassette A, 150 ×/)).not.toBeChecked();
  });
});
