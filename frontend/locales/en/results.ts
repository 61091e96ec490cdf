export const results = {
  flags: {
    high: 'High',
    low: 'Low',
    in_range: 'In range',
    differs: 'Not as expected',
    not_judged: 'Not compared',
    critical: 'Critical',
  },
  counts: {
    outside: 'outside range',
    within: 'within range',
    notJudged: 'not compared',
  },
  range: "Lab's range {{range}}",
  noRange: 'The lab gave no range',
  previous: 'was {{value}} on {{date}}',
  showAll: 'Show all {{count}} results',
  disclaimer:
    'Each result is compared only with the range that its lab printed. A doctor can say what it means.',
  partial: {
    title: 'Part of the report is ready',
    ready: 'Ready: {{names}}',
    pending: 'To follow: {{names}}',
  },
  correction: {
    title: 'The lab corrected this report',
    reason: 'Reason: {{reason}}',
    change: '{{name}}: was {{before}}, now {{after}}',
    absent: 'not reported',
  },
  trend: {
    title: 'Trend',
    subtitle_one: '{{name}} · {{count}} result',
    subtitle_other: '{{name}} · {{count}} results',
    higher: '{{difference}} higher than on {{date}}',
    lower: '{{difference}} lower than on {{date}}',
    unchanged: 'The same as on {{date}}',
    band: "Lab's range",
    latestBand: 'Latest range',
    chart:
      'Chart of {{count}} results from {{start}} to {{end}}. The list below has each value.',
    single:
      'A chart appears once there are results from two dates. Adding an older report counts too.',
    inUnit: 'Results in {{unit}}',
    withoutUnit: 'Results without a unit',
    separateUnits:
      'These results are in units that cannot be converted, so they are not drawn together.',
    converted: 'drawn as {{value}}',
    measures: 'What this measures',
  },
  latest: {
    title: 'Latest results',
    emptyTitle: 'No results yet',
    emptyMessage:
      'Add an old lab report as a PDF, and its values start the history.',
    newestReport: 'Newest report',
  },
  critical: {
    title: 'Critical result',
    heading: 'Critical result for {{name}}',
    advice:
      "{{providerName}} says this needs a doctor's attention now. Call them or a doctor. If {{name}} is unwell, call for emergency help.",
    callLab: 'Call the lab',
    callProvider: 'Call {{providerName}}',
    acknowledge: 'I have seen this',
    acknowledged: 'Seen by {{name}} · {{time}}',
    openReport: 'Open the report',
    withdrawnTitle: 'This alert was withdrawn',
  },
};
