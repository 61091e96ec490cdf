import type {ThreadHeader} from '@kushalam/domain/contract/chat';
import {useFormat} from '../useFormat';

/** Names the other side of a thread, and whose care it is about. */
export function useThreadHeader(
  thread: ThreadHeader | undefined,
): {title: string; subtitle: string} | undefined {
  const format = useFormat();
  if (!thread) {
    return undefined;
  }
  const {memberId, providerName, patientName} = thread;
  const bookingTitle = format.localize(thread.title);
  return memberId && providerName
    ? {title: providerName, subtitle: `${patientName} · ${bookingTitle}`}
    : {title: patientName, subtitle: bookingTitle};
}
