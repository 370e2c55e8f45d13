import type { Locale } from '@chaikha/domain';
import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';
import type { ComponentType } from 'react';

import type { PushGateway } from './push';

export interface Backend {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  /** The address of the media function, without a trailing slash. */
  mediaUrl: string;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Connectivity {
  /** Calls `listener` with the current state and on every change. Returns the unsubscribe function. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export interface DeviceInfo {
  name: string;
  platform: string;
  appVersion: string;
  locale: Locale;
  /** Cryptographically secure. */
  getRandomBytes(byteCount: number): Uint8Array;
}

/** A flat directory. Callers keep file names, never URLs: iOS moves the app's container on update. */
export interface FileStore {
  /** Resolves to the local URL of the new file. */
  write(name: string, content: Uint8Array): Promise<string>;
  read(name: string): Promise<Uint8Array>;
  /** Returns null when the file does not exist. */
  getUrl(name: string): string | null;
  list(): { name: string; byteCount: number; modifiedAt: number }[];
  remove(name: string): void;
}

export type PhotoSource = 'camera' | 'gallery';

export interface PickedPhoto {
  width: number;
  height: number;
  /** Re-encodes the pixels at `width`, keeping the aspect ratio and no metadata. `quality` is from 0 to 1. */
  encodeJpeg(options: { width: number; quality: number }): Promise<Uint8Array>;
  /** Deletes the picker's temporary copy. */
  release(): void;
}

export interface PhotoPicker {
  /** Resolves to an empty list when the user cancels. */
  pick(source: PhotoSource, maxCount: number): Promise<PickedPhoto[] | 'permission_denied'>;
  /** Resolves to the result of a pick during which Android killed the app. */
  recoverInterruptedPick(): Promise<PickedPhoto[]>;
}

export interface LocalFile {
  url: string;
  name: string;
  mimeType: 'application/pdf' | 'image/png';
}

export interface FileExporter {
  viewPdf(file: LocalFile): Promise<void>;
  share(file: LocalFile): Promise<void>;
  saveToFiles(file: LocalFile): Promise<'saved' | 'cancelled'>;
  saveToGallery(file: LocalFile): Promise<'saved' | 'permission_denied'>;
}

export interface SystemActions {
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
  copyText(text: string): Promise<void>;
  playHaptic(type: 'success' | 'error'): void;
  /** Sets the appearance of what the system draws for the app: the keyboard, pickers and the share sheet. */
  setAppearance(appearance: 'system' | 'light' | 'dark'): void;
}

export interface Brightness {
  /** Resolves to the function that restores the previous brightness. */
  maximize(): Promise<() => Promise<void>>;
}

/** `any` is for an Android phone with several sensors, which does not reveal which of them is enrolled. */
export type BiometricType = 'face' | 'fingerprint' | 'any';

export interface Biometrics {
  /** Resolves to null when biometrics are unavailable or not enrolled. */
  getEnrolledType(): Promise<BiometricType | null>;
  authenticate(labels: { prompt: string; cancel: string }): Promise<boolean>;
}

export interface ScreenPrivacy {
  setAppSwitcherHidden(isHidden: boolean): Promise<void>;
}

/** Opens when mounted. Times are epoch milliseconds, picked as Bangkok time. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: number;
  minimum?: number;
  maximum?: number;
  onConfirm(value: number): void;
  onDismiss(): void;
}

/** What an entry point hands to `Root`. */
export interface Services {
  backend: Backend;
  storage: KeyValueStorage;
  /** Keys match `[\w.-]+`, and values are at most 2,048 bytes. */
  secureStorage: KeyValueStorage;
  /** Photos of drafts and queued messages, which the system never evicts. */
  attachmentFiles: FileStore;
  /** Downloads, which the system may evict. */
  cacheFiles: FileStore;
  connectivity: Connectivity;
  device: DeviceInfo;
  photoPicker: PhotoPicker;
  fileExporter: FileExporter;
  system: SystemActions;
  brightness: Brightness;
  biometrics: Biometrics;
  screenPrivacy: ScreenPrivacy;
  pushGateway: PushGateway;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
