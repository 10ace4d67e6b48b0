import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { YESTERDAY } from '../../../test/factories';
import { press, runAndFlush } from '../../../test/renderApp';
import {
  buildRouteRecords,
  dragRow,
  getPins,
  getRow,
  getRows,
  getStoredOrder,
  renderMap,
} from '../../../test/routeMapHelpers';
import {
  skipAssignment,
  startAssignment,
} from '../../controllers/assignmentController';

const records = buildRouteRecords([1, 2, 3]);

function runAccessibilityAction(locationName, actionName) {
  return runAndFlush(() =>
    fireEvent(getRow(locationName), 'accessibilityAction', {
      nativeEvent: { actionName },
    }),
  );
}

function getActionLabels(locationName) {
  const { accessibilityActions = [] } = getRow(locationName).props;
  return accessibilityActions.map(({ label }) => label);
}

afterEach(() => jest.restoreAllMocks());

describe('the drawer', () => {
  test('offers no Optimize when no stop is pending', async () => {
    await renderMap({
      records: buildRouteRecords([1]),
      actions: [skipAssignment('stop-1', 'Closed')],
    });

    expect(screen.getByText('Nothing left to reorder')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Optimize' })).toBeNull();
  });

  test('expands from its header', async () => {
    await renderMap({ records });

    await press('Expand list');

    expect(
      screen.getByRole('button', { name: 'Collapse list' }),
    ).toBeExpanded();
  });

  test('collapses from its header', async () => {
    await renderMap({ records });
    await press('Expand list');

    await press('Collapse list');

    expect(screen.getByRole('button', { name: 'Expand list' })).toBeCollapsed();
  });

  test('collapses at Android’s back button', async () => {
    await renderMap({ records });
    jest.replaceProperty(Platform, 'OS', 'android');
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await press('Expand list');

    const [, pressBack] = addEventListener.mock.lastCall;
    await runAndFlush(pressBack);

    expect(screen.getByRole('button', { name: 'Expand list' })).toBeCollapsed();
  });

  test('lists the stop in progress, the pending stops and then the finished ones', async () => {
    await renderMap({
      records,
      actions: [skipAssignment('stop-1', 'Closed'), startAssignment('stop-3')],
    });

    expect(getRows()).toEqual(['3 Location 3', '2 Location 2', '1 Location 1']);
  });
});

describe('dragging', () => {
  test('renumbers the rows and the pins', async () => {
    await renderMap({ records });

    await dragRow(0, 2);

    expect(getRows()).toEqual(['1 Location 2', '2 Location 3', '3 Location 1']);
    expect(getPins()).toEqual(['1 stop-2', '2 stop-3', '3 stop-1']);
  });

  test('stores the order on the server', async () => {
    const { server } = await renderMap({ records });

    await dragRow(2, 0);

    expect(getStoredOrder(server)).toEqual(['stop-3', 'stop-1', 'stop-2']);
  });

  test('works offline', async () => {
    const app = await renderMap({ records });
    await app.goOffline();

    await dragRow(0, 1);

    expect(getPins()).toEqual(['1 stop-2', '2 stop-1', '3 stop-3']);
  });

  test('uploads an offline order on reconnect', async () => {
    const app = await renderMap({ records });
    await app.goOffline();
    await dragRow(0, 1);

    await app.goOnline();

    expect(getStoredOrder(app.server)).toEqual(['stop-2', 'stop-1', 'stop-3']);
  });

  test('leaves a stop that is not pending at its index', async () => {
    await renderMap({ records, actions: [startAssignment('stop-2')] });

    await dragRow(0, 1);

    expect(getPins()).toEqual(['1 stop-3', '2 stop-2', '3 stop-1']);
  });

  test('offers no handle on a stop that is not pending', async () => {
    await renderMap({ records, actions: [startAssignment('stop-2')] });

    expect(screen.getAllByTestId('drag-handle')).toHaveLength(2);
    expect(getActionLabels('Location 2')).toEqual([]);
  });

  test('restores the order and says why when the write cannot be stored', async () => {
    const { services } = await renderMap({ records });
    jest
      .spyOn(services.keyValueStorage, 'setItem')
      .mockRejectedValue(new Error('ENOSPC'));

    await dragRow(0, 2);

    expect(screen.getByText(/^Couldn’t save on this phone/)).toBeOnTheScreen();
    expect(getRows()).toEqual(['1 Location 1', '2 Location 2', '3 Location 3']);
  });

  test('ignores a drop at an index that a sync has removed', async () => {
    const app = await renderMap({ records });
    app.server.deleteAssignment('stop-3');
    await app.sync();

    await dragRow(2, 0);

    expect(getRows()).toEqual(['1 Location 1', '2 Location 2']);
  });
});

describe('accessibility actions', () => {
  test.each([
    ['moveUp', ['1 Location 2', '2 Location 1', '3 Location 3']],
    ['moveDown', ['1 Location 1', '2 Location 3', '3 Location 2']],
  ])('%s moves the stop by one index', async (actionName, expectedRows) => {
    await renderMap({ records });

    await runAccessibilityAction('Location 2', actionName);

    expect(getRows()).toEqual(expectedRows);
  });

  test('do not lead past either end', async () => {
    await renderMap({ records });

    expect(getActionLabels('Location 1')).toEqual(['Move down']);
    expect(getActionLabels('Location 3')).toEqual(['Move up']);
  });
});

describe('a past date', () => {
  const pastDay = {
    records: buildRouteRecords([1, 2, 3], { date: YESTERDAY }),
    date: YESTERDAY,
  };

  test('is read-only for a collector', async () => {
    await renderMap(pastDay);

    expect(screen.getByText(/^This day has passed/)).toBeOnTheScreen();
    expect(screen.queryAllByTestId('drag-handle')).toEqual([]);
    expect(screen.queryByRole('button', { name: 'Optimize' })).toBeNull();
  });

  test('can be reordered by a supervisor', async () => {
    const { server } = await renderMap({ ...pastDay, userId: 'sam' });

    await dragRow(0, 1);

    expect(getStoredOrder(server, YESTERDAY)).toEqual([
      'stop-2',
      'stop-1',
      'stop-3',
    ]);
  });
});
