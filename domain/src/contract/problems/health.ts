import type {FieldErrorTable, ProblemTable} from './definition';

export const HEALTH_PROBLEMS = {} satisfies ProblemTable;

export const HEALTH_FIELD_ERRORS = {} satisfies FieldErrorTable;
