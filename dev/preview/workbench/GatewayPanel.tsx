import type {ReactElement} from 'react';
import {useControl} from './hooks';
import Panel from './Panel';

const OUTCOMES = [
  {outcome: 'succeed', label: 'Succeed'},
  {outcome: 'fail', label: 'Fail'},
  {outcome: 'pending', label: 'Stay pending'},
];

export default function GatewayPanel({
  currentOutcome,
}: {
  currentOutcome: string;
}): ReactElement {
  const setOutcome = useControl<{outcome: string}>('/gateway');
  return (
    <Panel icon="currency-rupee" title="Next payment" error={setOutcome.error}>
      <div className="button-row">
        {OUTCOMES.map(({outcome, label}) => (
          <button
            key={outcome}
            aria-pressed={outcome === currentOutcome}
            onClick={() => setOutcome.mutate({outcome})}>
            {label}
          </button>
        ))}
      </div>
    </Panel>
  );
}
