// Steps that the states of several screens share.

export async function skipStop(phone, sequence) {
  await phone.openStop(sequence);
  await phone.tap('Skip');
  await phone.tap('No access', 'radio');
  await phone.tap('Skip stop');
  await waitOutToast(phone, `Stop ${sequence} skipped`);
}

export async function waitOutToast(phone, title) {
  await phone.waitForText(title);
  await phone.jumpClock(7000);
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
  await waitOutToast(phone, 'Stop already completed by another device.');
}
