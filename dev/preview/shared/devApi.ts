import axios from 'axios';
import {launchOptions} from './launchOptions';

/** Client of the dev server's controls, which airplane mode does not cut. */
export const devApi = axios.create({baseURL: `${launchOptions.api}/dev`});
