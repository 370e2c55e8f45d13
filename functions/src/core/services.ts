export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(message: MailMessage): Promise<void>;
}

/** Holds the bytes of media files. Access control and metadata are in the `media` collection. */
export interface BlobStore {
  write(key: string, content: Buffer): Promise<void>;
  /** Resolves to null when `key` does not exist. */
  read(key: string): Promise<Buffer | null>;
  /** Succeeds when `key` does not exist. */
  remove(key: string): Promise<void>;
}

export interface SignInLimits {
  dailyRequestsPerAddressAndIp: number;
  dailyRequestsPerAddress: number;
  dailyRequestsPerIp: number;
}

/** What an entry point hands to `createFunctions`. */
export interface ServerServices {
  mailer: Mailer;
  blobStore: BlobStore;
  signInLimits: SignInLimits;
  /** The HMAC key for sign-in codes and addresses. Secrets are readable only while a function runs. */
  getHashKey(): string;
}
