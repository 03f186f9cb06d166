/** The native side of react-native-auto-play: a car that keeps a stack of template configs. */
export const carHost = { isConnected: false, stack: [], updateCount: 0 };

const configsById = new Map();
let listeners = [];

function addListener(event, listener) {
  listeners.push({ event, listener });
  if (event === 'didConnect' && carHost.isConnected) listener();
  return () => undefined;
}

export function emitCarEvent(event, value) {
  listeners.filter((entry) => entry.event === event).forEach(({ listener }) => listener(value));
}

export function setCarConnected(isConnected) {
  Object.assign(carHost, { isConnected, stack: [] });
  configsById.clear();
  emitCarEvent(isConnected ? 'didConnect' : 'didDisconnect');
}

export function resetCarHost() {
  listeners = [];
  carHost.updateCount = 0;
  setCarConnected(false);
}

function createTemplate(config) {
  if (!carHost.isConnected) throw new Error('createTemplate failed, carContext not found');
  configsById.set(config.id, config);
}

function getConfig(templateId) {
  if (!configsById.has(templateId)) throw new Error(`templateNotFound(${templateId})`);
  return configsById.get(templateId);
}

function setStack(stack) {
  const previousStack = carHost.stack;
  if (stack.at(-1) === previousStack.at(-1)) return;
  carHost.stack = stack;
  stack.at(-1).onDidAppear?.();
  previousStack.at(-1)?.onDidDisappear?.();
  for (const removedConfig of previousStack.filter((config) => !stack.includes(config))) {
    configsById.delete(removedConfig.id);
    removedConfig.onPopped?.();
  }
}

const hybridObjects = {
  AutoPlay: {
    addListener,
    addListenerRenderState: (_moduleName, listener) => addListener('renderState', listener),
    addSafeAreaInsetsListener: (_moduleName, listener) => addListener('insets', listener),
    isConnected: () => carHost.isConnected,
    setRootTemplate: async (templateId) => setStack([getConfig(templateId)]),
    // A message replaces the previous message.
    pushTemplate: async (templateId) =>
      setStack([...carHost.stack.filter((config) => !config.message), getConfig(templateId)]),
    popToRootTemplate: async () => setStack(carHost.stack.slice(0, 1)),
  },
  MapTemplate: { createMapTemplate: createTemplate },
  MessageTemplate: { createMessageTemplate: createTemplate },
  ListTemplate: {
    createListTemplate: createTemplate,
    async updateListTemplateSections(templateId, sections) {
      getConfig(templateId).sections = sections;
      carHost.updateCount += 1;
    },
  },
  AndroidWindowInformation: {
    addWindowInformationListener: (_moduleName, listener) => addListener('window', listener),
  },
  Cluster: { addListener: () => undefined },
  CarPlayDashboard: { addListener: () => undefined },
};

export const NitroModules = { createHybridObject: (name) => hybridObjects[name] };
