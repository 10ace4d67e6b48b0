import { addDays } from '@dropline/domain';
import { expect } from 'vitest';
import { createDemoRecords } from '../../dev/demoData/createDemoRecords.js';
import { test } from '../support/serverTest.js';

test("the next day's demo data changes no stored record", async ({
  organization,
}) => {
  await organization.putRecords(createDemoRecords(organization.today));

  const { counts } = await organization.putRecords(
    createDemoRecords(addDays(organization.today, 1)),
  );

  const updatedCounts = Object.values(counts).map(count => count.updated);
  expect(new Set(updatedCounts)).toEqual(new Set([0]));
});
