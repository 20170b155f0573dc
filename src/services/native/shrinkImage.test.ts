import { shrinkImage } from './shrinkImage';

const mockResize = jest.fn();

jest.mock('expo-image-manipulator', () => {
  const image = { saveAsync: async () => ({ uri: 'file:///small.jpg' }), release: jest.fn() };
  return {
    SaveFormat: { JPEG: 'jpeg' },
    ImageManipulator: {
      manipulate: () => ({ resize: mockResize, renderAsync: async () => image, release: jest.fn() }),
    },
  };
});

beforeEach(() => mockResize.mockClear());

test.each([
  [4000, 3000, { width: 1600 }],
  [3000, 4000, { height: 1600 }],
])('a %i by %i photo is limited on its long edge', async (width, height, expectedSize) => {
  await shrinkImage({ uri: 'file:///large.jpg', width, height });

  expect(mockResize).toHaveBeenCalledWith(expectedSize);
});

test('a small photo is not enlarged', async () => {
  await shrinkImage({ uri: 'file:///large.jpg', width: 800, height: 600 });

  expect(mockResize).not.toHaveBeenCalled();
});
