import {listVitalReadings} from '@kushalam/domain/care/vitals';
import type {Vitals} from '@kushalam/domain/contract/homeCare';
import {formatTime} from '@kushalam/domain/dateFormat';
import type {LocalizedText} from '@kushalam/domain/language';
import type {Translate} from '../../bookings/journey/jobDocuments';
import type {PdfBlock, PdfTableRow} from '../../platform/pdf/createPdf';

const TEXTS = {
  title: {
    en: 'Home care visit',
    hi: 'घर पर देखभाल की विज़िट',
    te: 'హోమ్ కేర్ విజిట్',
  },
  time: {en: 'Time', hi: 'समय', te: 'సమయం'},
  sign: {en: 'Measured', hi: 'क्या मापा', te: 'కొలిచినది'},
  reading: {en: 'Reading', hi: 'रीडिंग', te: 'రీడింగ్'},
  alarming: {en: 'alarming', hi: 'चिंताजनक', te: 'ఆందోళనకరం'},
  noVitals: {
    en: 'No vitals were measured.',
    hi: 'कोई रीडिंग नहीं ली गई।',
    te: 'రీడింగ్‌లు ఏవీ తీసుకోలేదు.',
  },
  note: {en: 'Note', hi: 'नोट', te: 'నోట్'},
  noNote: {
    en: 'The visit ended without a note.',
    hi: 'विज़िट बिना नोट के खत्म हुई।',
    te: 'విజిట్ నోట్ లేకుండా ముగిసింది.',
  },
} satisfies Record<string, LocalizedText>;

export const VISIT_TITLE: LocalizedText = TEXTS.title;

function createVitalsBlock(vitals: Vitals[], translate: Translate): PdfBlock {
  if (vitals.length === 0) {
    return {type: 'paragraph', text: translate(TEXTS.noVitals)};
  }
  return {
    type: 'table',
    columns: [
      {title: translate(TEXTS.time), widthRatio: 1},
      {title: translate(TEXTS.sign), widthRatio: 2},
      {title: translate(TEXTS.reading), widthRatio: 3},
    ],
    rows: vitals.flatMap(values =>
      listVitalReadings(values).map<PdfTableRow>(
        ({name, value, unit, alarm}) => ({
          cells: [
            formatTime(values.measuredAt, 'en'),
            translate(name),
            `${value} ${unit}${alarm ? ` (${translate(TEXTS.alarming)})` : ''}`,
          ],
          emphasis: alarm ? 'warning' : undefined,
        }),
      ),
    ),
  };
}

/** `note` is null for a visit that closed without a check-out. */
export function createVisitBlocks(
  vitals: Vitals[],
  note: string | null,
  translate: Translate,
): PdfBlock[] {
  return [
    createVitalsBlock(vitals, translate),
    {type: 'heading', text: translate(TEXTS.note)},
    {type: 'paragraph', text: note ?? translate(TEXTS.noNote)},
  ];
}
