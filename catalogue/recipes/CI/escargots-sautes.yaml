title: {fr: Escargots sautés, en: Sautéed giant snails}
aliases: [escargots à l’ivoirienne]
summary:
  fr: Gros escargots de forêt, fermes sous la dent, sautés au piment dans les maquis à la saison des pluies.
  en: Big forest snails, firm to the bite, sautéed with chilli in maquis restaurants in the rainy season.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 85
festive: true
frequency: rare
keeps: 2
starch: {side: ci-attieke-nature, dish: {fr: Escargots sautés, en: Sautéed giant snails}, alternatives: [ci-alloco-nature, ci-riz-blanc]}
art: {vessel: skillet, plating: beside, base: couscous cream, sauce: onion red, toppings: [snail, pepper green, onion]}
ingredients:
  - 600 g snails | décoquillés et vidés | shelled and cleaned
  - 2 lime
  - 2 onion | émincés | sliced
  - 3 tomato | en dés | diced
  - 1 green_pepper | en lanières | in strips
  - 3 clove garlic | hachées | chopped
  - 1 scotch_bonnet optional | haché | chopped
  - 3 tbsp vegetable_oil
  - 550 g attieke for_starch
  - salt
steps:
  - fr: Frottez les escargots de sel et de jus de citron vert et rincez-les, jusqu’à ce qu’ils ne glissent plus. Lavez-vous bien les mains.
    en: Rub the snails with salt and lime juice and rinse, until no slime is left. Wash your hands well.
  - fr: Faites-les bouillir 40 min à grande eau pour les cuire à cœur, puis coupez-les en deux.
    en: Boil them in plenty of water for 40 min to cook them right through, then halve them.
  - fr: Saisissez-les 5 min dans l’huile. Ajoutez l’ail, les oignons, le poivron, les tomates et le piment et faites sauter 10 min à feu vif.
    en: Sear them in the oil for 5 min. Add the garlic, onions, green pepper, tomatoes and Scotch bonnet and toss over high heat for 10 min.
  - fr: Salez quand la sauce enrobe les escargots.
    en: Season once the sauce clings to the snails.
  - fr: Pendant ce temps, réchauffez l’attiéké 5 min à la vapeur et servez-le sous les escargots.
    en: Meanwhile, steam the attiéké for 5 min and serve it under the snails.
    for_starch: true
