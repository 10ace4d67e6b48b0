import { applyLongContent } from '../demoServer.js';

const openCashLoad = phone => phone.tap('Day’s cash load');

export const DAILY_CASH_LOAD_STATES = [
  { name: 'totals', open: openCashLoad, text: 'Total to load' },
  {
    name: 'large-amounts',
    prepare: applyLongContent,
    open: openCashLoad,
    text: 'Still to deliver',
  },
  {
    name: 'no-load',
    login: 'new-collector',
    open: openCashLoad,
    text: 'No cash load for this date',
  },
  {
    name: 'amounts-hidden',
    async open(phone) {
      await phone.tap('Settings');
      await phone.tap('Hide cash amounts', 'switch');
      await phone.tap('Back');
      await openCashLoad(phone);
    },
    text: 'tap to show',
  },
];
