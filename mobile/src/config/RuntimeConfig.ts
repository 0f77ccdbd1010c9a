/** Build settings, passed in by the entry point. */
export interface RuntimeConfig {
  /** Origin of the Aftermark server, without a trailing slash. */
  serverUrl: string;
}
