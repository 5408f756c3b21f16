import { createContext } from 'react';

/** An element, or null, that every Screen renders directly beneath its header. */
export const ScreenNoticeContext = createContext(null);
