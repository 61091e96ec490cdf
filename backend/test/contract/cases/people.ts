import {linkAbha, readAbhaOtp} from '@kushalam/dev-server/actions/abha';
import {addChild, saveAddress} from '@kushalam/dev-server/actions/family';
import {
  createPhoneNumber,
  createTokens,
  readSmsCode,
  signIn,
  signUp,
} from '@kushalam/dev-server/actions/people';
import {abhaRoutes} from '@kushalam/domain/contract/abha';
import {accountRoutes} from '@kushalam/domain/contract/account';
import {addressRoutes} from '@kushalam/domain/contract/addresses';
import {
  authRoutes,
  PRIVACY_NOTICE_VERSION,
} from '@kushalam/domain/contract/auth';
import {familyRoutes} from '@kushalam/domain/contract/family';
import {noticeRoutes} from '@kushalam/domain/contract/notices';
import {
  addressFather,
  addressTarget,
  defineCase,
  queryFather,
  type Fixture,
} from '../fixture';

const ADULT = {name: 'Lakshmi', dob: '1959-08-03', gender: 'female'} as const;
const ABHA_IDENTIFIER = {type: 'address', value: 'ramarao@abdm'} as const;
const LINK_OPERATION = {needsNoConsent: true} as const;
const DELETION = {body: {expectedRefundPaise: 0}};

// These cases use up or close an account, so each has its own.
async function addPendingAdult({server}: Fixture, phone?: string) {
  const actor = await signUp(server);
  const {id} = await actor.call(familyRoutes.addMember, {
    body: {...ADULT, phone, relation: 'mother'},
  });
  return {id, actor};
}

async function addOwnChild({server}: Fixture) {
  const actor = await signUp(server);
  return {id: (await addChild(actor)).id, actor};
}

async function receiveConsentRequest(fixture: Fixture) {
  const actor = await signUp(fixture.server, ADULT);
  return {id: (await addPendingAdult(fixture, actor.phone)).id, actor};
}

async function prepareRefreshToken({server, daughter}: Fixture) {
  const {refreshToken} = await createTokens(server, daughter.userId);
  return {body: {refreshToken}};
}

async function signInAs({server, daughter}: Fixture, phone: string) {
  const {token, user} = await signIn(server, phone);
  return {...daughter, userId: user.id, getToken: async () => token};
}

export const PEOPLE_CASES = [
  defineCase(authRoutes.requestOtp, () => ({
    body: {phone: createPhoneNumber()},
  })),
  defineCase(authRoutes.verifyOtp, async ({server}) => {
    const phone = createPhoneNumber();
    await server.api.call(authRoutes.requestOtp, {body: {phone}});
    return {body: {phone, code: readSmsCode(server, phone), dob: ADULT.dob}};
  }),
  defineCase(authRoutes.refreshSession, prepareRefreshToken),
  defineCase(authRoutes.signOut, prepareRefreshToken),
  defineCase(authRoutes.signOutEverywhere, async ({server}) => ({
    actor: await signUp(server),
  })),
  defineCase(authRoutes.createProfile, async fixture => ({
    actor: await signInAs(fixture, createPhoneNumber()),
    body: {...ADULT, privacyNoticeVersion: PRIVACY_NOTICE_VERSION},
  })),
  defineCase(authRoutes.updateCurrentUser, {body: {language: 'en'}}),

  defineCase(familyRoutes.addMember, async ({server}) => ({
    actor: await signUp(server),
    body: {...ADULT, relation: 'mother', phone: createPhoneNumber()},
  })),
  defineCase(
    familyRoutes.getMemberPermissions,
    addressTarget(addOwnChild),
    LINK_OPERATION,
  ),
  defineCase(
    familyRoutes.updateMember,
    addressTarget(addOwnChild, {name: 'Meera', dob: '2021-06-01'}),
    LINK_OPERATION,
  ),
  defineCase(
    familyRoutes.removeMember,
    addressTarget(addOwnChild),
    LINK_OPERATION,
  ),
  defineCase(
    familyRoutes.requestConsent,
    fixture =>
      addressTarget(addPendingAdult, {phone: createPhoneNumber()})(fixture),
    // A number that never consented may be corrected.
    {openTo: ['a pending manager']},
  ),
  defineCase(familyRoutes.submitConsentCode, async fixture => {
    const phone = createPhoneNumber();
    const {id, actor} = await addPendingAdult(fixture, phone);
    await fixture.server.runDueWork();
    return {
      actor,
      params: {id},
      body: {code: readSmsCode(fixture.server, phone)},
    };
  }),
  defineCase(
    familyRoutes.recordInPersonConsent,
    addressTarget(addPendingAdult, {agreed: true}),
  ),
  defineCase(familyRoutes.listConsentEvents, ({father}) => ({
    actor: father,
    query: {limit: 100},
  })),
  defineCase(
    familyRoutes.approveConsent,
    addressTarget(receiveConsentRequest, {asSelf: true}),
  ),
  defineCase(familyRoutes.revokeConsent, addressTarget(receiveConsentRequest)),

  defineCase(addressRoutes.addAddress, {
    body: {
      line: '4-12',
      locality: 'Brodipet',
      city: 'Guntur',
      pinCode: '522002',
    },
  }),
  defineCase(
    addressRoutes.deleteAddress,
    addressTarget(async ({father}) => ({
      ...(await saveAddress(father)),
      actor: father,
    })),
  ),

  defineCase(noticeRoutes.listNotices, {query: {limit: 100}}),
  defineCase(noticeRoutes.markAllNoticesRead, {query: {targetType: 'booking'}}),
  defineCase(
    noticeRoutes.markNoticeRead,
    addressTarget(async ({father}) => {
      const {items} = await father.call(noticeRoutes.listNotices);
      return {id: items[0]!.id, actor: father};
    }),
  ),

  defineCase(abhaRoutes.requestAbhaOtp, addressFather(ABHA_IDENTIFIER)),
  defineCase(abhaRoutes.linkAbha, async fixture => {
    const {id, actor} = await addOwnChild(fixture);
    await actor.call(abhaRoutes.requestAbhaOtp, {
      params: {id},
      body: ABHA_IDENTIFIER,
    });
    return {actor, params: {id}, body: {code: readAbhaOtp(fixture.server)}};
  }),
  defineCase(
    abhaRoutes.unlinkAbha,
    addressTarget(async fixture => {
      const child = await addOwnChild(fixture);
      await linkAbha(fixture.server, child.actor, child.id);
      return child;
    }),
  ),

  defineCase(accountRoutes.saveNoticePreferences, {
    body: {mutedCategories: ['refunds']},
  }),
  defineCase(accountRoutes.downloadArchive, queryFather()),
  defineCase(accountRoutes.requestDeletion, async ({server}) => ({
    actor: await signUp(server),
    ...DELETION,
  })),
  defineCase(accountRoutes.cancelDeletion, async fixture => {
    const user = await signUp(fixture.server);
    await user.call(accountRoutes.requestDeletion, DELETION);
    return {actor: await signInAs(fixture, user.phone)};
  }),
];
