import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';

import type { Language } from '~/contracts/language';
import type { BillingService } from '~/lib/billing/billingService';
import type { SqlConnection } from '~/lib/database/database';
import type { Subscribe } from '~/lib/emitter';

export interface FirebaseConnection {
  auth: Auth;
  functions: Functions;
  /** How many function calls the platform's HTTP client sends at once, if it queues the rest. */
  maxConcurrentCallCount?: number;
  /** Creates the client on first use, so that the app has none while sync is off. */
  getFirestore(): Firestore;
}

/** The device keychain. Keys must match `/^[\w.-]+$/`. */
export interface SecretStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  /** Removes every secret, including those that the keychain kept from an earlier install. */
  clear(): Promise<void>;
}

export interface OAuthBrowser {
  /** Resolves to the URL that the browser returned to the app with, or null if the user cancelled. */
  authorize(authorizationUrl: string): Promise<string | null>;
}

export interface DocumentService {
  /** Prints `html` to an A4 PDF named `fileName` and resolves to the file's URI. */
  printPdf(html: string, fileName: string): Promise<string>;
  sharePdf(uri: string): Promise<void>;
  shareText(text: string): Promise<void>;
  deleteAllFiles(): Promise<void>;
}

export interface ImagePicker {
  /** Resolves to a data URI of at most `maxLength` characters, or null if the user cancelled. */
  pickImage(maxLength: number): Promise<string | null>;
}

export interface NetworkStatus {
  isOnline(): boolean;
  subscribe: Subscribe;
}

export interface Clock {
  getTimeMs(): number;
}

/** Everything that differs outside a production phone. An entry point hands these to `AppRoot`. */
export interface Services {
  firebase: FirebaseConnection;
  openSqlConnection(): Promise<SqlConnection>;
  secrets: SecretStore;
  billing: BillingService;
  oauthBrowser: OAuthBrowser;
  documents: DocumentService;
  imagePicker: ImagePicker;
  network: NetworkStatus;
  clock: Clock;
  createId(): string;
  getDeviceLanguage(): Language;
  openUrl(url: string): Promise<void>;
}
