import { screen } from '@testing-library/react-native';
import { press } from '../../../test/renderApp';
import {
  buildStopRecords,
  finishTransition,
  queryButton,
  renderStopDetail,
} from '../../../test/stopDetailHelpers';
import { runOnOtherDevice } from '../../../test/testDevice';
import { reassignAssignments } from '../../controllers/assignmentController';

async function renderRemovedStop() {
  const { server, sync } = await renderStopDetail({
    records: buildStopRecords(),
  });
  server.deleteAssignment('stop-1');
  await sync();
}

test('gives the cash to bring back when the open stop is removed', async () => {
  await renderRemovedStop();

  expect(screen.getByText(/Bring back \$2,050\.00\./)).toBeOnTheScreen();
});

test('leads back to Stops', async () => {
  await renderRemovedStop();

  await press('Back to stops');
  await finishTransition();

  expect(screen.getByRole('tab', { name: 'Stops' })).toBeSelected();
});

test('replaces the actions when the open stop is reassigned', async () => {
  const { server, sync } = await renderStopDetail();
  await runOnOtherDevice(
    server,
    [reassignAssignments(['stop-1'], 'marcus')],
    'sam',
  );

  await sync();

  expect(
    screen.getByText('This stop is no longer on your list.'),
  ).toBeVisible();
  expect(queryButton('Start Stop')).toBeNull();
});
