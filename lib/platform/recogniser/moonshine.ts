import type { Env, InferenceSession, InferenceSessionFactory, Tensor, TensorConstructor } from 'onnxruntime-common';
import { rebuiltOnChange } from '@/lib/domain/parse/text/phrases';
import type { Recogniser } from '@/lib/domain/recogniser/dictation';
import { SAMPLE_RATE } from '@/lib/domain/recogniser/voiceActivity';
import { wordModelsOf } from '@/lib/domain/recogniser/wordModel';
import type { AcousticModel, Decoder, Vocabulary } from '@/types/recogniser';
import type { SpeechHints } from '@/types/speech';

/** What is used of onnxruntime-web. */
export interface Runtime {
  env: Env;
  InferenceSession: InferenceSessionFactory;
  Tensor: TensorConstructor;
}

interface ModelFiles {
  runtime: Uint8Array;
  encoder: Uint8Array;
  decoder: Uint8Array;
  vocabulary: Vocabulary;
}

const PAST = 'past_key_values';
const NO_PAST = [0, 8, 1, 36];
/** Lets the runtime unpack the first and last layers' weights once, and not at every run. */
const UNPACK_ONCE = { extra: { session: { disable_quant_qdq: '1' } } };

const floatsOf = (tensor: Tensor | undefined) => tensor?.data as Float32Array;

/** Moonshine tiny, on ONNX Runtime. */
async function loadMoonshine({ InferenceSession, Tensor }: Runtime, files: ModelFiles): Promise<AcousticModel> {
  const encoder = await InferenceSession.create(files.encoder, UNPACK_ONCE);
  const decoder = await InferenceSession.create(files.decoder, UNPACK_ONCE);
  const pastNames = decoder.inputNames.filter((name) => name.startsWith(PAST));

  function pickRows(tensor: Tensor, rows: number[]): Tensor {
    const [count = 1, ...shape] = tensor.dims;
    const size = tensor.size / count;
    const picked = new Float32Array(size * rows.length);
    rows.forEach((row, index) => picked.set(floatsOf(tensor).subarray(row * size, (row + 1) * size), index * size));
    return new Tensor('float32', picked, [rows.length, ...shape]);
  }

  function decoderFor(heard: Tensor): Decoder {
    let first: InferenceSession.ReturnType | undefined;
    let last: InferenceSession.ReturnType | undefined;

    function pastOf(name: string, rows: number[]): Tensor {
      const present = name.replace(PAST, 'present');
      if (!first || !last) return new Tensor('float32', [], NO_PAST);
      // What the first step made of the sound is the same for every row, and the runtime broadcasts it.
      return name.includes('encoder') ? first[present]! : pickRows(last[present]!, rows);
    }

    return async (continuations) => {
      const rows = continuations.map(({ row }) => row);
      last = await decoder.run({
        ...Object.fromEntries(pastNames.map((name) => [name, pastOf(name, rows)])),
        input_ids: new Tensor(
          'int64',
          continuations.map(({ piece }) => BigInt(piece)),
          [rows.length, 1],
        ),
        encoder_hidden_states: heard,
        use_cache_branch: new Tensor('bool', [first !== undefined]),
      });
      first ??= last;
      const logits = floatsOf(last.logits);
      const size = logits.length / rows.length;
      return rows.map((_, index) => logits.subarray(index * size, (index + 1) * size));
    };
  }

  return {
    pieces: files.vocabulary.pieces,
    async encode(samples) {
      const output = await encoder.run({ input_values: new Tensor('float32', samples, [1, samples.length]) });
      return decoderFor(output.last_hidden_state!);
    },
  };
}

/** Gives the recogniser for a trip's hints. */
export async function loadRecogniser(
  runtime: Runtime,
  files: ModelFiles,
  numThreads = 1,
): Promise<(hints: SpeechHints) => Recogniser> {
  Object.assign(runtime.env.wasm, { wasmBinary: files.runtime, numThreads });
  const model = await loadMoonshine(runtime, files);
  const wordModelFor = rebuiltOnChange(
    (hints: SpeechHints) => JSON.stringify(hints),
    wordModelsOf(files.vocabulary.counts),
  );
  // The first run is several times slower than the rest.
  const decode = await model.encode(new Float32Array(SAMPLE_RATE));
  for (const piece of [1, 1]) await decode([{ row: 0, piece }]);
  return (hints) => ({ model, words: wordModelFor(hints) });
}
