export interface Credit {
  title: string;
  text: string;
}

/** Credits for everything but the documents, whose editions and licenses come from the content database. */
export const CREDIT_SECTIONS: { heading: string; credits: Credit[] }[] = [
  {
    heading: 'Bible text',
    credits: [
      {
        title: 'Berean Literal Bible',
        text: 'This is the publisher’s draft of November 2026, and it may contain misprints. Dedicated to the public domain. Where it omits a verse, the King James text is shown and labelled.',
      },
      { title: 'King James Version', text: 'The 1769 text. Public domain.' },
    ],
  },
  {
    heading: 'Study aids',
    credits: [
      {
        title: 'Topics, headings and parallels',
        text: 'Topic links, passage headings, parallel passages, the search’s key passages and the alignment of Westminster with the 1689 are model-labelled: an AI model made them by reading the texts. They are study aids, not part of the historic documents, and they can be wrong.',
      },
      {
        title: 'Scripture proofs',
        text: 'The proofs are those of each edition. A few references look like old misprints. They are kept as printed, and marked.',
      },
    ],
  },
  {
    heading: 'Credits',
    credits: [
      {
        title: 'Voice',
        text: 'The catechisms are read by a synthetic voice, which can mispronounce a word. It is the RMS voice of Flite, © 1999–2017 Language Technologies Institute, Carnegie Mellon University, used under its BSD-style license.',
      },
      { title: 'Type', text: 'Literata by TypeTogether and Inter by Rasmus Andersson. SIL Open Font License 1.1.' },
      { title: 'Icons', text: 'Lucide. ISC License.' },
      {
        title: 'Software',
        text: 'Built with Expo and React Native (MIT License), RxDB (Apache License 2.0) and SQLite.',
      },
    ],
  },
];
