import type {WorkbenchState} from '@kushalam/dev-server/workbench/state';
import {formatPhone} from '@kushalam/domain/phone';
import type {ReactElement} from 'react';
import Panel from './Panel';

const MAX_SMS_COUNT = 50;

function SmsText({text}: {text: string}): ReactElement {
  // With a capturing group, `split` puts the matches at the odd indexes.
  const parts = text.split(/\b(\d{6})\b/);
  return (
    <p>
      {parts.map((part, index) =>
        index % 2 === 1 ? <mark key={index}>{part}</mark> : part,
      )}
    </p>
  );
}

export default function SmsPanel({
  sms,
  people,
}: Pick<WorkbenchState, 'sms' | 'people'>): ReactElement {
  const newestFirst = [...sms.entries()].slice(-MAX_SMS_COUNT).reverse();
  return (
    <Panel
      icon="sms"
      title="SMS sent"
      summary={sms.length > 0 && <span>Newest first</span>}>
      {sms.length === 0 ? (
        <p>Sign-in codes, consent requests and notices appear here.</p>
      ) : (
        <ol className="sms-list" tabIndex={0}>
          {newestFirst.map(([index, {to, text}]) => (
            <li key={index}>
              <h3>
                {formatPhone(to)}{' '}
                <span>{people.find(person => person.phone === to)?.name}</span>
              </h3>
              <SmsText text={text} />
            </li>
          ))}
        </ol>
      )}
    </Panel>
  );
}
