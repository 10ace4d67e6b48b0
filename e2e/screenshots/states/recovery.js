export const RECOVERY_STATES = [
  {
    name: 'unexpected-error',
    hasConsoleErrors: true,
    // React throws when it renders an object as text.
    prepare: server =>
      Object.assign(server.getAssignment(3), { instructions: {} }),
    open: phone => phone.openStop(3),
    text: 'Something went wrong',
  },
  {
    name: 'keychain-locked',
    async open(phone) {
      await phone.setControls({ isKeychainLocked: true });
      await phone.page.reload();
    },
    text: 'Couldn’t open your saved data',
  },
];
