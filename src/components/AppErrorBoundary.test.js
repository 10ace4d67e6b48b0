import { screen } from '@testing-library/react-native';
import { press, renderAppWithQueuedWrites } from '../../test/renderApp';
import { getStopNames } from '../../test/stopListHelpers';
import { skipAssignment } from '../controllers/assignmentController';

/** Opens a date picker that throws while rendering. */
async function renderCrashedApp() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = await renderAppWithQueuedWrites(
    skipAssignment('stop-1', 'Closed'),
  );
  app.services.DateTimePicker = () => {
    throw new Error('Render failed');
  };
  await press(/^Change date/);
  return app;
}

afterEach(() => console.error.mockRestore());

test('shows the recovery screen after a render error', async () => {
  await renderCrashedApp();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('keeps uploading the queue behind the recovery screen', async () => {
  const app = await renderCrashedApp();

  await app.goOnline();

  expect(app.server.database.assignments.get('stop-1').status).toBe('skipped');
});

test('returns to Stops on Try again', async () => {
  await renderCrashedApp();

  await press('Try again');

  expect(getStopNames()).toHaveLength(3);
});
