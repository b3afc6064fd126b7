import { createContext, type ComponentChildren, type VNode } from 'preact';
import { useContext, useId } from 'preact/hooks';

export const CsrfTokenContext = createContext('');

export function PostForm({ action, children }: { action: string; children: ComponentChildren }): VNode {
  return (
    <form class="stack" method="post" action={action}>
      <input type="hidden" name="_csrf" value={useContext(CsrfTokenContext)} />
      {children}
    </form>
  );
}

interface PostButtonProps {
  action: string;
  label: string;
}

export function PostButton({ action, label }: PostButtonProps): VNode {
  return (
    <PostForm action={action}>
      <button class="compact secondary">{label}</button>
    </PostForm>
  );
}

interface ConfirmButtonProps extends PostButtonProps {
  question: string;
  consequence: string;
  isDestructive?: boolean;
  /** Further fields of the form. */
  children?: ComponentChildren;
}

/** A button that asks before it posts. The dialog is a popover, which needs no script. */
export function ConfirmButton({
  action,
  label,
  question,
  consequence,
  isDestructive,
  children,
}: ConfirmButtonProps): VNode {
  const dialogId = useId();
  return (
    <>
      <button class={isDestructive ? 'compact danger' : 'compact accent'} popovertarget={dialogId}>
        {label}
      </button>
      <dialog id={dialogId} popover="auto" aria-label={question}>
        <PostForm action={action}>
          <h2>{question}</h2>
          <p class="muted">{consequence}</p>
          {children}
          <button class={isDestructive ? 'danger' : undefined}>{label}</button>
          <button
            class="secondary"
            type="button"
            popovertarget={dialogId}
            popovertargetaction="hide"
            autofocus={isDestructive}
          >
            Cancel
          </button>
        </PostForm>
      </dialog>
    </>
  );
}
