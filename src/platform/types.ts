import type {ComponentType} from 'react';
import type {Notification} from '../../domain/api/notifications';
import type {Bounds, Coordinates} from '../../domain/rules/geo';

/** Everything that differs between phones, the web and development. An entry point passes it to `<App>`. */
export interface PlatformAdapters {
  apiUrl: string;
  secrets: SecretStore;
  locator: Locator;
  maps: MapViews | null;
  notifier: Notifier | null;
  pushChannel: PushChannel | null;
  crashReporter: CrashReporter;
  photoPicker: PhotoPicker;
  sharer: Sharer;
  PaymentSheet: ComponentType<PaymentSheetProps>;
  RemoteImage: ComponentType<RemoteImageProps>;
}

/** Storage for the serialized tokens of the current session. */
export interface SecretStore {
  readSecret(): Promise<string | null>;
  writeSecret(value: string): Promise<void>;
  deleteSecret(): Promise<void>;
}

export type LocationResult =
  | {status: 'found'; coordinates: Coordinates}
  | {status: 'denied' | 'unavailable' | 'timeout'};

export interface Locator {
  /** Requests permission when needed. Always settles and never rejects. */
  getPosition(): Promise<LocationResult>;
}

export interface PushChannel {
  register(): Promise<string | null>;
  /** Returns the function that unsubscribes `callback`. */
  onMessage(callback: (message: Notification) => void): () => void;
}

export interface DeviceNotification {
  /** A notification with the same `id` replaces the previous one. */
  id: string;
  title: string;
  body: string;
  /** In-app path that a press opens, such as `/bookings/<id>`. */
  path: string;
}

export interface ScheduledNotification extends DeviceNotification {
  /** Epoch milliseconds on the device clock. */
  triggerAt: number;
}

export interface Notifier {
  requestPermission(): Promise<boolean>;
  showNotification(notification: DeviceNotification): Promise<void>;
  /** Makes the device's pending triggers equal to `notifications`, skipping those in the past. */
  replaceSchedule(notifications: ScheduledNotification[]): Promise<void>;
  /** Removes displayed and pending notifications. */
  clearNotifications(): Promise<void>;
  /** Also reports the press that launched the app. Returns the unsubscribe function. */
  onPress(callback: (path: string) => void): () => void;
}

export interface CrashReporter {
  setUserId(userId: string | null): void;
  reportError(error: Error): void;
}

export interface PickedPhoto {
  previewUri: string;
  byteCount: number | null;
  appendToForm(form: FormData, fieldName: string): void;
}

export type PhotoPickResult =
  | {status: 'picked'; photos: PickedPhoto[]}
  | {status: 'cancelled' | 'denied' | 'failed'};

export interface PhotoPicker {
  pickPhotos(maxCount: number): Promise<PhotoPickResult>;
}

export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface Sharer {
  /** Resolves to `copied` where there is no share sheet and the text went to the clipboard. */
  shareText(text: string): Promise<'shared' | 'copied' | 'dismissed'>;
  shareFile(file: TextFile): Promise<void>;
}

/** Mounting the component opens the gateway's checkout page. */
export interface PaymentSheetProps {
  checkoutUrl: string;
  returnUrl: string;
  labels: {
    title: string;
    close: string;
    loadError: string;
    retry: string;
    noUpiApp: string;
  };
  /** Called when the user closes the page or the gateway navigates to `returnUrl`. Neither proves a payment. */
  onClose(): void;
}

/** An image that covers its parent. */
export interface RemoteImageProps {
  uri: string;
  /** Omit it for an image that is decorative. */
  label?: string;
  onError(): void;
}

export interface MapPin extends Coordinates {
  id: string;
  label: string;
  accessibilityLabel: string;
}

export interface ClusterMapProps {
  /** The camera moves whenever `center` or `zoom` changes value. */
  center: Coordinates;
  zoom: number;
  pins: MapPin[];
  selectedPinId: string | null;
  isDark: boolean;
  onPinPress(pinId: string): void;
  /** Called after the first layout and after each camera movement. */
  onBoundsChange(bounds: Bounds): void;
}

export interface DraggablePinMapProps {
  position: Coordinates;
  isDark: boolean;
  accessibilityLabel: string;
  onPositionChange(position: Coordinates): void;
}

export interface MapViews {
  ClusterMap: ComponentType<ClusterMapProps>;
  DraggablePinMap: ComponentType<DraggablePinMapProps>;
}
