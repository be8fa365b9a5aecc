import { createContext, use } from 'react';

export const DialogContext = createContext(null);

/** `{ show, close, isOpen }` for the screen's one dialog. `show` takes an element. */
export const useDialog = () => use(DialogContext);
