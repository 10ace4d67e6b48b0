import { applyLongContent } from '../demoServer.js';

/** Returns steps that open the contacts of stop 3 and tap each of `buttonNames`. */
function openContacts(...buttonNames) {
  return async phone => {
    await phone.openStop(3, 'Location');
    for (const name of ['Manage contacts', ...buttonNames]) {
      await phone.tap(name);
    }
  };
}

export const CONTACT_STATES = [
  { name: 'list', open: openContacts(), text: 'Add contact' },
  {
    name: 'long-content',
    prepare: applyLongContent,
    open: openContacts(),
    text: 'Add contact',
  },
  {
    name: 'empty',
    prepare: server => server.database.contacts.clear(),
    open: openContacts(),
    text: 'Add the manager',
  },
  { name: 'add', open: openContacts('Add contact'), text: 'New contact' },
  { name: 'edit', open: openContacts(/^Edit Marta/), text: 'Edit contact' },
  {
    name: 'validation-errors',
    open: openContacts('Add contact', 'Save contact'),
    text: 'Enter a name.',
  },
  {
    name: 'discard-confirmation',
    async open(phone) {
      await openContacts('Add contact')(phone);
      await phone.enterText('Name', 'Joy Lindqvist');
      await phone.tap('Back');
    },
    text: 'Discard your changes?',
  },
  {
    name: 'delete-confirmation',
    open: openContacts(/^Edit Marta/, 'Delete contact'),
    text: 'Delete Marta Okafor?',
  },
  {
    name: 'call-unavailable',
    controls: { canOpenUrls: false },
    open: openContacts('Call Marta Okafor'),
    text: 'Couldn’t start the call',
  },
  {
    name: 'email-unavailable',
    controls: { canOpenUrls: false },
    open: openContacts('Email Marta Okafor'),
    text: 'Couldn’t open an email app',
  },
];
