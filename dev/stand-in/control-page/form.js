export async function loadControl(path) {
  const response = await fetch(`/controls/${path}`);
  return response.json();
}

export async function saveControl(path, body) {
  const response = await fetch(`/controls/${path}`, {
    method: 'PUT',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  document.querySelector('#status').textContent = response.ok
    ? `Saved ${path}.`
    : await response.text();
}

export function createElement(tagName, properties, ...children) {
  const element = document.createElement(tagName);
  element.append(...children);
  return Object.assign(element, properties);
}

export function createSelect(label, options, value, onChange) {
  const select = createElement(
    'select',
    { value, onchange: () => onChange(select.value) },
    ...options.map((option) => new Option(option)),
  );
  return createElement('label', {}, label, select);
}

export function createNumberInput(label, step, value, onChange) {
  const input = createElement('input', {
    type: 'number',
    step,
    value,
    onchange: () => onChange(input.valueAsNumber),
  });
  return createElement('label', {}, label, input);
}

export function addSection(title, rows) {
  document
    .querySelector('main')
    .append(createElement('section', {}, createElement('h2', {}, title), ...rows));
}
