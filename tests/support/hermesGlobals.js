// What a phone's newer Hermes, React Native and Expo have that this VM lacks. Expo's TextDecoder reads only UTF-8.
import { TextDecoder } from 'expo/src/winter/TextDecoder';

class TextEncoder {
  encode = (text) =>
    Uint8Array.from(unescape(encodeURIComponent(text)), (byte) => byte.charCodeAt(0));
}

Object.assign(globalThis, { TextDecoder, TextEncoder, Blob: class {} });
