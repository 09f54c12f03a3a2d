export interface Mail {
  to: string;
  subject: string;
  /** Mail is plain text only, so users' text cannot become markup. */
  text: string;
}

export interface Mailer {
  /** Rejects if the mail was not accepted for delivery. */
  send: (mail: Mail) => Promise<void>;
}

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now: () => number;
}

export interface BackendSettings {
  backOfficeUrl: string;
  /** The base URL of the Identity Toolkit REST API, without "/v1". */
  identityToolkitUrl: string;
  webApiKey: string;
}

/** What an entry point hands to the functions. */
export interface BackendDependencies {
  mailer: Mailer;
  clock: Clock;
  /** A function because Cloud Functions parameters have no value until a request runs. */
  getSettings: () => BackendSettings;
}
