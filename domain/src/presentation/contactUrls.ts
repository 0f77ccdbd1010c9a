/** `digits` is a stored 10-digit US number. */
export function getTelephoneUrl(digits: string): string {
  return `tel:+1${digits}`;
}

/** Encodes `address`, so that a "?" or "&" in it cannot add headers to the message. */
export function getMailtoUrl(address: string): string {
  return `mailto:${address.split('@').map(encodeURIComponent).join('@')}`;
}
