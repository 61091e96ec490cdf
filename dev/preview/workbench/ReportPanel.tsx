import type {WorkbenchBooking} from '@kushalam/dev-server/workbench/state';
import {useMutation} from '@tanstack/react-query';
import {set} from 'idb-keyval';
import {useState, type ReactElement} from 'react';
import {devApi} from '../shared/devApi';
import Panel from './Panel';
import {PHONES} from './phones';

const KINDS = [
  {kind: 'normal', label: 'Normal'},
  {kind: 'critical', label: 'Critical'},
  {kind: 'wrong-name', label: 'Wrong name'},
];

interface Report {
  url: string;
  fileName: string;
}

async function sendToPhones({url, fileName}: Report): Promise<void> {
  const {data} = await devApi.get<Blob>(url, {responseType: 'blob'});
  const file = new File([data], fileName, {type: 'application/pdf'});
  await Promise.all(
    PHONES.map(phone => set(fileName, file, phone.storage.downloads)),
  );
}

export default function ReportPanel({
  bookings,
}: {
  bookings: WorkbenchBooking[];
}): ReactElement {
  const [bookingId, setBookingId] = useState<string>();
  const [selectedKind, setSelectedKind] = useState('normal');
  const sendReport = useMutation({mutationFn: sendToPhones});
  const booking = bookings.find(({id}) => id === bookingId) ?? bookings[0];

  if (!booking) {
    return (
      <Panel icon="science" title="Lab report">
        <p>Book a lab test, then make its report here.</p>
      </Panel>
    );
  }

  const report: Report = {
    url: devApi.getUri({
      url: `/reports/${booking.id}`,
      params: {kind: selectedKind},
    }),
    fileName: `${booking.reference}-${selectedKind}.pdf`,
  };
  const isSent =
    sendReport.isSuccess && sendReport.variables.url === report.url;

  return (
    <Panel icon="science" title="Lab report" error={sendReport.error}>
      <select
        aria-label="Booking"
        value={booking.id}
        onChange={event => setBookingId(event.target.value)}>
        {bookings.map(({id, reference, patientName, title, status}) => (
          <option key={id} value={id}>
            {[reference, patientName, title, status.replaceAll('_', ' ')].join(
              ' · ',
            )}
          </option>
        ))}
      </select>
      <div className="button-row">
        {KINDS.map(({kind, label}) => (
          <button
            key={kind}
            aria-pressed={kind === selectedKind}
            onClick={() => setSelectedKind(kind)}>
            {label}
          </button>
        ))}
      </div>
      <div className="button-row">
        <button
          className="primary"
          disabled={sendReport.isPending}
          onClick={() => sendReport.mutate(report)}>
          Send to the phones
        </button>
        <a href={report.url} download={report.fileName}>
          Download
        </a>
      </div>
      {isSent && (
        <p role="status">{report.fileName} is in the phones’ file picker.</p>
      )}
    </Panel>
  );
}
