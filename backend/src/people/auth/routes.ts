import {authRoutes} from '@kushalam/domain/contract/auth';
import type {Context} from '../../platform/context';
import type {Feature} from '../../platform/feature';
import {createEndpoint} from '../../platform/http/endpoint';
import {createProfile} from './createProfile';
import {getCurrentUser} from './getUser';
import {refreshSession} from './refreshSession';
import {requestOtp} from './requestOtp';
import {signOut, signOutEverywhere} from './signOut';
import {updateCurrentUser} from './updateCurrentUser';
import {verifyOtp} from './verifyOtp';

export function createAuthFeature(context: Context): Feature {
  return {
    endpoints: [
      createEndpoint(context, authRoutes.requestOtp, requestOtp),
      createEndpoint(context, authRoutes.verifyOtp, verifyOtp),
      createEndpoint(context, authRoutes.refreshSession, refreshSession),
      createEndpoint(context, authRoutes.signOut, signOut),
      createEndpoint(context, authRoutes.signOutEverywhere, signOutEverywhere),
      createEndpoint(context, authRoutes.getCurrentUser, getCurrentUser),
      createEndpoint(context, authRoutes.createProfile, createProfile),
      createEndpoint(context, authRoutes.updateCurrentUser, updateCurrentUser),
    ],
    expiringTables: ['sessions', 'users'],
  };
}
