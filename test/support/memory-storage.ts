export const createMemoryKeyValue = () => {
  const values = new Map();
  return {
    getString: (key) => values.get(key),
    set: (key, value) => values.set(key, value),
    remove: (key) => values.delete(key),
  };
};

export const createMemoryPhotoFiles = () => {
  const files = new Map();
  return {
    importPhoto: async (key, sourceUri) => files.set(key, new TextEncoder().encode(sourceUri)),
    writePhoto: async (key, bytes) => files.set(key, bytes),
    readPhoto: async (key) => files.get(key) ?? null,
    getPhotoUri: async (key) => (files.has(key) ? `file:///photos/${key}` : null),
    listPhotoKeys: async () => [...files.keys()],
    deletePhoto: async (key) => files.delete(key),
  };
};

export const createMemorySecureStore = () => {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    removeItem: async (key) => values.delete(key),
  };
};
