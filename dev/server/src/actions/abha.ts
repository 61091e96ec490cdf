import {abhaRoutes, type AbhaCard} from '@kushalam/domain/contract/abha';
import type {DevServer} from '../DevServer';
import type {Person} from './people';

/** Returns the newest OTP that the local ABHA gateway sent. */
export function readAbhaOtp(server: DevServer): string {
  const otp = server.smsSender
    .listSms()
    .findLast(sms => sms.template === 'abha_otp')?.variables.code;
  if (!otp) {
    throw new Error('No ABHA OTP was sent');
  }
  return otp;
}

export async function linkAbha(
  server: DevServer,
  person: Person,
  memberId: string,
  abhaAddress = 'asha@abdm',
): Promise<AbhaCard> {
  const params = {id: memberId};
  await person.call(abhaRoutes.requestAbhaOtp, {
    params,
    body: {type: 'address', value: abhaAddress},
  });
  return person.call(abhaRoutes.linkAbha, {
    params,
    body: {code: readAbhaOtp(server)},
  });
}
