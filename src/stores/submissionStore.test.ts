import { createStoredSubmission } from '../../dev/api/factories';
import { FakeKeyValueStore } from '../../dev/fakes/FakeKeyValueStore';
import { loadSubmissionStore } from './submissionStore';

const SUBMISSION = createStoredSubmission();

let storage: FakeKeyValueStore;
let store: Awaited<ReturnType<typeof loadSubmissionStore>>;

async function listRestoredStates(): Promise<string[]> {
  const { submissions } = (await loadSubmissionStore(storage)).getState();
  return submissions.map(({ state }) => state);
}

beforeEach(async () => {
  storage = new FakeKeyValueStore();
  store = await loadSubmissionStore(storage);
  await store.getState().addSubmission(SUBMISSION);
});

test('restores a submission that was in flight as unknown', async () => {
  expect(await listRestoredStates()).toEqual(['unknown']);
});

test('keeps a submission not sent when its request times out later', async () => {
  await store.getState().updateSubmission('key', 'notSent');

  await store.getState().updateSubmission('key', 'unknown');

  expect(await listRestoredStates()).toEqual(['notSent']);
});

test('does not bring a cleared submission back on an update', async () => {
  await store.getState().clearSubmissions();

  await store.getState().updateSubmission('key', 'unknown');

  expect(await listRestoredStates()).toEqual([]);
});
