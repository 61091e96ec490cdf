export interface DemoPerson {
  name: string;
  phone: string;
  description: string;
}

/** The test logins. Each signs in with the code that the workbench's SMS list shows. */
export const DEMO_PEOPLE = {
  daughter: {
    name: 'Asha',
    phone: '+919000000001',
    description: 'Cares for her parents from Bengaluru',
  },
  father: {
    name: 'Ramarao',
    phone: '+919000000002',
    description: 'Her father, 72, in Guntur; reads Telugu',
  },
  lab: {
    name: 'Sunrise Diagnostics',
    phone: '+919000000011',
    description: 'A verified lab',
  },
  secondLab: {
    name: 'Krishna Path Labs',
    phone: '+919000000012',
    description: 'A second verified lab',
  },
} satisfies Record<string, DemoPerson>;
