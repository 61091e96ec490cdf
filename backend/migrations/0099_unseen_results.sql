-- Up Migration

-- The accounts that were told of an alert, and any other that acknowledged it.
CREATE TABLE critical_result_recipients (
  critical_result_id uuid NOT NULL REFERENCES critical_results ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  acknowledged_at timestamptz,
  PRIMARY KEY (critical_result_id, user_id)
);
CREATE INDEX ON critical_result_recipients (user_id);

INSERT INTO critical_result_recipients (critical_result_id, user_id, acknowledged_at)
SELECT alert.id, access.user_id, alert.acknowledged_at
FROM critical_results alert JOIN patient_access access USING (patient_id)
WHERE alert.acknowledged_at IS NULL OR alert.acknowledged_by = access.user_id
ON CONFLICT DO NOTHING;

ALTER TABLE records ADD has_critical_result boolean NOT NULL DEFAULT false;

-- A view's columns are fixed when it is created.
DROP VIEW visible_records;
CREATE VIEW visible_records AS
SELECT records.*, access.user_id, access.member_id
FROM records JOIN patient_access access USING (patient_id)
WHERE records.withdrawn_at IS NULL;

UPDATE records SET has_critical_result = true WHERE id IN (SELECT record_id FROM results WHERE is_critical);

DROP INDEX notices_user_id_idx;
CREATE INDEX notices_unread_idx ON notices (user_id, sequence DESC) WHERE read_at IS NULL;
