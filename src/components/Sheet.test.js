import { screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal } from 'react-native';
import { advanceAppTime, press, runAndFlush } from '../../test/renderApp';
import { renderComponent } from '../../test/renderComponent';
import { Button } from './Button';
import { useConfirm, useToast } from './OverlayProvider';
import { Sheet } from './Sheet';

const EXIT_ANIMATION_MS = 300;

function SheetExample({ onAnswer }) {
  const [isVisible, setIsVisible] = useState(false);
  const confirm = useConfirm();
  const showToast = useToast();

  function saveAndClose() {
    showToast({ title: 'Saved' });
    setIsVisible(false);
  }

  async function askToDelete() {
    onAnswer(await confirm({ title: 'Delete it?', confirmLabel: 'Delete' }));
  }

  return (
    <>
      <Button label="Open" onPress={() => setIsVisible(true)} />
      <Sheet
        title="Options"
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
      >
        <Button label="Save" onPress={saveAndClose} />
        <Button label="Remove" onPress={askToDelete} />
      </Sheet>
    </>
  );
}

async function openSheet(onAnswer = () => {}) {
  await renderComponent(<SheetExample onAnswer={onAnswer} />);
  await press('Open');
}

function pressAndroidBack() {
  const topModal = screen.UNSAFE_getAllByType(Modal).pop();
  return runAndFlush(topModal.props.onRequestClose);
}

describe('sheet', () => {
  test('closes on the Android back button', async () => {
    await openSheet();

    await pressAndroidBack();

    expect(screen.queryByText('Options')).toBeNull();
  });

  test('does not render its modal again to start closing', async () => {
    await openSheet();
    const modalProps = screen.UNSAFE_getByType(Modal).props;

    await press('Close');

    // Jest hangs when it prints a difference between props that hold elements.
    const hasRendered = screen.UNSAFE_getByType(Modal).props !== modalProps;
    expect(hasRendered).toBe(false);
  });

  test('reopens during its exit animation', async () => {
    await openSheet();
    await press('Close');

    await press('Open');
    await advanceAppTime(EXIT_ANIMATION_MS);

    expect(screen.getByText('Options')).toBeOnTheScreen();
  });

  test('leaves its toast on the screen after closing', async () => {
    await openSheet();

    await press('Save');
    await advanceAppTime(EXIT_ANIMATION_MS);

    expect(screen.getByRole('alert')).toHaveTextContent(/Saved/);
  });

  test('holds a confirmation inside its own modal', async () => {
    await openSheet();

    await press('Remove');

    const [sheetModal] = screen.UNSAFE_getAllByType(Modal);
    expect(within(sheetModal).getByText('Delete it?')).toBeOnTheScreen();
  });
});

describe('confirmation', () => {
  test.each([
    [true, 'its confirm button', () => press('Delete')],
    [false, 'Cancel', () => press('Cancel')],
    [false, 'the Android back button', pressAndroidBack],
  ])('resolves to %s on %s', async (expectedAnswer, _, answer) => {
    const onAnswer = jest.fn();
    await openSheet(onAnswer);
    await press('Remove');

    await answer();

    expect(onAnswer).toHaveBeenCalledWith(expectedAnswer);
  });
});
