/** `digits` is a stored 10-digit US number. A dialer pauses at the comma before `extension`. */
export function getTelephoneUrl(digits: string, extension?: string | null): string {
  return extension ? `tel:+1${digits},${extension}` : `tel:+1${digits}`;
}

/** Encodes `address`, so that a "?" or "&" in it cannot add headers to the message. */
export function getMailtoUrl(address: string): string {
  return `mailto:${address.split('@').map(encodeURIComponent).join('@')}`;
}
