import { diffPeople } from './person';

describe('diffPeople', () => {
  const amara = { name: 'Amara', phoneE164: '+14155550164' };
  const daniel = { name: 'Daniel', phoneE164: '+15105550148' };
  const lena = { name: 'Lena', phoneE164: '+14155550171' };

  it('lists the added and the removed people', () => {
    expect(diffPeople([amara, daniel], [lena, amara])).toEqual({
      added: [lena],
      removed: [daniel],
    });
  });

  it('ignores a changed name', () => {
    expect(diffPeople([amara], [{ ...amara, name: 'Amara Obi' }])).toEqual({
      added: [],
      removed: [],
    });
  });
});
