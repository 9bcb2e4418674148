/** Cuts setup's packets to what Bluetooth carries. A frame starts with its number in the packet. */
import { concatBytes } from '@noble/hashes/utils.js';

export const MAX_SETUP_PACKET_BYTES = 2048;

const ATT_HEADER_BYTES = 3;
const MIN_FRAME_BYTES = 20;
const MAX_FRAME_BYTES = 180;
/** Added to the last frame's number. The largest packet needs 108 of the smallest frames. */
const LAST = 0x80;

export function splitIntoFrames(packet: Uint8Array, mtu: number): Uint8Array[] {
  if (packet.length > MAX_SETUP_PACKET_BYTES) throw new RangeError('The packet is too large.');
  const room = Math.max(MIN_FRAME_BYTES, Math.min(mtu - ATT_HEADER_BYTES, MAX_FRAME_BYTES)) - 1;
  const count = Math.ceil(packet.length / room) || 1;
  return Array.from({ length: count }, (_, index) =>
    concatBytes(
      Uint8Array.of(index === count - 1 ? index + LAST : index),
      packet.subarray(index * room, (index + 1) * room),
    ),
  );
}

/**
 * Takes frames one by one, and gives the packet with its last. A packet with a frame lost or
 * repeated, or too large, is `broken`. Frame 0 always starts afresh.
 */
export function createFrameJoiner() {
  let parts: Uint8Array[] = [];
  let bytes = 0;

  return (frame: Uint8Array): Uint8Array | 'incomplete' | 'broken' => {
    const header = frame[0] ?? NaN;
    if (header % LAST === 0) [parts, bytes] = [[], 0];
    bytes += frame.length - 1;
    if (header % LAST !== parts.length || bytes > MAX_SETUP_PACKET_BYTES) {
      parts = [];
      return 'broken';
    }
    parts.push(frame.subarray(1));
    return header < LAST ? 'incomplete' : concatBytes(...parts.splice(0));
  };
}
