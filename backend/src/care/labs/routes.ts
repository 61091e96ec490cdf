import {jobRoutes} from '@kushalam/domain/contract/jobs';
import {labRoutes} from '@kushalam/domain/contract/labs';
import type {BookingContext} from '../../bookings/journey/hooks';
import {takeJobStep} from '../../bookings/journey/takeJobStep';
import type {Feature} from '../../platform/feature';
import {createEndpoint} from '../../platform/http/endpoint';
import {listLabTests} from './catalogue';
import {collectSample} from './collectSample';
import {getLabAvailability} from './getLabAvailability';

export function createLabFeature(context: BookingContext): Feature {
  return {
    endpoints: [
      createEndpoint(context, labRoutes.listLabTests, listLabTests),
      createEndpoint(context, labRoutes.getLabAvailability, getLabAvailability),
      createEndpoint(context, jobRoutes.collectSample, collectSample),
      createEndpoint(context, jobRoutes.reportNotFasting, (_context, request) =>
        takeJobStep(context, request, {step: 'not_fasting'}),
      ),
      createEndpoint(context, jobRoutes.receiveSample, (_context, request) =>
        takeJobStep(context, request, {step: 'reached_lab'}),
      ),
      createEndpoint(context, jobRoutes.rejectSample, (_context, request) =>
        takeJobStep(context, request, {
          step: 'sample_rejected',
          detail: {reasonCode: request.body.reason, reason: request.body.note},
        }),
      ),
    ],
  };
}
