-- Up Migration

-- Every stored file that belongs to a patient, for export and deletion.
CREATE VIEW patient_files AS
SELECT records.patient_id, record_files.file_id, concat_ws(' ', records.date, records.title) AS label,
       records.withdrawn_at IS NOT NULL AS is_withdrawn
FROM records JOIN record_files ON record_files.record_id = records.id
WHERE record_files.file_id IS NOT NULL
UNION ALL
SELECT bookings.patient_id, messages.file_id, concat_ws(' ', 'Chat', bookings.reference), false
FROM bookings JOIN messages ON messages.thread_id = bookings.id
WHERE messages.file_id IS NOT NULL;

-- Deleting a booking or a record checks these foreign keys once per row.
CREATE INDEX ON records (booking_id) WHERE booking_id IS NOT NULL;
CREATE INDEX ON critical_results (source_record_id) WHERE source_record_id IS NOT NULL;

CREATE INDEX ON payments (payer_id);
