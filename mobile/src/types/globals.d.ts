/// <reference types="react-native" />

// Hermes and Expo's runtime provide these; React Native's type definitions omit them.

declare class TextEncoder {
  encode(text: string): Uint8Array;
}

declare class TextDecoder {
  decode(bytes: ArrayBuffer | Uint8Array): string;
}

declare function btoa(binaryText: string): string;

declare const performance: { now(): number };
