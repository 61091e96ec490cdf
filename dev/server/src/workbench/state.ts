import type {NoticeTarget} from '@kushalam/domain/contract/notices';

export interface WorkbenchPerson {
  userId: string;
  name: string;
  label: string;
  phone: string;
  role: string;
  description: string;
}

export interface WorkbenchNotification {
  noticeId: string;
  userId: string;
  title: string;
  body: string;
  target: NoticeTarget;
}

export interface WorkbenchBooking {
  id: string;
  reference: string;
  patientName: string;
  title: string;
  status: string;
}

export interface WorkbenchSms {
  to: string;
  text: string;
}

/** The response of `GET /dev/workbench`. */
export interface WorkbenchState {
  /** The demo people. Their ids change when the demo is reset. */
  people: WorkbenchPerson[];
  gatewayOutcome: string;
  /** Oldest first. */
  sms: WorkbenchSms[];
  /** Oldest first. */
  notifications: WorkbenchNotification[];
  /** Lab bookings, those that wait for a report first. */
  bookings: WorkbenchBooking[];
}
