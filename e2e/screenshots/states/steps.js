// Steps that the states of several screens share.

// Longer than any toast is shown.
const TOAST_TIMEOUT_MS = 7000;

async function skipStop(phone, sequence) {
  await phone.openStop(sequence);
  await phone.tap('Skip');
  await phone.tap('No access', 'radio');
  await phone.tap('Skip stop');
  await waitUntilToastCloses(phone, `Stop ${sequence} skipped`);
}

export async function waitUntilToastCloses(phone, title) {
  await phone.waitForText(title);
  await phone.jumpClock(TOAST_TIMEOUT_MS);
  await phone.runClock();
}

export async function queueSkip(phone) {
  await phone.setControls({ isOffline: true });
  await skipStop(phone, 3);
}

/** Skips stop 3 offline while another device completes it. */
export async function causeConflict(phone, server) {
  await queueSkip(phone);
  await server.completeAssignment(3);
  await phone.setControls({ isOffline: false });
  await waitUntilToastCloses(
    phone,
    'Stop already completed by another device.',
  );
}
