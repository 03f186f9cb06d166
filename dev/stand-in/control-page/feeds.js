import { addSection, createSelect, loadControl, saveControl } from './form.js';

const MODES = ['normal', 'fail', 'stall', 'empty'];

addSection(
  'Feeds',
  Object.entries(await loadControl('feeds')).map(([name, currentMode]) =>
    createSelect(name, MODES, currentMode, (mode) => saveControl(`feeds/${name}`, { mode })),
  ),
);
