/** "Jul 10, 2024, 2:05 PM EDT". */
export function formatZonedTime(timestamp: string, timeZone: string): string {
  return new Date(timestamp).toLocaleString('en-US', {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
    timeZoneName: 'short',
    timeZone,
  });
}

/** "2024-07-10". */
export function formatZonedIsoDate(timestamp: string, timeZone: string): string {
  return new Date(timestamp).toLocaleDateString('sv-SE', { timeZone });
}
