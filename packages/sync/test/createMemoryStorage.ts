const MAX_SQL_VARIABLE_COUNT = 999;

function checkKeyCount(keys) {
  if (keys.length > MAX_SQL_VARIABLE_COUNT) throw new Error("too many SQL variables");
}

/** AsyncStorage on the map `texts`, with the key limit that it has before Android 12. */
export function createMemoryStorage(texts = new Map<string, string>()) {
  return {
    texts,
    getAllKeys: async () => [...texts.keys()],
    async getMany(keys) {
      checkKeyCount(keys);
      return Object.fromEntries(keys.map((key) => [key, texts.get(key) ?? null]));
    },
    async setMany(entries) {
      checkKeyCount(Object.keys(entries));
      for (const [key, text] of Object.entries(entries)) texts.set(key, text);
    },
    async removeMany(keys) {
      checkKeyCount(keys);
      for (const key of keys) texts.delete(key);
    },
  };
}
