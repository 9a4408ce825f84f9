# A small library written for this project. Tests use it, and so does `npm run dev` without the source texts.
isSample: true
bibleFile: sample-bible.tsv
groups:
  - name: Sample catechisms
    coverColor: blue
    documents:
      - id: catechism
        file: sample-catechism.md
        name: Sample Catechism
        shortName: Catechism
        abbreviation: SCA
        kind: catechism
        units: [Question]
        labelPrefix: Q.
        hasAudio: true
        hasDeck: true
        hasWeeklyCycle: true
        introduction: Twelve questions in four Lord’s Days, written to try the app.
      - id: primer
        file: sample-primer.md
        name: Sample Primer
        shortName: Primer
        abbreviation: SPR
        kind: catechism
        units: [Question]
        labelPrefix: Q.
        hasAudio: true
        hasDeck: true
        introduction: Three short questions, written to try the app.

  - name: Sample confessions
    coverColor: red
    documents:
      - id: first
        file: first-sample-confession.md
        name: First Sample Confession
        shortName: First
        abbreviation: FSC
        kind: confession
        units: [Chapter, Paragraph]
        introduction: A short confession, written to try the app.
      - id: revised
        file: revised-sample-confession.md
        name: Revised Sample Confession
        shortName: Revised
        abbreviation: RSC
        kind: confession
        units: [Chapter, Paragraph]
        baseDocumentId: first
        introduction: A revision of the First Sample Confession, written to try the comparison.
      - id: canons
        file: sample-canons.md
        name: Sample Canons
        shortName: Canons
        abbreviation: SCN
        kind: declaration
        units: [Head, Article]
        credit: © The sample authors
        introduction: One article and one rejection of errors, written to try the app.

  - name: Sample creeds
    coverColor: gold
    documents:
      - id: creed
        file: sample-creed.md
        name: Sample Creed
        shortName: Creed
        abbreviation: SCR
        kind: creed
        units: []
        introduction: A creed of one passage, written to try the app.
