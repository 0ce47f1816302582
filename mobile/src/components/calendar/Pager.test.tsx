import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import PagerView from 'react-native-pager-view';
import { Pager } from './Pager';

it('reports swipes, but not the late echo of a page that it set itself', () => {
  const onSwipe = jest.fn();
  const at = (page) => (
    <Pager page={page} onSwipe={onSwipe} renderPage={(each) => <Text>{each}</Text>} />
  );
  const pager = () => screen.UNSAFE_getByType(PagerView);
  render(at(100));
  const setPage = jest.spyOn(pager().instance, 'setPageWithoutAnimation').mockImplementation();
  const middle = pager().props.initialPage;
  const land = (step) =>
    fireEvent(pager(), 'pageSelected', { nativeEvent: { position: middle + step } });

  screen.rerender(at(101));
  screen.rerender(at(102));
  expect(setPage.mock.calls).toEqual([[middle + 1], [middle + 2]]);
  [1, 2, 3].forEach(land);
  expect(onSwipe.mock.calls).toEqual([[103]]);

  screen.rerender(at(900));
  expect(screen.getByText(/\d/)).toHaveTextContent('900');
  land(-1);
  expect(onSwipe).toHaveBeenLastCalledWith(899);
});
