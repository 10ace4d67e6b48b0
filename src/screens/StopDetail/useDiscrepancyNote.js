import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { Text, useConfirm } from '../../components';
import { saveDiscrepancyNote } from '../../controllers/assignmentController';
import { useRunController } from '../../hooks/useRunController';
import { selectIsAppActive, selectSession } from '../../store/selectors';
import { getErrorMessage } from '../../utils/errorMessages';

/**
 * Returns `{ text, setText, save }` for the note field. Typed text is also saved
 * when the app stops being active, when the session ends and before the screen
 * closes. If that last save fails, the screen closes only after the user agrees
 * to discard the text.
 */
export function useDiscrepancyNote(assignmentId, storedNote) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const store = useStore();
  const runController = useRunController();
  const confirm = useConfirm();
  const isAppActive = useSelector(selectIsAppActive);
  const [draft, setDraft] = useState(null);
  const hasUnsavedText = draft !== null && draft.trim() !== (storedNote ?? '');

  async function saveNote() {
    const result = hasUnsavedText
      ? await runController(saveDiscrepancyNote(assignmentId, draft))
      : {};
    if (!result.errorCode) {
      // The user may have typed more while the write was being stored.
      setDraft(latestDraft => (latestDraft === draft ? null : latestDraft));
    }
    return result;
  }

  function confirmDiscard(errorCode) {
    return confirm({
      title: 'Your note wasn’t saved',
      message: getErrorMessage(errorCode),
      content: <Text selectable>{draft}</Text>,
      confirmLabel: 'Discard note',
      cancelLabel: 'Stay here',
      isDestructive: true,
    });
  }

  usePreventRemove(hasUnsavedText, async ({ data }) => {
    const { errorCode } = await dispatch(
      saveDiscrepancyNote(assignmentId, draft),
    );
    if (!errorCode || (await confirmDiscard(errorCode))) {
      navigation.dispatch(data.action);
    }
  });

  const saveLatestDraft = useEffectEvent(saveNote);
  useEffect(() => {
    if (!isAppActive) {
      saveLatestDraft();
    }
  }, [isAppActive]);

  // An ended session unmounts the navigator, which `usePreventRemove` does not see.
  useEffect(() => {
    return () => {
      if (selectSession(store.getState()).endReason) {
        saveLatestDraft();
      }
    };
  }, [store]);

  return { text: draft ?? storedNote ?? '', setText: setDraft, save: saveNote };
}
