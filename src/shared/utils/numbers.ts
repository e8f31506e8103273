const BYTES_PER_KB = 1024;
const BYTES_PER_MB = 1024 * 1024;

const INTEGER_FORMAT = new Intl.NumberFormat('en-US');
const DOLLAR_FORMAT = new Intl.NumberFormat('en-US', {style: 'currency', currency: 'USD'});

/** "212 KB", "2.4 MB". Rounds up, so a file over a limit never reads as equal to the limit. */
export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / BYTES_PER_KB);
  return kilobytes < 1000
    ? `${kilobytes} KB`
    : `${Math.ceil((sizeBytes * 10) / BYTES_PER_MB) / 10} MB`;
}

/** "$1,170.00" */
export function formatMoney(amountCents: number): string {
  return DOLLAR_FORMAT.format(amountCents / 100);
}

/** "1 reply", "3 replies" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${INTEGER_FORMAT.format(count)} ${count === 1 ? singular : plural}`;
}
