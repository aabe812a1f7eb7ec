import type { DatabaseFile, SalvagedRecords, SqlConnection } from '@/types/storage';

import { collectSnapshot } from './collectSnapshot';
import { type RecordSource, selectRecords } from './selectRecords';

/** `writable_schema` makes SQLite read a file that is shorter than its header states. `query_only` forbids writes. */
const SALVAGE_PRAGMAS = 'PRAGMA query_only = ON; PRAGMA writable_schema = ON';

const MAX_BATCH_SIZE = 256;
/** Far above the rowids of a lifetime of daily tests. Ends the search in a table whose last page is damaged. */
const MAX_ROWID = 2 ** 24;
/** Within a damaged range, the distance between probes is this fraction of the distance already skipped. */
const PROBE_STEP_FRACTION = 1 / 32;

/** Reads the closed `file` on a connection of its own, and does not change it. */
export async function salvageRecords(file: DatabaseFile): Promise<SalvagedRecords> {
  const connection = await file.open();
  try {
    await connection.execAsync(SALVAGE_PRAGMAS);
    let hasSkippedRows = false;
    const { snapshot, isComplete } = await collectSnapshot(async (source) => {
      const table = await salvageTable(connection, source);
      hasSkippedRows ||= table.hasSkippedRows;
      return table.records;
    });
    return { snapshot, isComplete: isComplete && !hasSkippedRows };
  } finally {
    await connection.closeAsync();
  }
}

/** Reads in rowid order. A failed batch is halved until it is one row; then the damaged range is skipped. */
async function salvageTable<Item>(connection: SqlConnection, source: RecordSource<Item>) {
  const sourceWithRowid: RecordSource<{ rowid: number; record: Item }> = {
    table: source.table,
    columns: `rowid AS rowid, ${source.columns}`,
    parseRow: ({ rowid, ...row }) => ({ rowid: Number(rowid), record: source.parseRow(row) }),
  };
  /** Resolves to null if the batch is unreadable. A damaged page can return rowids out of order. */
  async function readBatch(firstRowid: number, batchSize: number) {
    const clauses = 'WHERE rowid >= ? ORDER BY rowid LIMIT ?';
    const batch = await selectRecords(connection, sourceWithRowid, clauses, [firstRowid, batchSize]).catch(() => null);
    const isOrdered = batch?.every(
      ({ rowid }, index) => rowid >= (index === 0 ? firstRowid : batch[index - 1].rowid + 1) && rowid <= MAX_ROWID,
    );
    return isOrdered ? batch : null;
  }

  const records: Item[] = [];
  let hasSkippedRows = false;
  let nextRowid = 1;
  let batchSize = MAX_BATCH_SIZE;
  while (nextRowid <= MAX_ROWID) {
    const batch = await readBatch(nextRowid, batchSize);
    if (batch?.length === 0) break;
    if (batch) {
      records.push(...batch.map(({ record }) => record));
      nextRowid = batch[batch.length - 1].rowid + 1;
      batchSize = Math.min(batchSize * 2, MAX_BATCH_SIZE);
    } else if (batchSize > 1) {
      batchSize /= 2;
    } else {
      hasSkippedRows = true;
      nextRowid = 1 + (await findLastUnreadableRowid(nextRowid, async (rowid) => (await readBatch(rowid, 1)) !== null));
    }
  }
  return { records, hasSkippedRows };
}

/** Probes forward from the unreadable `firstRowid` with a growing step. Returns the last probe that failed. */
async function findLastUnreadableRowid(firstRowid: number, isReadable: (rowid: number) => Promise<boolean>) {
  let unreadableRowid = firstRowid;
  while (unreadableRowid < MAX_ROWID) {
    const probeRowid = unreadableRowid + 1 + Math.floor((unreadableRowid - firstRowid) * PROBE_STEP_FRACTION);
    if (await isReadable(probeRowid)) break;
    unreadableRowid = probeRowid;
  }
  return unreadableRowid;
}
