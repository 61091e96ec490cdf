import type {Clock} from '../adapters';

export const systemClock: Clock = {now: () => new Date()};
