import modelAsset from '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz';
import { Asset } from 'expo-asset';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import type { TextLine } from '@/lib/receipts/text-line';
import type { TextRecognizer } from '@/ports/text-recognizer';

import TesseractPage, { type InputName } from './TesseractPage';
import type { UriFiles } from './uri-files';
// The package's README says to ship this file, but its `exports` do not list it.
import engineAsset from '../../../node_modules/tesseract-wasm/dist/tesseract-core.wasm';

const TIMEOUT_MS = 60_000;

interface RecognitionRequest {
  id: number;
  imageUri: string;
  resolve: (lines: TextLine[]) => void;
  reject: (error: Error) => void;
}

async function loadAssetUri(assetReference: number): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(assetReference).downloadAsync();
  return localUri ?? uri;
}

/** Reads one image at a time, each in a new web view, since the engine's memory is freed only with its page. */
export function createTesseractRecognizer(files: UriFiles): TextRecognizer {
  const useRequestStore = create<{ request: RecognitionRequest | null }>(() => ({ request: null }));
  let requestCount = 0;

  function recognizeText(imageUri: string): Promise<TextLine[]> {
    useRequestStore.getState().request?.reject(new Error('A later recognizeText call replaced this one.'));
    const id = ++requestCount;
    let timer: ReturnType<typeof setTimeout>;
    return new Promise<TextLine[]>((resolve, reject) => {
      timer = setTimeout(() => reject(new Error(`Tesseract timed out after ${TIMEOUT_MS} ms.`)), TIMEOUT_MS);
      useRequestStore.setState({ request: { id, imageUri, resolve, reject } });
    }).finally(() => {
      clearTimeout(timer);
      if (id === requestCount) useRequestStore.setState({ request: null });
    });
  }

  async function readInput(name: InputName, imageUri: string): Promise<string> {
    if (name === 'image') return files.readBase64(imageUri);
    return files.readBase64(await loadAssetUri(name === 'engine' ? engineAsset : modelAsset));
  }

  function EngineHost() {
    const request = useRequestStore((state) => state.request);
    if (!request) return null;
    const { id, imageUri, resolve, reject } = request;
    return (
      <View aria-hidden style={styles.hidden}>
        <TesseractPage
          key={id}
          readInput={(name) => readInput(name, imageUri)}
          onRecognized={async (lines) => resolve(lines)}
          onError={async (message) => reject(new Error(message))}
          dom={{
            useExpoDOMWebView: false,
            onRenderProcessGone: () => reject(new Error('The system ended the Tesseract web view process.')),
          }}
        />
      </View>
    );
  }

  return { recognizeText, EngineHost };
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
