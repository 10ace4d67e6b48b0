import { screen } from '@testing-library/react-native';
import { buildUser, TOMORROW, YESTERDAY } from '../../../test/factories';
import { enterText, press, renderApp } from '../../../test/renderApp';
import { pickStopsDate } from '../../../test/stopListHelpers';
import {
  buildTeamRecords,
  getSwitcherLabels,
  openSwitcher,
  switchScope,
} from '../../../test/supervisorHelpers';
import {
  createTestServer,
  signInDevice,
  runOnOtherDevice,
} from '../../../test/testDevice';
import {
  completeAssignment,
  reassignAssignments,
  skipAssignment,
  startAssignment,
} from '../../controllers/assignmentController';
import { startLunch } from '../../controllers/breakController';
import { MAX_UNSEARCHED_ENTRY_COUNT } from './ScopeSheet';

/** Opens Sam's switcher after Dana has dispatched `thunks`. */
async function renderSwitcher({
  thunks = [],
  users = [],
  server = createTestServer(buildTeamRecords()),
} = {}) {
  await runOnOtherDevice(server, thunks);
  server.putRecords({ users });
  const app = await renderApp({ server, userId: 'sam' });
  await openSwitcher();
  return app;
}

function getEntryLabel(name) {
  return getSwitcherLabels().find(label => label.startsWith(name));
}

function getEntryNames() {
  return getSwitcherLabels().map(label => label.split(' · ')[0]);
}

describe('entries', () => {
  test('show each collector’s progress and route after Everyone', async () => {
    await renderSwitcher({ thunks: [skipAssignment('stop-1', 'Closed')] });

    expect(getSwitcherLabels()).toEqual([
      'Everyone · 1 of 5 done · 2 collectors',
      'Dana Reyes · 1 of 3 done · North Loop · Seen 10:00',
      'Marcus Bell · 0 of 2 done · Lakeside · Not seen yet',
    ]);
  });

  test('show each route’s progress and collectors', async () => {
    await renderSwitcher({ thunks: [skipAssignment('stop-1', 'Closed')] });

    await press('Routes', 'tab');

    expect(getSwitcherLabels()).toEqual([
      'Everyone · 1 of 5 done · 2 routes',
      'Lakeside · 0 of 2 done · Marcus Bell',
      'North Loop · 1 of 3 done · Dana Reyes',
    ]);
  });

  test('name the stop in progress', async () => {
    await renderSwitcher({ thunks: [startAssignment('stop-2')] });

    expect(getEntryLabel('Dana')).toContain('At Location 2');
  });

  test('mark a collector on lunch', async () => {
    await renderSwitcher({ thunks: [startLunch()] });

    expect(getEntryLabel('Dana')).toContain('On lunch');
  });

  test('omit lunch on another date', async () => {
    await renderSwitcher({ thunks: [startLunch()] });
    await press(/^Everyone/, 'radio');

    await pickStopsDate(TOMORROW);
    await openSwitcher();

    expect(getEntryLabel('Dana')).not.toContain('On lunch');
  });

  test('count discrepancies', async () => {
    await renderSwitcher({
      thunks: ['stop-1', 'stop-2'].flatMap(id => [
        startAssignment(id),
        completeAssignment(id, 'Cassette jammed'),
      ]),
    });

    expect(getEntryLabel('Dana')).toContain('2 discrepancies');
  });

  test('count stops with a rejected write', async () => {
    const server = createTestServer(buildTeamRecords());
    const dana = await signInDevice(server);
    await dana.goOffline();
    await dana.run(skipAssignment('stop-1', 'Closed'));
    const reassignment = reassignAssignments(['stop-1'], 'marcus');
    await runOnOtherDevice(server, [reassignment], 'sam');
    await dana.goOnline();

    await renderSwitcher({ server });

    expect(getEntryLabel('Marcus')).toContain('1 not saved');
  });

  test('mark a collector not seen for 15 minutes', async () => {
    const app = await renderSwitcher();

    jest.setSystemTime(Date.now() + 15 * 60_000);
    await app.sync();

    expect(getEntryLabel('Dana')).toContain('Last seen 10:00');
  });

  test('list collectors without stops last', async () => {
    await renderSwitcher({ users: [buildUser({ id: 'al', name: 'Al Diaz' })] });

    expect(getSwitcherLabels().at(-1)).toMatch(/^Al Diaz · No stops/);
  });

  test('include a deactivated collector who has stops', async () => {
    await renderSwitcher({ users: [buildUser({ active: false })] });

    expect(getEntryLabel('Dana')).toContain('Inactive');
  });

  test('omit a deactivated collector without stops', async () => {
    await renderSwitcher({
      users: [buildUser({ id: 'al', name: 'Al Diaz', active: false })],
    });

    expect(getEntryNames()).toEqual(['Everyone', 'Dana Reyes', 'Marcus Bell']);
  });

  test('do not report an uncached date as having no stops', async () => {
    const app = await renderSwitcher();
    await press(/^Everyone/, 'radio');
    await app.goOffline();

    await pickStopsDate(YESTERDAY);
    await openSwitcher();

    expect(getEntryLabel('Everyone')).toBe('Everyone · Not downloaded');
  });
});

test('reopens on the tab of the selection, with its entry checked', async () => {
  await renderApp({ records: buildTeamRecords(), userId: 'sam' });
  await switchScope('Lakeside', 'Routes');

  await openSwitcher();

  expect(screen.getByRole('radio', { name: /^Lakeside/ })).toBeChecked();
});

describe('search', () => {
  const users = [
    buildUser({ id: 'zoe', name: 'Zoë O’Neil' }),
    ...Array.from({ length: MAX_UNSEARCHED_ENTRY_COUNT }, (_, index) =>
      buildUser({ id: `user-${index}`, name: `Collector ${index}` }),
    ),
  ];

  test('is absent for a small team', async () => {
    await renderSwitcher();

    expect(screen.queryByLabelText('Search collectors')).toBeNull();
  });

  test('ignores case, accents and apostrophes', async () => {
    await renderSwitcher({ users });

    await enterText('Search collectors', 'ZOE oneil ');

    expect(getEntryNames()).toEqual(['Zoë O’Neil']);
  });

  test('shows a message when nothing matches', async () => {
    await renderSwitcher({ users });

    await enterText('Search collectors', 'xyz');

    expect(
      screen.getByText('No collector matches that name.'),
    ).toBeOnTheScreen();
  });

  test('is empty when the sheet reopens', async () => {
    await renderSwitcher({ users });
    await enterText('Search collectors', 'zoe');
    await press(/^Zoë/, 'radio');

    await openSwitcher();

    expect(screen.getByLabelText('Search collectors')).toHaveDisplayValue('');
  });
});
