import { screen } from '@testing-library/react-native';

import { press, renderApp } from '../../../test/render-app';

describe('verse text', () => {
  it('changes with the translation toggle', async () => {
    await renderApp('/verse/ROM.8.28');
    expect(screen.getByText('Sample wording for Romans 8:28.')).toBeVisible();

    await press('KJV', 'radio');

    expect(screen.getByText(/^And we know that all things work together/)).toBeVisible();
  });

  it('falls back to the labelled KJV for a verse that the BLB omits', async () => {
    await renderApp('/verse/ACT.8.37');

    expect(screen.getByText(/^And Philip said/)).toBeVisible();
    expect(screen.getByText('King James Version · not in the BLB')).toBeVisible();
  });

  it('opens its chapter from Read in context', async () => {
    const { getPathname } = await renderApp('/verse/GEN.1.1');

    await press('Read in context');

    expect(getPathname()).toBe('/verse/GEN.1');
  });

  it('pages from the last chapter of a book to the next book', async () => {
    const { getPathname } = await renderApp('/verse/RUT.4');

    await press('Next, 1 Samuel 1');

    expect(getPathname()).toBe('/verse/1SA.1');
  });

  it('is shared with its reference and translation', async () => {
    const { services } = await renderApp('/verse/ROM.8.28');

    await press('Share');

    expect(services.textSharing.shareText).toHaveBeenCalledWith(
      'Sample wording for Romans 8:28.\n\n— Romans 8:28 (BLB)',
    );
  });
});

describe('citations', () => {
  it('are grouped by document, with whole-chapter citations last', async () => {
    await renderApp('/verse/ROM.8.28');

    expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual([
      'Romans 8:28',
      'Cited in these documents',
      'Sample Catechism',
      'First Sample Confession',
      'Cited as a whole chapter',
      'Revised Sample Confession',
    ]);
  });

  it('open the passage from the words that the verse supports', async () => {
    const { getPathname } = await renderApp('/verse/ROM.8.28');

    await press(/…and he turns all things to the good/);

    expect(getPathname()).toBe('/passage/catechism.2');
  });

  it('highlight those words in the Reader', async () => {
    await renderApp('/verse/ROM.8.28');

    await press(/…and he turns all things to the good/);

    expect(screen.getByTestId('highlight')).toHaveTextContent(/^and he turns all things to the good/);
  });

  it('list a passage once for a range that it cites throughout', async () => {
    await renderApp('/verse/ROM.8.28-ROM.8.30');

    expect(screen.getAllByText('…and orders all events for the good of his people.')).toHaveLength(1);
  });

  it('label a rejection of errors', async () => {
    await renderApp('/verse/ROM.3.24');

    expect(screen.getByRole('button', { name: /^1\.R1/ })).toHaveTextContent(/Rejection of errors/);
  });

  it('mark a suspected misprint', async () => {
    await renderApp('/verse/LUK.18.31');

    expect(screen.getByText('This reference may be misprinted')).toBeVisible();
  });

  it('are replaced by a message for an uncited verse', async () => {
    await renderApp('/verse/RUT.1.1');

    expect(screen.getByText('Not cited in these documents')).toBeVisible();
  });
});

it('reaches a verse through the books and chapters of the Scripture Index', async () => {
  const { getPathname } = await renderApp('/scripture');

  await press('Genesis, 2 cited verses');
  await press('Chapter 1, 2 cited verses');
  await press('Verse 1, 2 citations');

  expect(getPathname()).toBe('/verse/GEN.1.1');
});
