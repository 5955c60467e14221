/** The calls of react-native-audio-api's context. `endSources` simulates the audio thread. */
export function createFakeAudioContext() {
  const sources = [];
  const panners = [];

  function createSource() {
    const source = {
      offset: { value: 1 },
      onEnded: null,
      connect: jest.fn(),
      start: jest.fn(),
      stop: jest.fn(),
    };
    sources.push(source);
    return source;
  }

  function createStereoPanner() {
    const panner = { pan: {}, connect: jest.fn() };
    panners.push(panner);
    return panner;
  }

  return {
    sources,
    panners,
    sampleRate: 8000,
    currentTime: 10,
    destination: {},
    resume: jest.fn(async () => {}),
    suspend: jest.fn(async () => {}),
    decodeAudioData: jest.fn(async (uri) => ({ uri })),
    createBuffer: () => ({ copyToChannel: jest.fn() }),
    createBufferSource: createSource,
    createConstantSource: createSource,
    createGain: () => ({ gain: {}, connect: jest.fn() }),
    createStereoPanner,
    endSources: () => [...sources].forEach((source) => source.onEnded?.()),
  };
}
