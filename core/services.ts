import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';

import type { Notification, SessionTokens } from './api/generated';
import type { PushChannel } from './push/PushChannel';

export type Unsubscribe = () => void;

export interface TokenStore {
  loadTokens(): Promise<SessionTokens | null>;
  saveTokens(tokens: SessionTokens): Promise<void>;
  clearTokens(): Promise<void>;
}

export type SqlValue = string | number | null;

/** The subset of expo-sqlite's database that the app uses. */
export interface SqlDatabase {
  execAsync(statements: string): Promise<void>;
  runAsync(statement: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(statement: string, parameters: SqlValue[]): Promise<Row[]>;
}

export interface NetworkMonitor {
  /** Reports the current state, then every change. */
  watchConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
}

export type LocationAccess = 'granted' | 'undetermined' | 'denied' | 'approximate' | 'servicesOff';

export interface Position {
  lat: number;
  lng: number;
  accuracyM?: number;
  isMockLocation?: boolean;
}

export interface LocationService {
  getAccess(): Promise<LocationAccess>;
  requestAccess(): Promise<LocationAccess>;
  /** Reports fresh positions only, never a last known one. */
  watchPosition(listener: (position: Position) => void): Unsubscribe;
}

export interface LocalFile {
  uri: string;
  name: string;
  sizeBytes: number;
}

export type PhotoResult = LocalFile | 'cancelled' | 'denied';

export type PhotoPurpose = 'selfie' | 'avatar' | 'attachment';

/** Every photo is resized and re-encoded as JPEG. */
export interface CameraService {
  isPermissionDenied(): Promise<boolean>;
  takePhoto(purpose: PhotoPurpose): Promise<PhotoResult>;
  pickPhoto(purpose: PhotoPurpose): Promise<PhotoResult>;
  /** Returns the photo that was being taken for `purpose` when Android killed the app. */
  recoverPendingPhoto(purpose: PhotoPurpose): Promise<LocalFile | null>;
}

export interface TransferOptions {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress: (fraction: number) => void;
}

export interface FileService {
  pickFile(mimeTypes: string[]): Promise<LocalFile | null>;
  /** Sends multipart parts `name` and `file`, and resolves for every HTTP status. */
  uploadFile(file: LocalFile, options: TransferOptions): Promise<{ status: number; body: string }>;
  /** Resolves with the local URI, and rejects for an HTTP error status. */
  downloadFile(name: string, options: TransferOptions): Promise<string>;
  openFile(uri: string, mimeType: string): Promise<void>;
  shareFile(uri: string, mimeType: string): Promise<void>;
  clearDownloads(): Promise<void>;
  /** Copies a picked file out of the cache, which the OS may purge. */
  retainFile(file: LocalFile, retainedName: string): Promise<void>;
  findRetainedFile(retainedName: string): LocalFile | null;
  deleteRetainedFile(retainedName: string): void;
}

export type NotificationLink = Pick<Notification, 'id' | 'staffId' | 'refType' | 'refId'>;

export interface ReminderLink {
  reminderKind: 'class' | 'check_out';
  staffId: string;
  /** A session id or a date, by `reminderKind`. */
  refId: string;
}

export interface Reminder extends ReminderLink {
  title: string;
  body: string;
  remindAt: Date;
}

export type TapLink = NotificationLink | ReminderLink;

export interface SystemNotifications {
  requestPermission(): Promise<void>;
  isPermissionGranted(): Promise<boolean>;
  presentNotification(notification: Notification): Promise<void>;
  /** Reports the tap that started the app, if any, then every later one. */
  watchTaps(listener: (link: TapLink) => void): Unsubscribe;
  /** Makes `reminders` the only scheduled ones of `kind`. They fire while the app is closed. */
  replaceReminders(kind: Reminder['reminderKind'], reminders: Reminder[]): Promise<void>;
  /** Removes the shown and the scheduled notifications. */
  clearNotifications(): Promise<void>;
}

export interface LinkService {
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<unknown>;
  shareUrl(url: string): Promise<unknown>;
}

export interface DatePickerProps {
  mode: 'date' | 'time';
  title: string;
  /** `YYYY-MM-DD` or `HH:mm`, by `mode`. */
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onSelect: (value: string) => void;
  onDismiss: () => void;
}

/** Everything that the app needs from the device. An entry point builds one. */
export interface Services {
  apiUrl: string;
  httpAdapter: AxiosAdapter;
  clock: { now(): Date };
  tokenStore: TokenStore;
  database: SqlDatabase;
  network: NetworkMonitor;
  location: LocationService;
  camera: CameraService;
  files: FileService;
  links: LinkService;
  notifications: SystemNotifications;
  createPushChannel: (getAccessToken: () => Promise<string>) => PushChannel;
  /** Open for as long as it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
  openSettings: () => void;
}
