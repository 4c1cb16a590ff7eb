title: {fr: Bamia mafrouka, en: Bamia mafrouka}
aliases: [mafrouka, بامية مفروكة]
summary:
  fr: Gombos frais battus au bâton dans un jus d’agneau, la sauce verte des déjeuners de Khartoum.
  en: Fresh okra twirled with a stick into lamb broth, the green stew of Khartoum lunches.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 90
frequency: everyday
keeps: 3
freezes: true
starch: {side: sd-kisra, dish: {fr: Bamia mafrouka, en: Bamia mafrouka}, alternatives: [sd-gurasa, sd-asida]}
art: {vessel: enamel, plating: beside, base: chapati beige, sauce: okra green, toppings: [meat]}
ingredients:
  - 450 g lamb | en morceaux | in pieces
  - 2 onion | hachés | chopped
  - 2 tbsp vegetable_oil
  - 500 g okra | hachés | chopped
  - 4 clove garlic | pilées | crushed
  - 0.5 bunch dill
  - 800 ml water
  - 240 g sorghum_flour for_starch
  - 60 g wheat_flour for_starch
  - salt
steps:
  - fr: Faites blondir les oignons et l’agneau 10 min dans l’huile, ajoutez l’eau et du sel, et cuisez 50 min.
    en: Lightly brown the onions and lamb in the oil for 10 min, add the water and salt, and cook for 50 min.
  - fr: Pendant ce temps, préparez une kisra rapide en délayant la farine de sorgho et la farine de blé dans leur volume d’eau. Étalez cette pâte en feuilles très fines sur une poêle antiadhésive chaude et cuisez-les 1 min, d’un seul côté.
    en: Meanwhile, make a quick kisra by whisking the sorghum flour and wheat flour with their own volume of water. Scrape the batter into very thin sheets on a hot non-stick pan and cook for 1 min, on one side only.
    for_starch: true
  - fr: Sortez la viande et faites bouillir les gombos et l’aneth 15 min dans le jus, sans couvercle.
    en: Take out the meat and boil the okra and dill in the broth for 15 min, with no lid.
  - fr: Ajoutez l’ail et roulez un fouet entre vos paumes jusqu’à obtenir une sauce lisse. Remettez l’agneau.
    en: Add the garlic and spin a whisk between your palms until smooth. Return the lamb.
  - fr: Versez sur la kisra pliée.
    en: Pour over the folded kisra.
    for_starch: true
