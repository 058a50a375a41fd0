import { mlKit, mlKitResult, mlKitSees, printedPage } from '@/test/mlkit';
import { createRecogniser } from '.';

const photo = { uri: 'file:///cache/My%20label.jpg', width: 1600, height: 1200 };
const page = printedPage(['Ingredients: sugar,', 'whey']);
const recognise = (signal = new AbortController().signal) => createRecogniser().recognise(photo, signal);

beforeEach(() => mlKit.recognizeText.mockReset());

test('passes the file URI on and returns words with pixel boxes', async () => {
  mlKitSees(page);
  expect(await recognise()).toEqual(page);
  expect(mlKit.recognizeText).toHaveBeenCalledWith(photo.uri);
});

test('keeps a word that has no box, and a line that has no words', async () => {
  const result = mlKitResult(page);
  result.blocks[0].lines[0].elements[1].frame = { left: 0, top: 0, right: 0, bottom: 0 };
  result.blocks[0].lines[1].elements = [];
  mlKit.recognizeText.mockResolvedValue(result);
  const [first, second] = (await recognise()).blocks[0].lines;
  expect(first.words[1]).toEqual({ text: 'sugar,', box: { x: 100, y: 200, w: 304, h: 30 } });
  expect(second).toEqual(page.blocks[0].lines[1]);
});

test('keeps the path of the photo out of its error', async () => {
  mlKit.recognizeText.mockRejectedValue(new Error(`Could not load image from ${photo.uri}`));
  await expect(recognise()).rejects.toThrow(/^ML Kit could not read the photo$/);
});

test('rejects on abort without waiting for ML Kit, and does not start once aborted', async () => {
  mlKit.recognizeText.mockReturnValue(new Promise(() => {}));
  const controller = new AbortController();
  const running = recognise(controller.signal);
  controller.abort();
  await expect(running).rejects.toMatchObject({ name: 'AbortError' });
  await expect(recognise(controller.signal)).rejects.toMatchObject({ name: 'AbortError' });
  expect(mlKit.recognizeText).toHaveBeenCalledTimes(1);
});
