import { measureLongestSms, measureSmsText } from './sms-size';

const SENDER = { displayName: 'Sam', phoneE164: '+14155550132' };

function buildContext(...names: string[]) {
  const recipients = names.map((name, index) => ({ name, phoneE164: `+1415555010${index}` }));
  return { recipients, taskTitle: null, deadline: null };
}

describe('measureSmsText', () => {
  it.each([
    ['a', 160, '', 1],
    ['a', 161, '', 2],
    ['a', 306, '', 2],
    ['a', 307, '', 3],
    ['a', 1000, '', 7],
    ['a', 158, '€', 1],
    ['a', 159, '€', 2],
    ['ж', 70, '', 1],
    ['ж', 71, '', 2],
    ['😀', 35, '', 1],
    ['😀', 36, '', 2],
    ['a', 70, '’', 2],
  ])('counts %s × %i + "%s" as %i segments', (character, count, suffix, expectedCount) => {
    expect(measureSmsText(character.repeat(count) + suffix).segmentCount).toBe(expectedCount);
  });

  it.each(['’', '😀'])('names %s when it costs an extra segment', (character) => {
    const { unicodeOverhead } = measureSmsText('a'.repeat(70) + character);

    expect(unicodeOverhead).toEqual({ character, gsmSegmentCount: 1 });
  });

  it('names no character when Unicode costs no extra segment', () => {
    expect(measureSmsText('It’s due').unicodeOverhead).toBeNull();
  });
});

describe('measureLongestSms', () => {
  it('includes the signature', () => {
    const size = measureLongestSms('a'.repeat(155), buildContext('Lena'), SENDER);

    expect(size).toMatchObject({ characterCount: 161, segmentCount: 2 });
  });

  it('omits the signature for the sender’s own number', () => {
    const context = { ...buildContext(), recipients: [{ name: 'Sam', ...SENDER }] };

    expect(measureLongestSms('a'.repeat(155), context, SENDER).characterCount).toBe(155);
  });

  it('measures the text of the recipient with the longest first name', () => {
    const size = measureLongestSms(
      'Hi {first name}',
      buildContext('Al', 'Maximilian Roth', 'Lena'),
      SENDER,
    );

    expect(size.characterCount).toBe('Hi Maximilian\n- Sam'.length);
  });

  it('prefers a shorter name that forces Unicode and more segments', () => {
    const body = `{first name} ${'a'.repeat(80)}`;

    const size = measureLongestSms(body, buildContext('Tomás', 'Maximilian'), SENDER);

    expect(size).toMatchObject({ segmentCount: 2, unicodeOverhead: { character: 'á' } });
  });

  it('substitutes the task title and the deadline', () => {
    const context = { ...buildContext('Lena'), taskTitle: 'Stocktake', deadline: '2027-01-15' };

    const size = measureLongestSms('{task} {deadline}', context, SENDER);

    expect(size.characterCount).toBe('Stocktake Fri, Jan 15\n- Sam'.length);
  });
});
