title: {fr: Sauce feuilles de patate, en: Sweet potato leaf sauce}
aliases: [mbouroukhè, mafé hakko pouté]
summary:
  fr: Feuilles de patate douce ciselées, gombo et poisson à l’huile de palme, l’un des déjeuners préférés de Conakry.
  en: Shredded sweet potato leaves, okra and fish in palm oil, one of Conakry’s favourite lunches.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 85
frequency: everyday
keeps: 2
freezes: true
goes_with: [gn-puree-de-piment]
starch: {side: gn-riz-etuve, dish: {fr: Sauce feuilles de patate, en: Sweet potato leaf sauce}, alternatives: [gn-fonio-nature]}
art: {vessel: calabash, plating: beside, base: rice, sauce: leafy dark_green orange, toppings: [smoked_fish, chilli]}
ingredients:
  - 500 g sweet_potato_leaves
  - 450 g bonga | vidée | gutted
  - 2 onion | pilés | pounded
  - 20 g dried_shrimp | pilées | pounded
  - 6 okra | pilés | pounded
  - 1 scotch_bonnet optional
  - 5 tbsp palm_oil
  - 400 g parboiled_rice for_starch
  - salt
steps:
  - fr: Pochez l’ethmalose 10 min, juste couverte d’eau. Gardez le bouillon et émiettez la chair en traquant les arêtes.
    en: Poach the bonga for 10 min in water just to cover. Keep the stock and flake the flesh, hunting out the bones.
  - fr: Ciselez très finement les feuilles de patate douce. Faites-les bouillir 20 min dans le bouillon avec les oignons, les crevettes séchées et le piment entier.
    en: Shred the sweet potato leaves hair-fine. Boil them in the stock for 20 min with the onions, dried shrimp and whole Scotch bonnet.
  - fr: Ajoutez le poisson, les gombos et du sel, et seulement alors l’huile de palme. Laissez réduire 22 min à feu doux.
    en: Add the fish, okra and salt, and only then the palm oil. Reduce on low heat for 22 min.
  - fr: Pendant ce temps, faites absorber au riz deux fois son volume d’eau salée, 22 min à couvert et à feu doux, et servez-le avec la sauce.
    en: Meanwhile, let the rice absorb twice its volume of salted water, 22 min under a lid on low heat, and serve it with the sauce.
    for_starch: true
