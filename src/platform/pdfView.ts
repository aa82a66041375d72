export type PdfFailure = 'passwordRequired' | 'unreadable';

export interface PdfViewProps {
  /** A local file. */
  uri: string;
  password?: string;
  backgroundColor: string;
  /** Called when the file has loaded, and whenever another page scrolls into view. */
  onPageChange: (pageNumber: number, pageCount: number) => void;
  /** A wrong password is `passwordRequired` too. */
  onFailure: (failure: PdfFailure) => void;
}
