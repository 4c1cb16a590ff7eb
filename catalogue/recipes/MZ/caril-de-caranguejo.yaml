title: {fr: Caril de caranguejo, en: Mozambican crab curry}
aliases: [curry de crabe]
summary:
  fr: Crabe de mangrove au coco et au tamarin, un curry d’origine goanaise que l’on mange avec les doigts le dimanche.
  en: Mangrove crab with coconut and tamarind, a curry of Goan descent eaten with the fingers on Sundays.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
festive: true
frequency: rare
keeps: 1
starch: {side: tz-wali-mweupe, dish: {fr: Caril de caranguejo, en: Mozambican crab curry}, alternatives: [tz-wali-wa-nazi]}
art: {vessel: calabash, plating: beside, base: rice, sauce: creamy gold, toppings: [crab]}
ingredients:
  - 1.4 kg crab
  - 1 tin coconut_milk
  - 3 tomato | concassées | chopped
  - 2 onion | hachés | chopped
  - 4 clove garlic | écrasé | crushed
  - 20 g ginger
  - 4 tsp curry_powder
  - 15 g tamarind
  - 2 tbsp vegetable_oil
  - 280 g basmati_rice for_starch
  - salt
steps:
  - fr: Ôtez la carapace et les branchies des crabes, coupez-les en quatre et fêlez les pinces.
    en: Pull the top shell and gills from the crabs, quarter them and crack the claws.
  - fr: Faites compoter les oignons, l’ail, le gingembre et les tomates 12 min dans l’huile, puis ajoutez le curry.
    en: Stew the onions, garlic, ginger and tomatoes in the oil for 12 min, then add the curry powder.
  - fr: Retournez-y le crabe, versez le lait de coco et le tamarin délayé dans un peu d’eau et filtré. Salez et cuisez 22 min. Prévoyez un bol pour les carapaces.
    en: Turn the crab in it, pour in the coconut milk and the tamarind, soaked in a little water and strained. Season and cook for 22 min. Put out a bowl for the shells.
  - fr: Pendant ce temps, faites bouillir le riz basmati 11 min à l’eau salée et égouttez-le.
    en: Meanwhile, boil the basmati rice in salted water for 11 min and drain.
    for_starch: true
