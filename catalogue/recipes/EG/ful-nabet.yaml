title: {fr: Foul nabet, en: Ful nabet}
aliases: [soupe de fèves germées, فول نابت]
summary:
  fr: Bouillon clair de fèves germées au cumin, offert aux fêtes des saints et aux convalescents.
  en: A clear cumin broth of sprouted fava beans, given out at saints’ festivals and to convalescents.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 70
frequency: sometimes
keeps: 3
freezes: true
starch: {side: eg-pain-baladi, dish: {fr: Foul nabet, en: Ful nabet}, alternatives: [et-dabo]}
advance:
  hours: 72
  fr: Faites tremper les fèves une journée, puis gardez-les au frais sous un linge humide, en les rinçant matin et soir, jusqu’à ce que le germe pointe.
  en: Soak the broad beans for a day, then keep them cool under a damp cloth, rinsing morning and evening, until the shoots show.
art: {vessel: bowl, plating: pool, sauce: clear khaki, toppings: [beans beige, lime]}
ingredients:
  - 280 g dried_broad_beans | entières | whole
  - 1 onion
  - 4 clove garlic | écrasées | crushed
  - 2 tsp cumin
  - 2 tbsp vegetable_oil
  - 1.6 l water
  - 2 lime
  - 4 pita for_starch | ou pain baladi | or baladi bread
  - salt
steps:
  - fr: Passez l’ail 1 min dans l’huile chaude, ajoutez l’eau, l’oignon entier et les fèves rincées.
    en: Turn the garlic in the hot oil for 1 min, then add the water, whole onion and rinsed broad beans.
  - fr: Faites bouillir 10 min à gros bouillons en écumant, puis laissez frémir 50 min, jusqu’à ce que la fève glisse hors de sa peau.
    en: Hold at a rolling boil for 10 min, skimming, then simmer for 50 min, until a bean slips from its skin.
  - fr: Assaisonnez de cumin, de sel et de jus de citron vert.
    en: Season with the cumin, salt and lime juice.
  - fr: Servez dans des bols ; chacun pèle ses fèves à table.
    en: Serve in bowls; everyone peels their own beans at the table.
  - fr: Rompez le pain pita dans le bouillon.
    en: Break the pitta into the broth.
    for_starch: true
