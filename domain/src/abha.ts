export const ABHA_NUMBER_LENGTH = 14;
export const ABHA_OTP_LIFETIME_MINUTES = 10;
export const ABHA_RESEND_DELAY_SECONDS = 60;

/** Formats 14 digits as XX-XXXX-XXXX-XXXX. */
export function formatAbhaNumber(digits: string): string {
  return digits.replace(/^(\d{2})(\d{4})(\d{4})(\d{4})$/, '$1-$2-$3-$4');
}

/** Applies the Luhn check. A failure is only a hint, because the gateway decides. */
export function hasValidCheckDigit(digits: string): boolean {
  const checksum = [...digits]
    .reverse()
    .map((digit, index) => Number(digit) * (index % 2 === 0 ? 1 : 2))
    .reduce((sum, value) => sum + (value > 9 ? value - 9 : value), 0);
  return checksum % 10 === 0;
}
