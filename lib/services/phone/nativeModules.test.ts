// The native modules cannot run here. These doubles follow their published types.
const storedFiles = new Set();
const keychainEntries = new Map();
const netInfo = { configure: jest.fn(), addEventListener: jest.fn(), refresh: jest.fn() };
const AppState = { addEventListener: jest.fn() };
const launchImageLibraryAsync = jest.fn();

class File {
  constructor(...segments) {
    this.uri = segments.join('/');
  }
  get exists() {
    return storedFiles.has(this.uri);
  }
  create() {
    storedFiles.add(this.uri);
  }
  delete() {
    storedFiles.delete(this.uri);
  }
}

/** An image that encodes to one character a pixel. */
function createImage({ width, height }) {
  async function saveAsync() {
    storedFiles.add('resized');
    return { uri: 'resized', base64: 'A'.repeat(width * height) };
  }
  return { renderAsync: async () => ({ width, height, saveAsync }), resize: createImage };
}

jest.doMock('expo-file-system', () => ({ File, Paths: { document: 'documents' } }));
jest.doMock('expo-secure-store', () => ({
  getItemAsync: async (key) => keychainEntries.get(key) ?? null,
  setItemAsync: async (key, value) => keychainEntries.set(key, value),
  deleteItemAsync: async (key) => keychainEntries.delete(key),
}));
jest.doMock('@react-native-community/netinfo', () => netInfo);
jest.doMock('react-native', () => ({ AppState }));
jest.doMock('expo-image-picker', () => ({ launchImageLibraryAsync }));
jest.doMock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: { manipulate: () => createImage({ width: 2000, height: 1000 }) },
}));

const { createImagePicker } = jest.requireActual('./imagePicker');
const { createKeychainSecretStore } = jest.requireActual('./keychain');
const { createNetworkStatus } = jest.requireActual('./network');

beforeEach(() => {
  storedFiles.clear();
  keychainEntries.clear();
});

describe('keychain', () => {
  it('keeps a secret across a restart', async () => {
    await createKeychainSecretStore().setItem('key', 'token');

    expect(await createKeychainSecretStore().getItem('key')).toBe('token');
  });

  it('returns no secret of an earlier install', async () => {
    await createKeychainSecretStore().setItem('key', 'token');

    storedFiles.clear();

    expect(await createKeychainSecretStore().getItem('key')).toBeNull();
  });
});

describe('network status', () => {
  const reportState = (isConnected) => netInfo.addEventListener.mock.lastCall[0]({ isConnected });

  it.each([
    [true, true],
    [null, true],
    [false, false],
  ])('maps isConnected = %s to isOnline = %s', (isConnected, expected) => {
    const network = createNetworkStatus();

    reportState(isConnected);

    expect(network.isOnline()).toBe(expected);
  });

  it('notifies only when the state changes', () => {
    const listener = jest.fn();
    createNetworkStatus().subscribe(listener);

    [true, false, false, true].forEach(reportState);

    expect(listener).toHaveBeenCalledTimes(2);
  });

  it('reads the state again on a return to the foreground', () => {
    createNetworkStatus();

    ['background', 'active'].forEach(AppState.addEventListener.mock.lastCall[1]);

    expect(netInfo.refresh).toHaveBeenCalledTimes(1);
  });
});

describe('image picker', () => {
  function pickImage(mimeType, maxLength) {
    storedFiles.add('picked');
    launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'picked', mimeType }] });
    return createImagePicker().pickImage(maxLength);
  }

  it('returns the largest size that fits maxLength', async () => {
    const dataUri = await pickImage('image/png', 200_000);

    expect(dataUri).toHaveLength('data:image/png;base64,'.length + 600 * 300);
  });

  it.each([
    ['image/png', 'image/png'],
    ['image/webp', 'image/png'],
    ['image/heic', 'image/jpeg'],
  ])('encodes %s as %s', async (mimeType, expected) => {
    expect((await pickImage(mimeType, 10_000)).split(';')[0]).toBe(`data:${expected}`);
  });

  it('leaves no copy of the image on disk', async () => {
    await pickImage('image/png', 10_000);

    expect([...storedFiles]).toEqual([]);
  });

  it('rejects an image that fits at no size', async () => {
    await expect(pickImage('image/png', 100)).rejects.toMatchObject({ code: 'invalidInput' });
  });

  it('returns null when the user cancels', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await createImagePicker().pickImage(10_000)).toBeNull();
  });
});
