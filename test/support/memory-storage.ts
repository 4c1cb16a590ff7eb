/** AsyncStorage in memory, optionally with a capacity in characters. */
export const createMemoryStorage = (capacity = Number.POSITIVE_INFINITY) => {
  const values = new Map<string, string>();
  return {
    values,
    getItem: async (key: string) => values.get(key) ?? null,
    getAllKeys: async () => [...values.keys()],
    removeItem: async (key: string) => void values.delete(key),
    multiRemove: async (keys: readonly string[]) => {
      for (const key of keys) values.delete(key);
    },
    setItem: async (key: string, value: string) => {
      const usedLength = [...values].reduce(
        (total, [otherKey, text]) => total + (otherKey === key ? 0 : text.length),
        0,
      );
      if (usedLength + value.length > capacity) throw new Error(`Capacity of ${capacity} exceeded`);
      values.set(key, value);
    },
  };
};
