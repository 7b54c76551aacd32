import { moveItem } from './moveItem';

test.each([
  [0, 1, ['b', 'a', 'c']],
  [2, 1, ['a', 'c', 'b']],
  [2, -1, ['c', 'a', 'b']],
  [0, 9, ['b', 'c', 'a']],
])(
  'moves index %i to %i, within the list',
  (fromIndex, toIndex, expectedItems) => {
    expect(moveItem(['a', 'b', 'c'], fromIndex, toIndex)).toEqual(
      expectedItems
    );
  }
);
