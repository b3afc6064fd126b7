import { createElement, type CSSProperties, type JSXElement, type JSXNode } from 'satori/jsx';

export function createBox(style: CSSProperties, ...children: JSXNode[]): JSXElement {
  return createElement('div', { style }, ...children) as JSXElement;
}

export function createRow(style: CSSProperties, ...children: JSXNode[]): JSXElement {
  return createBox({ display: 'flex', alignItems: 'center', ...style }, ...children);
}

export function createColumn(style: CSSProperties, ...children: JSXNode[]): JSXElement {
  return createBox({ display: 'flex', flexDirection: 'column', ...style }, ...children);
}

/** `dataUrl` must be a data URL, because satori fetches any other. */
export function createImage(dataUrl: string, style: CSSProperties): JSXElement {
  return createElement('img', { src: dataUrl, style: { flexShrink: 0, ...style } }) as JSXElement;
}
