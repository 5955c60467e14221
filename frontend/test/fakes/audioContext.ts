/** The calls of react-native-audio-api's context. `endSources` plays the audio thread's part. */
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
    createStereoPanner: () => panners[panners.push({ pan: {}, connect: jest.fn() }) - 1],
    endSources: () => [...sources].forEach((source) => source.onEnded?.()),
  };
}
