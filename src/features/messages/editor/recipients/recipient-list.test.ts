import { buildGroup, buildMember } from '@/test/factories';

import { addRecipients, applySelection, partitionRecipients, removeGroup } from './recipient-list';

const LENA = { name: 'Lena Vogel', phoneE164: '+14155550171' };
const NOOR = { name: 'Noor Haddad', phoneE164: '+14155550172' };
const WEI = { name: 'Wei Zhang', phoneE164: '+14155550173' };

describe('addRecipients', () => {
  it('gives a typed number the name of the same group member', () => {
    const recipients = addRecipients([], [{ ...LENA, name: '' }]);

    expect(addRecipients(recipients, [LENA], 'desk')).toEqual([{ ...LENA, sourceGroupId: null }]);
  });
});

describe('removeGroup', () => {
  const groups = [
    buildGroup({ id: 'desk', members: [buildMember(LENA), buildMember(NOOR)] }),
    buildGroup({ id: 'drivers', members: [buildMember(NOOR), buildMember(WEI)] }),
  ];

  it('keeps a person who is also in another added group', () => {
    const recipients = addRecipients(
      addRecipients([], [LENA, NOOR], 'desk'),
      [NOOR, WEI],
      'drivers',
    );

    expect(removeGroup(recipients, 'desk', groups)).toEqual([
      { ...NOOR, sourceGroupId: 'drivers' },
      { ...WEI, sourceGroupId: 'drivers' },
    ]);
  });

  it('ignores a group that was not added', () => {
    expect(removeGroup(addRecipients([], [LENA, NOOR], 'desk'), 'desk', groups)).toEqual([]);
  });
});

describe('applySelection', () => {
  it('replaces the recipients and keeps the source group of those who remain', () => {
    const recipients = addRecipients([], [LENA, NOOR], 'desk');

    expect(applySelection(recipients, [LENA, WEI])).toEqual([
      { ...LENA, sourceGroupId: 'desk' },
      { ...WEI, sourceGroupId: null },
    ]);
  });
});

describe('partitionRecipients', () => {
  it('lists the recipients of a deleted group as individuals', () => {
    const recipients = addRecipients([], [LENA], 'deleted');

    expect(partitionRecipients(recipients, [])).toEqual({
      groupEntries: [],
      individuals: recipients,
    });
  });
});
