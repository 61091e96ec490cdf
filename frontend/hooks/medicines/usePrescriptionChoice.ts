import {
  prescriptionRoutes,
  type PrescribedMedicine,
} from '@kushalam/domain/contract/prescriptions';
import type {UseQueryResult} from '@tanstack/react-query';
import {useState} from 'react';
import type {
  OrderDefaults,
  PrescriptionRecord,
} from '../../utils/medicineOrders';
import {useApiQuery} from '../useApiQuery';

export interface PrescriptionChoice {
  record: PrescriptionRecord | undefined;
  selectRecord: (record: PrescriptionRecord | undefined) => void;
  query: UseQueryResult;
  /** Empty for an uploaded prescription. */
  options: {medicine: PrescribedMedicine; isIncluded: boolean}[];
  setIncluded: (index: number, isIncluded: boolean) => void;
  /** True if the family lets quoting pharmacies see an uploaded prescription. */
  isShown: boolean;
  setIsShown: (isShown: boolean) => void;
}

/** The prescription of a new order, and which of its medicines are ordered. */
export function usePrescriptionChoice(
  memberId: string | undefined,
  defaults: OrderDefaults,
): PrescriptionChoice {
  const [record, setRecord] = useState(defaults.prescription);
  const [choicesByIndex, setChoicesByIndex] = useState<Record<number, boolean>>(
    {},
  );
  // A repeated order's lines already hold the medicines of its prescription.
  const isIncludedByDefault =
    !defaults.lines || record?.id !== defaults.prescription?.id;
  const [isShown, setIsShown] = useState(false);
  const query = useApiQuery(
    prescriptionRoutes.getPrescription,
    {params: {id: record?.id ?? ''}},
    {enabled: record !== undefined, memberId, persist: false},
  );

  return {
    record,
    selectRecord(newRecord) {
      setRecord(newRecord);
      setChoicesByIndex({});
      setIsShown(false);
    },
    query,
    options: (query.data?.medicines ?? []).map((medicine, index) => ({
      medicine,
      isIncluded: choicesByIndex[index] ?? isIncludedByDefault,
    })),
    setIncluded: (index, isIncluded) =>
      setChoicesByIndex(choices => ({...choices, [index]: isIncluded})),
    isShown,
    setIsShown,
  };
}
