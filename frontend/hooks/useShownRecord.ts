import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {hideRedundantToast} from '../utils/toast';

// Entries are objects, because two components may show one record.
const shownRecords = new Set<{recordId: string | null}>();

export function isRecordShown(id: string): boolean {
  return [...shownRecords].some(({recordId}) => recordId === id);
}

/** Suppresses the toasts about a record while the caller's screen is focused. */
export function useShownRecord(recordId: string | null): void {
  useFocusEffect(
    useCallback(() => {
      const entry = {recordId};
      shownRecords.add(entry);
      // The notice can arrive before the caller's data.
      hideRedundantToast();
      return () => void shownRecords.delete(entry);
    }, [recordId]),
  );
}
