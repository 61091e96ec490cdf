import type {LocalizedText} from '../../language';

/** An HTTP status and the user-facing message: what happened and what to do. */
export interface ProblemDefinition extends LocalizedText {
  status: number;
}

export type ProblemTable = Record<string, ProblemDefinition>;

export type FieldErrorTable = Record<string, LocalizedText>;
