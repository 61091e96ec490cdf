import type {LocalizedText} from '../../language';
import type {StandardUnit} from '../units';

export type Panel =
  | 'blood_count'
  | 'coagulation'
  | 'diabetes'
  | 'electrolytes'
  | 'infection'
  | 'inflammation'
  | 'iron'
  | 'kidney'
  | 'lipid'
  | 'liver'
  | 'prostate'
  | 'thyroid'
  | 'urine'
  | 'vitamins';

export interface Analyte extends StandardUnit {
  /** The LOINC code. */
  code: string;
  panel: Panel;
  specimen: 'blood' | 'urine';
  name: LocalizedText;
  /** What the test measures. It never diagnoses or reassures. */
  description: LocalizedText;
  /** `unit` in UCUM notation. Empty for a worded result. */
  ucum: string;
  /** Names that labs print, besides `name.en`. Word order and punctuation are ignored. */
  spellings: string[];
}
