import type {packages as english} from '../en/packages';

export const packages: typeof english = {};
