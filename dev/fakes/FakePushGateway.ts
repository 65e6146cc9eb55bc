import { ListenerPushGateway } from '../../src/platform/ListenerPushGateway';
import type { PushMessage } from '../../src/platform/push';

/** Also delivers messages that no server wrote. */
export class FakePushGateway extends ListenerPushGateway {
  deliverMessage(message: PushMessage): void {
    this.messages.emit(message);
  }
}
