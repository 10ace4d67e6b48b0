import { screen } from '@testing-library/react-native';
import { buildUser } from '../../../test/factories';
import { press, renderApp } from '../../../test/renderApp';
import { getRows } from '../../../test/routeMapHelpers';
import { queryButton } from '../../../test/stopDetailHelpers';
import { getStopNames } from '../../../test/stopListHelpers';
import { buildTeamRecords, switchScope } from '../../../test/supervisorHelpers';
import { createTestServer, runOnOtherDevice } from '../../../test/testDevice';
import {
  skipAssignment,
  startAssignment,
} from '../../controllers/assignmentController';

function renderSupervisor(server = createTestServer(buildTeamRecords())) {
  return renderApp({ server, userId: 'sam' });
}

describe('selection', () => {
  test('is not offered to a collector', async () => {
    await renderApp({ records: buildTeamRecords() });

    expect(queryButton(/^Show stops for/)).toBeNull();
    expect(queryButton('Reassign pending stops')).toBeNull();
  });

  test('starts on Everyone', async () => {
    await renderSupervisor();

    expect(queryButton('Show stops for: Everyone')).toBeOnTheScreen();
  });

  test('shows one collector’s stops and route', async () => {
    await renderSupervisor();

    await switchScope('Marcus Bell');

    expect(getStopNames()).toEqual(['Location 4', 'Location 5']);
    expect(screen.getByText('Marcus Bell · Lakeside')).toBeOnTheScreen();
  });

  test('shows one route’s stops', async () => {
    await renderSupervisor();

    await switchScope('Lakeside', 'Routes');

    expect(getStopNames()).toEqual(['Location 4', 'Location 5']);
  });

  test('works offline', async () => {
    const app = await renderSupervisor();
    await app.goOffline();

    await switchScope('Marcus Bell');

    expect(getStopNames()).toEqual(['Location 4', 'Location 5']);
  });

  test('on Stops applies to Map', async () => {
    await renderSupervisor();
    await switchScope('Marcus Bell');

    await press('Map', 'tab');

    expect(getRows()).toEqual(['1 Location 4', '2 Location 5']);
  });

  test('on Map applies to Stops', async () => {
    await renderSupervisor();
    await press('Map', 'tab');
    await switchScope('Marcus Bell');

    await press('Stops', 'tab');

    expect(getStopNames()).toEqual(['Location 4', 'Location 5']);
  });
});

describe('reassigning all pending stops', () => {
  async function chooseMarcusForDanasStops() {
    await switchScope('Dana Reyes');
    await press('Reassign pending stops');
    await press(/^Marcus Bell, /);
  }

  function getServerDay(server, collectorId) {
    return [...server.database.assignments.values()]
      .filter(assignment => assignment.collectorId === collectorId)
      .sort((first, second) => first.sequence - second.sequence)
      .map(({ id }) => id);
  }

  test('is not offered for several collectors', async () => {
    await renderSupervisor();

    expect(queryButton('Reassign pending stops')).toBeNull();
  });

  test('confirms with the cash total of all the stops', async () => {
    await renderSupervisor();

    await chooseMarcusForDanasStops();

    expect(screen.getByText('$6,150.00')).toBeOnTheScreen();
  });

  test('appends them to the other day in their order', async () => {
    const { server } = await renderSupervisor();
    await chooseMarcusForDanasStops();

    await press('Reassign');

    expect(getServerDay(server, 'marcus')).toEqual(
      [4, 5, 1, 2, 3].map(number => `stop-${number}`),
    );
  });

  test('leaves started and finished stops with their collector', async () => {
    const server = createTestServer(buildTeamRecords());
    await runOnOtherDevice(server, [
      skipAssignment('stop-1', 'Closed'),
      startAssignment('stop-2'),
    ]);
    await renderSupervisor(server);
    await chooseMarcusForDanasStops();

    await press('Reassign');

    expect(getServerDay(server, 'dana')).toEqual(['stop-1', 'stop-2']);
    expect(queryButton('Reassign pending stops')).toBeNull();
  });

  test('moves the rest when a stop starts during the confirmation', async () => {
    const app = await renderSupervisor();
    await chooseMarcusForDanasStops();
    await runOnOtherDevice(app.server, [startAssignment('stop-1')]);
    await app.sync();

    await press('Reassign');

    expect(getServerDay(app.server, 'dana')).toEqual(['stop-1']);
    expect(
      screen.getByText('2 of 3 stops reassigned to Marcus Bell'),
    ).toBeOnTheScreen();
  });

  test('moves the stops of a deactivated collector', async () => {
    const server = createTestServer(buildTeamRecords());
    server.putRecords({ users: [buildUser({ active: false })] });
    await renderSupervisor(server);
    await chooseMarcusForDanasStops();

    await press('Reassign');

    expect(getServerDay(server, 'dana')).toEqual([]);
  });

  test('shows the result offline', async () => {
    const app = await renderSupervisor();
    await app.goOffline();
    await chooseMarcusForDanasStops();

    await press('Reassign');

    expect(getStopNames()).toEqual([]);
  });

  test('uploads on reconnect', async () => {
    const app = await renderSupervisor();
    await app.goOffline();
    await chooseMarcusForDanasStops();
    await press('Reassign');

    await app.goOnline();

    expect(getServerDay(app.server, 'marcus')).toHaveLength(5);
  });
});
