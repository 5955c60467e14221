const CHARACTERS_PER_SECOND = 15;
/** A kana or Han character is a whole syllable, which lasts about as long as three letters. */
const SYLLABIC_CHARACTER = /[\u3040-\u30ff\u3400-\u9fff]/g;
const LETTERS_PER_SYLLABLE = 3;

export function estimateSpeechDurationMs(text: string, rate: number): number {
  const syllableCount = text.match(SYLLABIC_CHARACTER)?.length ?? 0;
  const letterCount = text.length + syllableCount * (LETTERS_PER_SYLLABLE - 1);
  return (letterCount / CHARACTERS_PER_SECOND / rate) * 1000;
}
