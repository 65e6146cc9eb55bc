const FIRST_FRAME_BYTE_COUNT = 6;
const CONSECUTIVE_FRAME_BYTE_COUNT = 7;
const FRAME_INDEX_MODULUS = 16;

interface MessageBuffer {
  bytes: number[];
  byteCount: number;
  frameCount: number;
}

export function parseHexBytes(text: string): number[] | null {
  if (text.length % 2 !== 0 || /[^0-9A-F]/.test(text)) {
    return null;
  }
  return text.match(/../g)?.map(pair => parseInt(pair, 16)) ?? null;
}

function isIncomplete(message: MessageBuffer): boolean {
  return message.bytes.length < message.byteCount;
}

/** Returns false for a truncated frame, or one that does not continue exactly one message. */
function appendFrame(messages: MessageBuffer[], frameIndex: number, bytes: number[]): boolean {
  const [message, ...otherMatches] = messages.filter(
    candidate =>
      isIncomplete(candidate) && candidate.frameCount % FRAME_INDEX_MODULUS === frameIndex,
  );
  if (!message || otherMatches.length > 0) {
    return false;
  }
  const fullByteCount =
    message.frameCount === 0 ? FIRST_FRAME_BYTE_COUNT : CONSECUTIVE_FRAME_BYTE_COUNT;
  message.bytes = message.bytes.concat(bytes).slice(0, message.byteCount);
  message.frameCount += 1;
  return bytes.length >= fullByteCount || !isIncomplete(message);
}

/** Returns one byte array per ECU message, or null for invalid hex or an incomplete message. */
export function assembleEcuMessages(lines: string[]): number[][] | null {
  const messages: MessageBuffer[] = [];
  for (const line of lines) {
    if (/^[0-9A-F]{3}$/.test(line)) {
      messages.push({ bytes: [], byteCount: parseInt(line, 16), frameCount: 0 });
      continue;
    }
    const isFrame = /^[0-9A-F]:/.test(line);
    const bytes = parseHexBytes(isFrame ? line.slice(2) : line);
    if (!bytes) {
      return null;
    }
    if (!isFrame) {
      messages.push({ bytes, byteCount: bytes.length, frameCount: 1 });
    } else if (!appendFrame(messages, parseInt(line.charAt(0), 16), bytes)) {
      return null;
    }
  }
  return messages.some(isIncomplete) ? null : messages.map(message => message.bytes);
}
