import {editEmergencyCard} from '../actions/emergency';
import type {Demo} from './seedPeople';

const PARENTS_HOME = {
  address: '4-12, 3rd Line, Brodipet, Guntur 522002',
  landmark: 'Opposite the post office',
  livesElsewhere: true,
  contacts: [{name: 'Subbarao (neighbour)', phone: '+919000000004'}],
  hospitalName: 'Brodipet Nursing Home',
  hospitalPhone: '0863 200 0000',
};

/** Fills in the parents' cards. The daughter's stays empty, so that Home shows its invitation. */
export async function seedEmergencyCards({
  daughter,
  fatherMemberId,
  motherMemberId,
}: Demo): Promise<void> {
  await editEmergencyCard(daughter, fatherMemberId, {
    ...PARENTS_HOME,
    bloodGroup: 'B+',
    conditions: ['diabetes', 'high_blood_pressure'],
    allergies: ['penicillin'],
  });
  await editEmergencyCard(daughter, motherMemberId, {
    ...PARENTS_HOME,
    bloodGroup: 'O+',
    conditions: ['asthma'],
    allergies: ['none_known'],
  });
}
