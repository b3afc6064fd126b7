import { useCallback, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { OverlayContext, type Overlay, type OverlayRegistry } from './overlay-context';
import { OverlayLayer } from './overlay-layer';
import { Stack } from './stack';

/** A closed entry stays mounted until its exit animation ends. */
interface OverlayEntry extends Overlay {
  isOpen: boolean;
}

/**
 * Draws sheets above `children` in the same native window. A native `Modal` is not used because, on iOS,
 * it is outside screen-capture protection, covers toasts, and cannot open while another one is closing.
 */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const [entries, setEntries] = useState<OverlayEntry[]>([]);
  const activeId = entries.filter((entry) => entry.isOpen).at(-1)?.id;

  const registry = useMemo<OverlayRegistry>(
    () => ({
      showOverlay: (overlay) => setEntries((current) => upsertEntry(current, { ...overlay, isOpen: true })),
      hideOverlay: (id) =>
        setEntries((current) => current.map((entry) => (entry.id === id ? { ...entry, isOpen: false } : entry))),
    }),
    [],
  );
  const removeEntry = useCallback(
    (id: string) => setEntries((current) => current.filter((entry) => entry.id !== id)),
    [],
  );

  return (
    <OverlayContext value={registry}>
      <Stack flex={1} collapsable={false} aria-hidden={activeId !== undefined}>
        {children}
      </Stack>
      {entries.map((entry) => (
        <OverlayLayer key={entry.id} {...entry} isActive={entry.id === activeId} onExited={removeEntry} />
      ))}
    </OverlayContext>
  );
}

function upsertEntry(entries: OverlayEntry[], newEntry: OverlayEntry): OverlayEntry[] {
  if (!entries.some((entry) => entry.id === newEntry.id)) return [...entries, newEntry];
  return entries.map((entry) => (entry.id === newEntry.id ? newEntry : entry));
}
