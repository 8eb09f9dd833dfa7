/** Where saved work lives: JSON text under separate keys. See docs/storage.md. */
export interface Store {
  get(key: string): Promise<string | null>;
  set(key: string, json: string): Promise<void>;
  remove(key: string): Promise<void>;
  keys(): Promise<readonly string[]>;
}
