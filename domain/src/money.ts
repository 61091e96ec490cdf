const wholeRupeeFormat = new Intl.NumberFormat('en-IN');
const fractionalRupeeFormat = new Intl.NumberFormat('en-IN', {
  minimumFractionDigits: 2,
});

/** Formats paise with Indian digit grouping: ₹1,24,900 or ₹374.50. */
export function formatRupees(amountPaise: number): string {
  const format =
    amountPaise % 100 === 0 ? wholeRupeeFormat : fractionalRupeeFormat;
  return `₹${format.format(amountPaise / 100)}`;
}

export function sumPrices(items: readonly {pricePaise: number}[]): number {
  return items.reduce((sum, item) => sum + item.pricePaise, 0);
}
