import { addSection, createNumberInput, loadControl, saveControl } from './form.js';

const state = await loadControl('pharmacies');

addSection('Pharmacies', [
  createNumberInput('source delay in days', 1, state.delayDays, (delayDays) =>
    saveControl('pharmacies', { delayDays }),
  ),
]);
