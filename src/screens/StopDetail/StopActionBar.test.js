import { MS_PER_HOUR } from '@dropline/domain';
import { screen } from '@testing-library/react-native';
import { buildAssignment, TOMORROW } from '../../../test/factories';
import { press } from '../../../test/renderApp';
import {
  buildStopRecords,
  finishTransition,
  queryButton,
  renderStartedStop,
  renderStopDetail,
  skipStop,
  markAllLinesDone,
} from '../../../test/stopDetailHelpers';
import { createTestServer, runOnOtherDevice } from '../../../test/testDevice';
import {
  skipAssignment,
  startAssignment,
} from '../../controllers/assignmentController';
import { startLunch } from '../../controllers/breakController';

/** Opens stop 1 as `userId` after Dana ran `thunk` on another phone. */
async function renderStopAfter(thunk, userId = 'dana') {
  const server = createTestServer();
  await runOnOtherDevice(server, [thunk]);
  return renderStopDetail({ server, userId });
}

function getSelectedTab() {
  return screen.getByRole('tab', { selected: true });
}

function moveToNextDay({ sync }) {
  jest.setSystemTime(Date.now() + 15 * MS_PER_HOUR);
  return sync();
}

test('completes a routine stop with Start Stop, its checkboxes and Complete', async () => {
  const { getServerAssignment } = await renderStopDetail();

  await press('Start Stop');
  await markAllLinesDone();
  await press('Complete');

  expect(getServerAssignment().status).toBe('completed');
});

test('completes a stop without a cash load and without a note', async () => {
  const { getServerAssignment } = await renderStartedStop({
    records: buildStopRecords({ assignment: { cashLoadLines: [] } }),
  });

  await press('Complete');

  expect(getServerAssignment().status).toBe('completed');
});

test('returns to Stops after Complete', async () => {
  await renderStartedStop();
  await markAllLinesDone();

  await press('Complete');
  await finishTransition();

  expect(getSelectedTab()).toHaveAccessibleName('Stops');
});

test('returns to Stops after Skip', async () => {
  await renderStopDetail();

  await skipStop('Closed');
  await finishTransition();

  expect(getSelectedTab()).toHaveAccessibleName('Stops');
});

test('stays on the stop with a message when a completion cannot be stored', async () => {
  const { services } = await renderStartedStop();
  await markAllLinesDone();
  jest
    .spyOn(services.keyValueStorage, 'setItem')
    .mockRejectedValue(new Error('Storage is full'));

  await press('Complete');

  expect(screen.getByText(/^Couldn’t save on this phone/)).toBeOnTheScreen();
  expect(queryButton('Complete')).toBeOnTheScreen();
});

test('opens a stop in progress on Cash Load', async () => {
  await renderStopAfter(startAssignment('stop-1'));

  expect(getSelectedTab()).toHaveAccessibleName('Cash Load');
});

test('offers a collector no action on a finished stop', async () => {
  await renderStopAfter(skipAssignment('stop-1', 'Closed'));

  expect(queryButton(/Start Stop|Complete|Skip|Reopen/)).toBeNull();
});

describe('when its day has passed', () => {
  test('a pending stop is read-only', async () => {
    const app = await renderStopDetail();

    await moveToNextDay(app);

    expect(screen.getByText('Read-only')).toBeOnTheScreen();
    expect(queryButton(/Start Stop|Skip/)).toBeNull();
  });

  test('a stop in progress can still be completed', async () => {
    const app = await renderStartedStop();
    await moveToNextDay(app);

    await markAllLinesDone();
    await press('Complete');

    expect(app.getServerAssignment().status).toBe('completed');
  });

  test('a supervisor can still change it', async () => {
    const app = await renderStopDetail({ userId: 'sam' });
    await moveToNextDay(app);

    await skipStop('Closed');

    expect(app.getServerAssignment().status).toBe('skipped');
  });
});

describe('starting a stop of a future date', () => {
  async function startFutureStop() {
    const app = await renderStopDetail();
    app.server.putRecords({
      assignments: [buildAssignment(1, { date: TOMORROW })],
    });
    await app.sync();
    await press('Start Stop');
    return app;
  }

  test('names the date in a confirmation', async () => {
    await startFutureStop();

    expect(screen.getByText('It is planned for Wed, Jan 13.')).toBeVisible();
  });

  test('starts it after the confirmation', async () => {
    const { getServerAssignment } = await startFutureStop();

    await press('Start now');

    expect(getServerAssignment().status).toBe('in_progress');
  });

  test('leaves it pending after Cancel', async () => {
    const { getServerAssignment } = await startFutureStop();

    await press('Cancel');

    expect(getServerAssignment().status).toBe('pending');
  });
});

describe('starting while another stop is in progress', () => {
  test('names that stop', async () => {
    await renderStopAfter(startAssignment('stop-2'));

    await press('Start Stop');

    expect(screen.getByText('Finish your current stop first.')).toBeVisible();
    expect(screen.getByText('Location 2 is still in progress.')).toBeVisible();
  });

  test('links to that stop', async () => {
    await renderStopAfter(startAssignment('stop-2'));
    await press('Start Stop');

    await press('Open that stop');
    await finishTransition();

    expect(screen.getByRole('heading', { name: 'Location 2' })).toBeVisible();
  });

  test('names the collector to a supervisor', async () => {
    await renderStopAfter(startAssignment('stop-2'), 'sam');

    await press('Start Stop');

    expect(screen.getByText('Dana Reyes is at another stop.')).toBeVisible();
  });
});

describe('starting during lunch', () => {
  function getBreak(server) {
    return [...server.database.breaks.values()][0];
  }

  test('offers to end lunch', async () => {
    const { server } = await renderStopAfter(startLunch());
    await finishTransition();
    await press('Start Stop');

    await press('End lunch');

    expect(getBreak(server).endAt).toEqual(expect.any(String));
  });

  test('starts the stop and keeps the break open if the user declines', async () => {
    const { server, getServerAssignment } = await renderStopAfter(startLunch());
    await press('Start Stop');

    await press('Stay on lunch');

    expect(getServerAssignment().status).toBe('in_progress');
    expect(getBreak(server).endAt).toBeNull();
  });

  test('does not offer a supervisor to end the collector’s lunch', async () => {
    await renderStopAfter(startLunch(), 'sam');

    await press('Start Stop');

    expect(queryButton('End lunch')).toBeNull();
  });
});

describe('Reopen', () => {
  async function pressReopen() {
    const app = await renderStopAfter(
      skipAssignment('stop-1', 'Closed'),
      'sam',
    );
    await press('Reopen stop');
    return app;
  }

  test('makes the stop pending after a confirmation', async () => {
    const { getServerAssignment } = await pressReopen();

    await press('Reopen');

    expect(getServerAssignment()).toMatchObject({
      status: 'pending',
      skipReason: null,
    });
  });

  test('changes nothing after Cancel', async () => {
    const { getServerAssignment } = await pressReopen();

    await press('Cancel');

    expect(getServerAssignment().status).toBe('skipped');
  });
});
