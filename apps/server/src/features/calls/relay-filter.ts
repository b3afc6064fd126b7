import type { Signal } from '@reach/contracts/calls';

const SDP_LINE_ENDING = '\r\n';

// RFC 8839: foundation, component, transport, priority, address, port, type, then extensions.
const RELAY_CANDIDATE_PATTERN = /^(a=)?candidate:\S+ \d+ \S+ \d+ \S+ \d+ typ relay( \S+)*$/i;
const CANDIDATE_LINE_PATTERN = /^a=candidate:/i;
const ADDRESS_ATTRIBUTE_PATTERN = /^a=(remote-candidates|source-filter|altc):/i;
/** The address of an `o=`, `c=` or `a=rtcp:` line, which ICE does not use. */
const CONNECTION_ADDRESS_PATTERN = /\bIN IP[46] \S+/gi;

/** Returns null for a non-relay candidate. In a relay candidate, `raddr` and `rport` are the sender's public address. */
function filterCandidate(candidate: string): string | null {
  if (!RELAY_CANDIDATE_PATTERN.test(candidate)) return null;
  return candidate.replace(/ raddr \S+/gi, ' raddr 0.0.0.0').replace(/ rport \S+/gi, ' rport 0');
}

function filterSdpLine(line: string): string | null {
  if (CANDIDATE_LINE_PATTERN.test(line)) return filterCandidate(line);
  if (ADDRESS_ATTRIBUTE_PATTERN.test(line)) return null;
  return line.replace(CONNECTION_ADDRESS_PATTERN, 'IN IP4 0.0.0.0');
}

/** Removes every network address but the relay's from `signal`. Returns null when nothing is left to forward. */
export function removeNonRelayAddresses(signal: Signal): Signal | null {
  if (signal.type === 'candidate') {
    const candidate = filterCandidate(signal.candidate);
    return candidate === null ? null : { ...signal, candidate };
  }
  if (signal.type === 'offer' || signal.type === 'answer') {
    const lines = signal.sdp.split(/\r?\n/).map(filterSdpLine);
    return { ...signal, sdp: lines.filter((line) => line !== null).join(SDP_LINE_ENDING) };
  }
  return signal;
}
