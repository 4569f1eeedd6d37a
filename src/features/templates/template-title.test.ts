import { suggestTemplateTitle } from './template-title';

it.each([
  [
    'Hi {first name}, timesheets are due by noon today, please.',
    'Timesheets are due by noon today',
  ],
  ['Good morning Lena! Stocktake starts at 2:30. Bring a pen.', 'Stocktake starts at 2:30'],
  ['{first name}, {task} is due {deadline}', 'Task is due deadline'],
  ['one two three four five six seven', 'One two three four five six'],
  ['Hello!', 'Hello!'],
  ['🎉', '🎉'],
])('suggests a title for "%s"', (body, expectedTitle) => {
  expect(suggestTemplateTitle(body)).toBe(expectedTitle);
});

it('truncates to the title limit without splitting an emoji', () => {
  expect(suggestTemplateTitle(`${'a'.repeat(59)}😀`)).toBe('A' + 'a'.repeat(58));
});
