import { fromLocalDateTime } from '../src/utils/time';
import { buildOrganization, TODAY } from './factories';
import { press, renderApp } from './renderApp';
import { createTestServer } from './testDevice';

/** Returns the timestamp of `time` (`HH:mm`, seconds optional) in the organization's zone. */
export function toTestTimestamp(time, date = TODAY) {
  return fromLocalDateTime(`${date}T${time}`, buildOrganization().timeZone);
}

/** Dana's break of today from `startTime` to `endTime`, which is `null` while open. */
export function buildBreak(startTime, endTime, overrides) {
  const date = overrides?.date ?? TODAY;
  const startAt = toTestTimestamp(startTime, date);
  return {
    id: `break-${startTime}`,
    userId: 'dana',
    date,
    startAt,
    endAt: endTime && toTestTimestamp(endTime, date),
    note: null,
    isAutoClosed: false,
    updatedAt: startAt,
    ...overrides,
  };
}

/** Stores `breaks` on the server and opens the Break tab. Takes `renderApp`'s options. */
export async function openBreakTab({
  breaks = [],
  server = createTestServer(),
  ...options
} = {}) {
  breaks.forEach(record => server.database.breaks.set(record.id, record));
  const app = await renderApp({ server, ...options });
  await press('Break', 'tab');
  return app;
}
