import { useQueryClient } from '@tanstack/react-query';
import { useApiClient } from '../../api/ApiContext';
import { showSuccess } from '../../api/feedback';

/** Returns a function that makes the browser download `url`. */
export function useDownload(): (url: string) => Promise<void> {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return async url => {
    // The browser streams the file to disk and reports no failure to the page, so a request checks
    // the connection, the session and the license first. As a query, a refusal reaches SessionGate.
    await queryClient.fetchQuery({
      queryKey: ['getLicense', {}],
      queryFn: () => client.getLicense(),
      staleTime: 0,
      retry: false,
    });
    Object.assign(document.createElement('a'), { href: url, download: '' }).click();
    showSuccess('Your download is starting.');
  };
}
