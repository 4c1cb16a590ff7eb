title: {fr: Ben-saalga, en: Ben-saalga}
aliases: [binsalga, koko baaga, bouillie de petit mil]
summary:
  fr: Bouillie lisse de petit mil fermenté, parfumée au gingembre et à la menthe, le petit-déjeuner de toute la famille.
  en: A smooth fermented pearl millet gruel scented with ginger and mint, breakfast for the whole family.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 20
frequency: everyday
occasions: [iftar, suhoor]
keeps: 1
goes_with: [bf-samsa]
advance:
  hours: 24
  fr: Trempez le mil 12 h. Broyez-le avec le gingembre, la menthe et l’eau, filtrez et laissez aigrir 12 h à couvert.
  en: Soak the millet for 12 h. Grind it with the ginger, mint and water, strain and leave covered to sour for 12 h.
art: {vessel: calabash, plating: pool, base: porridge beige}
ingredients:
  - 280 g millet
  - 15 g ginger
  - 3 sprig mint
  - 1.5 l water
  - 50 g sugar
steps:
  - fr: Le mélange doit sentir l’aigre ; jetez-le s’il a moisi. Versez doucement le liquide clair dans une casserole, en laissant le dépôt de mil au fond du récipient.
    en: The mixture should smell sour; discard it if mouldy. Gently pour the clear liquid into a pan, leaving the millet sediment in the bowl.
  - fr: Faites bouillir ce liquide 5 min, puis ajoutez le dépôt en fouettant.
    en: Boil that liquid for 5 min, then whisk in the sediment.
  - fr: Laissez bouillonner 7 min, jusqu’à ce que la bouillie nappe la louche. Ajoutez le sucre et servez en calebasse.
    en: Let it bubble for 7 min, until it coats the ladle. Add the sugar and serve in a calabash.
