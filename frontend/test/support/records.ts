import type {HealthRecord} from '@kushalam/domain/contract/records';
import {SELF} from './people';

export function createRecord(title: string): HealthRecord {
  return {
    id: title,
    memberId: SELF.id,
    type: 'document',
    title,
    localizedTitle: null,
    date: '2026-12-01',
    fileUrl: null,
    bookingId: null,
    pinned: false,
    source: 'user',
    providerName: null,
    reportStatus: null,
    reportVersion: 0,
    isCorrected: false,
    isUnread: false,
    resultCount: 0,
    outsideRangeCount: 0,
    inRangeCount: 0,
    hasCriticalResult: false,
  };
}
