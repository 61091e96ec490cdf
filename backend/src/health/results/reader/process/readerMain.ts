// Entry point of the child process. Arguments: maxMemoryMb, maxPageCount.
import {readPdf} from '../readPdf';
import type {ReaderMessage} from './readerProcess';
import {startWatchdog} from './watchdog';

const maxMemoryMb = Number(process.argv[2]);
const maxPageCount = Number(process.argv[3]);

function sendMessage(message: ReaderMessage): void {
  process.send?.(message);
}

startWatchdog(maxMemoryMb);
process.on('message', (pdf: Uint8Array) => {
  void readPdf(pdf, maxPageCount).then(sendMessage);
});
sendMessage('ready');
