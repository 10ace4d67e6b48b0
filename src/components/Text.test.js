import { screen } from '@testing-library/react-native';
import { renderComponent } from '../../test/renderComponent';
import { Text } from './Text';

test('passes aria-live to Android as accessibilityLiveRegion', async () => {
  await renderComponent(<Text aria-live="polite">Saved</Text>);

  expect(screen.getByText('Saved')).toHaveProp(
    'accessibilityLiveRegion',
    'polite',
  );
});
