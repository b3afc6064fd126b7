export const PRIVACY_CONTENT = (
  <>
    <p class="muted">
      The people you message or call see your display name. They never get your contact details from us.
    </p>

    <h2>What others can see</h2>
    <ul>
      <li>
        A creator's display name, handle, photo, bio, category, fees, open call times and reply statistics are public.
      </li>
      <li>A creator sees a seeker's display name and message, and a customer number on invoices.</li>
      <li>
        We look for phone numbers, email addresses and street addresses in messages, call notes and bios, and replace
        them with [hidden] before saving. This is automatic and can miss some, so don't type them.
      </li>
      <li>We remove location and device data from photos and videos.</li>
      <li>Calls pass through our relay, so neither of you learns the other's IP address. We don't record calls.</li>
      <li>
        The app blocks screenshots and screen recording of replies and calls where the phone allows it. It can't stop
        someone filming the screen with another camera.
      </li>
      <li>
        Our moderators can open a message, reply or call record only after it's reported, and we log it when they do.
      </li>
    </ul>

    <h2>What we keep</h2>
    <div class="card">
      <table>
        <thead>
          <tr>
            <th>Data</th>
            <th>Kept</th>
          </tr>
        </thead>
        <tbody>
          {[
            ['Messages, call notes, video replies and the text of reports', '60 days'],
            ['Email address, profile, blocks and notification settings', 'Until you delete your account'],
            [
              "A card's brand, last four digits and processor token. We never see the full number.",
              'Until you remove it and its payments are settled',
            ],
            ["A creator's bank details, encrypted", "Until you delete your account and we've paid you"],
            [
              'Invoices, payment records, and the times and outcomes of requests, calls and reports',
              'After you delete your account, without any message text',
            ],
          ].map(([data, duration]) => (
            <tr>
              <td>{data}</td>
              <td class="muted">{duration}</td>
            </tr>
          ))}
        </tbody>
      </table>
    </div>
    <p>
      An invoice keeps the names and ABN that it was issued with. A handle stays reserved, so that nobody can take it
      over.
    </p>

    <h2>Who else handles your data</h2>
    <p>
      A payment processor handles cards, an email provider delivers email, and Expo, Apple and Google deliver
      notifications. Emails and notifications never contain your messages. We don't sell your data or show ads.
    </p>

    <h2>Your choices</h2>
    <p>
      You can delete your account in the app or <a href="/delete-account">on the web</a>. To ask for a copy of your
      data, correct it or complain, <a href="/support">contact support</a>.
    </p>
  </>
);
