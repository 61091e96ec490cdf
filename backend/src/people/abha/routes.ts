import {abhaRoutes} from '@kushalam/domain/contract/abha';
import type {Context} from '../../platform/context';
import type {Feature} from '../../platform/feature';
import {createEndpoint} from '../../platform/http/endpoint';
import {linkAbha} from './linkAbha';
import {listAbhaCards} from './listAbhaCards';
import {requestAbhaOtp} from './requestAbhaOtp';
import {unlinkAbha} from './unlinkAbha';

export function createAbhaFeature(context: Context): Feature {
  return {
    endpoints: [
      createEndpoint(context, abhaRoutes.listAbhaCards, listAbhaCards),
      createEndpoint(context, abhaRoutes.requestAbhaOtp, requestAbhaOtp),
      createEndpoint(context, abhaRoutes.linkAbha, linkAbha),
      createEndpoint(context, abhaRoutes.unlinkAbha, unlinkAbha),
    ],
    expiringTables: ['abha_otp_requests'],
  };
}
