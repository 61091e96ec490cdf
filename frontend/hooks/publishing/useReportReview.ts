import {reasonSchema} from '@kushalam/domain/contract/reports';
import type {PublicationChecks} from '@kushalam/domain/results/publicationChecks';
import {useState} from 'react';
import type {ReviewAnswers} from './useReportEditor';
import type {EditableRow} from './useRowEditor';

export interface ReviewDraft {
  isNameConfirmed: boolean;
  isFileConfirmed: boolean;
  isReplacedFileConfirmed: boolean;
  pendingTestIds: string[];
  /** By row key. A row without an entry is undecided. */
  criticalDecisions: Record<string, boolean>;
  reason: string;
}

export interface ReportReview {
  values: ReviewDraft;
  updateValues: (changes: Partial<ReviewDraft>) => void;
  /** Null until every question in `checks` is answered. */
  answers: ReviewAnswers | null;
}

const UNCONFIRMED = {
  isNameConfirmed: false,
  isFileConfirmed: false,
  isReplacedFileConfirmed: false,
  criticalDecisions: {},
};

/** The lab's answers to the checks before publishing. Confirmations last until `resetConfirmations`. */
export function useReportReview(
  checks: PublicationChecks<EditableRow>,
): ReportReview & {resetConfirmations: () => void} {
  const [values, setValues] = useState<ReviewDraft>({
    ...UNCONFIRMED,
    pendingTestIds: [],
    reason: '',
  });
  const updateValues = (changes: Partial<ReviewDraft>): void =>
    setValues(current => ({...current, ...changes}));
  const reason = reasonSchema.safeParse(values.reason).data;
  const promptedKeys = checks.undecidedCriticalRows.map(({key}) => key);

  const isComplete =
    (!checks.hasNameMismatch || values.isNameConfirmed) &&
    (!checks.hasDuplicateFile || values.isFileConfirmed) &&
    (!checks.replacesFile || values.isReplacedFileConfirmed) &&
    (!checks.isPartial || values.pendingTestIds.length > 0) &&
    (!checks.needsReason || reason !== undefined) &&
    promptedKeys.every(key => key in values.criticalDecisions);
  const answers = {
    confirmNameMismatch: values.isNameConfirmed,
    confirmDuplicateFile: values.isFileConfirmed,
    confirmReplacedFile: values.isReplacedFileConfirmed,
    pendingTestIds: checks.isPartial ? values.pendingTestIds : [],
    criticalDecisions: Object.fromEntries(
      Object.entries(values.criticalDecisions).filter(([key]) =>
        promptedKeys.includes(key),
      ),
    ),
    reason: checks.needsReason ? reason : undefined,
  };

  return {
    values,
    updateValues,
    answers: isComplete ? answers : null,
    resetConfirmations: () => updateValues(UNCONFIRMED),
  };
}
