import { screen } from '@testing-library/react-native';
import { buildAssignment } from '../../../test/factories';
import {
  advanceAppTime,
  enterText,
  press,
  renderApp,
} from '../../../test/renderApp';
import { openStop } from '../../../test/stopDetailHelpers';
import * as dayProgressBarModule from './DayProgressBar';
import * as stopsHeaderModule from './StopsHeader';

afterEach(() => jest.restoreAllMocks());

/** A host element gets a new props object each time its component renders. */
function getCardPropsBySequence() {
  const summaries = screen.getAllByLabelText(/^Stop \d+,/, {
    includeHiddenElements: true,
  });
  const cards = screen.getAllByTestId('stop-row', {
    includeHiddenElements: true,
  });
  return new Map(
    cards.map((card, index) => [
      Number(summaries[index].props.accessibilityLabel.match(/\d+/)[0]),
      card.props,
    ]),
  );
}

/** Below Stop Detail, Stops renders in the task after a write. */
const flushDeferredRender = () => advanceAppTime(0);

/** Returns the sequence numbers of the rows that `action` renders. */
async function listRenderedRows(action) {
  const previousProps = getCardPropsBySequence();
  await action();
  await flushDeferredRender();
  return [...getCardPropsBySequence()]
    .filter(([sequence, props]) => props !== previousProps.get(sequence))
    .map(([sequence]) => sequence)
    .sort();
}

async function startFirstStop() {
  await openStop();
  await press('Start Stop');
  await flushDeferredRender();
}

const markCassetteDone = () => press(/^Cassette A/, 'checkbox');

test('a download renders only the row whose stop changed', async () => {
  const { server, sync } = await renderApp();
  server.putRecords({
    assignments: [buildAssignment(2, { cashLoadLines: [] })],
  });

  expect(await listRenderedRows(sync)).toEqual([2]);
});

test('an unchanged download renders no row for a supervisor', async () => {
  const { sync } = await renderApp({ userId: 'sam' });

  expect(await listRenderedRows(sync)).toEqual([]);
});

test('Start renders only its row', async () => {
  await renderApp();

  expect(await listRenderedRows(startFirstStop)).toEqual([1]);
});

test('a line update renders no row that already waits to sync', async () => {
  const { goOffline } = await renderApp();
  await goOffline();
  await startFirstStop();

  expect(await listRenderedRows(markCassetteDone)).toEqual([]);
});

test.each([
  ['StopsHeader', stopsHeaderModule],
  ['DayProgressBar', dayProgressBarModule],
])('a line update does not render %s', async (name, componentModule) => {
  const renderSpy = jest.spyOn(componentModule, name);
  await renderApp();
  await startFirstStop();
  renderSpy.mockClear();

  await markCassetteDone();
  await flushDeferredRender();

  expect(renderSpy).not.toHaveBeenCalled();
});

test('Complete renders only its row and the next stop’s', async () => {
  await renderApp();
  await startFirstStop();
  await markCassetteDone();
  await press(/^Coin Hopper/, 'checkbox');

  expect(await listRenderedRows(() => press('Complete'))).toEqual([1, 2]);
});

test('Skip renders only its row and the next stop’s', async () => {
  await renderApp();
  await openStop();
  await press('Skip');
  await press('Closed', 'radio');

  expect(await listRenderedRows(() => press('Skip stop'))).toEqual([1, 2]);
});

test('a keystroke that keeps the same matches does not render the list', async () => {
  await renderApp();
  const listProps = screen.getByTestId('stop-list').props;

  await enterText('Search stops', 'loc');

  const hasRendered = screen.getByTestId('stop-list').props !== listProps;
  expect(hasRendered).toBe(false);
});
