import { addSection, createSelect, loadControl, saveControl } from './form.js';

const MODES = ['online', 'no-thumbnail', 'offline', 'page-only'];

addSection(
  'Cameras',
  Object.entries(await loadControl('cameras')).map(([id, currentMode]) =>
    createSelect(id, MODES, currentMode, (mode) => saveControl(`cameras/${id}`, { mode })),
  ),
);
