import { createContext, useContext, type ReactNode } from 'react';

export interface Overlay {
  id: string;
  content: ReactNode;
  onClose: () => void;
}

export interface OverlayRegistry {
  /** Adds `overlay`, or replaces the one that has the same `id`. */
  showOverlay: (overlay: Overlay) => void;
  hideOverlay: (id: string) => void;
}

export const OverlayContext = createContext<OverlayRegistry | undefined>(undefined);

export function useOverlayRegistry(): OverlayRegistry {
  const registry = useContext(OverlayContext);
  if (!registry) throw new Error('OverlayContext is undefined: render Sheet inside UiProvider');
  return registry;
}
