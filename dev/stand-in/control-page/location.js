import { addSection, createNumberInput, createSelect, loadControl, saveControl } from './form.js';

const state = await loadControl('location');
const position = { ...state.position };

addSection('Phone location', [
  createSelect(
    'permission',
    ['undetermined', 'granted', 'denied'],
    state.permission,
    (permission) => saveControl('location', { permission }),
  ),
  ...['lat', 'lng'].map((axis) =>
    createNumberInput(axis, 0.001, position[axis], (degrees) => {
      position[axis] = degrees;
      return saveControl('location', { position });
    }),
  ),
]);
