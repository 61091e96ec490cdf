export interface DemoPerson {
  name: string;
  /** The text of the person's button in the workbench. */
  label: string;
  phone: string;
  description: string;
}

/** The test logins. Each signs in with the code that the workbench's SMS list shows. */
export const DEMO_PEOPLE = {
  daughter: {
    name: 'Asha',
    label: 'Asha',
    phone: '+919000000001',
    description: 'Cares for her parents from Bengaluru',
  },
  father: {
    name: 'Ramarao',
    label: 'Ramarao',
    phone: '+919000000002',
    description: 'Her father, 72, in Guntur; reads Telugu',
  },
  lab: {
    name: 'Sunrise Diagnostics',
    label: 'Lab',
    phone: '+919000000011',
    description: 'A verified lab',
  },
  secondLab: {
    name: 'Krishna Path Labs',
    label: 'Lab 2',
    phone: '+919000000012',
    description: 'A second verified lab',
  },
  doctor: {
    name: 'Dr. Meera Iyer',
    label: 'Doctor',
    phone: '+919000000021',
    description: 'A general physician',
  },
  nutritionist: {
    name: 'Kavitha Rao',
    label: 'Diet',
    phone: '+919000000022',
    description: 'A nutritionist',
  },
  careAssistant: {
    name: 'Sujatha',
    label: 'Care',
    phone: '+919000000031',
    description: 'A home care assistant',
  },
  pharmacy: {
    name: 'Sri Sai Medicals',
    label: 'Pharmacy',
    phone: '+919000000041',
    description: 'A pharmacy',
  },
  secondPharmacy: {
    name: 'Amaravati Pharmacy',
    label: 'Pharmacy 2',
    phone: '+919000000042',
    description: 'A second pharmacy',
  },
  unverifiedDoctor: {
    name: 'Dr. Vikram Sethi',
    label: 'Unverified',
    phone: '+919000000023',
    description: 'A doctor who is not verified',
  },
} satisfies Record<string, DemoPerson>;
