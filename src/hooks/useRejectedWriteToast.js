import { useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';
import { useToast } from '../components/OverlayProvider';
import { selectSync } from '../store/selectors';
import { describeWrite } from '../utils/describeWrite';
import { getRejectionMessage } from '../utils/errorMessages';

/** Shows a toast each time the server rejects a write. */
export function useRejectedWriteToast() {
  const showToast = useToast();
  const write = useSelector(state => selectSync(state).lastRejectedWrite);
  const writeAtMountRef = useRef(write);

  useEffect(() => {
    if (write && write !== writeAtMountRef.current) {
      showToast({
        tone: 'danger',
        title: getRejectionMessage(write.rejectionCode),
        message: `Not saved: ${describeWrite(write).text}`,
      });
    }
  }, [write, showToast]);
}
