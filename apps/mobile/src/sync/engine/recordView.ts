import { isRecordKind, RECORD_SCHEMAS, type RecordKind } from "@lamella/contract";

import type { RawChange, RecordMap } from "./types";

export const NO_RECORDS: ReadonlyMap<string, never> = new Map<string, never>();

export interface RecordView {
  getRecords: <Kind extends RecordKind>(kind: Kind) => RecordMap<Kind>;
  applyChanges: (changes: RawChange[]) => void;
}

/**
 * The immutable maps that screens read. A map or a value keeps its identity until its content
 * changes. Kinds and values that only a newer app version understands are omitted.
 */
export function createRecordView(): RecordView {
  const recordsByKind = new Map<RecordKind, ReadonlyMap<string, unknown>>();

  function applyChanges(changes: RawChange[]): void {
    const copies = new Map<RecordKind, Map<string, unknown>>();
    for (const { kind, key, value } of changes) {
      if (!isRecordKind(kind)) continue;
      const next = value === null ? undefined : RECORD_SCHEMAS[kind].value.safeParse(value).data;
      if (JSON.stringify(next) === JSON.stringify(recordsByKind.get(kind)?.get(key))) continue;

      const records = copies.get(kind) ?? new Map(recordsByKind.get(kind));
      if (next) records.set(key, next);
      else records.delete(key);
      copies.set(kind, records);
      recordsByKind.set(kind, records);
    }
  }

  function getRecords<Kind extends RecordKind>(kind: Kind): RecordMap<Kind> {
    return (recordsByKind.get(kind) ?? NO_RECORDS) as RecordMap<Kind>;
  }

  return { getRecords, applyChanges };
}
