-- Up Migration

-- Matching on old_text keeps any description that an operator has edited.
UPDATE lab_tests
SET description = jsonb_set(description, '{hi}', to_jsonb(wording.new_text))
FROM (VALUES
  ('खून की गिनती, शुगर, कोलेस्ट्रॉल, लिवर, किडनी और थायरॉइड।',
   'खून की जाँच (CBC), शुगर, कोलेस्ट्रॉल, लिवर, किडनी और थायरॉइड।'),
  ('खून की गिनती, आयरन, फ़ेरिटिन, विटामिन B12 और फ़ोलेट।',
   'खून की जाँच (CBC), आयरन, फ़ेरिटिन, विटामिन B12 और फ़ोलेट।'),
  ('खून की गिनती, ESR, CRP और डेंगू NS1।',
   'खून की जाँच (CBC), ESR, CRP और डेंगू NS1।'),
  ('वह गंदगी जिसे किडनी खून से छानती है।',
   'वह बेकार पदार्थ जिसे किडनी खून से छानती है।')
) AS wording (old_text, new_text)
WHERE description ->> 'hi' = wording.old_text;
