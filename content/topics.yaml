- id: general-revelation
  name: General Revelation
  group: Scripture
  description: What God makes known of himself through creation, providence and conscience.
  aliases: [natural revelation, light of nature, natural theology, book of nature, existence of god]
  related: [sufficiency-of-scripture, authority-of-scripture, creation, attributes-of-god]

- id: authority-of-scripture
  name: Authority of Scripture
  group: Scripture
  description: Why the Bible is to be believed and obeyed as the Word of God.
  aliases:
    [sola scriptura, scripture alone, bible, word of god, inspiration, inerrancy, infallibility, special revelation]
  related:
    [
      canon-of-scripture,
      sufficiency-of-scripture,
      interpretation-of-scripture,
      councils-and-tradition,
      general-revelation,
      preaching,
    ]

- id: canon-of-scripture
  name: Canon of Scripture
  group: Scripture
  description: Which books belong to the Bible, and which do not.
  aliases: [books of the bible, canonical books, apocrypha, deuterocanonical books]
  related: [authority-of-scripture, sufficiency-of-scripture, interpretation-of-scripture, councils-and-tradition]

- id: sufficiency-of-scripture
  name: Sufficiency of Scripture
  group: Scripture
  description: That the Bible contains all that is needed for salvation, faith and life.
  aliases: [perfection of scripture, necessity of scripture, rule of faith, new revelations, cessationism]
  related:
    [
      authority-of-scripture,
      canon-of-scripture,
      interpretation-of-scripture,
      councils-and-tradition,
      general-revelation,
    ]

- id: interpretation-of-scripture
  name: Interpretation of Scripture
  group: Scripture
  description: How the Bible is to be read, translated and understood.
  aliases:
    [hermeneutics, perspicuity, clarity of scripture, analogy of faith, exegesis, bible reading, bible translation]
  related: [authority-of-scripture, canon-of-scripture, sufficiency-of-scripture, councils-and-tradition, preaching]

- id: councils-and-tradition
  name: Councils and Tradition
  group: Scripture
  description: What authority belongs to synods, creeds, church fathers and human traditions.
  aliases: [synods, ecumenical councils, church fathers, creeds, traditions of men, magisterium]
  related:
    [
      authority-of-scripture,
      canon-of-scripture,
      sufficiency-of-scripture,
      interpretation-of-scripture,
      church-government,
      christian-liberty,
      worship,
    ]

- id: attributes-of-god
  name: Attributes of God
  group: God
  description: Who the one God is in his being and perfections.
  aliases:
    [
      nature of god,
      character of god,
      theology proper,
      divine simplicity,
      aseity,
      immutability,
      impassibility,
      omnipotence,
      omniscience,
      monotheism,
    ]
  related: [trinity, glory-of-god, decrees-of-god, providence, general-revelation]

- id: trinity
  name: Trinity
  group: God
  description: 'One God in three persons: the Father, the Son and the Holy Spirit.'
  aliases: [triune god, godhead, three persons, three in one, trinitarianism]
  related: [attributes-of-god, deity-of-christ, holy-spirit, two-natures-of-christ]

- id: holy-spirit
  name: Holy Spirit
  group: God
  description: The person and work of the third person of the Trinity.
  aliases: [holy ghost, spirit of god, comforter, paraclete, pneumatology, filioque]
  related: [trinity, deity-of-christ, effectual-calling, regeneration, sanctification, union-with-christ]

- id: decrees-of-god
  name: Decrees of God
  group: God
  description: God’s eternal purpose concerning all that comes to pass.
  aliases: [eternal decree, foreordination, foreknowledge, counsel of god, plan of god, sovereignty of god]
  related: [unconditional-election, reprobation, providence, attributes-of-god, glory-of-god, creation]

- id: unconditional-election
  name: Unconditional Election
  group: God
  description: God’s choice of a people for salvation, not based on anything foreseen in them.
  aliases: [predestination, the elect, chosen in christ, sovereign grace, sola gratia, grace alone]
  related:
    [
      decrees-of-god,
      reprobation,
      limited-atonement,
      effectual-calling,
      perseverance-of-the-saints,
      assurance,
      covenant-of-grace,
    ]

- id: reprobation
  name: Reprobation
  group: God
  description: God’s passing by of those not chosen, and their condemnation for their sin.
  aliases: [double predestination, preterition, passing by, non-elect, hardening]
  related: [decrees-of-god, unconditional-election, sin-and-its-punishment, providence]

- id: creation
  name: Creation
  group: God
  description: God’s making of all things out of nothing.
  aliases: [creator, ex nihilo, six days, creation of the world, creation of man]
  related: [providence, image-of-god, angels-and-demons, general-revelation, decrees-of-god, glory-of-god]

- id: providence
  name: Providence
  group: God
  description: How God upholds and governs all creatures and events.
  aliases: [second causes, concurrence, problem of evil, theodicy, suffering, god’s care]
  related: [creation, decrees-of-god, attributes-of-god, reprobation, angels-and-demons, glory-of-god]

- id: angels-and-demons
  name: Angels and Demons
  group: God
  description: The spirits that God created, both those that stood and those that fell.
  aliases: [satan, devil, fallen angels, evil spirits, angelology, spiritual warfare]
  related: [creation, providence, fall-of-man]

- id: glory-of-god
  name: Glory of God
  group: God
  description: God’s honor as the purpose of all things and of human life.
  aliases: [soli deo gloria, chief end, glorifying god, enjoying god, meaning of life, purpose of life]
  related: [attributes-of-god, decrees-of-god, creation, providence, worship, good-works, lords-prayer]

- id: image-of-god
  name: Image of God
  group: Humanity and sin
  description: How man was made like God, in knowledge, righteousness and holiness.
  aliases: [imago dei, likeness of god, original righteousness, human dignity, anthropology]
  related: [creation, fall-of-man, free-will, covenant-of-works]

- id: fall-of-man
  name: Fall of Man
  group: Humanity and sin
  description: The first sin of Adam and Eve, and what was lost by it.
  aliases: [the fall, adam and eve, first sin, forbidden fruit, garden of eden]
  related:
    [
      original-sin,
      total-depravity,
      sin-and-its-punishment,
      covenant-of-works,
      image-of-god,
      free-will,
      angels-and-demons,
    ]

- id: original-sin
  name: Original Sin
  group: Humanity and sin
  description: The guilt and corruption that pass from Adam to his descendants.
  aliases: [inherited sin, imputed guilt, born in sin, sin nature, concupiscence, pelagianism]
  related: [fall-of-man, total-depravity, sin-and-its-punishment, free-will, covenant-of-works]

- id: total-depravity
  name: Total Depravity
  group: Humanity and sin
  description: The corruption of the whole of human nature, and its inability to do saving good.
  aliases: [total inability, radical corruption, radical depravity, moral inability, dead in sin, spiritual death]
  related: [original-sin, fall-of-man, free-will, sin-and-its-punishment, regeneration, effectual-calling]

- id: free-will
  name: Free Will
  group: Humanity and sin
  description: What the human will can do before the fall, in sin, in grace and in glory.
  aliases: [freedom of the will, bondage of the will, free agency, human responsibility, compatibilism, fourfold state]
  related: [total-depravity, original-sin, fall-of-man, image-of-god, effectual-calling, regeneration]

- id: sin-and-its-punishment
  name: Sin and Its Punishment
  group: Humanity and sin
  description: What sin is, and what it deserves in this life and the next.
  aliases: [wrath of god, actual sin, transgression, wages of sin, guilt, misery, hamartiology]
  related: [fall-of-man, original-sin, total-depravity, reprobation, law-of-god, heaven-and-hell, last-judgment]

- id: covenant-of-works
  name: Covenant of Works
  group: Covenant
  description: God’s promise of life to Adam on condition of perfect obedience.
  aliases: [covenant of life, covenant of creation, adamic covenant, first covenant, federal headship, foedus operum]
  related: [covenant-of-grace, fall-of-man, original-sin, image-of-god, law-of-god]

- id: covenant-of-grace
  name: Covenant of Grace
  group: Covenant
  description: God’s promise of salvation through Christ, under the Old Testament and the New.
  aliases:
    [
      covenant theology,
      new covenant,
      old covenant,
      second covenant,
      covenant of redemption,
      pactum salutis,
      federal theology,
    ]
  related: [covenant-of-works, gospel, unconditional-election, offices-of-christ, sacraments, baptism]

- id: gospel
  name: Gospel
  group: Covenant
  description: The good news of salvation in Christ, promised of old and proclaimed to all.
  aliases: [good news, free offer, well-meant offer, gospel call, law and gospel, evangelism, missions]
  related: [covenant-of-grace, preaching, saving-faith, effectual-calling, atonement, law-of-god, justification]

- id: deity-of-christ
  name: Deity of Christ
  group: Christ
  description: That Jesus Christ is the eternal Son, true God with the Father.
  aliases: [divinity of christ, son of god, only begotten, eternal generation, homoousios, arianism]
  related: [trinity, two-natures-of-christ, incarnation, holy-spirit, offices-of-christ]

- id: incarnation
  name: Incarnation
  group: Christ
  description: How the Son of God became man, conceived by the Spirit and born of Mary.
  aliases: [virgin birth, word made flesh, humanity of christ, birth of christ, nativity, christmas]
  related: [two-natures-of-christ, deity-of-christ, humiliation-of-christ, offices-of-christ]

- id: two-natures-of-christ
  name: Two Natures of Christ
  group: Christ
  description: Christ as true God and true man in one person.
  aliases: [hypostatic union, person of christ, god-man, christology, communicatio idiomatum, extra calvinisticum]
  related: [incarnation, deity-of-christ, trinity, offices-of-christ, ascension-and-intercession, humiliation-of-christ]

- id: offices-of-christ
  name: Offices of Christ
  group: Christ
  description: 'Christ’s work as the only Mediator: prophet, priest and king.'
  aliases: [mediator, prophet priest and king, threefold office, munus triplex, messiah, solus christus, christ alone]
  related:
    [
      atonement,
      ascension-and-intercession,
      two-natures-of-christ,
      deity-of-christ,
      incarnation,
      covenant-of-grace,
      humiliation-of-christ,
    ]

- id: atonement
  name: Atonement
  group: Christ
  description: How Christ’s obedience and death satisfy God’s justice and reconcile sinners.
  aliases:
    [
      penal substitution,
      propitiation,
      satisfaction,
      sacrifice of christ,
      the cross,
      blood of christ,
      redemption,
      reconciliation,
    ]
  related: [limited-atonement, offices-of-christ, humiliation-of-christ, justification, gospel, resurrection-of-christ]

- id: limited-atonement
  name: Limited Atonement
  group: Christ
  description: For whom Christ died, and to whom his redemption is surely applied.
  aliases:
    [definite atonement, particular redemption, definite redemption, extent of the atonement, for whom christ died]
  related: [atonement, unconditional-election, effectual-calling, perseverance-of-the-saints]

- id: humiliation-of-christ
  name: Humiliation of Christ
  group: Christ
  description: Christ’s lowly birth, life under the law, suffering, death and burial.
  aliases:
    [sufferings of christ, passion of christ, crucifixion, burial of christ, descent into hell, kenosis, good friday]
  related:
    [
      incarnation,
      atonement,
      offices-of-christ,
      two-natures-of-christ,
      resurrection-of-christ,
      ascension-and-intercession,
    ]

- id: resurrection-of-christ
  name: Resurrection of Christ
  group: Christ
  description: Christ’s bodily rising on the third day, and what it secures for believers.
  aliases: [easter, empty tomb, risen christ, resurrection of jesus]
  related: [ascension-and-intercession, humiliation-of-christ, resurrection-of-the-dead, atonement]

- id: ascension-and-intercession
  name: Ascension and Intercession
  group: Christ
  description: Christ’s return to heaven, where he reigns and pleads for his people.
  aliases: [exaltation of christ, session of christ, right hand of god, advocate, reign of christ]
  related:
    [resurrection-of-christ, offices-of-christ, two-natures-of-christ, humiliation-of-christ, last-judgment, prayer]

- id: effectual-calling
  name: Effectual Calling
  group: Salvation
  description: How God draws sinners to Christ by his Word and Spirit, so that they come willingly.
  aliases: [irresistible grace, efficacious grace, effectual grace, effective call, inward call, monergism]
  related: [regeneration, holy-spirit, unconditional-election, limited-atonement, free-will, total-depravity, gospel]

- id: regeneration
  name: Regeneration
  group: Salvation
  description: The new birth, in which the Spirit gives life to those dead in sin.
  aliases: [new birth, born again, new heart, rebirth, quickening]
  related: [effectual-calling, holy-spirit, sanctification, repentance, saving-faith, total-depravity, free-will]

- id: union-with-christ
  name: Union with Christ
  group: Salvation
  description: How believers are joined to Christ and share in him and all his benefits.
  aliases: [mystical union, in christ, ingrafting, communion with christ, unio mystica]
  related: [communion-of-saints, holy-spirit, saving-faith, adoption, sanctification, lords-supper]

- id: saving-faith
  name: Saving Faith
  group: Salvation
  description: The faith that receives Christ and rests on him alone for salvation.
  aliases: [true faith, justifying faith, faith in christ, belief, trust, fiducia]
  related: [justification, repentance, assurance, gospel, regeneration, union-with-christ, good-works]

- id: repentance
  name: Repentance
  group: Salvation
  description: Turning from sin to God with sorrow, and with the purpose of new obedience.
  aliases: [conversion, contrition, confession of sin, penitence, penance, godly sorrow]
  related: [saving-faith, regeneration, sanctification, good-works]

- id: justification
  name: Justification
  group: Salvation
  description: How a sinner is pardoned and counted righteous before God.
  aliases: [sola fide, faith alone, imputation, imputed righteousness, forgiveness of sins, pardon, remission of sins]
  related: [saving-faith, atonement, adoption, sanctification, good-works, gospel]

- id: adoption
  name: Adoption
  group: Salvation
  description: How believers are received as God’s children and heirs.
  aliases: [sonship, children of god, sons of god, fatherhood of god, heirs with christ]
  related: [justification, union-with-christ, assurance, sanctification, lords-prayer]

- id: sanctification
  name: Sanctification
  group: Salvation
  description: How God renews believers, so that they die to sin and grow in holiness.
  aliases: [holiness, mortification, vivification, growth in grace, spiritual growth, indwelling sin, perfectionism]
  related: [good-works, regeneration, repentance, justification, holy-spirit, union-with-christ, adoption]

- id: good-works
  name: Good Works
  group: Salvation
  description: The obedience that flows from faith, and why it earns nothing from God.
  aliases: [merit, rewards, fruits of faith, faith and works, new obedience, gratitude, supererogation]
  related: [sanctification, justification, saving-faith, repentance, law-of-god, glory-of-god]

- id: perseverance-of-the-saints
  name: Perseverance of the Saints
  group: Salvation
  description: How God keeps true believers in grace to the end.
  aliases: [eternal security, preservation of the saints, once saved always saved, falling away, apostasy, backsliding]
  related: [assurance, unconditional-election, limited-atonement]

- id: assurance
  name: Assurance
  group: Salvation
  description: How believers may be certain that they belong to Christ and will be saved.
  aliases: [assurance of salvation, certainty of salvation, witness of the spirit, peace of conscience, doubt, comfort]
  related: [perseverance-of-the-saints, saving-faith, adoption, unconditional-election]

- id: law-of-god
  name: Law of God
  group: Christian life
  description: What God commands, and the uses of his law for sinners and for believers.
  aliases: [moral law, ceremonial law, judicial law, mosaic law, third use of the law, general equity, antinomianism]
  related: [ten-commandments, covenant-of-works, good-works, sin-and-its-punishment, gospel, christian-liberty]

- id: ten-commandments
  name: Ten Commandments
  group: Christian life
  description: The summary of the moral law, and what each commandment requires and forbids.
  aliases: [decalogue, ten words, 10 commandments, two tables, christian ethics]
  related: [law-of-god, worship, idolatry-and-images, oaths-and-vows, sabbath, marriage-and-family, civil-government]

- id: christian-liberty
  name: Christian Liberty
  group: Christian life
  description: The freedom that Christ gives, and the limits of human rule over conscience.
  aliases: [liberty of conscience, freedom of conscience, christian freedom, adiaphora, things indifferent, legalism]
  related: [law-of-god, councils-and-tradition, worship, civil-government, church-government]

- id: worship
  name: Worship
  group: Christian life
  description: How God is to be worshiped, and who may appoint the manner of it.
  aliases: [regulative principle, liturgy, ceremonies, singing, psalmody, fasting, will worship]
  related:
    [idolatry-and-images, sabbath, prayer, ten-commandments, christian-liberty, councils-and-tradition, glory-of-god]

- id: idolatry-and-images
  name: Idolatry and Images
  group: Christian life
  description: Trusting or serving anything in place of God, and the use of images in worship.
  aliases:
    [
      idols,
      graven images,
      icons,
      images of christ,
      false gods,
      first commandment,
      second commandment,
      invocation of saints,
    ]
  related: [worship, ten-commandments, prayer, oaths-and-vows]

- id: sabbath
  name: Sabbath
  group: Christian life
  description: The weekly day of rest and worship, and how it is to be kept.
  aliases: [lord’s day, sunday, day of rest, fourth commandment, sabbatarianism, holy days]
  related: [worship, ten-commandments, preaching]

- id: prayer
  name: Prayer
  group: Christian life
  description: What prayer is, and to whom, for what and how it is to be offered.
  aliases: [praying, supplication, petition, thanksgiving, calling on god]
  related: [lords-prayer, worship, idolatry-and-images, ascension-and-intercession]

- id: lords-prayer
  name: Lord’s Prayer
  group: Christian life
  description: The prayer that Christ taught his disciples, and the meaning of its petitions.
  aliases: [our father, pater noster, paternoster, model prayer, disciples’ prayer]
  related: [prayer, glory-of-god, adoption]

- id: oaths-and-vows
  name: Oaths and Vows
  group: Christian life
  description: When it is lawful to swear by God’s name or vow to him, and how such words bind.
  aliases: [swearing, perjury, third commandment, god’s name in vain, blasphemy, monastic vows]
  related: [ten-commandments, idolatry-and-images, civil-government, marriage-and-family]

- id: marriage-and-family
  name: Marriage and Family
  group: Christian life
  description: Marriage, chastity and divorce, and the duties of parents and children.
  aliases: [divorce, remarriage, matrimony, parenting, chastity, celibacy, adultery, sexuality]
  related: [ten-commandments, oaths-and-vows, civil-government]

- id: civil-government
  name: Civil Government
  group: Christian life
  description: The authority and duties of rulers, and what Christians owe them.
  aliases: [civil magistrate, church and state, politics, rulers, just war, two kingdoms, capital punishment]
  related: [christian-liberty, church-government, ten-commandments, oaths-and-vows, marriage-and-family]

- id: church
  name: Church
  group: Church
  description: The people whom Christ gathers in every age, visible and invisible.
  aliases:
    [
      ecclesiology,
      visible church,
      invisible church,
      catholic church,
      universal church,
      body of christ,
      church membership,
    ]
  related: [marks-of-the-church, church-government, church-discipline, communion-of-saints]

- id: marks-of-the-church
  name: Marks of the Church
  group: Church
  description: How a true church is known and told apart from a false one.
  aliases: [true church, false church, marks of the true church, notes of the church, notae ecclesiae]
  related: [church, church-discipline, church-government, preaching, sacraments]

- id: church-government
  name: Church Government
  group: Church
  description: How Christ orders his church through its officers and assemblies.
  aliases: [polity, elders, deacons, pastors, ministers, ordination, church officers, pope]
  related:
    [
      church,
      church-discipline,
      marks-of-the-church,
      councils-and-tradition,
      preaching,
      civil-government,
      christian-liberty,
    ]

- id: church-discipline
  name: Church Discipline
  group: Church
  description: How the church admonishes, excludes and restores those who offend.
  aliases:
    [excommunication, church censures, keys of the kingdom, power of the keys, binding and loosing, fencing the table]
  related: [church, church-government, marks-of-the-church, lords-supper, preaching]

- id: communion-of-saints
  name: Communion of Saints
  group: Church
  description: The fellowship that believers have with Christ and with one another.
  aliases: [fellowship, koinonia, christian community, brotherly love, spiritual gifts]
  related: [church, union-with-christ, lords-supper]

- id: preaching
  name: Preaching
  group: Church
  description: The proclaiming and hearing of God’s Word as a means of grace.
  aliases: [sermons, ministry of the word, hearing the word, proclamation, homiletics]
  related:
    [
      gospel,
      authority-of-scripture,
      interpretation-of-scripture,
      marks-of-the-church,
      church-government,
      church-discipline,
      sabbath,
    ]

- id: sacraments
  name: Sacraments
  group: Church
  description: The visible signs and seals that Christ appointed for his church.
  aliases: [ordinances, signs and seals, means of grace, sacramental union, ex opere operato]
  related: [baptism, lords-supper, covenant-of-grace, marks-of-the-church]

- id: baptism
  name: Baptism
  group: Church
  description: What the washing with water signifies, and who is to receive it.
  aliases: [infant baptism, paedobaptism, believer’s baptism, credobaptism, christening, immersion, sprinkling]
  related: [sacraments, lords-supper, covenant-of-grace]

- id: lords-supper
  name: Lord’s Supper
  group: Church
  description: What the bread and the cup signify, and how they are to be received.
  aliases:
    [communion, holy communion, eucharist, lord’s table, holy supper, the mass, transubstantiation, real presence]
  related: [sacraments, baptism, union-with-christ, communion-of-saints, church-discipline]

- id: death-and-the-intermediate-state
  name: Death and the Intermediate State
  group: Last things
  description: What becomes of body and soul between death and the resurrection.
  aliases: [life after death, afterlife, dying, purgatory, soul sleep, immortality of the soul, funerals]
  related: [resurrection-of-the-dead, heaven-and-hell, last-judgment]

- id: resurrection-of-the-dead
  name: Resurrection of the Dead
  group: Last things
  description: The raising of the bodies of all the dead at the last day.
  aliases: [resurrection of the body, general resurrection, bodily resurrection, glorified body, glorification]
  related: [death-and-the-intermediate-state, last-judgment, heaven-and-hell, resurrection-of-christ]

- id: last-judgment
  name: Last Judgment
  group: Last things
  description: Christ’s return to judge the living and the dead.
  aliases: [second coming, return of christ, judgment day, final judgment, parousia, end times, eschatology]
  related:
    [
      resurrection-of-the-dead,
      heaven-and-hell,
      death-and-the-intermediate-state,
      sin-and-its-punishment,
      ascension-and-intercession,
    ]

- id: heaven-and-hell
  name: Heaven and Hell
  group: Last things
  description: The everlasting joy of the redeemed and the everlasting punishment of the wicked.
  aliases: [eternal life, life everlasting, eternal punishment, damnation, eternal state, beatific vision]
  related: [last-judgment, resurrection-of-the-dead, death-and-the-intermediate-state, sin-and-its-punishment]
