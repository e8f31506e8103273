export type PdfErrorReason = 'password_protected' | 'unreadable';

/** The viewer fills its parent and has a transparent background. Page numbers start at 1. */
export interface PdfViewerProps {
  /** A local URI from `FileStore`. */
  uri: string;
  initialPage?: number;
  /** A missing or incorrect password is reported as `password_protected`. */
  password?: string;
  /** Also called once when the document has loaded. */
  onPageChange(page: number, pageCount: number): void;
  onError(reason: PdfErrorReason): void;
}
