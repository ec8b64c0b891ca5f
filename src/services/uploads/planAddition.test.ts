import fc from 'fast-check';
import {countCharacters} from '../../utils/text';
import {limits} from '../generated/limits';
import {convertToTitle, MAX_FILE_COUNT, planAddition} from './planAddition';

function buildFile(name: string, overrides = {}) {
  return {uri: `file:///cache/${name}`, name, size: 100, ...overrides};
}

function buildPictures(count: number) {
  return Array.from({length: count}, (_, index) => buildFile(`${index}.jpg`));
}

function planFiles(files, makesGallery = false) {
  return planAddition({files, unreadableNames: []}, {categoryId: 'category-1', makesGallery});
}

test.each([
  ['rosa_first-90-days.mp4', 'Rosa first 90 days'],
  ['Price list 2027 - follow-up.v2.PDF', 'Price list 2027 - follow-up.v2'],
  ['iPhone case.heic', 'iPhone case'],
  ['łódź.mov', 'Łódź'],
  ['Two\nlines {name}.pdf', 'Two lines name'],
])('%j gets the title %j', (fileName, expectedTitle) => {
  expect(convertToTitle(fileName)).toBe(expectedTitle);
});

test.each(['6F9619FF-8B86-D011-B42D-00C04FC964FF.jpg', '.jpg'])(
  'the picture %s is titled after its type',
  name => {
    expect(planFiles([buildFile(name)]).addedItems[0].title).toBe('Photos');
  },
);

test('any file name gives one line that fits the limit', () => {
  fc.assert(
    fc.property(fc.string({unit: 'binary', maxLength: 200}), name => {
      const {title} = planFiles([buildFile(`${name}.pdf`)]).addedItems[0];
      expect(title).toMatch(/^\S(.*\S)?$/u);
      expect(countCharacters(title)).toBeLessThanOrEqual(limits.titleLength);
    }),
    {seed: 1},
  );
});

test("the picker's content type decides for a name without an extension", () => {
  const file = buildFile('1000004821', {contentType: 'video/mp4'});
  expect(planFiles([file]).addedItems[0].type).toBe('video');
});

test('pictures become one gallery, in the position of the first', () => {
  const files = ['Before.jpg', 'Prices.pdf', 'After.heic'].map(name => buildFile(name));
  const {addedItems, jobs} = planFiles(files, true);
  expect(addedItems.map(item => item.title)).toEqual(['Before', 'Prices']);
  expect(jobs[0].pictureOrder).toEqual([files[0].uri, files[2].uri]);
});

test('the eleventh picture starts a second gallery', () => {
  const {jobs} = planFiles(buildPictures(11), true);
  expect([jobs[0], jobs[10]].map(job => job.pictureOrder.length)).toEqual([10, 1]);
});

test.each([
  [buildFile('Notes.docx'), "That isn't a video, PDF or picture."],
  [buildFile('Empty.mp4', {size: 0}), 'That file is empty.'],
  [buildFile('Catalog.pdf', {size: limits.pdfBytes + 1}), 'Choose one of up to 25 MB.'],
])('$name is refused, and the next file is not', (file, expectedMessage) => {
  const {addedItems, refusedFiles} = planFiles([file, buildFile('Prices.pdf')]);
  expect(refusedFiles[0].message).toContain(expectedMessage);
  expect(addedItems.map(item => item.title)).toEqual(['Prices']);
});

test('a file past the limit of one pick is named', () => {
  const {refusedFiles} = planFiles(buildPictures(MAX_FILE_COUNT + 1));
  expect(refusedFiles.map(file => file.name)).toEqual([`${MAX_FILE_COUNT}.jpg`]);
});
