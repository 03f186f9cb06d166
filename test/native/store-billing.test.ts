import { runTool } from './run-tool';

function resolveBillingModule(platform) {
  const output = runTool('expo-modules-autolinking', ['resolve', '--platform', platform, '--json']);
  return JSON.parse(output).modules.find((module) => module.packageName === 'store-billing');
}

it('links the billing pod and its module class on iOS', () => {
  expect(resolveBillingModule('apple')).toMatchObject({
    pods: [{ podName: 'StoreBilling' }],
    modules: [{ class: 'StoreBillingModule' }],
  });
});

it('links the billing project and its module class on Android', () => {
  expect(resolveBillingModule('android')).toMatchObject({
    projects: [{ modules: [{ classifier: 'app.yoroz.storebilling.StoreBillingModule' }] }],
  });
});
