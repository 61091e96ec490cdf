import type {FieldErrorTable, ProblemTable} from './definition';

export const EMERGENCY_PROBLEMS = {} satisfies ProblemTable;

export const EMERGENCY_FIELD_ERRORS = {} satisfies FieldErrorTable;
