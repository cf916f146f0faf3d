import { findRow, listRows, omitRow, replacePartitions, upsertRows, type Row } from '@/services/storage/table';

import { buildRecord } from '../../support/record-builders';

const ROW: Row = { record: buildRecord('focusSessions'), syncStatus: 'synced' };
const { id } = ROW.record;

test('a new row is found in the next version of a table and not in the previous one', () => {
  const table = {};

  const nextTable = replacePartitions(table, upsertRows(table, [ROW], 1));

  expect([findRow(table, id), findRow(nextTable, id)]).toEqual([undefined, ROW]);
});

test('a removed row is found in the previous version of a table and not in the next one', () => {
  const table = { '2027-01.0': { [id]: ROW } };

  const nextTable = replacePartitions(table, omitRow(table, id));

  expect([findRow(table, id), findRow(nextTable, id)]).toEqual([ROW, undefined]);
});

test('an id that repeats within a batch is stored once, also in a full partition', () => {
  expect(listRows(upsertRows({}, [ROW, ROW], 1))).toEqual([ROW]);
});
