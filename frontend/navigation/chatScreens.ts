import type {AreaScreens} from './routes';

export const chatScreens: AreaScreens = {};
