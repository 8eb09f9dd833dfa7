/** An in-memory Store that can fail, fill up and be slow. */
export function memoryStore(initial = {}) {
  const data = new Map(
    Object.entries(initial).map(([key, value]) => [
      key,
      typeof value === "string" ? value : JSON.stringify(value),
    ]),
  );
  const faults = {
    failWrite: (_key) => false,
    failRead: (_key) => false,
    capacity: Infinity,
    readGate: undefined,
  };
  const sizeWith = (key, text) => [...new Map([...data, [key, text]]).values()].join("").length;
  return {
    data,
    faults,
    reads: 0,
    async get(key) {
      this.reads++;
      if (faults.failRead(key)) throw new Error("cannot read");
      const text = data.get(key) ?? null;
      await faults.readGate;
      return text;
    },
    async set(key, text) {
      if (
        faults.failWrite(key) ||
        (faults.capacity < Infinity && sizeWith(key, text) > faults.capacity)
      )
        throw new Error("cannot write");
      data.set(key, text);
    },
    async remove(key) {
      data.delete(key);
    },
    keys: async () => [...data.keys()],
  };
}
