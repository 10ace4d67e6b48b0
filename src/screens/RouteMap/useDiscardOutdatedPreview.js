import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useToast } from '../../components';
import { previewClosed } from '../../store/optimizationSlice';
import { selectIsPreviewOutdated } from '../../store/selectors';
import { getErrorMessage } from '../../utils/errorMessages';

/** Closes the preview, and says why, when the pending stops change before Apply. */
export function useDiscardOutdatedPreview() {
  const dispatch = useDispatch();
  const showToast = useToast();
  const isOutdated = useSelector(selectIsPreviewOutdated);

  useEffect(() => {
    if (isOutdated) {
      dispatch(previewClosed());
      showToast({
        tone: 'warning',
        title: getErrorMessage('preview_outdated'),
      });
    }
  }, [isOutdated, dispatch, showToast]);
}
