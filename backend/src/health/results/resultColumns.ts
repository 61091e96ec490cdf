/** The columns of `results` that make a `Result`. */
export const RESULT_COLUMNS = `
  results.test, results.value, results.unit, results.range, results.section,
  results.analyte_code AS "analyteCode", results.flag, results.number,
  results.range_low AS "rangeLow", results.range_high AS "rangeHigh", results.factor,
  results.is_critical AS "isCritical"`;

/** The columns of `results` that make a `DatedResult`. */
export const DATED_RESULT_COLUMNS = `${RESULT_COLUMNS},
  results.record_id AS "recordId", results.collected_on AS "collectedOn",
  (SELECT report_version FROM records WHERE id = results.record_id) AS "reportVersion",
  results.provider_name AS "providerName"`;

/** The same analyte's result in the patient's preceding report, by collection date. */
export const PREVIOUS_RESULT_COLUMN = `(
  SELECT json_build_object('recordId', earlier.record_id, 'collectedOn', earlier.collected_on,
                           'reportVersion', (SELECT report_version FROM records WHERE id = earlier.record_id),
                           'value', earlier.value, 'unit', earlier.unit)
  FROM distinct_results earlier
  WHERE earlier.patient_id = results.patient_id AND earlier.analyte_code = results.analyte_code
    AND (earlier.collected_on, earlier.record_sequence) < (results.collected_on, results.record_sequence)
    AND (earlier.collected_on, earlier.value) <> (results.collected_on, results.value)
  ORDER BY earlier.collected_on DESC, earlier.record_sequence DESC, earlier.position DESC LIMIT 1
) AS previous`;

export const NEWEST_RESULT_FIRST =
  'results.collected_on DESC, results.record_sequence DESC, results.position DESC';
