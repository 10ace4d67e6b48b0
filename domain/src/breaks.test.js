import { SUPERVISOR, buildContext, buildTimestamp } from '../test/factories.js';
import {
  applyBreakStart,
  applyBreakUpdate,
  autoCloseBreak,
  getAllowanceEndAt,
  getAllowanceLeftMinutes,
  getBreakMinutes,
} from './breaks.js';

const NEXT_DAY = buildTimestamp('08:00', '2027-01-13');

function buildBreak(startTime, endTime) {
  return {
    id: `break-${startTime}`,
    userId: 'dana',
    date: '2027-01-12',
    startAt: buildTimestamp(startTime),
    endAt: endTime ? buildTimestamp(endTime) : null,
    note: null,
    isAutoClosed: false,
    updatedAt: buildTimestamp(endTime ?? startTime),
  };
}

function buildBreakContext(overrides) {
  return buildContext({ otherBreaks: [], ...overrides });
}

describe('minutes', () => {
  test('rounds a finished break to the nearest minute', () => {
    expect(getBreakMinutes(buildBreak('10:00', '10:01:30'), NEXT_DAY)).toBe(2);
  });

  test('counts whole minutes of an open break', () => {
    expect(
      getBreakMinutes(buildBreak('10:00'), buildTimestamp('10:01:59')),
    ).toBe(1);
  });

  test('lets the allowance go negative', () => {
    const breaks = [buildBreak('08:00', '08:25'), buildBreak('10:00', '10:10')];

    expect(getAllowanceLeftMinutes(30, breaks, NEXT_DAY)).toBe(-5);
  });

  test('ends the allowance after the minutes that earlier breaks left', () => {
    const openBreak = buildBreak('10:34');

    expect(
      getAllowanceEndAt(30, openBreak, [
        buildBreak('08:15', '08:25'),
        openBreak,
      ]),
    ).toBe(buildTimestamp('10:54'));
  });
});

describe('start and end', () => {
  const start = { id: 'new-break', startAt: buildTimestamp('12:00') };

  test('rejects a start while a break is open', () => {
    expect(
      applyBreakStart(
        start,
        buildBreakContext({ otherBreaks: [buildBreak('11:00')] }),
      ),
    ).toEqual({
      errorCode: 'break_already_open',
    });
  });

  test('caps startAt at the time of the write', () => {
    const { record } = applyBreakStart(
      { ...start, startAt: buildTimestamp('14:00') },
      buildBreakContext(),
    );

    expect(record.startAt).toBe(buildTimestamp('12:00'));
  });

  test('ends a break after midnight without a note and keeps its date', () => {
    const endAt = buildTimestamp('00:10', '2027-01-13');

    expect(
      applyBreakUpdate(
        buildBreak('23:50'),
        { endAt },
        buildBreakContext({ updatedAt: endAt }),
      ).record,
    ).toMatchObject({
      date: '2027-01-12',
      endAt,
    });
  });

  test('closes and flags a break at 12 hours', () => {
    expect(autoCloseBreak(buildBreak('10:00'), NEXT_DAY)).toMatchObject({
      endAt: buildTimestamp('22:00'),
      isAutoClosed: true,
    });
  });

  test('replaces an auto-close with an end made within the 12 hours', () => {
    const autoClosed = autoCloseBreak(buildBreak('11:30'), NEXT_DAY);
    const endAt = buildTimestamp('12:00');

    expect(
      applyBreakUpdate(autoClosed, { endAt }, buildBreakContext()).record,
    ).toMatchObject({ endAt, isAutoClosed: false });
  });

  test('keeps the auto-close for an end made after the 12 hours', () => {
    const update = { endAt: buildTimestamp('10:30') };

    expect(
      applyBreakUpdate(
        buildBreak('10:00'),
        update,
        buildBreakContext({ updatedAt: NEXT_DAY }),
      ).record,
    ).toMatchObject({
      endAt: buildTimestamp('22:00'),
      isAutoClosed: true,
    });
  });
});

describe('edits', () => {
  const EDIT = { endAt: buildTimestamp('10:20'), note: 'Forgot to end it' };

  function applyEdit(update, contextFields) {
    return applyBreakUpdate(
      buildBreak('10:00', '10:45'),
      { ...EDIT, ...update },
      buildBreakContext(contextFields),
    );
  }

  test('stores the new time and the note', () => {
    expect(applyEdit().record).toMatchObject(EDIT);
  });

  test('accepts an edit that ends as the next break starts', () => {
    expect(
      applyEdit({}, { otherBreaks: [buildBreak('10:20', '10:30')] }).record,
    ).toMatchObject(EDIT);
  });

  test.each([
    ['break_note_required', { note: ' ' }, {}],
    ['break_ends_before_start', { endAt: buildTimestamp('10:00') }, {}],
    ['break_in_future', { endAt: buildTimestamp('12:01') }, {}],
    [
      'break_date_changed',
      { startAt: buildTimestamp('23:00', '2027-01-11') },
      {},
    ],
    [
      'break_too_long',
      { endAt: buildTimestamp('22:01') },
      { updatedAt: buildTimestamp('23:00') },
    ],
    ['break_overlaps', {}, { otherBreaks: [buildBreak('09:50', '10:05')] }],
    ['date_read_only', {}, { updatedAt: NEXT_DAY }],
    ['stale_write', {}, { updatedAt: buildTimestamp('10:30') }],
    ['not_assigned', {}, { actor: SUPERVISOR }],
  ])('rejects an edit with %s', (errorCode, update, contextFields) => {
    expect(applyEdit(update, contextFields)).toEqual({ errorCode });
  });
});
