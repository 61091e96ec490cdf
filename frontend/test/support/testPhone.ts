import {authRoutes, type User} from '@kushalam/domain/contract/auth';
import {familyRoutes} from '@kushalam/domain/contract/family';
import {medicationRoutes} from '@kushalam/domain/contract/medications';
import {noticeRoutes} from '@kushalam/domain/contract/notices';
import {saveSession} from '../../api/session';
import {ASHA, createToken, DAUGHTER, FATHER, SELF} from './people';
import {createTestApi} from './testApi';
import {createTestDevice} from './testDevice';

/** Returns a device on which `user` is signed in, and an API that knows Asha's family. */
export async function createTestPhone(user: User | null = ASHA) {
  const device = createTestDevice();
  const api = createTestApi();
  api.handleRoute(authRoutes.getCurrentUser, () => user ?? ASHA);
  api.handleRoute(familyRoutes.listMembers, () => ({
    items: [SELF, FATHER, DAUGHTER],
  }));
  api.handleRoute(familyRoutes.listConsents, () => ({items: []}));
  api.handleRoute(medicationRoutes.listMedications, () => ({items: []}));
  api.handleRoute(noticeRoutes.listNotices, () => ({
    items: [],
    nextCursor: null,
    unreadCount: 0,
    unreadTargets: [],
  }));
  if (user) {
    await saveSession(device, {
      token: createToken(),
      refreshToken: 'refresh-1',
      user,
    });
  }
  return {device, api};
}
