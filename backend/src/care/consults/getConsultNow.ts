import type {ConsultNow} from '@kushalam/domain/contract/consults';
import {CONSULTANT_KINDS} from '@kushalam/domain/contract/providers';
import type {Context} from '../../platform/context';
import {buildOnlineCountQuery} from './onDemandProviders';

export function getConsultNow({database, clock}: Context): Promise<ConsultNow> {
  return database.queryOne(
    `SELECT fee_paise AS "feePaise",
            (SELECT json_object_agg(kind, json_build_object(
               'onlineCount', (${buildOnlineCountQuery('kind')}),
               'waitingCount', (SELECT count(*) FROM consults WHERE queue_number IS NOT NULL AND requested_kind = kind)))
             FROM unnest($2::text[]) AS kind) AS queues
     FROM consult_now_fee`,
    [clock.now(), CONSULTANT_KINDS],
  );
}
