import type {
  DatedResult,
  PreviousResult,
} from '@kushalam/domain/contract/results';
import {formatDate} from '@kushalam/domain/dateFormat';
import type {Language} from '@kushalam/domain/language';
import {getAnalyte} from '@kushalam/domain/results/analytes';
import {isOutsideRange} from '@kushalam/domain/results/judge';
import {sortByPriority} from '@kushalam/domain/results/resultOrder';
import {getSpecificName} from '@kushalam/domain/results/specimen';
import {formatBesideUnit} from '@kushalam/domain/results/units';
import {joinDetails} from '@kushalam/domain/text';
import {getAge, toIndiaDate, type PlainDate} from '@kushalam/domain/time';
import type {Patient} from '../../../people/access/requirePatientAccess';
import {
  countPdfPages,
  createPdf,
  type PdfBlock,
  type PdfContent,
  type PdfTableRow,
} from '../../../platform/pdf/createPdf';
import {SUMMARY_TEXTS} from './texts';

export interface SummaryResult extends DatedResult {
  previous: PreviousResult | null;
}

interface Summary {
  patient: Patient;
  results: SummaryResult[];
  language: Language;
  now: Date;
}

/** Fits the page with a few wrapped rows. */
const MAX_ROW_COUNT = 26;

/** Day first and numeric, so that it fits a table cell in every language. */
function formatShortDate(date: PlainDate): string {
  return date.slice(2).split('-').reverse().join('/');
}

function formatPrevious({previous, unit}: SummaryResult): string {
  if (!previous) {
    return '';
  }
  return `${formatBesideUnit(previous, unit)} (${formatShortDate(previous.collectedOn)})`;
}

function createRow(result: SummaryResult, language: Language): PdfTableRow {
  const texts = SUMMARY_TEXTS[language];
  // Doctors read test names in English, whatever the family's language.
  const name =
    getAnalyte(result.analyteCode)?.name.en ?? getSpecificName(result);
  return {
    cells: [
      name,
      `${result.value} ${result.unit}`,
      result.isCritical ? texts.critical : texts.flags[result.flag],
      result.range,
      formatShortDate(result.collectedOn) + (result.providerName ? '' : '*'),
      formatPrevious(result),
    ],
    emphasis:
      result.isCritical || isOutsideRange(result.flag) ? 'warning' : undefined,
  };
}

function createTable(results: SummaryResult[], language: Language): PdfBlock {
  const {columns, noResults} = SUMMARY_TEXTS[language];
  if (results.length === 0) {
    return {type: 'paragraph', text: noResults};
  }
  return {
    type: 'table',
    columns: [
      {title: columns.test, widthRatio: 23},
      {title: columns.result, widthRatio: 18},
      {title: columns.flag, widthRatio: 11},
      {title: columns.range, widthRatio: 16},
      {title: columns.date, widthRatio: 13.5},
      {title: columns.previous, widthRatio: 18.5},
    ],
    rows: results.map(result => createRow(result, language)),
  };
}

function createContent(
  {patient, results, language, now}: Summary,
  rowCount: number,
): PdfContent {
  const texts = SUMMARY_TEXTS[language];
  const sortedResults = sortByPriority(results);
  const shownResults = sortedResults.slice(0, rowCount);
  const omittedFlags = sortedResults.slice(rowCount).map(result => result.flag);
  const labNames = [
    ...new Set(shownResults.flatMap(result => result.providerName ?? [])),
  ];
  const subtitleParts = [
    texts.title,
    texts.formatAge(getAge(patient.dob, now)),
    patient.gender && texts.genders[patient.gender],
    formatDate(toIndiaDate(now), language),
  ];
  const notes = [
    omittedFlags.length > 0 &&
      texts.formatOmitted(
        omittedFlags.length,
        omittedFlags.filter(isOutsideRange).length,
      ),
    labNames.length > 0 && texts.formatLabs(labNames.join(', ')),
    shownResults.some(result => !result.providerName) &&
      `* ${texts.addedByFamily}`,
    texts.disclaimer,
  ];
  return {
    title: patient.name,
    subtitle: joinDetails(subtitleParts),
    blocks: [createTable(shownResults, language)],
    footer: notes.filter(Boolean).join(' '),
    createdAt: now,
  };
}

/** A binary search, because each probe lays out the whole document. */
async function countFittingRows(summary: Summary): Promise<number> {
  const fitsOnePage = async (rowCount: number): Promise<boolean> =>
    (await countPdfPages(createContent(summary, rowCount))) === 1;
  let high = Math.min(summary.results.length, MAX_ROW_COUNT);
  let low = (await fitsOnePage(high)) ? high : 1;
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    [low, high] = (await fitsOnePage(middle)) ? [middle, high] : [low, middle];
  }
  return low;
}

/** Renders one page. The least urgent rows are left out if need be, and the page says how many. */
export async function createSummaryPdf(summary: Summary): Promise<Buffer> {
  return createPdf(createContent(summary, await countFittingRows(summary)));
}
