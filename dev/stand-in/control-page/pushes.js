import { addSection, createElement, createSelect, loadControl, saveControl } from './form.js';

const OPTIONS = {
  permission: ['undetermined', 'granted', 'denied'],
  gateway: ['normal', 'fail', 'unregistered'],
};
const LISTED_PUSH_COUNT = 5;
const REFRESH_INTERVAL_MS = 2000;

const controls = await loadControl('push');
const pushList = createElement('div', {}, createElement('p', {}, 'No push has been recorded.'));

function createPushRow({ receivedAt, title, message }) {
  const heading = `${new Date(receivedAt).toLocaleTimeString()} ${title}`;
  return createElement('p', {}, createElement('strong', {}, heading), createElement('br'), message);
}

async function refreshPushList() {
  const pushes = await loadControl('pushes');
  if (pushes.length === 0) return;
  pushList.replaceChildren(...pushes.slice(-LISTED_PUSH_COUNT).reverse().map(createPushRow));
}

addSection('Pushes', [
  ...Object.entries(OPTIONS).map(([name, options]) =>
    createSelect(name, options, controls[name], (value) => saveControl('push', { [name]: value })),
  ),
  pushList,
]);
setInterval(refreshPushList, REFRESH_INTERVAL_MS);
await refreshPushList();
