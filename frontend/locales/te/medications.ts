import type {medications as english} from '../en/medications';

export const medications: typeof english = {};
