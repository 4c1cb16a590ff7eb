title: {fr: Tilapia grillé aux oignons, en: Grilled tilapia with onions}
aliases: [ifi yokeje, big fish]
summary:
  fr: Un gros tilapia frotté d’aromates et grillé entier, que l’on partage avec les doigts entre des pommes de terre rôties.
  en: A big tilapia rubbed with aromatics and grilled whole, shared by hand among roast potatoes.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
festive: true
frequency: rare
keeps: 1
goes_with: [ke-kachumbari]
art: {vessel: board, plating: crown, base: tubers gold, toppings: [fish, onion, lime yellow]}
ingredients:
  - 1.4 kg tilapia | écaillés et vidés | scaled and gutted
  - 4 clove garlic
  - 15 g ginger
  - 3 sprig celery
  - 2 lemon
  - 1.5 tsp salt
  - 4 tbsp vegetable_oil
  - 900 g potato | en moitiés | halved
  - 3 onion | en anneaux | in rings
steps:
  - fr: Pilez l’ail, le gingembre, le céleri et le sel, puis détendez avec la moitié de l’huile et le jus de la moitié des citrons.
    en: Pound the garlic, ginger, celery and salt, then loosen with half the oil and the juice of half the lemons.
  - fr: Quadrillez les tilapias jusqu’à l’arête, massez-les de cette pâte et laissez-les 20 min au frais.
    en: Cross-hatch the tilapia down to the bone, massage in this paste and chill for 20 min.
  - fr: Pendant ce temps, faites bouillir les pommes de terre 15 min et, à part, fondre les oignons dans le reste d’huile.
    en: Meanwhile, boil the potatoes for 15 min and, separately, soften the onions in the remaining oil.
  - fr: Grillez les poissons 12 min par face sur des braises moyennes, les pommes de terre autour, jusqu’à ce que la chair soit opaque et se lève en carrés.
    en: Grill the fish over medium coals for 12 min a side, with the potatoes around them, until the flesh is opaque and lifts off in squares.
  - fr: Couvrez d’oignons et servez avec le reste des citrons.
    en: Cover with the onions and serve with the remaining lemon.
