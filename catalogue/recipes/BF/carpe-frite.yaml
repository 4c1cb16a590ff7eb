title: {fr: Carpe frite aux oignons, en: Fried tilapia with mustard onions}
summary:
  fr: Poisson de barrage frit bien sec, sous une fondue d’oignons à la moutarde, pour les soirées au maquis.
  en: Reservoir fish fried very crisp under soft mustard onions, for evenings at an open-air bar.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: sometimes
keeps: 0
goes_with: [bf-salade-de-crudites]
starch: {side: sn-pain, dish: {fr: Carpe frite aux oignons, en: Fried tilapia with mustard onions}, alternatives: [ci-alloco-nature, ci-attieke-nature, ma-frites]}
art: {vessel: enamel, plating: beside, base: baguette, sauce: onion gold, toppings: [fish caramel, tomato, chilli green]}
ingredients:
  - 1.2 kg tilapia | petits, vidés et écaillés | small, gutted and scaled
  - 600 ml vegetable_oil for_frying
  - 3 onion | en rondelles | in rings
  - 2 tomato | en rondelles | sliced
  - 1 tbsp mustard
  - 1 tbsp vinegar
  - 1 green_chilli optional | émincé | sliced
  - 300 g baguette for_starch
  - salt
steps:
  - fr: Striez les tilapias d’entailles rapprochées, salez-les et séchez-les dedans comme dehors.
    en: Score the tilapia with close cuts, salt them and dry inside and out.
  - fr: Faites-les frire dans l’huile à 180 °C, 10 min par fournée, jusqu’à ce qu’ils soient croustillants et bien dorés. Égouttez bien.
    en: Fry in the oil at 180 °C for 10 min per batch, until crisp and well browned. Drain well.
  - fr: Pendant ce temps, étuvez les oignons 10 min avec un peu de cette huile, la moutarde, le vinaigre et le piment.
    en: Meanwhile, sweat the onions for 10 min with a little of that oil, the mustard, vinegar and chilli.
  - fr: Couvrez les poissons d’oignons et de tomates crues.
    en: Cover the fish with the onions and raw tomatoes.
  - fr: Servez avec la baguette.
    en: Serve with the baguette.
    for_starch: true
