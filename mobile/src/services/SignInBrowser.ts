export interface SignInBrowser {
  redirectUri: string;
  /** Opens `url` and returns the redirect URL with its query, or `null` when the user cancels. */
  openSignInPage(url: string): Promise<string | null>;
}
