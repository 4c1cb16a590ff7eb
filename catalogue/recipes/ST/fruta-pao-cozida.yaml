title: {fr: Fruit à pain bouilli, en: Boiled breadfruit}
aliases: [fruta-pão cozida, friyapen bwi]
summary:
  fr: Quartiers de fruit à pain cuits à l’eau, farineux et doux, pour accompagner une sauce de poisson.
  en: Wedges of breadfruit cooked in water, floury and mild, to go with a fish sauce.
type: side
servings: 4
minutes: 35
frequency: everyday
keeps: 2
art: {vessel: clay, plating: pool, base: tubers cream}
ingredients:
  - 1 breadfruit | mûr mais ferme | mature but firm
  - salt
steps:
  - fr: Partagez le fruit à pain en huit, puis retirez l’écorce et le cœur spongieux de chaque quartier.
    en: Cut the breadfruit into eight, then trim the rind and spongy core from each wedge.
  - fr: "Cuisez-les 25 min à l’eau bouillante salée : ils doivent être tendres sans se déliter. Égouttez."
    en: "Cook in boiling salted water for 25 min: they should be tender without breaking up. Drain."
