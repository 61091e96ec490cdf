import {listVitalReadings} from '@kushalam/domain/care/vitals';
import type {Vitals} from '@kushalam/domain/contract/homeCare';
import type {Job, jobRoutes} from '@kushalam/domain/contract/jobs';
import {formatTime} from '@kushalam/domain/dateFormat';
import type {LocalizedText} from '@kushalam/domain/language';
import type {BookingContext} from '../../bookings/journey/hooks';
import {
  fileJobRecord,
  storeJobPdf,
  type Translate,
} from '../../bookings/journey/jobDocuments';
import {takeJobStep} from '../../bookings/journey/takeJobStep';
import type {RouteRequest} from '../../platform/http/endpoint';
import type {PdfBlock, PdfTableRow} from '../../platform/pdf/createPdf';
import {listVitals} from './readVitals';

const TEXTS = {
  title: {
    en: 'Home care visit',
    hi: 'घर पर देखभाल की विज़िट',
    te: 'ఇంటి వద్ద సంరక్షణ విజిట్',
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
} satisfies Record<string, LocalizedText>;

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

export async function checkOut(
  context: BookingContext,
  request: RouteRequest<typeof jobRoutes.checkOut>,
): Promise<Job> {
  const {title} = TEXTS;
  const vitals = await listVitals(context.database, request.params.id);
  const fileId = await storeJobPdf(context, request, title, translate => [
    createVitalsBlock(vitals, translate),
    {type: 'heading', text: translate(TEXTS.note)},
    {type: 'paragraph', text: request.body.note},
  ]);
  return takeJobStep(context, request, {
    step: 'checked_out',
    detail: {visitNote: request.body.note},
    fileRecord: (transaction, booking) =>
      fileJobRecord(transaction, booking, {type: 'vitals', title, fileId}),
  });
}
