import { createMmkvProgressStore } from './mmkvProgressStore';

const mockFiles = new Map<string, Map<string, unknown>>();
const mockFailures = { canOpen: true, canRemove: true };

jest.mock('react-native-mmkv', () => ({
  createMMKV({ id }: { id: string }) {
    if (!mockFailures.canOpen) {
      throw new Error('Failed to create MMKV instance!');
    }
    const file = mockFiles.get(id) ?? new Map<string, unknown>();
    mockFiles.set(id, file);
    return {
      contains: (key: string) => file.has(key),
      getString: (key: string) => file.get(key),
      set: (key: string, value: unknown) => file.set(key, value),
      remove: (key: string) => mockFailures.canRemove && file.delete(key),
      clearAll: () => file.clear(),
    };
  },
}));

function createCorruptStore() {
  createMmkvProgressStore().set('profile', 'saved');
  mockFiles.delete('progress');
  return createMmkvProgressStore();
}

beforeEach(() => {
  mockFiles.clear();
  mockFailures.canOpen = true;
  mockFailures.canRemove = true;
});

it('returns undefined on a first launch', () => {
  expect(createMmkvProgressStore().get('profile')).toBeUndefined();
});

it('returns a value after a restart', () => {
  createMmkvProgressStore().set('profile', 'saved');

  expect(createMmkvProgressStore().get('profile')).toBe('saved');
});

it('does not treat deleting the only key as corruption', () => {
  const store = createMmkvProgressStore();
  store.set('profile', 'saved');

  store.delete('profile');

  expect(store.get('profile')).toBeUndefined();
});

it('ignores the deletion of an absent key', () => {
  expect(() => createMmkvProgressStore().delete('profile')).not.toThrow();
});

it('throws when MMKV fails to remove a key', () => {
  const store = createMmkvProgressStore();
  store.set('pendingWrites', 'saved');
  mockFailures.canRemove = false;

  expect(() => store.delete('pendingWrites')).toThrow('failed to remove key "pendingWrites"');
});

it('throws on read when MMKV discarded the progress file', () => {
  expect(() => createCorruptStore().get('profile')).toThrow('is corrupt');
});

it('throws on write when MMKV discarded the progress file', () => {
  expect(() => createCorruptStore().set('profile', 'new')).toThrow('is corrupt');
});

it('behaves as on a first launch after a corrupt store is cleared', () => {
  const store = createCorruptStore();

  store.clearAll();

  expect(store.get('profile')).toBeUndefined();
});

it('keeps the progress when only the marker file is lost', () => {
  createMmkvProgressStore().set('profile', 'saved');
  mockFiles.delete('progress-marker');

  expect(createMmkvProgressStore().get('profile')).toBe('saved');
});

it('opens again on the next call after a failure to open', () => {
  mockFailures.canOpen = false;
  const store = createMmkvProgressStore();
  expect(() => store.get('profile')).toThrow('Failed to create');

  mockFailures.canOpen = true;

  expect(store.get('profile')).toBeUndefined();
});
