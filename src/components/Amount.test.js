import { screen } from '@testing-library/react-native';
import { advanceAppTime, press } from '../../test/renderApp';
import { renderComponent } from '../../test/renderComponent';
import { Amount, AmountVisibilityProvider } from './Amount';

function renderAmount({ shouldHide }) {
  return renderComponent(
    <AmountVisibilityProvider shouldHide={shouldHide}>
      <Amount cents={205000} />
    </AmountVisibilityProvider>,
  );
}

test('shows the amount by default', async () => {
  await renderAmount({ shouldHide: false });

  expect(screen.getByText('$2,050.00')).toBeOnTheScreen();
});

test('keeps a hidden amount out of the view tree', async () => {
  await renderAmount({ shouldHide: true });

  expect(JSON.stringify(screen.toJSON())).not.toContain('2,050');
});

test('shows a hidden amount after a tap', async () => {
  await renderAmount({ shouldHide: true });

  await press('Show cash amounts');

  expect(screen.getByText('$2,050.00')).toBeOnTheScreen();
});

test('hides the amount again 15 seconds after the tap', async () => {
  await renderAmount({ shouldHide: true });
  await press('Show cash amounts');

  await advanceAppTime(15_000);

  expect(screen.queryByText('$2,050.00')).toBeNull();
});
