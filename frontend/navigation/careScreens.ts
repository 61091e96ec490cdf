import type {AreaScreens} from './routes';

export const careScreens: AreaScreens = {};
