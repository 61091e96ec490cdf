import type {FieldErrorTable, ProblemTable} from './definition';

export const BOOKING_PROBLEMS = {} satisfies ProblemTable;

export const BOOKING_FIELD_ERRORS = {} satisfies FieldErrorTable;
