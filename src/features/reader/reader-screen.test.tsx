import { fireEvent, screen } from '@testing-library/react-native';

import { press, renderApp } from '../../../test/render-app';
import { PHONE_WINDOW, setWindowSize } from '../../../test/set-window-size';
import { swipe } from '../../../test/swipe';
import { COLORS } from '../../ui/theme/colors';

beforeEach(() => setWindowSize(PHONE_WINDOW));

describe('passage', () => {
  it('shows each proof marker after the words that it supports', async () => {
    await renderApp('/passage/catechism.1');

    expect(screen.getByText('God made the heavens and the earth,¹ and he called all his work good.²')).toBeVisible();
  });

  it('shows a proof marker inside a question', async () => {
    await renderApp('/passage/catechism.6');

    expect(screen.getByRole('heading', { name: 'Who is the Saviour¹ of sinners?' })).toBeVisible();
  });

  it('names the Lord’s Day of a question', async () => {
    await renderApp('/passage/catechism.4');

    expect(screen.getByText('Lord’s Day 2 · Question 4')).toBeVisible();
  });

  it('labels a rejection of errors', async () => {
    await renderApp('/passage/canons.1.r1');

    expect(screen.getByText('Rejection of errors')).toBeVisible();
  });

  it('shows the credit that the license requires', async () => {
    await renderApp('/passage/canons.1.1');

    expect(screen.getByText('© The sample authors')).toBeVisible();
  });
});

describe('proofs', () => {
  it('opens Verse Detail from a chip', async () => {
    const { getPathname } = await renderApp('/passage/catechism.2');

    await press('Matthew 10:29–31');

    expect(getPathname()).toBe('/verse/MAT.10.29-MAT.10.31');
  });

  it('highlights a proof span when it is pressed', async () => {
    await renderApp('/passage/catechism.1');

    fireEvent.press(screen.getByText('God made the heavens and the earth,'));

    expect(screen.getByText('God made the heavens and the earth,', { includeHiddenElements: true })).toHaveStyle({
      backgroundColor: COLORS.light.highlight,
    });
  });

  it('shows every verse of a pressed proof span in the sheet', async () => {
    await renderApp('/passage/catechism.1');

    fireEvent.press(screen.getByText('God made the heavens and the earth,'));

    expect(screen.getByText('Sample wording for Genesis 1:1.')).toBeVisible();
    expect(screen.getByText(/^Through faith we understand/)).toBeVisible();
  });

  it('steps to the next proof in the sheet', async () => {
    await renderApp('/passage/catechism.1');
    await press('Read proof 1');

    await press('Next proof');

    expect(screen.getByText(/^And God saw every thing/)).toBeVisible();
  });

  it('marks a suspected misprint', async () => {
    await renderApp('/passage/catechism.11');

    expect(screen.getByText('Luke 18:31: This reference may be misprinted')).toBeVisible();
  });
});

describe('the proofs parameter', () => {
  it('highlights the span of each listed proof', async () => {
    await renderApp('/passage/catechism.1?proofs=1,2');

    expect(screen.getAllByTestId('highlight').map((span) => span.props.children)).toEqual([
      'God made the heavens and the earth,',
      'and he called all his work good.',
    ]);
  });

  it('highlights a span inside a question', async () => {
    await renderApp('/passage/catechism.6?proofs=1');

    expect(screen.getByTestId('highlight')).toHaveTextContent('Who is the Saviour');
  });

  it('gives way to the proof in the sheet', async () => {
    await renderApp('/passage/catechism.1?proofs=1');

    await press('Read proof 2');

    expect(screen.getByTestId('highlight', { includeHiddenElements: true })).toHaveTextContent(/^and he called/);
  });

  it.each(['Next, Q. 2', 'Question 2'])('is cleared by "%s"', async (buttonName) => {
    await renderApp('/passage/catechism.1?proofs=1');

    await press(buttonName);

    expect(screen.queryByTestId('highlight')).toBeNull();
  });

  it.each(['', 'abc', '1,x', '-1', '99', '1&proofs=2'])('is ignored when it is "%s"', async (value) => {
    await renderApp(`/passage/catechism.1?proofs=${value}`);

    expect(screen.getByText('God made the heavens and the earth,')).toBeVisible();
    expect(screen.queryByTestId('highlight')).toBeNull();
  });
});

describe('paging', () => {
  it('adds nothing to the back stack', async () => {
    const { getPathname } = await renderApp('/document/catechism');
    await press(/Who made the world/);
    await press('Next, Q. 2');
    await press('Next, Q. 3');

    await press('Back');

    expect(getPathname()).toBe('/document/catechism');
  });

  it('has no previous button on the first passage', async () => {
    await renderApp('/passage/catechism.1');

    expect(screen.queryByRole('button', { name: /^Previous/ })).toBeNull();
  });

  it.each([
    { translationX: -120, expectedId: 'catechism.3' },
    { translationX: 120, expectedId: 'catechism.1' },
    { translationX: -30, expectedId: 'catechism.2' },
  ])('shows $expectedId after a swipe of $translationX points', async ({ translationX, expectedId }) => {
    const { getPathname } = await renderApp('/passage/catechism.2');

    await swipe('page-swipe', translationX);

    expect(getPathname()).toBe(`/passage/${expectedId}`);
  });
});

describe('copy and share', () => {
  it('copies the passage with its citation', async () => {
    const { services } = await renderApp('/passage/primer.2');
    await press('Copy or share');

    await press('Copy');

    expect(services.textSharing.copyText).toHaveBeenCalledWith(
      'Who forgives us?\n\nGod forgives us, because of Jesus.\n\n— Sample Primer 2',
    );
  });

  it('shares a rejection with its label and the credit', async () => {
    const { services } = await renderApp('/passage/canons.1.r1');
    await press('Copy or share');

    await press('Share');

    expect(services.textSharing.shareText).toHaveBeenCalledWith(
      expect.stringContaining('— Sample Canons 1.R1 (Rejection of errors). © The sample authors'),
    );
  });
});

describe('the Lord’s Day card', () => {
  it('precedes the proofs', async () => {
    await renderApp('/passage/catechism.4');

    const headings = screen.getAllByRole('heading', { name: /^(Lord’s Day 2|Scripture proofs)$/ });
    expect(headings.map((heading) => heading.props.children)).toEqual(['Lord’s Day 2', 'Scripture proofs']);
  });

  it('shares every question with one citation', async () => {
    const { services } = await renderApp('/passage/catechism.5');
    await press('Copy or share Lord’s Day 2');

    await press('Share');

    expect(services.textSharing.shareText).toHaveBeenCalledWith(
      expect.stringMatching(
        /^Q\. 4\. What is sin\?\n\n[^—]+Q\. 5\. [^—]+Q\. 6\. [^—]+— Sample Catechism, Lord’s Day 2$/,
      ),
    );
  });

  it('adds every question to the reading list', async () => {
    await renderApp('/passage/catechism.5');

    await press('Add Lord’s Day 2 to reading list');

    expect(await screen.findByText('3 passages added to reading list')).toBeVisible();
  });
});

it('names the document in full in a narrow window', async () => {
  setWindowSize({ ...PHONE_WINDOW, width: 320 });

  await renderApp('/passage/primer.2');

  expect(screen.getByRole('heading', { name: 'Sample Primer' })).toBeVisible();
});

it('applies a font size change from the Reader at once', async () => {
  await renderApp('/passage/primer.2');
  await press('Font size and theme');

  await press('Increase font size');

  const paragraph = screen.getByText('God forgives us, because of Jesus.¹', { includeHiddenElements: true });
  expect(paragraph).toHaveStyle({ fontSize: 21 });
});
