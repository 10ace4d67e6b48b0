import { applyLongContent } from '../demoServer.js';
import { causeConflict } from './steps.js';

const startStop = server => server.startAssignment(3);

async function openSkipSheet(phone) {
  await phone.openStop(3);
  await phone.tap('Skip');
}

export const STOP_DETAIL_STATES = [
  { name: 'pending', open: phone => phone.openStop(3), text: 'Start Stop' },
  {
    name: 'pending-cash-load',
    open: phone => phone.openStop(3, 'Cash Load'),
    text: 'Replenishment total',
  },
  {
    name: 'in-progress',
    prepare: startStop,
    open: phone => phone.openStop(3),
    text: '3 of 7 done',
  },
  { name: 'completed', open: phone => phone.openStop(2), text: 'History' },
  {
    name: 'completed-with-discrepancy',
    prepare: server =>
      Object.assign(server.getAssignment(2), {
        discrepancyNote: 'Cassette A would not latch. Brought it back sealed.',
      }),
    open: phone => phone.openStop(2, 'Instructions'),
    text: 'History',
  },
  { name: 'skipped', open: phone => phone.openStop(1), text: 'Skip reason' },
  {
    name: 'read-only',
    async open(phone) {
      await phone.openDate('Monday, January 11');
      await phone.openStop(1, 'Instructions');
    },
    text: 'Stop 1 ·',
  },
  {
    name: 'long-content',
    prepare: applyLongContent,
    open: phone => phone.openStop(3),
    text: 'Start Stop',
  },
  {
    name: 'large-amounts',
    prepare: applyLongContent,
    open: phone => phone.openStop(3, 'Cash Load'),
    text: '$1,250,000.00',
  },
  {
    name: 'no-instructions',
    prepare: server =>
      Object.assign(server.getAssignment(3), {
        instructions: null,
        specialNotes: null,
      }),
    open: phone => phone.openStop(3),
    text: 'No instructions for this stop.',
  },
  {
    name: 'no-cash-load',
    prepare: server =>
      Object.assign(server.getAssignment(3), { cashLoadLines: [] }),
    open: phone => phone.openStop(3, 'Cash Load'),
    text: 'There is nothing to load',
  },
  {
    name: 'completion-blocked',
    prepare: startStop,
    async open(phone) {
      await phone.openStop(3);
      await phone.tap('Complete');
    },
    text: 'Tick every line or add a discrepancy note.',
  },
  { name: 'skip-sheet', open: openSkipSheet, text: 'Why skip this stop?' },
  {
    name: 'skip-other',
    async open(phone) {
      await openSkipSheet(phone);
      await phone.tap('Other', 'radio');
      await phone.tap('Skip stop');
    },
    text: 'Say why you are skipping this stop.',
  },
  {
    name: 'another-stop-in-progress',
    prepare: startStop,
    async open(phone) {
      await phone.openStop(4);
      await phone.tap('Start Stop');
    },
    text: 'Finish your current stop first.',
  },
  {
    name: 'conflict',
    async open(phone, server) {
      await causeConflict(phone, server);
      await phone.openStop(3);
    },
    text: 'Stop 3 ·',
  },
  {
    name: 'reassigned-while-open',
    async open(phone, server) {
      await phone.openStop(3);
      server.getAssignment(3).collectorId = 'marcus';
      await phone.syncNow();
    },
    text: 'This stop is no longer on your list.',
  },
];
