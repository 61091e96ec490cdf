import type {FieldErrorTable, ProblemTable} from './definition';

export const PEOPLE_PROBLEMS = {} satisfies ProblemTable;

export const PEOPLE_FIELD_ERRORS = {} satisfies FieldErrorTable;
