import type { PDFDocumentProxy } from 'pdfjs-dist';
import { useEffect, useEffectEvent, useRef, useState, type UIEvent } from 'react';

import type { PdfViewProps } from '../src/platform/pdfView';

/** Twice the displayed size keeps small print legible. */
const OVERSAMPLING = 2;

async function loadPdf(uri: string, password: string | undefined) {
  // The worker module registers itself on the page, so pdf.js needs no separate script.
  const [{ getDocument }] = await Promise.all([
    import('pdfjs-dist'),
    import('pdfjs-dist/build/pdf.worker.mjs'),
  ]);
  const data = await (await fetch(uri)).arrayBuffer();
  return getDocument({ data, password, isEvalSupported: false }).promise;
}

function PdfPage({ pdf, pageNumber }: { pdf: PDFDocumentProxy; pageNumber: number }) {
  const canvasRef = useRef<HTMLCanvasElement>(null);

  useEffect(() => {
    void pdf.getPage(pageNumber).then((page) => {
      const canvasContext = canvasRef.current?.getContext('2d');
      if (!canvasContext) return;
      const pixelWidth = canvasContext.canvas.clientWidth * OVERSAMPLING;
      const scale = pixelWidth / page.getViewport({ scale: 1 }).width;
      const viewport = page.getViewport({ scale });
      Object.assign(canvasContext.canvas, { width: viewport.width, height: viewport.height });
      page.render({ canvasContext, viewport });
    });
  }, [pdf, pageNumber]);

  return (
    <canvas
      ref={canvasRef}
      role="img"
      aria-label={`Page ${pageNumber}`}
      style={{ display: 'block', width: '100%', marginBottom: 10 }}
    />
  );
}

/** Draws the real file with pdf.js, in place of react-native-pdf. */
export function BrowserPdfView(props: PdfViewProps) {
  const { uri, password, backgroundColor, onPageChange, onFailure } = props;
  const [pdf, setPdf] = useState<PDFDocumentProxy>();

  const handleLoad = useEffectEvent((loadedPdf: PDFDocumentProxy) => {
    setPdf(loadedPdf);
    onPageChange(1, loadedPdf.numPages);
  });
  const handleError = useEffectEvent((error: Error) =>
    onFailure(error.name === 'PasswordException' ? 'passwordRequired' : 'unreadable'),
  );

  useEffect(() => {
    loadPdf(uri, password).then(
      (loadedPdf) => handleLoad(loadedPdf),
      (error: Error) => handleError(error),
    );
  }, [uri, password]);

  if (!pdf) return null;
  const pageCount = pdf.numPages;

  function handleScroll({ currentTarget }: UIEvent) {
    const { scrollTop, scrollHeight, clientHeight } = currentTarget;
    const scrolledFraction = scrollTop / Math.max(scrollHeight - clientHeight, 1);
    onPageChange(1 + Math.round(scrolledFraction * (pageCount - 1)), pageCount);
  }

  return (
    <div
      role="document"
      tabIndex={0}
      onScroll={handleScroll}
      style={{ position: 'absolute', inset: 0, overflowY: 'auto', backgroundColor }}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <PdfPage key={index} pdf={pdf} pageNumber={index + 1} />
      ))}
    </div>
  );
}
