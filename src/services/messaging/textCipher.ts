import { Base64 } from 'js-base64';
import nacl from 'tweetnacl';

/** Both fields are base64. */
interface EncryptedText {
  nonce: string;
  ciphertext: string;
}

// UTF-8 goes through js-base64 in both directions, because Hermes has no TextDecoder.
function encodeUtf8(text: string): Uint8Array {
  return Base64.toUint8Array(Base64.encode(text));
}

export function hashText(text: string): Uint8Array {
  return nacl.hash(encodeUtf8(text));
}

export function createSymmetricKey(): Uint8Array {
  return nacl.randomBytes(nacl.secretbox.keyLength);
}

/** With a key from nacl.box.before, this is nacl.box. */
export function encryptText(text: string, key: Uint8Array): EncryptedText {
  const nonce = nacl.randomBytes(nacl.secretbox.nonceLength);
  return {
    nonce: Base64.fromUint8Array(nonce),
    ciphertext: Base64.fromUint8Array(nacl.secretbox(encodeUtf8(text), nonce, key)),
  };
}

/** Returns null when the input is malformed or fails authentication. */
export function decryptText({ nonce, ciphertext }: EncryptedText, key: Uint8Array): string | null {
  try {
    const bytes = nacl.secretbox.open(
      Base64.toUint8Array(ciphertext),
      Base64.toUint8Array(nonce),
      key,
    );
    return bytes && Base64.decode(Base64.fromUint8Array(bytes));
  } catch {
    return null;
  }
}
