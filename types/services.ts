import type { ComponentType } from 'react';

import type { NotificationService } from './notifications';
import type { Appearance } from './records';
import type { StorageService } from './storage';

export interface Clock {
  /** Wall-clock time. Keeps running during sleep; the user can change it. */
  getEpochMs(): number;
  /** Monotonic time on the same clock as a touch event's `timestamp`. Stops during sleep. */
  getUptimeMs(): number;
  /** The current IANA time zone name. */
  getTimeZone(): string;
}

/** `inactive`: on screen, but under a call banner, the notification shade or a system dialog. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface LifecycleService {
  /** The same state may be reported twice in a row. Returns the unsubscribe function. */
  subscribeToState(listener: (state: LifecycleState) => void): () => void;
}

export type SharedFileType = 'json' | 'pdf' | 'sqlite';

export interface FileService {
  /** Writes `contents` into the export cache and returns the file's URI. */
  writeCacheFile(fileName: string, contents: string): Promise<string>;
  /** Opens the share sheet. Resolves to false if sharing is unavailable; true does not mean that the user shared. */
  shareFile(uri: string, type: SharedFileType): Promise<boolean>;
  /** Deletes every cached export, report and temporary share file. */
  clearCache(): Promise<void>;
}

export type PaperSize = 'a4' | 'letter';

export interface PrintService {
  /** Renders `html` to a PDF in the export cache and returns the file's URI. */
  renderPdf(options: { html: string; fileName: string; paperSize: PaperSize }): Promise<string>;
}

export interface SpeechService {
  /** Speaks with an on-device voice. Resolves when speech ends or is stopped; to false if no such voice exists. */
  speak(text: string): Promise<boolean>;
  stop(): void;
}

export interface TimePickerProps {
  label: string;
  /** `HH:mm`. */
  time: string;
  onChange(time: string): void;
}

/** Everything that the app needs from the device. The entry point supplies it. */
export interface Services {
  appVersion: string;
  clock: Clock;
  files: FileService;
  lifecycle: LifecycleService;
  notifications: NotificationService;
  printer: PrintService;
  speech: SpeechService;
  storage: StorageService;
  /** A control that shows a time of day and opens the system's picker. */
  TimePicker: ComponentType<TimePickerProps>;
  createId(): string;
  /** An unsigned 32-bit seed for `createRandom`. */
  createSeed(): number;
  hideSplashScreen(): void;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): () => void;
  playTapHaptic(): void;
  /** Applies the appearance to the system's own views, such as pickers and scroll indicators. */
  setNativeAppearance(appearance: Appearance): void;
}
