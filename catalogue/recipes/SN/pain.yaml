title: {fr: Pain, en: Bread}
aliases: [mburu, baguette]
summary:
  fr: La baguette de la boutique du coin, pour saucer les plats du soir.
  en: A baguette from the corner shop, for mopping up evening dishes.
type: side
servings: 4
minutes: 5
frequency: everyday
keeps: 0
art: {vessel: board, plating: beside, base: baguette}
ingredients:
  - 2 baguette
steps:
  - fr: Si les baguettes ont ramolli, passez-les 3 min au four chaud ou sur le gril.
    en: If the baguettes have gone soft, warm them for 3 min in a hot oven or on the grill.
  - fr: Coupez-les en tronçons longs comme la main, juste avant de passer à table.
    en: Cut them into hand-length pieces just before sitting down to eat.
