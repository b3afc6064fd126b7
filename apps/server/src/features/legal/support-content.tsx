import type { VNode } from 'preact';

export function renderSupportContent(supportEmail: string | undefined): VNode {
  return (
    <>
      {supportEmail && (
        <div class="card">
          <p>Write to {supportEmail} from the address you sign in with. Never send a card number or a sign-in code.</p>
          <a class="button" href={`mailto:${supportEmail}`}>
            Email support
          </a>
        </div>
      )}

      <h2>Where is my refund?</h2>
      <p>
        When a request is declined, expires or is cancelled, we release the hold on your card. Your bank may take a few
        days to show it. Open the request in the app to see where it stands.
      </p>

      <h2>Something was wrong with a reply or a call</h2>
      <p>
        Open the request, tap the flag and choose Report. We can refund it, remove the reply or suspend the account.
      </p>

      <h2>Someone is bothering me</h2>
      <p>
        Tap the flag on their request or during the call, and choose Block. We don't notify them. If you're in danger,
        call your local emergency number.
      </p>

      <h2>Someone is pretending to be me</h2>
      <p>Open their profile in the app and tap the flag to report it.</p>

      <h2>My sign-in code hasn't arrived</h2>
      <p>Check your spam folder, then ask for a new one. Only the newest code works, and you can ask for 5 an hour.</p>

      <h2>I want to delete my account</h2>
      <p>
        Choose Delete account in the app, or <a href="/delete-account">delete it on the web</a>.
      </p>
    </>
  );
}
