/**
 * SQL condition: user $1 may see the row of `files`. An unused upload is its uploader's. Once a
 * record uses the file, only a standing record gives access: to the family, to its provider,
 * and, for its newest file, to a provider with whom the family shared it.
 */
export const FILE_ACCESS_CONDITION = `(
  (files.uploaded_by = $1 AND files.expires_at IS NOT NULL) OR EXISTS (
    SELECT FROM record_files JOIN records ON records.id = record_files.record_id
    LEFT JOIN patient_access access ON access.patient_id = records.patient_id AND access.user_id = $1
    WHERE record_files.file_id = files.id AND records.withdrawn_at IS NULL
      AND (access.member_id IS NOT NULL OR records.provider_id = $1
           OR (records.file_id = files.id AND EXISTS (
             SELECT FROM shared_records shared WHERE shared.record_id = records.id AND shared.provider_id = $1)))))`;
