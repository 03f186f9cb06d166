import { addSection, createNumberInput, loadControl, saveControl } from './form.js';

addSection(
  'Current time ÷ normal time',
  Object.entries(await loadControl('routes')).map(([id, currentRatio]) =>
    createNumberInput(id, 0.05, currentRatio, (ratio) => saveControl(`routes/${id}`, { ratio })),
  ),
);
