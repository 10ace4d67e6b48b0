import { enterText } from '../../test/renderApp';
import { renderComponent } from '../../test/renderComponent';
import { TextField } from './TextField';

test('omits the characters that the server would reject', async () => {
  const onChangeText = jest.fn();
  await renderComponent(<TextField label="Note" onChangeText={onChangeText} />);
  await enterText('Note', 'Jam\0med\ud83d');

  expect(onChangeText).toHaveBeenCalledWith('Jammed');
});
