import { findDuplicateAsset, suggestAssetTypes } from './assets';

test.each([
  ['the same make in another case', 'Eltek', ' ELTEK ', true],
  ['another make', 'Eltek', 'Delta', false],
  ['a make that is not entered', 'Eltek', '', true],
  ['a registered asset without a make', '', 'Delta', true],
])(
  'a matching serial with %s: duplicate check',
  (_name, registeredMake, make, expected) => {
    expect(
      findDuplicateAsset([{ make: registeredMake }], make) !== undefined,
    ).toBe(expected);
  },
);

test('typed text suggests types of either category', () => {
  expect(suggestAssetTypes('batt', 'active')).toEqual([
    { type: 'Battery bank', category: 'passive' },
  ]);
});

test('a type that is already entered is not suggested', () => {
  expect(suggestAssetTypes('Rectifier', 'active')).toEqual([]);
});
