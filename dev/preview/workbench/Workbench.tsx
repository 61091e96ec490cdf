import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {launchOptions} from '../shared/launchOptions';
import AppIcon from './AppIcon';
import ClockPanel from './ClockPanel';
import GatewayPanel from './GatewayPanel';
import {useWorkbenchState} from './hooks';
import PhoneFrame from './PhoneFrame';
import {PHONES} from './phones';
import ReportPanel from './ReportPanel';
import ResetButton from './ResetButton';
import SmsPanel from './SmsPanel';
import './workbench.css';
import './phoneFrame.css';

// The dev server is on loopback, so it answers while the computer is offline.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: {networkMode: 'always', retry: false},
    mutations: {networkMode: 'always'},
  },
});

function WorkbenchPage(): ReactElement {
  const {data: state, isError} = useWorkbenchState();
  return (
    <main className="workbench">
      {state &&
        PHONES.map(phone => (
          <PhoneFrame
            key={phone.id}
            phone={phone}
            people={state.people}
            notifications={state.notifications}
          />
        ))}
      <div className="controls">
        <header>
          <AppIcon size={44} />
          <h1>
            Kushalam <span>Workbench</span>
          </h1>
          <ResetButton />
        </header>
        {isError && (
          <p role="alert">
            The server at {launchOptions.api} does not answer. Start it with{' '}
            <code>npm run dev</code>.
          </p>
        )}
        {state && (
          <>
            <ClockPanel />
            <GatewayPanel currentOutcome={state.gatewayOutcome} />
            <ReportPanel bookings={state.bookings} />
            <SmsPanel sms={state.sms} people={state.people} />
          </>
        )}
      </div>
    </main>
  );
}

export default function Workbench(): ReactElement {
  return (
    <QueryClientProvider client={queryClient}>
      <WorkbenchPage />
    </QueryClientProvider>
  );
}
