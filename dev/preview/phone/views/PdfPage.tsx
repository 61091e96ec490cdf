import type {PDFPageProxy} from 'pdfjs-dist';
import {useEffect, useMemo, useRef, useState, type ReactElement} from 'react';

/** Canvas width at zoom 1, about 2.5 times a phone's width in CSS pixels. */
const CANVAS_WIDTH = 1000;

interface PdfPageProps {
  page: PDFPageProxy;
  zoom: number;
}

function PageCanvas({page, zoom}: PdfPageProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [isRendered, setIsRendered] = useState(false);
  const viewport = useMemo(() => {
    const {width} = page.getViewport({scale: 1});
    return page.getViewport({scale: (CANVAS_WIDTH * zoom) / width});
  }, [page, zoom]);

  useEffect(() => {
    const renderTask = page.render({canvas: canvasRef.current, viewport});
    renderTask.promise.then(
      () => setIsRendered(true),
      (error: Error) => {
        if (error.name !== 'RenderingCancelledException') {
          throw error;
        }
      },
    );
    return () => renderTask.cancel();
  }, [page, viewport]);

  return (
    <canvas
      ref={canvasRef}
      width={viewport.width}
      height={viewport.height}
      data-rendered={isRendered}
    />
  );
}

/** Holds a canvas only while the page is near the viewport, so that memory use is independent of the page count. */
export default function PdfPage({page, zoom}: PdfPageProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const [isNearViewport, setIsNearViewport] = useState(false);
  const {width, height} = page.getViewport({scale: 1});

  useEffect(() => {
    const container = containerRef.current;
    if (!container) {
      return;
    }
    const observer = new IntersectionObserver(
      entries => setIsNearViewport(entries.at(-1)?.isIntersecting ?? false),
      {root: container.parentElement, rootMargin: '100%'},
    );
    observer.observe(container);
    return () => observer.disconnect();
  }, []);

  return (
    <div
      ref={containerRef}
      className="pdf-page"
      data-testid="pdf-page"
      style={{width: `${zoom * 100}%`, aspectRatio: width / height}}>
      {isNearViewport && <PageCanvas key={zoom} page={page} zoom={zoom} />}
    </div>
  );
}
