import { describe, expect, it } from 'vitest';
import {
  findMissingPlaceholderFields,
  PLACEHOLDERS,
  renderMessageBody,
  renderSmsText,
  splitPlaceholders,
} from './sms-text.js';

describe('renderMessageBody', () => {
  const fields = { recipientName: 'Lena Vogel', taskTitle: 'Stock report', deadline: '2027-01-10' };

  it.each([
    ['Hi {first name}, {task} is due {deadline}.', 'Hi Lena, Stock report is due Sun, Jan 10.'],
    ['{First Name} {TASK} {DeadLine}', 'Lena Stock report Sun, Jan 10'],
    ['{first name}{first name}', 'LenaLena'],
    ['{last name} {firstname} { task }', '{last name} {firstname} { task }'],
    ['{{task}}', '{Stock report}'],
  ])('renders %j as %j', (body, expectedText) => {
    expect(renderMessageBody({ ...fields, body })).toBe(expectedText);
  });

  it.each([
    ['', 'Hi, welcome'],
    ['   ', 'Hi, welcome'],
    ['(415) 555-0171', 'Hi, welcome'],
    ['⭐ Tomás Rivera', 'Hi Tomás, welcome'],
    ['Anne-Marie Roy', 'Hi Anne-Marie, welcome'],
    ['张伟', 'Hi 张伟, welcome'],
  ])('greets a recipient named %j with %j', (recipientName, expectedText) => {
    const text = renderMessageBody({ ...fields, recipientName, body: 'Hi {first name}, welcome' });

    expect(text).toBe(expectedText);
  });

  it.each(['{deadline}', '$& $1 $$'])('inserts the task title %j literally', (taskTitle) => {
    expect(renderMessageBody({ ...fields, taskTitle, body: '{task}' })).toBe(taskTitle);
  });

  it('leaves a placeholder as typed while its field is empty', () => {
    const body = '{task} by {Deadline}';

    const text = renderMessageBody({ ...fields, body, taskTitle: null, deadline: null });

    expect(text).toBe(body);
  });
});

describe('renderSmsText', () => {
  const sender = { displayName: 'Sam', phoneE164: '+14155550132' };
  const message = { body: 'Hi {first name}', taskTitle: null, deadline: null, sender };

  it('appends the signature on its own line', () => {
    const recipient = { name: 'Lena Vogel', phoneE164: '+14155550171' };

    expect(renderSmsText({ ...message, recipient })).toBe('Hi Lena\n- Sam');
  });

  it("omits the signature for the sender's own number", () => {
    const recipient = { name: 'Sam', phoneE164: sender.phoneE164 };

    expect(renderSmsText({ ...message, recipient })).toBe('Hi Sam');
  });
});

describe('findMissingPlaceholderFields', () => {
  it.each([
    ['{TASK} by {deadline}', null, null, ['taskTitle', 'deadline']],
    ['{task} by {deadline}', 'Report', null, ['deadline']],
    ['{task}', '  ', null, ['taskTitle']],
    ['{task} by {deadline}', 'Report', '2027-01-10', []],
    ['Hi {first name} {other}', null, null, []],
  ])('checks %j with taskTitle %j and deadline %j', (body, taskTitle, deadline, expectedFields) => {
    expect(findMissingPlaceholderFields({ body, taskTitle, deadline })).toEqual(expectedFields);
  });
});

describe('splitPlaceholders', () => {
  it('separates placeholders from literal text', () => {
    expect(splitPlaceholders('{Task} is {late}')).toEqual([
      { text: '{Task}', isPlaceholder: true },
      { text: ' is {late}', isPlaceholder: false },
    ]);
  });

  it.each(PLACEHOLDERS)('recognizes %s', (placeholder) => {
    expect(splitPlaceholders(placeholder)).toEqual([{ text: placeholder, isPlaceholder: true }]);
  });
});
