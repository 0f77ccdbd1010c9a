import { useApiClient } from '../../api/ApiContext';
import { showSuccess } from '../../api/feedback';

/** Returns a function that makes the browser download `url`. */
export function useDownload(): (url: string) => Promise<void> {
  const client = useApiClient();
  return async url => {
    // The browser streams the file to disk and reports no failure to the page, so a request checks
    // the connection, the session and the license first.
    await client.getLicense();
    Object.assign(document.createElement('a'), { href: url, download: '' }).click();
    showSuccess('Your download is starting.');
  };
}
