import {criticalResultRoutes} from '@kushalam/domain/contract/criticalResults';
import type {Context} from '../../../platform/context';
import type {Feature} from '../../../platform/feature';
import {createEndpoint} from '../../../platform/http/endpoint';
import {
  acknowledgeCriticalResult,
  getCriticalResult,
  listCriticalResults,
} from './familyCriticalResults';
import {listLabCriticalResults} from './labCriticalResults';
import {recordCriticalCall} from './recordCriticalCall';
import {criticalRepeatSweep} from './repeatSweep';
import {withdrawCriticalResult} from './withdrawCriticalResult';

export function createCriticalResultFeature(context: Context): Feature {
  const routes = criticalResultRoutes;
  return {
    endpoints: [
      createEndpoint(context, routes.listCriticalResults, listCriticalResults),
      createEndpoint(context, routes.getCriticalResult, getCriticalResult),
      createEndpoint(
        context,
        routes.acknowledgeCriticalResult,
        acknowledgeCriticalResult,
      ),
      createEndpoint(
        context,
        routes.listLabCriticalResults,
        listLabCriticalResults,
      ),
      createEndpoint(context, routes.recordCriticalCall, recordCriticalCall),
      createEndpoint(
        context,
        routes.withdrawCriticalResult,
        withdrawCriticalResult,
      ),
    ],
    sweeps: [criticalRepeatSweep],
  };
}
