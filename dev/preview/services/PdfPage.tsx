import type {PDFPageProxy} from 'pdfjs-dist';
import {useEffect, useRef} from 'react';

const CANVAS_WIDTH = 1200;

interface PdfPageProps {
  page: PDFPageProxy;
  isInitialPage: boolean;
}

function ignoreCancellation(error: Error): void {
  if (error.name !== 'RenderingCancelledException') {
    throw error;
  }
}

/** Renders `page` when it first becomes visible. */
export function PdfPage({page, isInitialPage}: PdfPageProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const {width, height} = page.getViewport({scale: 1});
  const scale = CANVAS_WIDTH / width;

  useEffect(() => {
    if (isInitialPage) {
      canvasRef.current!.scrollIntoView();
    }
  }, [isInitialPage]);

  useEffect(() => {
    const canvas = canvasRef.current!;
    const observer = new IntersectionObserver(entries => {
      if (entries.some(entry => entry.isIntersecting)) {
        observer.disconnect();
        page
          .render({canvas, viewport: page.getViewport({scale})})
          .promise.catch(ignoreCancellation);
      }
    });
    observer.observe(canvas);
    return () => observer.disconnect();
  }, [page, scale]);

  return (
    <div className="pdf-page">
      <canvas
        ref={canvasRef}
        role="img"
        aria-label={`Page ${page.pageNumber}`}
        width={CANVAS_WIDTH}
        height={Math.round(height * scale)}
      />
    </div>
  );
}
