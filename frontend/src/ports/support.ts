export type MailDraft = {
  recipient: string;
  subject: string;
  diagnostics: string | null;
};

export interface Support {
  /** Null when the build has no support address. */
  emailAddress: string | null;
  appVersion: string;
  systemVersion: string;
  /** Rejects when the phone has no mail app. */
  composeMail(draft: MailDraft): Promise<void>;
  /** Rejects when the phone has no browser. */
  openPage(url: string): Promise<void>;
}
