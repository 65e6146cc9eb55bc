import { disableKeepAlive } from '../../dev/emulators/disableKeepAlive';

disableKeepAlive();
