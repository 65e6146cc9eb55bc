export class Emitter<Payload> {
  private readonly listeners = new Set<(payload: Payload) => void>();

  /** Returns the unsubscribe function. */
  subscribe = (listener: (payload: Payload) => void): (() => void) => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  emit(payload: Payload): void {
    [...this.listeners].forEach(listener => listener(payload));
  }
}
