const MORNING_BREAK = {
  ageMinutes: 147,
  durationMinutes: 10,
  note: 'Forgot to end it',
};

const openBreakTab = phone => phone.tapTab('Break');
const addMorningBreak = server => server.addBreak(MORNING_BREAK);

async function openEditSheet(phone) {
  await openBreakTab(phone);
  await phone.tap(/^Edit break/);
}

async function openUserPicker(phone) {
  await openBreakTab(phone);
  await phone.tap(/^Show breaks for/);
}

function addTeamBreaks(server) {
  server.addBreak({ ...MORNING_BREAK, userId: 'marcus' });
  server.addBreak({ ageMinutes: 12, userId: 'marcus' });
  server.addBreak({ ageMinutes: 60, durationMinutes: 41, userId: 'tom' });
}

export const BREAK_STATES = [
  { name: 'no-breaks', open: openBreakTab, text: '30 min left today' },
  {
    name: 'working',
    prepare: addMorningBreak,
    open: openBreakTab,
    text: 'Working',
  },
  {
    name: 'on-lunch',
    controls: { notificationPermission: 'granted' },
    prepare(server) {
      addMorningBreak(server);
      server.addBreak({ ageMinutes: 8 });
    },
    open: openBreakTab,
    text: 'On lunch',
  },
  {
    name: 'over-allowance',
    prepare: server => server.addBreak({ ageMinutes: 37 }),
    open: openBreakTab,
    text: 'On lunch',
  },
  {
    name: 'edit',
    prepare: addMorningBreak,
    async open(phone) {
      await openEditSheet(phone);
      await phone.tap(/^End:/);
    },
    text: 'Your supervisor sees your note.',
  },
  {
    name: 'edit-without-note',
    prepare: addMorningBreak,
    async open(phone) {
      await openEditSheet(phone);
      await phone.tap('Save');
    },
    text: 'Add a note that explains the change.',
  },
  {
    name: 'auto-closed',
    prepare: server => server.addBreak({ ageMinutes: 740 }),
    open: openBreakTab,
    text: 'Auto-closed after 12 h',
  },
  {
    name: 'notifications-denied',
    controls: { notificationPermission: 'denied' },
    async open(phone) {
      await openBreakTab(phone);
      await phone.tap('Start lunch');
    },
    text: 'Turn on',
  },
  {
    name: 'user-picker',
    login: 'supervisor',
    prepare: addTeamBreaks,
    open: openUserPicker,
    text: 'Show breaks for',
  },
  {
    name: 'another-user',
    login: 'supervisor',
    prepare: addTeamBreaks,
    async open(phone) {
      await openUserPicker(phone);
      await phone.tap(/^Marcus Bell/, 'radio');
    },
    text: 'View only',
  },
];
