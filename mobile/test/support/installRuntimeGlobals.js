// Jest's preset keeps Node's globals. These are the ones that differ on a phone.
import { URL, URLSearchParams } from "react-native/Libraries/Blob/URL";

Object.assign(globalThis, { URL, URLSearchParams });

delete globalThis.TextDecoder;
delete globalThis.ReadableStream;
delete Array.prototype.toSorted;
