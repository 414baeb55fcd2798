import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

export default function hashText(text) {
    return bytesToHex(sha256(utf8ToBytes(text)));
}
