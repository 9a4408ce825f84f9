# The documents of the library, in display order. docs/editorial-data.md describes the fields.
bibleFile: berean-literal-bible.tsv
groups:
  - name: Three Forms of Unity
    coverColor: blue
    documents:
      - id: heidelberg
        file: heidelberg-catechism.md
        name: Heidelberg Catechism
        shortName: Heidelberg
        abbreviation: HC
        kind: catechism
        units: [Question]
        labelPrefix: Q.
        hasAudio: true
        hasDeck: true
        hasWeeklyCycle: true
        introduction: >-
          Written for the churches of the Palatinate, chiefly by Zacharias Ursinus. It moves from misery through
          deliverance to gratitude, in a year of Lord’s Days.
      - id: belgic
        file: belgic-confession.md
        name: Belgic Confession
        shortName: Belgic
        abbreviation: BC
        kind: confession
        units: [Article]
        labelPrefix: Art.
        introduction: >-
          Guido de Brès wrote it for the persecuted churches of the Low Countries, to show their rulers that they
          were no rebels and held the faith of Scripture.
      - id: dort
        file: canons-of-dort.md
        name: Canons of Dort
        shortName: Dort
        abbreviation: CD
        kind: confession
        units: [Head, Article]
        introduction: >-
          An international synod’s answer to the five articles of the Remonstrants. Each head states the doctrine,
          then quotes and rejects the opposing errors.

  - name: Westminster Standards
    coverColor: red
    documents:
      - id: wcf
        file: westminster-confession.md
        name: Westminster Confession
        shortName: Westminster
        abbreviation: WCF
        kind: confession
        units: [Chapter, Paragraph]
        introduction: >-
          Drawn up by the assembly that Parliament called during the English Civil War, and adopted by the Church
          of Scotland. It remains the standard of Presbyterian churches.
      - id: wsc
        file: westminster-shorter-catechism.md
        name: Shorter Catechism
        shortName: Shorter
        abbreviation: WSC
        kind: catechism
        units: [Question]
        labelPrefix: Q.
        hasAudio: true
        hasDeck: true
        introduction: >-
          The Westminster Assembly’s catechism for beginners, made to be learned by heart: first what we are to
          believe about God, then what duty he requires.
      - id: wlc
        file: westminster-larger-catechism.md
        name: Larger Catechism
        shortName: Larger
        abbreviation: WLC
        kind: catechism
        units: [Question]
        labelPrefix: Q.
        hasAudio: true
        hasDeck: true
        introduction: >-
          The Assembly’s fuller catechism, for those already grounded in the faith. It is richest on the church,
          the sacraments and the Ten Commandments.

  - name: Other confessions and declarations
    coverColor: green
    documents:
      - id: scots
        file: scots-confession.md
        name: Scots Confession
        shortName: Scots
        abbreviation: SC
        kind: confession
        units: [Chapter]
        labelPrefix: Ch.
        license: The 1560 text is in the public domain; the modernized spelling is a later editor’s
        introduction: >-
          John Knox and five other ministers wrote it in four days for the Scottish Parliament. It was the Kirk’s
          confession until Westminster replaced it.
      - id: helvetic
        file: second-helvetic-confession.md
        name: Second Helvetic Confession
        shortName: Helvetic
        abbreviation: 2HC
        kind: confession
        units: [Chapter, Section]
        introduction: >-
          Heinrich Bullinger’s personal testament, received by Reformed churches from Switzerland to Hungary. Its
          section numbers are editorial and can differ from other editions.
      - id: lbc
        file: london-baptist-confession.md
        name: 1689 Baptist Confession
        shortName: '1689'
        abbreviation: LBC
        kind: confession
        units: [Chapter, Paragraph]
        baseDocumentId: wcf
        introduction: >-
          The Particular Baptists’ revision of the Westminster Confession and the Savoy Declaration, first printed
          in 1677. It differs most on covenant, church and baptism.
      - id: cambridge
        file: cambridge-declaration.md
        name: Cambridge Declaration
        shortName: Cambridge
        abbreviation: CAM
        kind: declaration
        units: [Part, Section]
        credit: © Alliance of Confessing Evangelicals
        introduction: >-
          A call to evangelical churches to recover the five solas of the Reformation, issued at Cambridge,
          Massachusetts. Its numbering here is editorial.

  - name: Ecumenical creeds
    coverColor: gold
    documents:
      - id: apostles
        file: apostles-creed.md
        name: Apostles’ Creed
        shortName: Apostles’
        abbreviation: AC
        kind: creed
        units: []
        introduction: >-
          The baptismal creed of the Western church, which grew from the early confession of the church at Rome.
      - id: nicene
        file: nicene-creed.md
        name: Nicene Creed
        shortName: Nicene
        abbreviation: NC
        kind: creed
        units: []
        introduction: >-
          Framed at Nicaea in 325 and enlarged at Constantinople in 381, it confesses the full deity of the Son and
          of the Holy Spirit.
      - id: athanasian
        file: athanasian-creed.md
        name: Athanasian Creed
        shortName: Athanasian
        abbreviation: ATH
        kind: creed
        units: [Verse]
        introduction: >-
          A Latin creed named for Athanasius, though written after his time. Its first half is on the Trinity and
          its second on the incarnation.
      - id: chalcedon
        file: chalcedonian-definition.md
        name: Chalcedonian Definition
        shortName: Chalcedon
        abbreviation: CHA
        kind: creed
        units: []
        introduction: >-
          The Council of Chalcedon’s statement that Christ is one person in two natures, truly God and truly man.
