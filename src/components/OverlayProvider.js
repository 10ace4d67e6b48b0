import {
  createContext,
  useContext,
  useEffect,
  useId,
  useMemo,
  useState,
} from 'react';
import { Dialog } from './Dialog';
import { ToastOutlet } from './ToastOutlet';

const OverlayActionsContext = createContext(null);
const OverlayStateContext = createContext(null);

/** Holds the current toast and confirmation, which the topmost `OverlayHost` draws. */
export function OverlayProvider({ children }) {
  const [toast, setToast] = useState(null);
  const [confirmations, setConfirmations] = useState([]);
  const [hostIds, setHostIds] = useState([]);

  const actions = useMemo(
    () => ({
      showToast: setToast,
      hideToast: () => setToast(null),
      confirm: options =>
        new Promise(resolve => {
          const confirmation = { ...options, onAnswer: handleAnswer };
          function handleAnswer(isConfirmed) {
            setConfirmations(all => all.filter(item => item !== confirmation));
            resolve(isConfirmed);
          }
          setConfirmations(all => [...all, confirmation]);
        }),
      discardConfirmations: () => setConfirmations([]),
      registerHost(hostId) {
        setHostIds(ids => [...ids, hostId]);
        return () => setHostIds(ids => ids.filter(id => id !== hostId));
      },
    }),
    [],
  );
  const state = useMemo(
    () => ({
      toast,
      confirmation: confirmations[0],
      topHostId: hostIds[hostIds.length - 1],
    }),
    [toast, confirmations, hostIds],
  );

  return (
    <OverlayActionsContext value={actions}>
      <OverlayStateContext value={state}>
        {children}
        <OverlayHost />
      </OverlayStateContext>
    </OverlayActionsContext>
  );
}

/**
 * An open sheet is a native modal: it covers the root view, and iOS presents a
 * second modal only from inside it. Each sheet therefore has its own host.
 */
export function OverlayHost() {
  const hostId = useId();
  const { registerHost, hideToast } = useContext(OverlayActionsContext);
  const { toast, confirmation, topHostId } = useContext(OverlayStateContext);

  useEffect(() => registerHost(hostId), [registerHost, hostId]);

  if (hostId !== topHostId) {
    return null;
  }
  return (
    <>
      {toast && <ToastOutlet toast={toast} onHide={hideToast} />}
      {confirmation && <ConfirmDialog {...confirmation} />}
    </>
  );
}

function ConfirmDialog({
  title,
  message,
  content,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onAnswer,
}) {
  const actions = [
    {
      label: confirmLabel,
      variant: isDestructive ? 'danger' : 'primary',
      onPress: () => onAnswer(true),
    },
    { label: cancelLabel, variant: 'neutral', onPress: () => onAnswer(false) },
  ];
  return (
    <Dialog
      title={title}
      message={message}
      actions={actions}
      onRequestClose={() => onAnswer(false)}
    >
      {content}
    </Dialog>
  );
}

/** Returns `showToast({ title, message?, tone?, icon? })`. */
export function useToast() {
  return useContext(OverlayActionsContext).showToast;
}

/**
 * Returns `confirm({ title, message?, content?, confirmLabel, cancelLabel?,
 * isDestructive? })`, which resolves to whether the user confirmed.
 */
export function useConfirm() {
  return useContext(OverlayActionsContext).confirm;
}

/** Closes open confirmations unanswered when the caller, which holds their screens, unmounts. */
export function useDiscardConfirmationsOnUnmount() {
  const { discardConfirmations } = useContext(OverlayActionsContext);
  useEffect(() => discardConfirmations, [discardConfirmations]);
}
