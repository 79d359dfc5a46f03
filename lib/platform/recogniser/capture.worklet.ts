// Runs on the audio thread, and passes the microphone's samples on in blocks.
declare const AudioWorkletProcessor: new () => { port: MessagePort };
declare function registerProcessor(name: string, processor: unknown): void;

/** 32 ms, and a whole number of the audio thread's own blocks. */
const BLOCK = 512;

registerProcessor(
  'capture',
  class extends AudioWorkletProcessor {
    private readonly block = new Float32Array(BLOCK);
    private length = 0;

    process([input]: Float32Array[][]): boolean {
      const samples = input?.[0] ?? [];
      this.block.set(samples, this.length);
      this.length = (this.length + samples.length) % BLOCK;
      if (samples.length > 0 && this.length === 0) this.port.postMessage(this.block);
      return true;
    }
  },
);

export {};
