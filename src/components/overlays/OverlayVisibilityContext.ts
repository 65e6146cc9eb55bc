import { createContext } from 'react';

/** False while the app is locked. A Modal has its own window, which the lock screen cannot cover. */
export const OverlayVisibilityContext = createContext(true);
