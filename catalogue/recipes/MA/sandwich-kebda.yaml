title: {fr: Sandwich au foie et aux oignons, en: Liver and onion sandwich}
aliases: [sandwich kebda, kebda bel basla, سندويش الكبدة]
summary:
  fr: Foie saisi sur la plaque avec oignons et olives, fourré dans du pain aux étals du soir.
  en: Liver seared on the griddle with onions and olives, stuffed into bread at evening stalls.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 25
frequency: sometimes
keeps: 0
goes_with: [ma-the-menthe]
art: {vessel: board, plating: pile, toppings: [sandwich, onion, olive]}
ingredients:
  - 450 g beef_liver | en petits dés | finely diced
  - 3 onion | émincés | sliced
  - 50 g green_olives optional | dénoyautées | pitted
  - 0.5 bunch parsley | haché | chopped
  - 2 tsp cumin
  - 1 tsp paprika
  - 2 tbsp vegetable_oil
  - 400 g round_bread
  - salt
steps:
  - fr: Retirez la fine peau du foie et roulez les dés dans le cumin et le paprika.
    en: Pull any membrane off the liver and roll the dice in the cumin and paprika.
  - fr: Faites roussir les oignons 10 min dans l’huile, dans une grande poêle, puis poussez-les sur le bord.
    en: Brown the onions in the oil for 10 min in a large frying pan, then push them to the edge.
  - fr: Saisissez le foie 5 min à feu vif, jusqu’à ce qu’il ne saigne plus. Salez et mêlez aux oignons avec les olives et le persil.
    en: Sear the liver over high heat for 5 min, until no longer bloody. Season and toss with the onions, olives and parsley.
  - fr: Ouvrez le pain en poches, frottez la mie dans la poêle et garnissez.
    en: Open the bread into pockets, wipe the crumb around the pan and fill.
