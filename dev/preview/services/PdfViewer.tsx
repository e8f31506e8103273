import {
  getDocument,
  GlobalWorkerOptions,
  PDFWorker,
  VerbosityLevel,
  type PDFPageProxy,
} from 'pdfjs-dist';
import workerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url';
import {useEffect, useEffectEvent, useState, type UIEvent} from 'react';

import type {PdfViewerProps} from '@core/device/PdfViewerProps';

import {PdfPage} from './PdfPage';

GlobalWorkerOptions.workerSrc = workerUrl;
// Starts with the page, since the worker's script cannot be fetched offline.
const worker = PDFWorker.create({verbosity: VerbosityLevel.ERRORS});

async function loadPages(
  source: {url: string; password?: string},
  signal: AbortSignal,
): Promise<PDFPageProxy[]> {
  const loadingTask = getDocument({...source, worker, verbosity: VerbosityLevel.ERRORS});
  signal.addEventListener('abort', () => loadingTask.destroy());
  const pdf = await loadingTask.promise;
  return Promise.all(Array.from({length: pdf.numPages}, (_, index) => pdf.getPage(index + 1)));
}

function PdfDocument({uri, initialPage = 1, password, onPageChange, onError}: PdfViewerProps) {
  const [pages, setPages] = useState<PDFPageProxy[]>([]);

  const handleLoad = useEffectEvent((loadedPages: PDFPageProxy[]) => {
    setPages(loadedPages);
    onPageChange(Math.min(initialPage, loadedPages.length), loadedPages.length);
  });

  const handleError = useEffectEvent((error: Error) => {
    onError(error.name === 'PasswordException' ? 'password_protected' : 'unreadable');
  });

  useEffect(() => {
    const controller = new AbortController();
    loadPages({url: uri, password}, controller.signal).then(
      loadedPages => handleLoad(loadedPages),
      error => !controller.signal.aborted && handleError(error),
    );
    return () => controller.abort();
  }, [uri, password]);

  function handleScroll({currentTarget: viewer}: UIEvent<HTMLElement>): void {
    const pageIndex = Array.from(viewer.querySelectorAll('canvas')).findIndex(
      canvas => canvas.offsetTop + canvas.offsetHeight / 2 > viewer.scrollTop,
    );
    onPageChange(pageIndex === -1 ? pages.length : pageIndex + 1, pages.length);
  }

  return (
    <div
      className="pdf-viewer"
      role="document"
      aria-label="PDF"
      tabIndex={0}
      onScroll={handleScroll}>
      {pages.map(page => (
        <PdfPage
          key={page.pageNumber}
          page={page}
          isInitialPage={page.pageNumber === Math.min(initialPage, pages.length)}
        />
      ))}
    </div>
  );
}

export function PdfViewer(props: PdfViewerProps) {
  // The key unmounts the pages of a document before it is destroyed.
  return <PdfDocument key={`${props.uri} ${props.password}`} {...props} />;
}
