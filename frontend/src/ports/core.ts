import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';
import type { HostInstance } from 'react-native';

import type { Coordinate } from '@/domain/geo/types';
import type { Units } from '@/domain/settings/settings';

export type Unsubscribe = () => void;

export interface Clock {
  getNowMs(): number;
  /** Android may suspend timers while the screen is locked; guidance must not depend on them. */
  setTimer(callback: () => void, delayMs: number): Unsubscribe;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
}

/** A value that the device owns. A zustand store satisfies this interface. */
export interface Observable<Value> {
  getState(): Value;
  getInitialState(): Value;
  subscribe(listener: (value: Value, previousValue: Value) => void): Unsubscribe;
}

export interface ScreenReader {
  isEnabled: Observable<boolean>;
  announce(text: string): void;
  focus(view: HostInstance): void;
}

export type DeviceLocale = { languageCodes: string[]; units: Units; uses24HourClock: boolean };

export type MapViewProps = {
  points: Coordinate[];
  hazards: Coordinate[];
  walker: (Coordinate & { headingDeg: number | null }) | null;
  /** The visible area contains these coordinates. */
  focus: Coordinate[];
};

export type CoreAdapters = {
  apiUrl: string;
  /** The HTTP transport; axios's default when absent. */
  httpAdapter?: AxiosAdapter;
  clock: Clock;
  storage: KeyValueStorage;
  createUuid: () => string;
  locale: DeviceLocale;
  isOnline: Observable<boolean>;
  isForeground: Observable<boolean>;
  screenReader: ScreenReader;
  MapView: ComponentType<MapViewProps>;
};
