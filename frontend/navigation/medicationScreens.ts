import type {AreaScreens} from './routes';

export const medicationScreens: AreaScreens = {};
