import {SELF} from './people';

export const METFORMIN = {
  id: '00000000-0000-4000-8000-000000000021',
  memberId: SELF.id,
  name: 'Metformin',
  dose: '1 tablet',
  times: ['09:30'],
  startDate: '2027-01-08',
  endDate: null,
  endTime: null,
  active: true,
  recordId: null,
  scheduledAfter: '2027-01-08T00:00:00.000Z',
  doseLogs: [],
};
