import type {Dose} from '@kushalam/domain/contract/medications';
import {getDoseKey, selectNextDoses} from '@kushalam/domain/medications/doses';
import {addDays, toIndiaDate} from '@kushalam/domain/time';
import {useEffect, useState} from 'react';
import {useNow} from '../useNow';
import {useLogDoses} from './useDoseLogs';
import {useDoses} from './useDoses';

const CONFIRMATION_DURATION_MS = 3000;

interface NextDoses {
  /** The open doses of the next time, or for a moment those just taken. */
  doses: Dose[];
  markTaken: (doses: Dose[]) => void;
}

/** Taken doses stay in view briefly, so that a double tap cannot log the ones after them. */
export function useNextDoses(memberId: string): NextDoses {
  const now = useNow();
  const today = toIndiaDate(now);
  const logDoses = useLogDoses();
  const [confirmedKeys, setConfirmedKeys] = useState<string[] | null>(null);
  // A dose late in the evening is still due after midnight.
  const doses = [
    useDoses(memberId, addDays(today, -1)),
    useDoses(memberId, today),
    useDoses(memberId, addDays(today, 1)),
  ].flatMap(({data}) => data ?? []);

  useEffect(() => {
    if (confirmedKeys) {
      const timer = setTimeout(
        () => setConfirmedKeys(null),
        CONFIRMATION_DURATION_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [confirmedKeys]);

  const confirmed = doses.filter(dose =>
    confirmedKeys?.includes(getDoseKey(dose)),
  );
  return {
    doses: confirmed.length > 0 ? confirmed : selectNextDoses(doses, now),
    markTaken(takenDoses) {
      setConfirmedKeys(takenDoses.map(getDoseKey));
      logDoses(takenDoses, 'taken');
    },
  };
}
