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

/** What an entry point hands to `createFunctions`. The getters may be called only while a function runs. */
export interface ServerServices {
  mailer: Mailer;
  blobStore: BlobStore;
  /** Lets a web page call the media function. Phones and the office's server do not need it. */
  isMediaCorsEnabled: boolean;
  getSignInLimits(): SignInLimits;
  /** The HMAC key for sign-in codes and IP addresses. */
  getHashKey(): string;
}
