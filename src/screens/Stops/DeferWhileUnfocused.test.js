import { screen } from '@testing-library/react-native';
import { advanceAppTime, press } from '../../../test/renderApp';
import { renderStartedStop } from '../../../test/stopDetailHelpers';

function getFirstRowLabel() {
  return screen.getByLabelText(/^Stop 1,/, { includeHiddenElements: true })
    .props.accessibilityLabel;
}

test('Stop Detail shows a write before the list below it does', async () => {
  await renderStartedStop();

  expect(screen.getByRole('button', { name: 'Complete' })).toBeOnTheScreen();
  expect(getFirstRowLabel()).toContain('Pending');
});

test('the list shows the write in the next task, without focus', async () => {
  await renderStartedStop();

  await advanceAppTime(0);

  expect(getFirstRowLabel()).toContain('In progress');
});

test('the list shows the write as soon as it regains focus', async () => {
  await renderStartedStop();

  await press('Back');

  expect(getFirstRowLabel()).toContain('In progress');
});
