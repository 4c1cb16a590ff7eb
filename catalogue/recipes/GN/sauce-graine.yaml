title: {fr: Sauce graine de la Forêt, en: Forest Guinea palm nut sauce}
summary:
  fr: Jus de noix de palme fraîches réduit avec de la viande fumée, un plat de Guinée forestière pour les grandes tablées.
  en: Fresh palm nut juice reduced with smoked meat, a Forest Guinea dish for large gatherings.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 145
festive: true
frequency: regional
keeps: 3
freezes: true
starch: {side: gn-riz-etuve, dish: {fr: Sauce graine de la Forêt, en: Forest Guinea palm nut sauce}, alternatives: [gn-tori-nature, ci-foutou-banane-nature]}
art: {vessel: clay, plating: beside, base: rice, sauce: smooth rust red, toppings: [meat dark_brown, mushroom, chilli]}
ingredients:
  - 1.3 kg palm_nuts
  - 1.5 l water | pour le jus | for the juice
  - 450 g smoked_beef | rincé, en morceaux | rinsed, in pieces
  - 200 g mushroom
  - 1 onion | pilé | pounded
  - 4 bird_chilli optional | pilés | pounded
  - 0.5 tsp ashanti_pepper | moulu | ground
  - 600 g parboiled_rice for_starch
  - salt
steps:
  - fr: Faites bouillir les noix de palme 35 min, égouttez-les et pilez-les pour détacher la pulpe sans casser les noyaux.
    en: Boil the palm nuts for 35 min, drain and pound them to loosen the pulp without cracking the kernels.
  - fr: Malaxez dans l’eau tiède, pressez les fibres et filtrez le jus dans une marmite.
    en: Knead in the warm water, wring out the fibres and strain the juice into a pot.
  - fr: Ajoutez le bœuf fumé, l’oignon et les piments et faites réduire 50 min à découvert. Ajoutez ensuite les champignons et le poivre ashanti, laissez cuire 22 min, puis salez.
    en: Add the smoked beef, onion and chillies and reduce uncovered for 50 min. Put in the mushrooms and Ashanti pepper, and cook for 22 min, then season.
  - fr: Pendant ce temps, cuisez le riz 22 min à couvert et à feu doux dans le double de son volume d’eau salée.
    en: Meanwhile, cook the rice under a lid on low heat for 22 min in double its volume of salted water.
    for_starch: true
  - fr: Retirez un peu d’huile rouge à la surface de la sauce avant de servir.
    en: Skim some of the red oil off the sauce before serving.
