import {expect, test} from 'vitest';
import {readPdf} from '../../src/health/results/reader/readPdf';
import {groupIntoLines} from '../../src/health/results/reader/layout/lines';
import {findPatientNames} from '../../src/health/results/reader/patient/patientNames';
import {getFont} from '../../src/platform/pdf/fonts';
import {MARGIN} from './generator/canvas';
import {drawPrintout, readPrintout} from './printout';

const TABLE = `
Test     Result    Unit     Normal Range
Urea     28        mg/dL    13 - 43`;

test.each([
  ['Name : Mrs. K. Lakshmi      Ref. By : Dr. Rao', 'Mrs. K. Lakshmi'],
  [
    'Doctor Name : Dr. Rao\nPatient Name: Dr. Meera Krishnan',
    'Dr. Meera Krishnan',
  ],
  ['NAME     : SUNITA DEVI (54Y/F)', 'SUNITA DEVI'],
  ['Pt. Name :- KAMALA BAI W/O RAMDAS', 'KAMALA BAI'],
  ["Patient's Name : Joseph Mathew Age : 63", 'Joseph Mathew'],
  ['Patient Name      Age / Sex\nHarpreet Kaur     48 Y / F', 'Harpreet Kaur'],
  ['Yash M. Patel       Dr. Hiren Shah\nAge : 21 Years', 'Yash M. Patel'],
  ['Name :              Ref. By : Dr. Rao', null],
  ['Godavari Diagnostics\nAge : 21 Years', null],
])('the patient in %j is %j', async (details, expected) => {
  expect((await readPrintout(`${details}\n\n${TABLE}`)).patientName).toBe(
    expected,
  );
});

test.each([
  ['Collected : 4/5/2023 11:03:00AM', '2023-05-04'],
  ['Registered : 1/12/2026      Sample Collected : Dec 03, 2026', '2026-12-03'],
  ['Collected On:\n09/03/2026 8:05AM', '2026-03-09'],
  ['Sample Drawn Date & Time : 1st August 2026', '2026-08-01'],
  ['DOB : 12-01-1981      Date : 17.06.26', '2026-06-17'],
  ['Collected at : Home      Reported : 16/5/2023', null],
  ['Collected : 31/02/2026', null],
  ['Collected : 05/14/2023', null],
  ['Collected : 02 Dec 11:30', null],
])('the collection date in %j is %j', async (details, expected) => {
  expect((await readPrintout(`${details}\n\n${TABLE}`)).collectedOn).toBe(
    expected,
  );
});

test("a file that holds two patients' reports gives no rows", async () => {
  const reading = await readPrintout(
    `Patient Name : Asha Rao\n${TABLE}`,
    `Patient Name : Ravi Rao\n${TABLE}`,
  );
  expect(reading).toMatchObject({
    patientName: 'Asha Rao / Ravi Rao',
    rows: [],
    unreadReason: 'multiple_patients',
  });
});

test.each([
  ['Ram Kumar', 'Ramesh Kumar'],
  ['Ramarao', 'Lakshmi Ramarao'],
  ['Mr. S. Sharma', 'Mrs. Sunita Sharma'],
  ['K. Ram', 'K. Ramya'],
])(
  "the pages of relatives named %s and %s are not read as one person's",
  async (first, second) => {
    const reading = await readPrintout(
      `Patient Name : ${first}\n${TABLE}`,
      `Patient Name : ${second}\n${TABLE}`,
    );
    expect(reading.unreadReason).toBe('multiple_patients');
  },
);

test('a name shortened on a later page is the same patient', async () => {
  const reading = await readPrintout(
    `Patient Name : Mrs. Asha Venkataraman\n${TABLE}`,
    `Patient Name : ASHA VENKAT\n${TABLE}`,
  );
  expect(reading).toMatchObject({
    patientName: 'Mrs. Asha Venkataraman',
    unreadReason: null,
  });
});

test("the pathologist's name on the last page is not a second patient", async () => {
  const reading = await readPrintout(
    `Name : Asha Rao      Age : 40\n${TABLE}`,
    'Signed by\nName : Meena Iyer',
  );
  expect(reading).toMatchObject({patientName: 'Asha Rao', unreadReason: null});
});

test.each([
  ['devanagari', 'श्रीमती सुनिता शर्मा'],
  ['devanagari', 'कीर्ति त्रिपाठी'],
  ['devanagari', 'अर्जुन सिंह'],
  ['telugu', 'శ్రీమతి లక్ష్మి రెడ్డి'],
] as const)('the %s name %s is read in Unicode order', async (script, name) => {
  const canvas = drawPrintout(`Patient Name :\n${TABLE}`);
  canvas.drawText(name, MARGIN + 90, MARGIN, {
    font: getFont(script, 'regular'),
  });
  expect((await readPdf(await canvas.toBuffer())).patientName).toBe(name);
});

test.each([
  ['रोगी का नाम : रमेश कुमार', ['रमेश कुमार']],
  ['Patient Name / పేరు : Asha Rao', ['Asha Rao']],
  ['Name : Asha Rao (आशा राव)', ['Asha Rao']],
  ['Name : सु\0नता शमा\0', []],
])('the text layer %j names %j', (text, expected) => {
  const box = {
    text,
    left: 0,
    right: 200,
    baseline: 50,
    fontSize: 9,
    fontName: 'text',
  };
  expect(findPatientNames([groupIntoLines([box])])).toEqual(expected);
});
