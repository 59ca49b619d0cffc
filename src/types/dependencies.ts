import type { ComponentType, ReactElement } from "react";
import type { Currency } from "../utils/money";

export type Tokens = { accessToken: string; refreshToken: string };

export type TokenStorage = {
  /** Resolves to null when no tokens are stored, and rejects when the storage is unreadable. */
  readTokens: () => Promise<Tokens | null>;
  writeTokens: (tokens: Tokens) => Promise<void>;
  clearTokens: () => Promise<void>;
};

export type Coordinates = { lat: number; lng: number };

export type MapMarker = Coordinates & {
  id: string;
  label: string;
  radiusM?: number;
  /** Drawn centered on the coordinates. */
  content: ReactElement;
};

/** A center, and the extent around it in degrees. */
export type MapRegion = Coordinates & { latDelta: number; lngDelta: number };

export type MapViewProps = {
  /** The map moves whenever this value changes. */
  region: MapRegion;
  markers: MapMarker[];
  isDark: boolean;
  showsUserLocation: boolean;
  /** Receives a tap on the map or the end of a marker drag. Without it the map is read-only. */
  onSelectCoordinates?: (coordinates: Coordinates) => void;
};

/** Mounted while open. Values are wall-clock times with no zone, as "2027-03-20T10:00". */
export type DateTimePickerProps = {
  value: string;
  /** Asks for no time of day, and keeps that of `value`. */
  isDateOnly?: boolean;
  isDark: boolean;
  onChange: (value: string) => void;
  onClose: () => void;
};

export type CardResult =
  | { outcome: "paid"; paymentRef: string }
  | { outcome: "declined" | "cancelled" };

export type CardReader = {
  /** Takes one payment. Rejects only if its outcome is unknown, and the seller is then asked. */
  start: (amountCents: number, currency: Currency) => Promise<CardResult>;
  /** The reader's own user interface, which the app keeps mounted. */
  Prompt?: ComponentType;
};

export type HapticEvent = "reorder" | "success" | "refusal";

/** Everything that needs a phone. index.js passes the native implementations. */
export type AppDependencies = {
  apiUrl: string;
  appVersion: string;
  tokenStorage: TokenStorage;
  cardReader: CardReader;
  /** Null when no Maps key is configured. */
  MapView: ComponentType<MapViewProps> | null;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  requestLocationPermission: () => Promise<boolean>;
  triggerHaptic: (event: HapticEvent) => void;
  /** Both share functions also resolve when the user cancels. */
  shareText: (text: string) => Promise<void>;
  shareCsv: (fileName: string, content: Blob) => Promise<void>;
  /** Delivers the link that launched the app and each later one. Returns the unsubscriber. */
  subscribeToLinks: (listener: (url: string) => void) => () => void;
};
