import type {JobSummary, Offer, Worklist} from '@kushalam/domain/contract/jobs';

export type WorklistSection = keyof Worklist;

export type WorklistRow =
  | {section: 'offers'; item: Offer}
  | {section: Exclude<WorklistSection, 'offers'>; item: JobSummary};

const JOB_SECTIONS = [
  'visitsToday',
  'reportsDue',
  'later',
  'finished',
] as const;

export function listWorklistRows(worklist: Worklist): WorklistRow[] {
  return [
    ...worklist.offers.map(item => ({section: 'offers' as const, item})),
    ...JOB_SECTIONS.flatMap(section =>
      worklist[section].map(item => ({section, item})),
    ),
  ];
}
