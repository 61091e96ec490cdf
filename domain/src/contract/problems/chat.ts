import type {FieldErrorTable, ProblemTable} from './definition';

export const CHAT_PROBLEMS = {} satisfies ProblemTable;

export const CHAT_FIELD_ERRORS = {} satisfies FieldErrorTable;
