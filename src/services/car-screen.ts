import type { ComponentType } from 'react';

import type { IconName } from '@/components/icon';
import type { ColorName, Theme } from '@/theme';

import type { MapPadding } from './map-view';

/** `templates` is for a build without the approval to draw a map. */
export type CarMode = 'map' | 'templates';

/** `resume` is the driver's return from another app on the car's screen. */
export type CarEvent = 'connect' | 'disconnect' | 'resume';

export interface CarTextButton {
  title: string;
  onPress: () => void;
}

export type CarButton = CarTextButton | { icon: IconName; onPress: () => void };

export interface CarRow {
  /** Android Auto closes an app that keeps changing titles, so changing values go in `detail`. */
  title: string;
  detail?: string;
  icon: IconName;
  iconColor: ColorName;
  onPress?: () => void;
}

export interface CarVisibilityHandlers {
  onAppear: () => void;
  onDisappear: () => void;
}

export interface CarSurfaceProps {
  width: number;
  height: number;
  /** The edges that the car's own controls cover. */
  insets: MapPadding;
  themeName: Theme['name'];
}

export interface CarMapTemplate extends CarVisibilityHandlers {
  /** Rendered as a React root of its own, without the phone's contexts. */
  Surface: ComponentType<CarSurfaceProps>;
  buttons: [CarButton, CarButton, CarButton, CarButton];
  onZoomIn: () => void;
  onZoomOut: () => void;
}

export interface CarListTemplate extends CarVisibilityHandlers {
  title: string;
}

interface CarListHandle {
  /** Does nothing once the list is closed. */
  setRows: (rows: CarRow[]) => void;
}

export interface CarMessage {
  title: string;
  message: string;
  confirmButton?: CarTextButton;
  /** The title of the button that returns to the root template. */
  dismissTitle: string;
  autoDismissMs?: number;
}

/** CarPlay or Android Auto. The root is a map or a menu, with at most one template above it. */
export interface CarScreen {
  mode: CarMode;
  isConnected: () => boolean;
  /** A `connect` listener also runs when the car is already connected. */
  addListener: (event: CarEvent, listener: () => void) => void;
  showMap: (template: CarMapTemplate) => void;
  showMenu: (template: CarListTemplate, rows: CarRow[]) => CarListHandle;
  /** Replaces the current list, if any. It is in its loading state until the first `setRows`. */
  pushList: (template: CarListTemplate, loadingText: string) => CarListHandle;
  /** Replaces the current message, if any. Does nothing after a disconnection. */
  showMessage: (message: CarMessage) => void;
}
