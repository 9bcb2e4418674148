/** Values filed under a key that several may share. A key goes with its last value. */
export class Groups<T> {
  private readonly sets = new Map<string, Set<T>>();

  get(key: string): T[] {
    return [...(this.sets.get(key) ?? [])];
  }

  count(key: string): number {
    return this.sets.get(key)?.size ?? 0;
  }

  add(key: string, value: T): void {
    this.sets.set(key, (this.sets.get(key) ?? new Set<T>()).add(value));
  }

  delete(key: string, value: T): void {
    const set = this.sets.get(key);
    if (set?.delete(value) && set.size === 0) this.sets.delete(key);
  }
}
