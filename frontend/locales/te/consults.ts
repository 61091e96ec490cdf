import type {consults as english} from '../en/consults';

export const consults: typeof english = {};
