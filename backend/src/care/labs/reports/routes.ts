import {criticalResultRoutes} from '@kushalam/domain/contract/criticalResults';
import {reportRoutes} from '@kushalam/domain/contract/reports';
import type {ReaderContext} from '../../../health/records/uploads';
import type {Feature} from '../../../platform/feature';
import {createEndpoint} from '../../../platform/http/endpoint';
import {correctReport} from './correctReport';
import {getReportDraft} from './getReportDraft';
import {markCriticalResult} from './markCriticalResult';
import {publishReport} from './publishReport';
import {withdrawReport} from './withdrawReport';

export function createReportFeature(context: ReaderContext): Feature {
  return {
    endpoints: [
      createEndpoint(context, reportRoutes.getReportDraft, getReportDraft),
      createEndpoint(context, reportRoutes.publishReport, publishReport),
      createEndpoint(context, reportRoutes.correctReport, correctReport),
      createEndpoint(context, reportRoutes.withdrawReport, withdrawReport),
      createEndpoint(
        context,
        criticalResultRoutes.markCriticalResult,
        markCriticalResult,
      ),
    ],
  };
}
