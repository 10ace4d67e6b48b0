import { screen } from '@testing-library/react-native';
import { buildAssignment, buildLocation } from '../../../test/factories';
import {
  buildRouteRecords,
  renderPreview,
} from '../../../test/routeMapHelpers';
import { queryButton } from '../../../test/stopDetailHelpers';
import { runOnOtherDevice } from '../../../test/testDevice';
import { skipAssignment } from '../../controllers/assignmentController';

const OUTDATED_MESSAGE = 'The pending stops changed. Optimize again.';

test.each([
  [
    'skipped',
    server => runOnOtherDevice(server, [skipAssignment('stop-1', 'Closed')]),
  ],
  ['removed', server => server.deleteAssignment('stop-1')],
  [
    'added',
    server =>
      server.putRecords({
        locations: [buildLocation(5)],
        assignments: [buildAssignment(5)],
      }),
  ],
  [
    'relocated',
    server => server.putRecords({ locations: [buildLocation(1, { lat: 40 })] }),
  ],
])('discards the preview when a pending stop is %s', async (_, change) => {
  const app = await renderPreview();

  await change(app.server);
  await app.sync();

  expect(screen.getByText(OUTDATED_MESSAGE)).toBeOnTheScreen();
  expect(queryButton('Apply')).toBeNull();
});

test('keeps the preview when only instructions change', async () => {
  const app = await renderPreview();

  app.server.putRecords(
    buildRouteRecords(undefined, { instructions: 'Use the side door.' }),
  );
  await app.sync();

  expect(queryButton('Apply')).toBeOnTheScreen();
});
