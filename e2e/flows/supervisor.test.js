import { expect } from 'vitest';
import { buildCassetteLine } from '../support/factories.js';
import { test } from '../support/flowTest.js';
import { openStop, markLineDone } from '../support/stopActions.js';

async function switchScope({ page, tap }, name) {
  await tap(page.getByRole('button', { name: 'Show stops for' }));
  await tap(page.getByRole('radio', { name }));
}

async function reassignPendingStops(phone, collectorName) {
  await phone.tapButton('Reassign pending stops');
  await phone.tap(
    phone.page.getByRole('button', { name: `${collectorName},` }),
  );
  await phone.tapButton('Reassign');
}

async function syncInForeground(phone) {
  await phone.setControls({ appState: 'background' });
  await phone.setControls({ appState: 'active' });
}

test('shows a completion rejected by a reassignment to both collectors, the supervisor and the event feed', async ({
  organization,
  openPhone,
  backOffice,
}) => {
  const marcus = await organization.addUser({ name: 'Marcus Bell' });
  const assignment = await organization.addAssignment({
    location: { name: 'Northside Tap' },
    cashLoadLines: [buildCassetteLine()],
  });
  const danaPhone = await openPhone(organization.collector);
  const samPhone = await openPhone(organization.supervisor);
  await openStop(danaPhone, 1);
  await danaPhone.setControls({ isOffline: true });
  await danaPhone.tapButton('Start Stop');
  await danaPhone.tapTab('Cash Load');
  await markLineDone(danaPhone, 'Cassette A');
  await danaPhone.tapButton('Complete');
  await switchScope(samPhone, 'Dana Reyes');
  await reassignPendingStops(samPhone, 'Marcus Bell');
  await expect
    .poll(() => backOffice.getAssignment(assignment))
    .toMatchObject({ collectorId: marcus.id });

  await danaPhone.setControls({ isOffline: false });

  await expect
    .poll(() => backOffice.getEvents('assignment.write_rejected'))
    .toMatchObject([
      {
        record: {
          assignmentId: assignment.id,
          userId: organization.collector.id,
          status: 'completed',
        },
      },
    ]);
  await danaPhone.tapButton('Review changes not saved');
  await expect(
    danaPhone.page.getByRole('button', {
      name: /^Dismiss: Complet.*Northside Tap/,
    }),
  ).toBeVisible();

  await syncInForeground(samPhone);
  await switchScope(samPhone, 'Marcus Bell');
  const marcusPhone = await openPhone(marcus);
  for (const phone of [samPhone, marcusPhone]) {
    await expect(
      phone.page.getByText(
        'Dana Reyes completed this stop, but it wasn’t saved',
      ),
    ).toBeVisible();
    await openStop(phone, 1);
    await expect(
      phone.page.getByText(/^Dana Reyes completed this stop at 1\d:\d\d, but/),
    ).toBeVisible();
  }
});

test('keeps a day’s reassignment made offline through a relaunch, and uploads it in order', async ({
  organization,
  openPhone,
  backOffice,
}) => {
  const marcus = await organization.addUser({ name: 'Marcus Bell' });
  const ownStop = await organization.addAssignment({ collectorId: marcus.id });
  const movedStops = await organization.addAssignmentsAt([{}, {}, {}]);
  const phone = await openPhone(organization.supervisor);
  await switchScope(phone, 'Dana Reyes');
  await phone.setControls({ isOffline: true });

  await reassignPendingStops(phone, 'Marcus Bell');
  await expect(phone.page.getByText('3 waiting')).toBeVisible();
  await phone.relaunch();
  await phone.setControls({ isOffline: false });

  await expect
    .poll(() =>
      Promise.all(
        [ownStop, ...movedStops].map(stop => backOffice.getAssignment(stop)),
      ),
    )
    .toMatchObject(
      [1, 2, 3, 4].map(sequence => ({ collectorId: marcus.id, sequence })),
    );
});
