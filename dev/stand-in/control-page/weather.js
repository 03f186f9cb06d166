import { addSection, createNumberInput, createSelect, loadControl, saveControl } from './form.js';

const CONDITIONS = ['clear', 'partly_cloudy', 'cloudy', 'fog', 'rain', 'snow', 'thunderstorm'];

addSection(
  'Weather',
  (await loadControl('weather')).flatMap((item) => [
    createSelect(item.id, CONDITIONS, item.condition, (condition) =>
      saveControl(`weather/${item.id}`, { condition }),
    ),
    createNumberInput(`${item.id} °C`, 0.1, item.tempC, (tempC) =>
      saveControl(`weather/${item.id}`, { tempC }),
    ),
  ]),
);
