-- Up Migration

-- Who may use a booking's thread and call now. member_id is null for the provider.
CREATE VIEW booking_participants AS
SELECT bookings.id AS booking_id, participant.user_id, participant.member_id
FROM bookings CROSS JOIN LATERAL (
  SELECT user_id, member_id FROM patient_access WHERE patient_id = bookings.patient_id
  UNION ALL
  SELECT user_id, NULL FROM providers WHERE user_id = bookings.provider_id AND verification = 'verified'
) participant;

-- A booking is its own thread. Messages are numbered under the booking's lock.
CREATE TABLE messages (
  id uuid PRIMARY KEY,
  thread_id uuid NOT NULL REFERENCES bookings ON DELETE CASCADE,
  sequence integer NOT NULL,
  sender_id uuid REFERENCES users ON DELETE SET NULL,
  -- The booking's provider when the message was sent.
  provider_id uuid REFERENCES providers,
  text text,
  file_id uuid UNIQUE REFERENCES files,
  sent_at timestamptz NOT NULL,
  UNIQUE (thread_id, sequence),
  CHECK (text IS NOT NULL OR file_id IS NOT NULL)
);
CREATE INDEX ON messages (sender_id);

-- A provider does not see what was written while another provider had the booking.
CREATE VIEW visible_messages AS
SELECT messages.*, participant.user_id
FROM messages JOIN booking_participants participant ON participant.booking_id = messages.thread_id
WHERE participant.member_id IS NOT NULL
   OR coalesce(messages.provider_id, participant.user_id) = participant.user_id;

-- One user's position in one thread. A row grants no access.
CREATE TABLE chat_inboxes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  thread_id uuid NOT NULL REFERENCES bookings ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  last_sequence integer NOT NULL,
  last_message_at timestamptz NOT NULL,
  read_sequence integer NOT NULL DEFAULT 0,
  -- When to send a notice about the unread messages.
  notify_at timestamptz,
  -- last_sequence at the latest notice. No other notice is sent until the user has read that far.
  notified_sequence integer NOT NULL DEFAULT 0,
  UNIQUE (thread_id, user_id)
);
CREATE INDEX ON chat_inboxes (user_id, last_message_at, thread_id);
CREATE INDEX ON chat_inboxes (user_id) WHERE read_sequence < last_sequence;
CREATE INDEX ON chat_inboxes (notify_at) WHERE notify_at IS NOT NULL;

-- Messages written before a provider accepted the booking reach that provider as unread.
CREATE FUNCTION add_provider_chat_inbox() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO chat_inboxes (thread_id, user_id, last_sequence, last_message_at)
  SELECT thread_id, user_id, sequence, sent_at FROM visible_messages
  WHERE thread_id = NEW.id AND user_id = NEW.provider_id ORDER BY sequence DESC LIMIT 1
  ON CONFLICT (thread_id, user_id) DO UPDATE
  SET last_sequence = excluded.last_sequence, last_message_at = excluded.last_message_at;
  RETURN NULL;
END
$$;

CREATE TRIGGER add_provider_chat_inbox AFTER UPDATE OF provider_id ON bookings
FOR EACH ROW WHEN (NEW.provider_id IS NOT NULL AND NEW.provider_id IS DISTINCT FROM OLD.provider_id)
EXECUTE FUNCTION add_provider_chat_inbox();
