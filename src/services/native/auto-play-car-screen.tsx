import Ionicons from '@expo/vector-icons/Ionicons';
import {
  type ColorScheme,
  HybridAutoPlay,
  ListTemplate,
  type ListTemplateConfig,
  MapTemplate,
  MessageTemplate,
  type RootComponentInitialProps,
  setIconFont,
  type TextButton,
  useSafeAreaInsets,
  AutoPlayModules,
} from '@iternio/react-native-auto-play';
import { Platform } from 'react-native';
import { create } from 'zustand';

import type {
  CarEvent,
  CarListTemplate,
  CarMapTemplate,
  CarMessage,
  CarMode,
  CarRow,
  CarScreen,
} from '../car-screen';
import {
  convertButton,
  convertMapButton,
  convertRows,
  convertTextButton,
} from './auto-play-values';

let lastOperation = Promise.resolve();

/** The native side runs operations concurrently, and CarPlay rejects overlapping presentations. */
function enqueueOperation(runOperation: () => Promise<void>): void {
  lastOperation = lastOperation
    .then(() => (HybridAutoPlay.isConnected() ? runOperation() : undefined))
    .catch((error: unknown) => console.warn('Car template operation failed', error));
}

function returnToRoot(): void {
  enqueueOperation(() => HybridAutoPlay.popToRootTemplate());
}

const ANDROID_BACK_HEADER = { startHeaderAction: { type: 'back', onPress: returnToRoot } } as const;

function addListener(event: CarEvent, listener: () => void): void {
  if (event === 'resume') {
    HybridAutoPlay.addListenerRenderState(AutoPlayModules.AutoPlayRoot, (state) => {
      if (state === 'didAppear') listener();
    });
  } else {
    HybridAutoPlay.addListener(event === 'connect' ? 'didConnect' : 'didDisconnect', listener);
  }
}

function showMap({ Surface, buttons, ...template }: CarMapTemplate): void {
  const useChangedScheme = create<ColorScheme | null>(() => null);
  function MapSurface({ window: { width, height }, colorScheme }: RootComponentInitialProps) {
    const insets = useSafeAreaInsets();
    const themeName = useChangedScheme() ?? colorScheme;
    return <Surface width={width} height={height} insets={insets} themeName={themeName} />;
  }

  const first = convertButton(buttons[0]);
  const second = convertButton(buttons[1]);
  const third = convertButton(buttons[2]);
  const fourth = convertButton(buttons[3]);
  const map = new MapTemplate({
    component: MapSurface,
    headerActions: {
      android: [first, second, third, fourth],
      ios: {
        leadingNavigationBarButtons: [first, second],
        trailingNavigationBarButtons: [third, fourth],
      },
    },
    mapButtons: [
      convertMapButton('add', template.onZoomIn),
      convertMapButton('remove', template.onZoomOut),
    ],
    onAppearanceDidChange: (colorScheme) => useChangedScheme.setState(colorScheme),
    // On Android `onWillAppear` runs once at most, and not on a return to the template.
    onDidAppear: template.onAppear,
    onDidDisappear: template.onDisappear,
    // Required, although the app never starts a navigation session.
    onStopNavigation: () => undefined,
  });
  enqueueOperation(() => map.setRootTemplate());
}

function createList(
  { title, onAppear, onDisappear }: CarListTemplate,
  config: Pick<ListTemplateConfig, 'headerActions' | 'sections'>,
) {
  let isClosed = false;
  const list = new ListTemplate({
    ...config,
    title: { text: title },
    onDidAppear: onAppear,
    onDidDisappear: onDisappear,
    onPopped: () => {
      isClosed = true;
    },
  });
  function setRows(rows: CarRow[]): void {
    if (!isClosed) enqueueOperation(() => list.updateSections(convertRows(rows)));
  }
  return { list, setRows };
}

function showMessage({
  title,
  message,
  confirmButton,
  dismissTitle,
  autoDismissMs,
}: CarMessage): void {
  if (!HybridAutoPlay.isConnected()) return;

  const dismiss = convertTextButton({ title: dismissTitle, onPress: returnToRoot });
  const buttons: [TextButton] | [TextButton, TextButton] = confirmButton
    ? [{ ...convertTextButton(confirmButton), style: 'confirm' }, dismiss]
    : [dismiss];
  const template = new MessageTemplate({
    title: { text: title },
    // A CarPlay alert has a single text.
    message: { text: Platform.OS === 'ios' ? `${title}\n${message}` : message },
    headerActions: ANDROID_BACK_HEADER,
    actions: { android: buttons, ios: buttons },
    autoDismissMs,
  });
  enqueueOperation(() => template.push());
}

export function createAutoPlayCarScreen(mode: CarMode): CarScreen {
  setIconFont('Ionicons', Ionicons.glyphMap as Record<string, number>);
  // An operation that the disconnection interrupted may never settle.
  addListener('disconnect', () => {
    lastOperation = Promise.resolve();
  });
  return {
    mode,
    isConnected: () => HybridAutoPlay.isConnected(),
    addListener,
    showMap,
    showMenu(template, rows) {
      const { list, setRows } = createList(template, {
        headerActions: { android: { startHeaderAction: { type: 'appIcon' } } },
        sections: convertRows(rows),
      });
      enqueueOperation(() => list.setRootTemplate());
      return { setRows };
    },
    pushList(template, loadingText) {
      const { list, setRows } = createList(template, {
        headerActions: { android: ANDROID_BACK_HEADER },
        // Without sections, Android Auto shows a spinner and CarPlay a blank screen.
        sections:
          Platform.OS === 'ios'
            ? { type: 'default', items: [{ type: 'text', title: { text: loadingText } }] }
            : undefined,
      });
      // A double tap would otherwise exceed CarPlay's depth limit.
      returnToRoot();
      enqueueOperation(() => list.push());
      return { setRows };
    },
    showMessage,
  };
}
