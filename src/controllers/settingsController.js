import { selectSettings } from '../store/selectors';
import { settingsChanged } from '../store/settingsSlice';
import { runStorageOperation } from './syncController';

export function changeSettings(changes) {
  return (dispatch, getState) => {
    dispatch(settingsChanged(changes));
    const settings = selectSettings(getState());
    return dispatch(
      runStorageOperation(syncSession => syncSession.saveSettings(settings)),
    );
  };
}
