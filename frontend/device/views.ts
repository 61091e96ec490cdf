import type {Language} from '@kushalam/domain/language';

/** `password` means that the password is missing or wrong. */
export type PdfErrorReason = 'password' | 'unreadable';

/** Fills its parent and scrolls through every page. */
export interface PdfViewProps {
  uri: string;
  accessibilityLabel: string;
  password?: string;
  /** From 1, which fits a page's width, to `MAX_PDF_ZOOM`. */
  zoom?: number;
  onLoad: (pageCount: number) => void;
  /** `pageNumber` starts at 1. */
  onPageChange?: (pageNumber: number) => void;
  onError: (reason: PdfErrorReason) => void;
}

export const MAX_PDF_ZOOM = 4;

/** A modal picker that is open while it is mounted. Values are YYYY-MM-DD or HH:mm, by `mode`. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  initialValue: string;
  minimumDate?: string;
  maximumDate?: string;
  /** A time picker offers only multiples of it. */
  minuteInterval?: 15 | 30;
  language: Language;
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}
