import {showErrorToast} from '../../src/components/toast';
import type {AudioRecorder} from '../../src/platform/audio';

const PROGRESS_INTERVAL_MS = 100;

let finishRecording: (() => Promise<string>) | undefined;

function stopTracks(stream: MediaStream): void {
  stream.getTracks().forEach(track => track.stop());
}

function measureLevel(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  return Math.min(1, Math.max(...samples.map(Math.abs)));
}

export const audioRecorder: AudioRecorder = {
  hasPermission: async () =>
    (await navigator.permissions.query({name: 'microphone'})).state === 'granted',

  async requestPermission() {
    try {
      stopTracks(await navigator.mediaDevices.getUserMedia({audio: true}));
      return true;
    } catch {
      return false;
    }
  },

  // A page cannot open the browser's settings.
  openSettings: async () => showErrorToast("Allow the microphone in the browser's site settings."),

  async startRecording(onProgress) {
    const stream = await navigator.mediaDevices.getUserMedia({audio: true});
    const audioContext = new AudioContext();
    const analyser = audioContext.createAnalyser();
    audioContext.createMediaStreamSource(stream).connect(analyser);
    const recorder = new MediaRecorder(stream);
    const recording = new Promise<Blob>(resolve => {
      recorder.ondataavailable = event => resolve(event.data);
    });
    recorder.start();

    const startTime = performance.now();
    const timer = setInterval(() => {
      const durationSec = (performance.now() - startTime) / 1000;
      onProgress({durationSec, level: measureLevel(analyser)});
    }, PROGRESS_INTERVAL_MS);

    finishRecording = async () => {
      clearInterval(timer);
      recorder.stop();
      stopTracks(stream);
      await audioContext.close();
      return URL.createObjectURL(await recording);
    };
  },

  async stopRecording() {
    if (!finishRecording) {
      throw new Error('stopRecording was called before startRecording');
    }
    return finishRecording();
  },
};
