import type { VNode } from 'preact';

export function LegalLinks(): VNode {
  return (
    <footer class="legal-links caption">
      <a href="/terms">Terms</a>
      <a href="/privacy">Privacy</a>
      <a href="/support">Support</a>
    </footer>
  );
}
