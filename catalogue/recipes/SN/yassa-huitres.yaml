title: {fr: Yassa aux huîtres, en: Oyster yassa}
aliases: [yassa yokhoss, yoxos]
summary:
  fr: Huîtres rissolées aux oignons et au citron, comme on cuisine celles des palétuviers en Casamance et dans le Saloum.
  en: Oysters fried with onions and lemon, as mangrove oysters are cooked in Casamance and the Saloum.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: regional
keeps: 1
starch: {side: sn-riz-blanc, dish: {fr: Yassa aux huîtres, en: Oyster yassa}, alternatives: [gn-fonio-nature, sn-pain]}
art: {vessel: calabash, plating: beside, base: rice, sauce: onion gold, toppings: [mussel grey, lime yellow]}
ingredients:
  - 32 oysters | décoquillées | shucked
  - 3 tbsp vegetable_oil
  - 4 onion | émincés fin | thinly sliced
  - 2 clove garlic | haché | chopped
  - 2 bird_chilli optional
  - 0.5 tsp black_pepper
  - 2 lemon
  - 500 g broken_rice for_starch
  - salt for_starch | pour le riz | for the rice
steps:
  - fr: Égouttez et séchez les huîtres. Raidissez-les 3 min dans l’huile chaude, puis sortez-les.
    en: Drain and dry the oysters. Firm them up in the hot oil for 3 min, then take them out.
  - fr: Mettez à leur place les oignons, l’ail, les piments fendus et le poivre. Cuisez 15 min à feu moyen, avec un peu d’eau, jusqu’à ce que tout soit fondant.
    en: Put in the onions, garlic, split chillies and pepper. Cook over medium heat with a little water for 15 min, until meltingly soft.
  - fr: Pendant ce temps, faites bouillir le riz 12 min à grande eau salée et égouttez-le.
    en: Meanwhile, boil the rice in a large pan of salted water for 12 min and drain it.
    for_starch: true
  - fr: Remettez les huîtres dans les oignons avec le jus des citrons et laissez bouillonner 4 min.
    en: Return the oysters to the onions with the lemon juice and let them bubble for 4 min.
