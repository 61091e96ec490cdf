// Types only: loading the schemas would slow the start of the child process.
import type {Reading, ReadingRow} from '@kushalam/domain/results/reading';
import {readForms} from './form/readForms';
import {extractText} from './layout/extractText';
import {groupIntoLines, type Line} from './layout/lines';
import {findCollectionDate} from './patient/collectionDate';
import {findPatientNames} from './patient/patientNames';
import {removeRepeatedRows} from './removeRepeatedRows';
import {findTables} from './table/findTables';
import {readTable} from './table/readTable';
import {tokenizeLine} from './table/tokens';

// A scanner app adds a line of its own, such as its name or a page number.
const MAX_LINES_ON_SCANNED_PAGE = 2;

/** A panel runs on, across pages, until the next title. */
function carrySectionsForward(rows: ReadingRow[]): ReadingRow[] {
  let section: string | undefined;
  return rows.map(row => {
    section = row.section ?? section;
    return {...row, section};
  });
}

function readPages(pages: Line[][]): Reading {
  const patientNames = findPatientNames(pages);
  const details = {
    patientName: patientNames.join(' / ') || null,
    collectedOn: findCollectionDate(pages),
    pageCount: pages.length,
  };
  if (patientNames.length > 1) {
    return {...details, rows: [], unreadReason: 'multiple_patients'};
  }
  const tableRows = findTables(pages, details.collectedOn).flatMap(readTable);
  const formRows = pages.flatMap(lines =>
    readForms(lines.map(tokenizeLine), tableRows),
  );
  const rows = removeRepeatedRows([
    ...carrySectionsForward(tableRows),
    ...formRows,
  ]);
  if (rows.length > 0) {
    return {...details, rows, unreadReason: null};
  }
  const isScan = pages.every(
    lines => lines.length <= MAX_LINES_ON_SCANNED_PAGE,
  );
  return {...details, rows, unreadReason: isScan ? 'no_text' : 'no_rows'};
}

/** Reads a report in the calling process, without limits on time or memory. */
export async function readPdf(
  pdf: Uint8Array,
  maxPageCount = Infinity,
): Promise<Reading> {
  const extraction = await extractText(pdf, maxPageCount);
  return 'pages' in extraction
    ? readPages(extraction.pages.map(groupIntoLines))
    : {
        patientName: null,
        collectedOn: null,
        pageCount: null,
        rows: [],
        ...extraction,
      };
}
