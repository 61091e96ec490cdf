import type {PdfViewProps} from '@kushalam/frontend/device/views';
import type {PDFPageProxy} from 'pdfjs-dist';
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type UIEvent,
} from 'react';
import PdfPage from './PdfPage';

async function loadPages(
  uri: string,
  password: string | undefined,
  signal: AbortSignal,
): Promise<PDFPageProxy[]> {
  const {getDocument} = await import('pdfjs-dist');
  // Once imported, the worker's code runs on the main thread and needs no URL.
  await import('pdfjs-dist/build/pdf.worker.mjs');
  const data = await (await fetch(uri)).arrayBuffer();
  signal.throwIfAborted();
  const loadingTask = getDocument({data, password});
  signal.addEventListener('abort', () => void loadingTask.destroy());
  const pdf = await loadingTask.promise;
  return Promise.all(
    Array.from({length: pdf.numPages}, (_, index) => pdf.getPage(index + 1)),
  );
}

export default function PdfView({
  uri,
  accessibilityLabel,
  password,
  zoom = 1,
  onLoad,
  onPageChange,
  onError,
}: PdfViewProps): ReactElement {
  const [pages, setPages] = useState<PDFPageProxy[]>([]);
  const containerRef = useRef<HTMLDivElement>(null);
  const scrollFractionRef = useRef(0);
  const reportLoad = useEffectEvent(onLoad);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const controller = new AbortController();
    loadPages(uri, password, controller.signal).then(
      loadedPages => {
        if (!controller.signal.aborted) {
          setPages(loadedPages);
          reportLoad(loadedPages.length);
        }
      },
      (error: Error) => {
        if (!controller.signal.aborted) {
          reportError(
            error.name === 'PasswordException' ? 'password' : 'unreadable',
          );
        }
      },
    );
    return () => {
      controller.abort();
      setPages([]);
    };
  }, [uri, password]);

  // Keeps the current page in view when the pages change size.
  useLayoutEffect(() => {
    const container = containerRef.current;
    container?.scrollTo({
      top:
        scrollFractionRef.current *
        (container.scrollHeight - container.clientHeight),
    });
  }, [zoom]);

  function handleScroll({currentTarget}: UIEvent): void {
    const {scrollTop, scrollHeight, clientHeight} = currentTarget;
    const progress = scrollTop / Math.max(1, scrollHeight - clientHeight);
    scrollFractionRef.current = progress;
    onPageChange?.(1 + Math.round(progress * Math.max(0, pages.length - 1)));
  }

  return (
    <div
      ref={containerRef}
      className="pdf-view"
      role="document"
      tabIndex={0}
      aria-label={accessibilityLabel}
      onScroll={handleScroll}>
      {pages.map(page => (
        <PdfPage key={page.pageNumber} page={page} zoom={zoom} />
      ))}
    </div>
  );
}
