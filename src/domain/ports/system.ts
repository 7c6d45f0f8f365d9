import type { Settings } from '../entities/settings';

export interface Clipboard {
  readText(): Promise<string>;
  /** Fails silently above about 1 MB on Android; read large text back to confirm it. */
  writeText(text: string): Promise<void>;
}

export interface Printer {
  /** Opens the system print dialog. Resolving does not mean that anything was printed. */
  printHtml(html: string, jobName: string): Promise<void>;
}

export interface Haptics {
  triggerSelection(): void;
  triggerImpact(): void;
}

export interface KeepAwake {
  setEnabled(isEnabled: boolean): void;
}

export interface ScreenReader {
  isEnabled(): Promise<boolean>;
}

export interface SystemAppearance {
  /** Themes what the system draws for the app, such as the navigation bar and the share sheet. */
  setTheme(theme: Settings['theme']): void;
}

export interface DeviceLocale {
  /** BCP 47 tags in order of preference. */
  getLanguageTags(): string[];
}

export interface Clock {
  getCurrentDate(): Date;
}

export interface IdGenerator {
  /** Returns a unique string of lower-case letters and digits. */
  generateId(): string;
}

export interface SplashScreen {
  hideSplashScreen(): void;
}
