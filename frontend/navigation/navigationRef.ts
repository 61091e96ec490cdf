import {createNavigationContainerRef} from '@react-navigation/native';
import type {StackParamList} from './routes';

export const navigationRef = createNavigationContainerRef<StackParamList>();
