import type {FieldErrorTable, ProblemTable} from './definition';

export const MEDICATION_PROBLEMS = {} satisfies ProblemTable;

export const MEDICATION_FIELD_ERRORS = {} satisfies FieldErrorTable;
