- id: authority-of-scripture
  name: Authority of Scripture
  group: Scripture
  description: Why the Bible is to be believed and obeyed.
  aliases: [sola scriptura, bible]
  related: [church]
- id: creation
  name: Creation
  group: God
  description: God’s making of all things.
  aliases: [origins]
  related: [providence]
- id: providence
  name: Providence
  group: God
  description: God’s care for what he has made.
  aliases: [sovereignty]
  related: [creation]
- id: total-depravity
  name: Total Depravity
  group: Humanity and sin
  description: How far sin has corrupted human nature.
  aliases: [radical corruption]
  related: [sanctification]
- id: atonement
  name: Atonement
  group: Christ
  description: What Christ’s death accomplished.
  aliases: [the cross]
  related: [justification]
- id: justification
  name: Justification
  group: Salvation
  description: How a sinner is pardoned and counted righteous.
  aliases: [sola fide]
  related: [atonement, saving-faith]
- id: saving-faith
  name: Saving Faith
  group: Salvation
  description: What it is to trust in Christ.
  aliases: [belief]
  related: [justification]
- id: sanctification
  name: Sanctification
  group: Salvation
  description: How believers are made holy.
  aliases: [growth in grace]
  related: [total-depravity]
- id: prayer
  name: Prayer
  group: Christian life
  description: How God is to be called upon.
  aliases: [supplication]
  related: []
- id: church
  name: Church
  group: Church
  description: The people whom Christ gathers.
  aliases: [ecclesiology]
  related: [authority-of-scripture]
- id: resurrection-of-the-dead
  name: Resurrection of the Dead
  group: Last things
  description: The raising of the body at the last day.
  aliases: [general resurrection]
  related: []
