import BottomSheet from '@gorhom/bottom-sheet';
import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';

import { press, renderApp } from '../../test/render-app';
import { PHONE_WINDOW, setWindowSize } from '../../test/set-window-size';

const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

/** Opens a sheet whose current item is `itemTop` points below the top of its content. */
async function openChapterPicker(itemTop: number) {
  setWindowSize({ ...PHONE_WINDOW, height: 800 });
  await renderApp('/compare');
  await press(/choose a chapter/);
  jest
    .mocked(View.prototype.measureLayout)
    .mockImplementation((_ancestor, onSuccess) => onSuccess(0, itemTop, 350, 60));
  scrollTo.mockClear();
}

const getSheet = () => screen.UNSAFE_getByType(BottomSheet);
const finishOpening = () => fireEvent(getSheet(), 'change', 0);
const resizeContent = () =>
  fireEvent(screen.getByRole('heading', { name: 'Chapters' }), 'contentSizeChange', 390, 2_000);

it('scrolls the current item to a quarter of the window height while it opens', async () => {
  await openChapterPicker(1_500);

  resizeContent();

  expect(scrollTo).toHaveBeenLastCalledWith({ y: 1_300, animated: false });
});

it('stays at the top for a current item near the top', async () => {
  await openChapterPicker(60);

  finishOpening();

  expect(scrollTo).toHaveBeenLastCalledWith({ y: 0, animated: false });
});

it('keeps the scroll offset when its content changes after opening', async () => {
  await openChapterPicker(1_500);
  finishOpening();

  resizeContent();

  expect(scrollTo).toHaveBeenCalledTimes(1);
});

it('disables content panning, which would lock the scroll offset at 0 while it opens', async () => {
  await openChapterPicker(1_500);

  expect(getSheet().props.enableContentPanningGesture).toBe(false);
});
