/** Listeners that end together. Asynchronous work checks isClosed before it has an effect. */
export class SubscriptionGroup {
  isClosed = false;
  private readonly unsubscribeFunctions: (() => void)[] = [];

  addSubscription(unsubscribe: () => void): void {
    if (this.isClosed) {
      unsubscribe();
    } else {
      this.unsubscribeFunctions.push(unsubscribe);
    }
  }

  close(): void {
    this.isClosed = true;
    this.unsubscribeFunctions.splice(0).forEach(unsubscribe => unsubscribe());
  }
}
