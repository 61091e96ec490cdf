import type {TextStyle} from './textBox';

export const PDF_COLORS = {
  ink: '#111111',
  secondaryText: '#5A5F5A',
  forest: '#37613C',
  mint: '#E9F4E4',
  amber: '#7A4A00',
  amberBackground: '#FFEFC7',
  border: '#D9DCD9',
};

export const PDF_TEXT_STYLES = {
  brand: {size: 14, weight: 'bold', color: PDF_COLORS.forest},
  title: {size: 20, weight: 'bold', color: PDF_COLORS.ink},
  heading: {size: 12, weight: 'bold', color: PDF_COLORS.ink},
  body: {size: 9.5, weight: 'regular', color: PDF_COLORS.ink},
  strong: {size: 9.5, weight: 'bold', color: PDF_COLORS.ink},
  warning: {size: 9.5, weight: 'bold', color: PDF_COLORS.amber},
  label: {size: 9.5, weight: 'regular', color: PDF_COLORS.secondaryText},
  footer: {size: 8, weight: 'regular', color: PDF_COLORS.secondaryText},
} satisfies Record<string, TextStyle>;
