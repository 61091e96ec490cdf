import type {AreaScreens} from './routes';

export const consultScreens: AreaScreens = {};
