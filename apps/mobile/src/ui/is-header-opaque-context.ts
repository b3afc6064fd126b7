import { createContext } from 'react';

/** True for the content of an edge-to-edge `Screen` once it has scrolled under an opaque header. */
export const IsHeaderOpaqueContext = createContext(false);
