title: {fr: Soupe de légumes moulinée, en: Moroccan blended vegetable soup}
aliases: [souba del khodra, soubba, صوبة الخضرة, شوربة الخضر]
summary:
  fr: Velouté de potiron et de carottes à la coriandre, qui remplace la harira les soirs ordinaires.
  en: A smooth pumpkin and carrot soup with coriander that stands in for harira on ordinary evenings.
type: soup
meals: [dinner]
servings: 4
minutes: 45
frequency: everyday
keeps: 3
freezes: true
goes_with: [ma-oeufs-durs-cumin]
starch: {side: ma-pain-rond, dish: {fr: Soupe de légumes moulinée, en: Moroccan blended vegetable soup}, alternatives: [dz-baguette]}
art: {vessel: bowl, plating: pool, sauce: creamy orange, toppings: [bread_slice], finish: herbs}
ingredients:
  - 500 g pumpkin | en petits cubes | in small cubes
  - 3 carrot | en rondelles fines | thinly sliced
  - 2 potato | en petits cubes | in small cubes
  - 1 courgette | en rondelles | sliced
  - 1 onion | haché | chopped
  - 0.5 bunch fresh_coriander
  - 0.5 tsp ground_ginger
  - 4 processed_cheese
  - 2 tbsp olive_oil
  - 1.1 l water | bouillante | boiling
  - 320 g round_bread for_starch
  - salt
steps:
  - fr: Remuez l’oignon 2 min dans l’huile chaude avec le gingembre.
    en: Stir the onion in the hot oil with the ginger for 2 min.
  - fr: Ajoutez potiron, carottes, pommes de terre, courgette, la coriandre en bouquet et l’eau. Salez et faites bouillir 17 min à couvert.
    en: Add the pumpkin, carrots, potatoes, courgette, the coriander in a bundle and the water. Season and boil, covered, for 17 min.
  - fr: Retirez le bouquet, ajoutez le fromage fondu et mixez jusqu’à ce que la soupe soit lisse.
    en: Remove the herbs, add the processed cheese and blend until smooth.
  - fr: Servez avec le pain grillé.
    en: Serve with the bread, toasted.
    for_starch: true
