import { addSection, createSelect, loadControl, saveControl } from './form.js';

const OPTIONS_BY_FIELD = {
  storeMode: ['normal', 'no-offer', 'fail', 'stall'],
  subscription: ['none', 'active', 'expired', 'restorable'],
  purchaseOutcome: ['purchased', 'pending', 'cancelled', 'refused'],
};

const state = await loadControl('billing');

addSection(
  'Billing',
  Object.entries(OPTIONS_BY_FIELD).map(([field, options]) =>
    createSelect(field, options, state[field], (value) =>
      saveControl('billing', { [field]: value }),
    ),
  ),
);
