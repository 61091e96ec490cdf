import {createTap} from '../interactions';
import type {Scene} from '../Scene';
import type {SceneData} from '../seedSceneData';

const getFatherParams = ({demo}: SceneData) => ({
  memberId: demo.fatherMemberId,
});
const getPendingParams = (data: SceneData) => ({
  memberId: data.pendingMemberId,
});

export const ACCOUNT_SCENES: Scene[] = [
  {route: 'Welcome', viewer: 'signedOut'},
  {route: 'Phone', viewer: 'signedOut'},
  {
    route: 'Otp',
    viewer: 'signedOut',
    getParams: ({people}) => ({phone: people.newUser.phone}),
  },
  {route: 'Privacy', viewer: 'signedOut'},
  {route: 'PrivacyAgreement', viewer: 'newUser'},
  {route: 'Profile', viewer: 'newUser'},
  {route: 'ClosedAccount', viewer: 'closedAccount'},

  {route: 'Home', viewer: 'daughter'},
  {route: 'Home', variant: 'critical', viewer: 'carer'},
  {route: 'Home', variant: 'empty', viewer: 'emptyAccount'},
  {route: 'Home', variant: 'easy', viewer: 'father'},
  {route: 'AllServices', viewer: 'father'},
  {route: 'Notices', viewer: 'daughter'},
  {route: 'Notices', variant: 'empty', viewer: 'emptyAccount'},

  {route: 'Family', viewer: 'carer'},
  {route: 'Family', variant: 'empty', viewer: 'emptyAccount'},
  {route: 'AddMember', viewer: 'emptyAccount'},
  {
    route: 'AddMember',
    variant: 'errors',
    viewer: 'emptyAccount',
    interact: createTap(labels => labels.family.add.submit),
  },
  {route: 'MemberConsent', viewer: 'daughter', getParams: getFatherParams},
  {
    route: 'MemberConsent',
    variant: 'pending',
    viewer: 'carer',
    getParams: getPendingParams,
  },
  {route: 'InPersonConsent', viewer: 'carer', getParams: getPendingParams},
  {
    route: 'EditMember',
    viewer: 'daughter',
    getParams: ({demo}) => ({memberId: demo.childMemberId}),
  },
  {
    route: 'Abha',
    viewer: 'daughter',
    getParams: ({people}) => ({memberId: people.daughter.memberId}),
  },
  {
    route: 'Abha',
    variant: 'other-person',
    viewer: 'carer',
    getParams: data => ({memberId: data.patientMemberId}),
  },
  {
    route: 'Abha',
    variant: 'empty',
    viewer: 'daughter',
    getParams: getFatherParams,
  },
  {route: 'Consents', viewer: 'father'},
  {route: 'Consents', variant: 'request', viewer: 'carer'},
  {route: 'Consents', variant: 'empty', viewer: 'emptyAccount'},
  {route: 'ConsentHistory', viewer: 'father'},
  {route: 'ConsentHistory', variant: 'empty', viewer: 'emptyAccount'},

  {route: 'Settings', viewer: 'daughter'},
  {
    route: 'Settings',
    variant: 'sign-out',
    viewer: 'daughter',
    interact: createTap(labels => labels.settings.signOut),
  },
  {route: 'NoticePreferences', viewer: 'daughter'},
  {route: 'DeleteAccount', viewer: 'daughter'},

  {route: 'Emergency', viewer: 'daughter', getParams: getFatherParams},
  {route: 'Emergency', variant: 'empty', viewer: 'signedOut'},
  {route: 'EmergencyCountry', viewer: 'signedOut'},
  {route: 'EditEmergencyCard', viewer: 'daughter', getParams: getFatherParams},
  {
    route: 'EditEmergencyCard',
    variant: 'empty',
    viewer: 'emptyAccount',
    getParams: ({people}) => ({memberId: people.emptyAccount.memberId}),
  },
];
