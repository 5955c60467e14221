import { cropImage, isImageObscured } from '@/domain/perception/image';

function createGrayImage(width, height, getLevel) {
  const pixels = new Uint8Array(width * height * 3).map((_, offset) =>
    getLevel(Math.floor(offset / 3)),
  );
  return { width, height, pixels };
}

it('crops a region', () => {
  const image = createGrayImage(4, 4, (index) => index);

  const { pixels } = cropImage(image, { left: 0.5, top: 0.25, right: 1, bottom: 0.75 }, 2, 2);

  expect([...pixels].filter((_, offset) => offset % 3 === 0)).toEqual([6, 7, 10, 11]);
});

it('magnifies by repeating pixels', () => {
  const { pixels } = cropImage(
    createGrayImage(2, 2, (index) => index),
    { left: 0, top: 0, right: 1, bottom: 1 },
    2,
    4,
  );

  expect([...pixels].filter((_, offset) => offset % 3 === 0)).toEqual([0, 1, 0, 1, 2, 3, 2, 3]);
});

it.each([
  ['darkness with sensor noise', (index) => index % 13, true],
  ['a finger over the lens', (index) => 120 + (index % 7), true],
  ['a dim street', (index) => 10 + (index % 61), false],
])('classifies %s as obscured or not', (_name, getLevel, expected) => {
  expect(isImageObscured(createGrayImage(320, 320, getLevel))).toBe(expected);
});
