import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { useToast } from '../components/OverlayProvider';
import { getErrorMessage } from '../utils/errorMessages';

/**
 * Returns `runController(thunk)`, which dispatches the thunk, shows a toast for
 * its `errorCode` and resolves to its result.
 */
export function useRunController() {
  const dispatch = useDispatch();
  const showToast = useToast();
  return useCallback(
    async thunk => {
      const result = (await dispatch(thunk)) ?? {};
      if (result.errorCode) {
        showToast({ tone: 'danger', title: getErrorMessage(result.errorCode) });
      }
      return result;
    },
    [dispatch, showToast],
  );
}
