import type {medicines as english} from '../en/medicines';

export const medicines: typeof english = {};
