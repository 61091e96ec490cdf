import {resultRoutes} from '@kushalam/domain/contract/results';
import type {Context} from '../../platform/context';
import type {Feature} from '../../platform/feature';
import {createEndpoint} from '../../platform/http/endpoint';
import {getTrend} from './getTrend';
import {listLatestResults} from './listLatestResults';
import {downloadResultSummary} from './summary/downloadResultSummary';

export function createResultFeature(context: Context): Feature {
  return {
    endpoints: [
      createEndpoint(context, resultRoutes.getTrend, getTrend),
      createEndpoint(
        context,
        resultRoutes.listLatestResults,
        listLatestResults,
      ),
      createEndpoint(
        context,
        resultRoutes.downloadResultSummary,
        downloadResultSummary,
      ),
    ],
  };
}
