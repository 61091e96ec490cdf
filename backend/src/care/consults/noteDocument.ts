import {
  CONSULT_MODE_NAMES,
  FREQUENCY_NAMES,
} from '@kushalam/domain/care/consultTexts';
import type {ConsultMode} from '@kushalam/domain/contract/consults';
import type {
  ConsultNote,
  PrescribedMedicine,
} from '@kushalam/domain/contract/prescriptions';
import type {LocalizedText} from '@kushalam/domain/language';
import type {Translate} from '../../bookings/journey/jobDocuments';
import type {PdfBlock} from '../../platform/pdf/createPdf';

export const NOTE_TEXTS = {
  prescription: {en: 'Prescription', hi: 'पर्चा', te: 'మందుల చీటీ'},
  note: {en: 'Consult note', hi: 'परामर्श का नोट', te: 'కన్సల్టేషన్ నోట్'},
  dietPlan: {en: 'Diet plan', hi: 'डाइट प्लान', te: 'డైట్ ప్లాన్'},
  mode: {en: 'Consulted by', hi: 'माध्यम', te: 'మాధ్యమం'},
  complaints: {en: 'Complaints', hi: 'तकलीफ़', te: 'సమస్యలు'},
  diagnosis: {en: 'Diagnosis', hi: 'डायग्नोसिस', te: 'వ్యాధి నిర్ధారణ'},
  testsAdvised: {en: 'Tests advised', hi: 'जाँचें', te: 'పరీక్షలు'},
  advice: {en: 'Advice', hi: 'सलाह', te: 'సలహా'},
  medicine: {en: 'Medicine', hi: 'दवा', te: 'మందు'},
  dose: {en: 'Dose', hi: 'खुराक', te: 'డోసు'},
  frequency: {en: 'When', hi: 'कब', te: 'ఎప్పుడు'},
  days: {en: 'Days', hi: 'दिन', te: 'రోజులు'},
} satisfies Record<string, LocalizedText>;

function createMedicineTable(
  medicines: PrescribedMedicine[],
  translate: Translate,
): PdfBlock {
  return {
    type: 'table',
    columns: [
      {title: translate(NOTE_TEXTS.medicine), widthRatio: 4},
      {title: translate(NOTE_TEXTS.dose), widthRatio: 3},
      {title: translate(NOTE_TEXTS.frequency), widthRatio: 4},
      {title: translate(NOTE_TEXTS.days), widthRatio: 2, align: 'right'},
    ],
    rows: medicines.map((medicine, index) => ({
      cells: [
        `${index + 1}. ${medicine.genericName.toUpperCase()} ${medicine.strength}`,
        [medicine.dose, medicine.instructions].filter(Boolean).join(', '),
        translate(FREQUENCY_NAMES[medicine.frequency]),
        String(medicine.durationDays),
      ],
    })),
  };
}

export function createNoteBlocks(
  note: ConsultNote,
  mode: ConsultMode,
  translate: Translate,
): PdfBlock[] {
  const fields = [
    {
      label: translate(NOTE_TEXTS.mode),
      value: translate(CONSULT_MODE_NAMES[mode]),
    },
    ...(['complaints', 'diagnosis', 'testsAdvised'] as const)
      .filter(key => note[key])
      .map(key => ({label: translate(NOTE_TEXTS[key]), value: note[key]})),
  ];
  const blocks: PdfBlock[] = [{type: 'fields', fields}];
  if (note.medicines.length > 0) {
    blocks.push(createMedicineTable(note.medicines, translate));
  }
  if (note.advice) {
    blocks.push(
      {type: 'heading', text: translate(NOTE_TEXTS.advice)},
      ...note.advice
        .split(/\n+/)
        .map<PdfBlock>(text => ({type: 'paragraph', text})),
    );
  }
  return blocks;
}
