import { APP_NAME } from '@reach/contracts/brand';

export const TERMS_CONTENT = (
  <>
    <p class="muted">
      On {APP_NAME}, seekers pay creators for a video reply to a direct message (DM), or for a 15-minute video call. You
      must be 18 or older to use it.
    </p>

    <h2>Paying</h2>
    <ul>
      <li>Creators set their own fees, in Australian dollars and including any GST. We add nothing on top.</li>
      <li>
        When you send a DM or book a call, we hold the fee on your card. You're charged only when the creator replies or
        the call is completed.
      </li>
      <li>A hold lasts only a few days, so we may place it again on the same card.</li>
      <li>If your card is declined after a creator replies, the reply stays locked until you pay with another card.</li>
    </ul>

    <h2>Refunds</h2>
    <ul>
      <li>A creator has 7 days to answer a DM. If they decline it or don't answer, you pay nothing.</li>
      <li>You can't withdraw a DM. You can cancel a call for free until 24 hours before it starts.</li>
      <li>You pay nothing if the creator doesn't join within 10 minutes, or if the call can't connect.</li>
      <li>If the creator joins and you don't, you pay for the call.</li>
      <li>If something is wrong with a reply or a call, report it. We or the creator can refund it in full.</li>
      <li>Nothing in these terms limits your rights under consumer law.</li>
    </ul>

    <h2>Replies and calls</h2>
    <ul>
      <li>
        You can watch a reply in the app for 60 days, unless it's refunded or removed, or its creator deletes their
        account.
      </li>
      <li>
        A reply belongs to its creator, who may download it and share it publicly, including anything they say about
        your message.
      </li>
      <li>Don't record, screenshot or copy a call, or a reply that you didn't make.</li>
    </ul>

    <h2>If you're a creator</h2>
    <ul>
      <li>You choose which requests to answer. Answer them yourself.</li>
      <li>We pay what you earn, less refunds, to the bank account you give us.</li>
      <li>We issue invoices and credit notes from the GST details you give us. Your tax is your responsibility.</li>
    </ul>

    <h2>What isn't allowed</h2>
    <ul>
      <li>Harassment, threats, and sexual or violent content.</li>
      <li>Pretending to be someone else, spam and scams.</li>
      <li>Asking for or sharing anyone's contact details or location.</li>
    </ul>
    <p>
      If you break these rules, we may remove a reply, refund a payment or suspend your account. A suspension refunds
      all your open requests. You can <a href="/delete-account">delete your account</a> at any time.
    </p>
  </>
);
