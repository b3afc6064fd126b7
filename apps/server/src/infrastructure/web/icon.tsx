import type { VNode } from 'preact';
import { createIconSvg, type IconName } from './icons';

/** A decorative icon in the color and size of the surrounding text. */
export function Icon({ name }: { name: IconName }): VNode {
  return <span class="icon" aria-hidden="true" dangerouslySetInnerHTML={{ __html: createIconSvg(name) }} />;
}
