import { readFileSync } from 'node:fs';
import Bugsnag from '@bugsnag/react-native';
import { NativeModules } from 'react-native';
import {
  createNativeCrashReportService,
  SENSITIVE_WORD_PATTERN,
} from './NativeCrashReportService';

// The real JavaScript client runs against a mock of its native module, which does all delivery.
jest.mock('react-native', () => {
  const reactNative = jest.requireActual('react-native');
  // Without this global, Bugsnag assumes a remote debugger and starts a stub client.
  Object.assign(globalThis, { RN$Bridgeless: true });
  reactNative.NativeModules.BugsnagReactNativeEmitter = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  reactNative.NativeModules.BugsnagReactNative = {
    configure: () => ({ apiKey: 'a'.repeat(32), enabledBreadcrumbTypes: [] }),
    resumeSessionOnStartup: jest.fn(),
    leaveBreadcrumb: jest.fn(),
    getPayloadInfo: () => ({ breadcrumbs: [] }),
    dispatch: jest.fn(),
  };
  return reactNative;
});

const API_KEY = 'a'.repeat(32);
const PIN = '482913';
const nativeClient = NativeModules.BugsnagReactNative;

function captureReport(triggerReport: () => void): Promise<string> {
  return new Promise((resolve) => {
    nativeClient.dispatch.mockImplementationOnce((report: unknown) =>
      resolve(JSON.stringify(report))
    );
    triggerReport();
  });
}

describe('without an API key', () => {
  it('does not start Bugsnag', () => {
    const start = jest.spyOn(Bugsnag, 'start');

    createNativeCrashReportService('').reportError(new Error('Failed'));

    expect(start).not.toHaveBeenCalled();
  });
});

describe('with an API key', () => {
  const enablePromiseRejectionTracker = jest.fn();
  let reportError: (error: unknown) => void;

  beforeAll(() => {
    jest.spyOn(console, 'debug').mockImplementation();
    jest.spyOn(console, 'warn').mockImplementation();
    Object.assign(globalThis, {
      __DEV__: false,
      HermesInternal: { hasPromise: () => true, enablePromiseRejectionTracker },
    });
    ErrorUtils.setGlobalHandler(jest.fn());
    ({ reportError } = createNativeCrashReportService(API_KEY));
  });

  it('keeps an ordinary error message', async () => {
    const message = "Cannot read property 'amountYen' of undefined";

    const report = await captureReport(() => reportError(new Error(message)));

    expect(report).toContain(message);
  });

  it.each([
    ['a PIN', `{"pin":"${PIN}"}`, PIN],
    ['an account number', 'account 7654321', '7654321'],
    ['a token without digits', `Bearer ${'aB-_'.repeat(11)}`, 'aB-_'],
    ['a query string', '/recipients/resolve?providerUserId=hanako', 'hanako'],
    ['an image', 'data:image/jpeg;base64,/9j/4AAQSkZJRg==', 'AAQSkZJRg'],
    ['an e-mail address', 'hanako@example.com', 'hanako'],
    ['a Japanese name', '山田 花子', '山田'],
  ])('redacts %s from an error message', async (_title, text, secret) => {
    const report = await captureReport(() =>
      reportError(new Error(`Failed with ${text}`))
    );

    expect(report).not.toContain(secret);
  });

  it.each([
    ['a thrown object', { pin: PIN }],
    ["an error's properties", Object.assign(new Error('Failed'), { pin: PIN })],
    [
      'the message of a cause',
      Object.assign(new Error('Failed'), { cause: new Error(PIN) }),
    ],
    [
      'an object as a cause',
      Object.assign(new Error('Failed'), { cause: { pin: PIN } }),
    ],
  ])('omits a PIN in %s', async (_title, error) => {
    const report = await captureReport(() => reportError(error));

    expect(report).not.toContain(PIN);
  });

  it('omits the value of an uncaught exception', async () => {
    const handleException = ErrorUtils.getGlobalHandler();

    const report = await captureReport(() => handleException({ pin: PIN }));

    expect(report).not.toContain(PIN);
  });

  it('omits the value of an unhandled rejection', async () => {
    const [tracker] = enablePromiseRejectionTracker.mock.lastCall;

    const report = await captureReport(() =>
      tracker.onUnhandled(1, { pin: PIN })
    );

    expect(report).not.toContain(PIN);
  });

  it('passes no breadcrumb to the native client', () => {
    Bugsnag.leaveBreadcrumb(
      'fetch() failed',
      { url: '/banks?query=a' },
      'request'
    );

    expect(nativeClient.leaveBreadcrumb).not.toHaveBeenCalled();
  });
});

// Jest cannot run Kotlin or Swift, so these tests compare their source text.
describe.each([
  'android/app/src/main/java/jp/jikapay/app/CrashReporting.kt',
  'ios/Jikapay/CrashReporting.swift',
])('%s', (sourcePath) => {
  const source = readFileSync(sourcePath, 'utf8');

  it('has the same redaction pattern', () => {
    expect(source).toContain(`"${SENSITIVE_WORD_PATTERN.source}"`);
  });

  it('enables no breadcrumb type', () => {
    expect(source).toMatch(/enabledBreadcrumbTypes = (emptySet\(\)|\[\])/);
  });
});
