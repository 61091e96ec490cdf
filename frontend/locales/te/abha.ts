import type {abha as english} from '../en/abha';

export const abha: typeof english = {};
