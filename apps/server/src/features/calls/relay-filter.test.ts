import { expect, test } from 'vitest';
import { removeNonRelayAddresses } from './relay-filter';

function filterCandidate(candidate) {
  return removeNonRelayAddresses({ type: 'candidate', candidate, sdpMid: '0', sdpMLineIndex: 0 });
}

test.each([
  ['a host candidate', 'candidate:1 1 udp 2122260223 192.0.2.5 54321 typ host generation 0'],
  ['an mDNS candidate', 'candidate:1 1 udp 2122260223 5f3c1d.local 54321 typ host'],
  ['a server-reflexive candidate', 'candidate:2 1 udp 1686052607 203.0.113.9 54321 typ srflx raddr 192.0.2.5 rport 9'],
  ['a peer-reflexive candidate', 'candidate:2 1 udp 1686052607 2001:db8::9 54321 typ prflx'],
  ['a host candidate with "typ relay" in an extension', 'candidate:1 1 udp 1 192.0.2.5 9 typ host typ relay'],
  ['two candidates in one', 'candidate:3 1 udp 1 198.51.100.1 9 typ relay\ncandidate:1 1 udp 1 192.0.2.5 9 typ host'],
])('drops %s', (_title, candidate) => {
  expect(filterCandidate(candidate)).toBeNull();
});

test.each(['203.0.113.9', '2001:db8::9'])('zeroes the related address %s of a relay candidate', (address) => {
  const signal = filterCandidate(`candidate:3 1 udp 41 198.51.100.1 50000 typ relay raddr ${address} rport 61 ufrag x`);

  expect(signal.candidate).toBe('candidate:3 1 udp 41 198.51.100.1 50000 typ relay raddr 0.0.0.0 rport 0 ufrag x');
});

test.each([
  ['offer', '\r\n'],
  ['answer', '\n'],
])("leaves only the relay's address in an %s", (type, lineEnding) => {
  const sdp = [
    'v=0',
    'o=- 46 2 IN IP4 192.0.2.5',
    'm=video 9 UDP/TLS/RTP/SAVPF 96',
    'c=IN IP6 2001:db8::9',
    'a=rtcp:9 IN IP4 203.0.113.9',
    'a=candidate:1 1 udp 2122260223 192.0.2.5 54321 typ host',
    'a=candidate:3 1 udp 41 198.51.100.1 50000 typ relay raddr 203.0.113.9 rport 61',
    'a=remote-candidates:1 203.0.113.9 61',
    'a=fingerprint:sha-256 AB:CD:EF',
    '',
  ].join(lineEnding);

  expect(removeNonRelayAddresses({ type, sdp }).sdp.split('\r\n')).toEqual([
    'v=0',
    'o=- 46 2 IN IP4 0.0.0.0',
    'm=video 9 UDP/TLS/RTP/SAVPF 96',
    'c=IN IP4 0.0.0.0',
    'a=rtcp:9 IN IP4 0.0.0.0',
    'a=candidate:3 1 udp 41 198.51.100.1 50000 typ relay raddr 0.0.0.0 rport 0',
    'a=fingerprint:sha-256 AB:CD:EF',
    '',
  ]);
});
