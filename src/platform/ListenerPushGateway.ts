import { Emitter } from '../utils/Emitter';
import type { PushGateway, PushMessage, PushRegistration } from './push';

/** Delivers from the Firestore listeners, so a closed app receives nothing until it opens. */
export class ListenerPushGateway implements PushGateway {
  protected readonly messages = new Emitter<PushMessage>();

  onMessage = this.messages.subscribe;

  register({ subscribeToFeed }: PushRegistration): () => void {
    return subscribeToFeed(message => this.messages.emit(message));
  }
}
