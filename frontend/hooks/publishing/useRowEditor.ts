import type {ReportRow} from '@kushalam/domain/contract/reports';
import {mergePastedRows} from '@kushalam/domain/results/changes';
import {toReportRow, type PrintedRow} from '@kushalam/domain/results/row';
import {useCallback, useState} from 'react';
import {useDevice} from '../../device/DeviceContext';

export interface EditableRow extends ReportRow {
  key: string;
}

type SourceRow = PrintedRow & {isCritical?: boolean};

export interface RowEditor {
  rows: EditableRow[];
  isEdited: boolean;
  /** Adds the row, or replaces the one with its key. The function's identity is stable. */
  saveRow: (row: EditableRow) => void;
  removeRow: (key: string) => void;
  pasteRows: (rows: PrintedRow[]) => void;
  createEmptyRow: () => EditableRow;
  /** Starts again from a new file's rows. After an edit, it waits for `answerReplacement`. */
  loadRows: (rows: SourceRow[]) => void;
  hasPendingReplacement: boolean;
  answerReplacement: (isAccepted: boolean) => void;
}

/** The rows that a lab or a family checks against a report. */
export function useRowEditor(initialRows: SourceRow[]): RowEditor {
  const {createUuid} = useDevice();
  const addKey = (row: SourceRow): EditableRow => ({
    ...toReportRow(row),
    key: createUuid(),
  });
  const [loadedRows, setLoadedRows] = useState(() => initialRows.map(addKey));
  const [rows, setRows] = useState(loadedRows);
  const [pendingRows, setPendingRows] = useState<EditableRow[] | null>(null);
  const isEdited = rows !== loadedRows;

  const saveRow = useCallback((row: EditableRow) => {
    setRows(current =>
      current.some(({key}) => key === row.key)
        ? current.map(other => (other.key === row.key ? row : other))
        : [...current, row],
    );
  }, []);

  function replaceRows(newRows: EditableRow[]): void {
    setLoadedRows(newRows);
    setRows(newRows);
  }

  return {
    rows,
    isEdited,
    saveRow,
    removeRow: key => setRows(rows.filter(row => row.key !== key)),
    pasteRows: pastedRows =>
      setRows(mergePastedRows(rows, pastedRows.map(addKey))),
    createEmptyRow: () => addKey({test: '', value: '', unit: '', range: ''}),
    loadRows: newRows =>
      (isEdited ? setPendingRows : replaceRows)(newRows.map(addKey)),
    hasPendingReplacement: pendingRows !== null,
    answerReplacement(isAccepted) {
      if (isAccepted && pendingRows) {
        replaceRows(pendingRows);
      }
      setPendingRows(null);
    },
  };
}
