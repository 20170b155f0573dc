import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Appearance } from '../../theme';
import type { NotificationPoller, PushGateway } from '../pushGateway';
import type { MapViewProps } from './mapTypes';

/** `blocked` means denied for good: the system no longer asks, and only its settings can grant access. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export type PermissionAdapter = {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
};

type LocalFile = { uri: string; name: string; mimeType: string };

export type ScannerViewProps = {
  /** Fires once per code while it stays in view, and again after it has been out of view for a moment. */
  onScan(code: string): void;
  isTorchOn?: boolean;
  /** False ignores codes, for example while a dialog covers the camera. Defaults to true. */
  isActive?: boolean;
  style?: StyleProp<ViewStyle>;
};

export type CameraViewHandle = {
  /** Resolves to the URI of a temporary JPEG that is already shrunk for upload. */
  takePhoto(): Promise<string>;
};

export type CameraViewProps = {
  ref: Ref<CameraViewHandle>;
  /** `takePhoto` rejects until this has fired. */
  onReady?(): void;
  isTorchOn?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** Both views draw the camera picture only, and need the permission to be granted before they mount. */
export type CameraAdapter = PermissionAdapter & {
  ScannerView: ComponentType<ScannerViewProps>;
  CameraView: ComponentType<CameraViewProps>;
};

export type SignaturePadHandle = {
  clear(): void;
  /** Resolves to the URI of a temporary PNG (dark ink on white or on transparency), or to null when nothing is drawn. */
  readSignature(): Promise<string | null>;
};

export type SignaturePadProps = {
  ref: Ref<SignaturePadHandle>;
  accessibilityLabel: string;
  /** A parent that scrolls must disable scrolling between these two calls. */
  onStrokeStart?(): void;
  onStrokeEnd?(): void;
  style?: StyleProp<ViewStyle>;
};

export type DevicePosition = {
  lat: number;
  lng: number;
  accuracyMeters: number | null;
  /** When the fix was taken, in milliseconds since the epoch. */
  timestamp: number;
};

/** The text of the notification that Android shows for as long as tracking runs. */
export type TrackingNotice = { title: string; body: string };

export type LocationAdapter = PermissionAdapter & {
  /** Resolves to null, and never rejects, without permission or without a fix within `timeoutMs`. */
  getCurrentPosition(timeoutMs: number): Promise<DevicePosition | null>;
  /** Keeps fixes coming in the background too. Call it while the app is visible. Safe to repeat. */
  startTracking(notice: TrackingNotice): Promise<void>;
  /** Also stops tracking that an earlier run of the app started. Safe to repeat. */
  stopTracking(): Promise<void>;
  /** Receives the tracked fixes, a few seconds apart at least. Returns the function that removes the listener. */
  onPosition(listener: (position: DevicePosition) => void | Promise<void>): () => void;
};

export type TokenStorage = {
  /** Null means that no token is stored. A rejection means that the storage is unreadable for now. */
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
};

export type FileAdapter = {
  /** Copies a temporary image to durable storage. Persist `name` only: the directory changes between builds. */
  saveMedia(sourceUri: string, name: string): Promise<void>;
  /** The current URI of a saved image, or null when there is no such file. */
  getMediaUri(name: string): string | null;
  deleteMedia(name: string): Promise<void>;
  appendFormPart(form: FormData, fieldName: string, file: LocalFile): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickDocument(mimeTypes: string[]): Promise<(LocalFile & { sizeBytes: number | null }) | null>;
  /** Writes bytes to a temporary file and opens the share sheet with it. */
  shareFile(content: Uint8Array, fileName: string, mimeType: string): Promise<void>;
  shareText(text: string): Promise<void>;
};

/** Mount it to open the picker, and unmount it in either callback. */
export type DateTimePickerProps = {
  mode: 'date' | 'time';
  title: string;
  /** `YYYY-MM-DD` for a date and `HH:mm` for a time. Neither has a time zone. */
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onConfirm(value: string): void;
  onDismiss(): void;
};

export type HapticFeedback = 'success' | 'warning' | 'error' | 'selection';

/** Everything that the app needs from the phone. `index.ts` passes the native implementations. */
export type DeviceAdapters = {
  MapView: ComponentType<MapViewProps>;
  SignaturePad: ComponentType<SignaturePadProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  camera: CameraAdapter;
  location: LocationAdapter;
  tokenStorage: TokenStorage;
  files: FileAdapter;
  createId(): string;
  playHaptic(feedback: HapticFeedback): void;
  /** Opens a `tel:`, `mailto:` or maps link. Rejects when no app handles it. */
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
  /** Themes what the system draws for the app, such as Android's date picker and the maps. */
  setAppearance(appearance: Appearance): void;
  createPushGateway(startPolling: NotificationPoller): PushGateway;
};
