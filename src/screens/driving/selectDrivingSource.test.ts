import { catalog, createTestRuntime } from '../../../test/createTestRuntime';
import { selectDrivingSource } from './selectDrivingSource';

it('keeps a situation whole and in the order of its conversation', () => {
  const { id, lines } = catalog.getSituation('situation_mound_visit');
  const data = createTestRuntime().getState();

  const source = selectDrivingSource({ type: 'situation', situationId: id }, data, catalog);

  expect(source).toEqual({
    listId: 'list/situation_mound_visit',
    items: lines.map(({ itemId }) => catalog.getItem(itemId)),
  });
});

it('fills a short list to 8 items from its category', () => {
  const categoryItems = catalog.getCategoryItems('pitching');
  const starredItem = categoryItems[20];
  const seed = { itemProgress: { [starredItem.id]: { starred: true } } };
  const data = createTestRuntime({ seed }).getState();

  const source = selectDrivingSource({ type: 'starred' }, data, catalog);

  expect(source).toEqual({
    listId: 'list/starred',
    items: [starredItem, ...categoryItems.slice(0, 7)],
  });
});

it('reviews when the list is empty', () => {
  const data = createTestRuntime().getState();

  const source = selectDrivingSource({ type: 'missed' }, data, catalog);

  expect(source).toEqual({ listId: 'list/missed', items: catalog.getCategoryItems('first_words') });
});
