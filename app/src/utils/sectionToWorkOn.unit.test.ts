import { sectionToWorkOn } from './sectionToWorkOn';

const section = (id, correct) => ({ id, name: id, weight: null, answered: 5, correct });

test('a section is named as weak only once it has a miss', () => {
  expect(sectionToWorkOn([section('a', 5), section('b', 5)])).toBeNull();
  expect(sectionToWorkOn([section('a', 5), section('b', 4)])).toMatchObject({ id: 'b' });
});
