import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildBreak,
  openBreakTab,
  toTestTimestamp,
} from '../../../test/breakHelpers';
import {
  buildOrganization,
  buildRecords,
  TOMORROW,
} from '../../../test/factories';
import { FakeDateTimePicker } from '../../../test/fakes/FakeDateTimePicker';
import { enterText, press, runAndFlush } from '../../../test/renderApp';
import { createTestServer } from '../../../test/testDevice';

const NOTE_LABEL = 'Note (required)';

/** Opens the edit sheet for the first of `breaks`, which is the earliest. */
async function openEditSheet({
  breaks = [buildBreak('08:15', '08:45')],
  ...options
} = {}) {
  const app = await openBreakTab({ breaks, ...options });
  const rows = screen.getAllByRole('button', { name: /^Edit break/ });
  await runAndFlush(() => fireEvent.press(rows.at(-1)));
  return {
    ...app,
    getStoredBreak: () => app.server.database.breaks.get(breaks[0].id),
  };
}

async function pickTime(label, time) {
  await press(new RegExp(`^${label}: `));
  await enterText('Time picker', time);
}

async function saveWithNote(note = 'Forgot to end it') {
  await enterText(NOTE_LABEL, note);
  await press('Save');
}

afterEach(() => jest.restoreAllMocks());

test('shows the new times, the note and the new allowance after an edit', async () => {
  await openEditSheet();

  await pickTime('End', '08:25');
  await saveWithNote();

  expect(screen.getByText('08:15 – 08:25')).toBeOnTheScreen();
  expect(screen.getByText('Edited: Forgot to end it')).toBeOnTheScreen();
  expect(screen.getByText('20 min left today')).toBeOnTheScreen();
});

test('keeps the seconds of a time that was not changed', async () => {
  const app = await openEditSheet({
    breaks: [buildBreak('08:15:40', '08:45')],
  });

  await pickTime('Start', '08:15');
  await pickTime('End', '08:25');
  await saveWithNote();

  expect(app.getStoredBreak()).toMatchObject({
    startAt: toTestTimestamp('08:15:40'),
    endAt: toTestTimestamp('08:25'),
  });
});

test('accepts a start in the minute in which another break ended', async () => {
  const app = await openBreakTab({
    breaks: [buildBreak('08:15', '08:25:40'), buildBreak('09:00', '09:10')],
  });
  await press(/^Edit break 09:00/);

  await pickTime('Start', '08:25');
  await saveWithNote();

  expect(app.server.database.breaks.get('break-09:00').startAt).toBe(
    toTestTimestamp('08:25:40'),
  );
});

test('puts a time before dayStartTime on the next calendar date', async () => {
  jest.setSystemTime(new Date(toTestTimestamp('02:00', TOMORROW)));
  const app = await openEditSheet({
    breaks: [buildBreak('23:40', '23:55')],
    server: createTestServer(
      buildRecords(),
      buildOrganization({ dayStartTime: '04:00' }),
    ),
  });

  await pickTime('End', '00:10');
  await saveWithNote();

  expect(app.getStoredBreak().endAt).toBe(toTestTimestamp('00:10', TOMORROW));
});

test('keeps the auto-closed mark on a corrected break', async () => {
  jest.setSystemTime(new Date(toTestTimestamp('21:00')));
  await openEditSheet({ breaks: [buildBreak('08:15', null)] });

  await pickTime('End', '08:45');
  await saveWithNote();

  expect(screen.getByText('08:15 – 08:45')).toBeOnTheScreen();
  expect(screen.getByText('Auto-closed after 12 h')).toBeOnTheScreen();
});

test.each(['', '   '])('rejects the note "%s"', async note => {
  const app = await openEditSheet();

  await pickTime('End', '08:25');
  await saveWithNote(note);

  expect(
    screen.getByText('Add a note that explains the change.'),
  ).toBeOnTheScreen();
  expect(app.getStoredBreak().endAt).toBe(toTestTimestamp('08:45'));
});

test.each([
  ['08:10', 'The end has to be after the start.'],
  ['10:30', 'A break can’t be in the future.'],
  ['09:05', 'That time overlaps another break.'],
])(
  'rejects the end %s with "%s" and keeps the note',
  async (time, expectedMessage) => {
    await openEditSheet({
      breaks: [buildBreak('08:15', '08:45'), buildBreak('09:00', '09:10')],
    });

    await pickTime('End', time);
    await saveWithNote('Wrong time');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Wrong time');
  },
);

test('rejects an edit that is saved after the day has ended', async () => {
  await openEditSheet();

  jest.setSystemTime(new Date(toTestTimestamp('00:01', TOMORROW)));
  await saveWithNote();

  expect(
    screen.getByText('That day has passed and can’t be changed.'),
  ).toBeOnTheScreen();
});

test('offers no edit for an open break', async () => {
  await openBreakTab({ breaks: [buildBreak('09:52', null)] });

  expect(screen.queryByRole('button', { name: /^Edit break/ })).toBeNull();
});

test('closes without a question when nothing was changed', async () => {
  await openEditSheet();

  await press('Cancel');

  expect(screen.queryByText('Discard your changes?')).toBeNull();
  expect(screen.queryByLabelText(NOTE_LABEL)).toBeNull();
});

test('keeps the draft after Keep editing', async () => {
  await openEditSheet();
  await enterText(NOTE_LABEL, 'Forgot');

  await press('Cancel');
  await press('Keep editing');

  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Forgot');
});

test('opens with the stored times after Discard', async () => {
  await openEditSheet();
  await pickTime('End', '08:25');
  await press('Cancel');
  await press('Discard');

  await press(/^Edit break/);

  expect(screen.getByRole('button', { name: 'End: 08:45' })).toBeOnTheScreen();
});

test('keeps an inline picker open after a change', async () => {
  await openEditSheet();

  await pickTime('End', '08:25');

  expect(screen.getByLabelText('Time picker')).toBeOnTheScreen();
});

test('unmounts a dialog picker after a change', async () => {
  jest.replaceProperty(FakeDateTimePicker, 'isInline', false);
  await openEditSheet();

  await pickTime('End', '08:25');

  expect(screen.queryByLabelText('Time picker')).toBeNull();
});
