import type {ReportDraft} from '@kushalam/domain/contract/reports';
import type {NameMatch} from '@kushalam/domain/results/patientName';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Callout from '../Callout';

interface PatientCheckProps {
  patient: ReportDraft['patient'];
  /** Undefined until a file is chosen. */
  nameCheck?: NameMatch;
  printedName?: string | null;
}

const APPEARANCES = {
  match: {tone: 'sage', icon: 'verified-user'},
  mismatch: {tone: 'amber', icon: 'gpp-maybe'},
  unknown: {tone: 'mist', icon: 'person'},
} as const;

/** Names the patient, and says whether the name printed on the report is theirs. */
export default function PatientCheck({
  patient: {name, age, gender},
  nameCheck,
  printedName,
}: PatientCheckProps): ReactElement {
  const {t} = useTranslation();
  const details = gender
    ? [name, age, t(`publishing.patient.${gender}`)]
    : [name, age];
  return (
    <Callout
      {...APPEARANCES[nameCheck ?? 'unknown']}
      title={details.join(', ')}
      message={
        nameCheck && t(`publishing.patient.${nameCheck}`, {name: printedName})
      }
    />
  );
}
