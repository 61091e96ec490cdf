import {
  emergencyRoutes,
  type EmergencyCard,
  type EmergencyCardInput,
} from '@kushalam/domain/contract/emergency';
import type {Person} from './people';

export async function getEmergencyCard(
  manager: Person,
  memberId: string,
): Promise<EmergencyCard> {
  const {items} = await manager.call(emergencyRoutes.listEmergencyCards);
  const card = items.find(item => item.memberId === memberId);
  if (!card) {
    throw new Error(
      `${manager.name} has no emergency card for member ${memberId}`,
    );
  }
  return card;
}

/** Applies `changes` to the current version of a member's card. */
export async function editEmergencyCard(
  manager: Person,
  memberId: string,
  changes: Partial<EmergencyCardInput>,
): Promise<EmergencyCard> {
  return manager.call(emergencyRoutes.saveEmergencyCard, {
    params: {id: memberId},
    body: {...(await getEmergencyCard(manager, memberId)), ...changes},
  });
}
