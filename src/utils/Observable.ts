import { Emitter } from './Emitter';

export interface ReadonlyObservable<Value> {
  getValue: () => Value;
  /** Returns the unsubscribe function. */
  subscribe: (listener: (value: Value) => void) => () => void;
}

/** A value that notifies its subscribers when it is replaced. */
export class Observable<Value> implements ReadonlyObservable<Value> {
  private readonly emitter = new Emitter<Value>();

  constructor(private value: Value) {}

  getValue = (): Value => this.value;

  subscribe = this.emitter.subscribe;

  setValue(value: Value): void {
    if (value !== this.value) {
      this.value = value;
      this.emitter.emit(value);
    }
  }
}
