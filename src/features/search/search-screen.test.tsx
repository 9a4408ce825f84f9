import { fireEvent, screen } from '@testing-library/react-native';

import { closeApp, flushUpdates, press, renderApp } from '../../../test/render-app';

async function typeQuery(text: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
  await flushUpdates();
}

const listHighlights = () => screen.queryAllByTestId('highlight').map((span) => span.props.children);

describe('results', () => {
  it('shows the document, the label and the matched form', async () => {
    await renderApp('/search');

    await typeQuery('guilty pardons');

    expect(screen.getAllByTestId('search-result')[0]).toHaveTextContent(/^Sample Catechism · Q\. 7/);
    expect(listHighlights().slice(0, 2)).toEqual(['pardoneth', 'guilty']);
  });

  it('waits for two characters', async () => {
    await renderApp('/search');

    await typeQuery('g');

    expect(screen.queryByTestId('search-result')).toBeNull();
    expect(screen.getByText('Scripture Index')).toBeVisible();
  });

  it('shows only the results of the latest text', async () => {
    await renderApp('/search');

    fireEvent.changeText(screen.getByRole('searchbox'), 'god');
    await typeQuery('birds');

    expect(screen.getByTestId('search-result')).toHaveTextContent(/Q\. 2/);
  });

  it('labels a rejection of errors', async () => {
    await renderApp('/search');

    await typeQuery('"earn their pardon"');

    expect(screen.getByTestId('search-result')).toHaveTextContent(/Rejection of errors/);
  });

  it('says when it corrected a misspelling', async () => {
    await renderApp('/search');

    await typeQuery('justifcation');

    expect(screen.getByText('Showing results for justification')).toBeVisible();
  });

  it('says when it ignored the end of a long text', async () => {
    await renderApp('/search');

    await typeQuery('birds '.repeat(100));

    expect(screen.getByText('Only the first 200 characters were searched.')).toBeVisible();
  });

  it('searches the words of a quotation that no passage has, and says so', async () => {
    await renderApp('/search');

    await typeQuery('"heart whole"');

    expect(screen.getByText(/^No passage has that exact phrase/)).toBeVisible();
    expect(screen.getAllByTestId('search-result')[0]).toHaveTextContent(/Q\. 8/);
  });

  it('says when no passage cites a verse', async () => {
    await renderApp('/search');

    await typeQuery('Jude 3');

    expect(screen.getByText('Not cited in these documents')).toBeVisible();
  });

  it('explains a verse that does not exist', async () => {
    await renderApp('/search');

    await typeQuery('Rom 17:1');

    expect(screen.getByText('Romans has 16 chapters')).toBeVisible();
  });

  it.each([
    ['Rom 8:28', /Open verse/, '/verse/ROM.8.28'],
    ['Psalm 23', /Open chapter/, '/verse/PSA.23'],
    ['Romans', /Open in the Scripture Index/, '/scripture/ROM'],
    ['SCA 7', /Open passage/, '/passage/catechism.7'],
    ['sample primer', /Open document/, '/document/primer'],
    ['sola fide', /compare every document/, '/topic/justification'],
  ])('offers a shortcut for "%s"', async (text, name, expectedPathname) => {
    const { getPathname } = await renderApp('/search');
    await typeQuery(text);

    await press(name);

    expect(getPathname()).toBe(expectedPathname);
  });
});

describe('reader', () => {
  it('highlights the same words', async () => {
    const { getPathname } = await renderApp('/search');
    await typeQuery('guilty pardons');

    await press(/Q\. 7/);

    expect(getPathname()).toBe('/passage/catechism.7');
    expect(listHighlights()).toEqual(['pardoneth', 'guilty']);
  });

  it('goes back to the same query', async () => {
    await renderApp('/search');
    await typeQuery('birds');
    await press(/Q\. 2/);

    await press('Back');

    expect(screen.getByRole('searchbox')).toHaveDisplayValue('birds');
  });
});

describe('document filter', () => {
  it('suggests removing the filter when nothing matches', async () => {
    await renderApp('/search');
    await press('Sample Creed', 'radio');
    await typeQuery('birds');
    expect(screen.getByText('No matches')).toBeVisible();

    await press('Search all documents');

    expect(screen.getByTestId('search-result')).toHaveTextContent(/Q\. 2/);
  });

  it('is set when Search opens from a document', async () => {
    await renderApp('/document/first');

    await press('Search this document');

    expect(screen.getByRole('radio', { name: 'First Sample Confession' })).toBeChecked();
  });

  it('shows the not-found screen for an unknown document', async () => {
    await renderApp('/document-search/unknown');

    expect(screen.queryByRole('searchbox')).toBeNull();
    expect(screen.getByRole('heading', { name: /not found/i })).toBeVisible();
  });
});

describe('suggestions', () => {
  it('searches a tapped example', async () => {
    await renderApp('/search');

    await press('What is faith?');

    expect(screen.getAllByTestId('search-result')[0]).toHaveTextContent(/Q\. 8/);
  });

  it('offers a search again after a relaunch once a result was opened', async () => {
    const { services } = await renderApp('/search');
    await typeQuery('birds');
    await press(/Q\. 2/);
    await closeApp();
    await renderApp('/search', { services });

    await press('birds');

    expect(screen.getByTestId('search-result')).toHaveTextContent(/Q\. 2/);
  });

  it('clears the recent searches', async () => {
    await renderApp('/search', { seedUserData: ({ uiState }) => uiState.setValue('recentSearches', ['birds']) });

    await press('Clear recent searches');

    expect(screen.queryByRole('button', { name: 'birds' })).toBeNull();
  });
});
