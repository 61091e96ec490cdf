export interface SampleTest {
  name: string;
  values: string[];
  units: string[];
  ranges: string[];
}

/** Each row is "name | values | units | ranges", with alternatives separated by semicolons. */
function parsePanel(title: string, rows: string) {
  const tests = rows
    .trim()
    .split('\n')
    .map((row): SampleTest => {
      const [[name], values, units, ranges] = row
        .split('|')
        .map(cell => cell.split(';').map(text => text.trim()));
      return {name, values, units, ranges};
    });
  return {title, tests};
}

export const PANELS = [
  parsePanel(
    'COMPLETE BLOOD COUNT',
    `
    Haemoglobin | 15.00; 9.4 | g/dL; gm/dl; g% | 13.00 - 17.00; 13–17
    Total Leucocyte Count | 5,100; 12400 | cumm; /cu.mm; /mm³; cells/mcL | 4000-11000; 4,000 - 10,000
    RBC Count | 4.52 | mill/cumm; 10^6/µL | 4.5 to 5.5
    Platelet Count | 1,50,000; 250000 | /cumm | 1,50,000 - 4,10,000
    Platelets | 1.5; 2.75 | lakhs/cumm | 1.5 - 4.1
    MCH | 29.1 | pg | 27 - 32
    Mean Corpuscular Haemoglobin Concentration (MCHC) | 33.0 | g/dL; % | 31.5 – 34.5
    Lymphocytes | 31 | % | 20 - 40
    Eosinophils | 04; 00 | % | 00 - 06
    Basophils | 0.4 | % | <= 2
    Lymphocytes | 2.40 | thou/mm3; K/mcL | 1.00 - 3.00`,
  ),
  parsePanel(
    'LIPID PROFILE',
    `
    Cholesterol, Total | 182; 245.00 | mg/dL; mg% | <200; Up to 200; Less than 200
    Triglycerides | 1.3 | mmol/L | < 1.7
    HDL Cholesterol | 46; >100 | mg/dL | >40
    Non-HDL Cholesterol | 136 | mg/dL | <130
    LDL Cholesterol | 101.5 | mg/dL | Up to 100
    VLDL Cholesterol | 26 | mg/dL | 5 - 40
    LDL / HDL Ratio | 2.2 | | ; 0.5 - 3.0`,
  ),
  parsePanel(
    'Kidney Function Test',
    `
    Urea | 28 | mg/dL | 13 - 43
    Urea Nitrogen | 13.08 | mg/dL | 6.00-20.00
    Creatinine | 0.9 | mg/dL | 0.7 to 1.3
    Estimated Glomerular Filtration Rate | 118; >90 | mL/min/1.73m2 | >59
    GFR Category | G1; G3a | |
    Base Excess | -1.5; +1 | mmol/L | -2 - +2
    Sodium (Na+) | 139 | mEq/L | 136 - 145`,
  ),
  parsePanel(
    'HORMONES AND VITAMINS',
    `
    Free T4 | 1.24 | ng/dL | 0.89 - 1.76
    T4, Total | 8.2 | µg/dL; ug/dl; mcg/dL | 5.01 - 12.45
    TSH | <0.01; 2.350 | µIU/mL; mIU/L | 0.550 - 4.780
    25-OH Vitamin D | 18.2 | ng/mL; nmol/L | 30 - 100
    Vitamin B 12 | 412; > 2000 | pg/mL | 211 - 911`,
  ),
  parsePanel(
    'BIOCHEMISTRY',
    `
    Glucose Fasting | 92 | mg/dL | 70 - 100
    HbA1c | 5.3 | % | 4.0-5.6
    Estimated Average Glucose | 105 | mg/dL |
    AST (SGOT) | 24 | U/L | Up to 40
    A : G Ratio | 1.33 | | 0.90 - 2.00`,
  ),
  parsePanel(
    'SEROLOGY AND URINE',
    `
    HBsAg | Non Reactive; Reactive | | Non Reactive
    Salmonella Typhi O | 1:80 | | <1:80
    Dengue NS1 Antigen | Negative; Positive | | Negative;
    Colour | Pale Yellow | |
    Urine Protein | Trace; ++; Nil | | Nil
    Specific Gravity | 1.015 | | 1.005 - 1.030
    Pus Cells | 2-4 | /hpf | 0 - 5`,
  ),
];

export const METHODS = [
  'Photometry',
  'CKD EPI Equation 2021',
  'IFCC without P5P',
  'Calculated',
  'CLIA',
  'Arsenazo III',
];

export const MULTILINE_RANGES = {
  bySex: ['Male: 13.0 - 17.0\nFemale: 12.0 - 15.0', 'M 0.7-1.3\nF 0.6-1.1'],
  tiers: [
    'Desirable: <200\nBorderline: 200-239\nHigh: >=240',
    '<20 Deficient\n20 - 29 Insufficient\n30 - 100 Sufficient\n>100 Toxic',
    'Low < 40\nHigh > 60',
  ],
};
