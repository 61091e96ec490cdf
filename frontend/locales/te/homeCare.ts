import type {homeCare as english} from '../en/homeCare';

export const homeCare: typeof english = {};
