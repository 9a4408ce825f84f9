import { screen, within } from '@testing-library/react-native';

import { press, renderApp } from '../../../test/render-app';
import { LANDSCAPE_WINDOW, PHONE_WINDOW, setWindowSize, TABLET_WINDOW } from '../../../test/set-window-size';
import { COLORS } from '../../ui/theme/colors';

const CHURCH_URL = '/compare?passageId=first.3.1';

beforeEach(() => setWindowSize(PHONE_WINDOW));

describe('changes', () => {
  it('shows an insertion green and underlined', async () => {
    await renderApp(CHURCH_URL);

    expect(screen.getByText('and walk in obedience to it.')).toHaveStyle({
      color: COLORS.light.insertion,
      textDecorationLine: 'underline',
    });
  });

  it('shows a deletion red and struck through', async () => {
    await renderApp(CHURCH_URL);

    expect(screen.getByText('together with their households.')).toHaveStyle({
      color: COLORS.light.deletion,
      textDecorationLine: 'line-through',
    });
  });

  it('announces each change in the label of the paragraph', async () => {
    await renderApp('/compare?passageId=first.2.1');

    expect(screen.getByLabelText(/creature, and \(added: wisely, end added\) orders all events/)).toBeVisible();
  });

  it('separates a final deletion from the insertion after it', async () => {
    await renderApp(CHURCH_URL);

    expect(screen.getByText(/households\. and walk/)).toBeVisible();
  });

  it('shows each document with its own spelling side by side on a tablet', async () => {
    setWindowSize(TABLET_WINDOW);

    await renderApp('/compare');

    expect(screen.getByText(/we honor them/)).toBeVisible();
    expect(screen.getByText(/we honour them/)).toBeVisible();
  });

  it('opens a paragraph in the Reader', async () => {
    const { getPathname } = await renderApp(CHURCH_URL);

    await press('Read Revised Sample Confession 4.2');

    expect(getPathname()).toBe('/passage/revised.4.2');
  });
});

describe('one document alone', () => {
  it('lists the paragraphs in the order of that document', async () => {
    await renderApp(CHURCH_URL);

    await press('Revised', 'radio');

    expect(screen.getAllByText(/^4\.\d$/).map((label) => label.props.children)).toEqual(['4.1', '4.2']);
  });

  it('says when the document lacks the chapter', async () => {
    await renderApp('/compare?passageId=revised.3.1');

    await press('First', 'radio');

    expect(screen.getByText('No matching chapter')).toBeVisible();
  });
});

describe('chapters', () => {
  it.each([
    { title: 'Of Scripture', expectedChange: /Unchanged$/ },
    { title: 'Of Providence', expectedChange: /\d+% changed$/ },
    { title: 'Of the Gospel', expectedChange: /Added$/ },
    { title: 'Of Councils', expectedChange: /Omitted$/ },
  ])('shows $expectedChange for $title in the picker', async ({ title, expectedChange }) => {
    await renderApp(CHURCH_URL);

    await press(/choose a chapter/);

    const row = within(screen.getByLabelText('Chapters')).getByRole('button', { name: title });
    expect(row).toHaveTextContent(expectedChange);
  });

  it.each([PHONE_WINDOW, LANDSCAPE_WINDOW])('shows the picked chapter at $width × $height', async (window) => {
    setWindowSize(window);
    await renderApp('/compare');
    await press(/choose a chapter/);

    await press(/Of Councils/);

    expect(screen.getByText('Only the First Sample Confession has this chapter.')).toBeVisible();
  });

  it('continues to the next chapter', async () => {
    await renderApp('/compare');

    await press(/^Next/);

    expect(screen.getByText('wisely')).toBeVisible();
  });
});

describe('hiding what is unchanged', () => {
  it('hides the unchanged paragraphs and counts them', async () => {
    await renderApp('/compare?passageId=first.2.1');

    await press('Hide unchanged', 'switch');

    expect(screen.queryByText(/never the author of sin/)).toBeNull();
    expect(screen.getByText('1 paragraph hidden')).toBeVisible();
  });

  it('hides the unchanged chapters in the picker and counts them', async () => {
    await renderApp(CHURCH_URL);
    await press('Hide unchanged', 'switch');

    await press(/choose a chapter/);

    expect(screen.queryByText('Of Scripture')).toBeNull();
    expect(screen.getByText('1 chapter hidden')).toBeVisible();
  });

  it('is not offered in a chapter that only one document has', async () => {
    await renderApp('/compare?passageId=revised.3.1');

    expect(screen.getByText('Only the Revised Sample Confession has this chapter.')).toBeVisible();
    expect(screen.queryByRole('switch', { name: 'Hide unchanged' })).toBeNull();
  });

  it('does not page to an unchanged chapter', async () => {
    await renderApp('/compare?passageId=first.2.1');

    await press('Hide unchanged', 'switch');

    expect(screen.queryByRole('button', { name: /^Previous/ })).toBeNull();
  });
});

describe('entry points', () => {
  it.each(['first', 'revised'])('opens from the Document screen of %s', async (documentId) => {
    await renderApp(`/document/${documentId}`);

    await press('Compare');

    expect(screen.getByRole('heading', { name: 'First and Revised' })).toBeVisible();
  });

  it.each(['/document/catechism', '/passage/catechism.1'])('is not offered at %s', async (url) => {
    await renderApp(url);

    expect(screen.queryByRole('button', { name: /^Compare/ })).toBeNull();
  });

  it('opens from the Reader at the chapter of the paragraph', async () => {
    await renderApp('/passage/revised.4.2');

    await press('Revised · First Sample Confession 3.1');

    expect(screen.getByText('First ch. 3 · Revised ch. 4')).toBeVisible();
  });

  it('shows Not found for a passage outside the comparison', async () => {
    await renderApp('/compare?passageId=creed.1');

    expect(screen.getByRole('heading', { name: 'Not found' })).toBeVisible();
  });
});
