title: {fr: Tinèni frits, en: Fried tineni}
aliases: [tineni, friture de petits poissons du fleuve]
summary:
  fr: Petits poissons argentés du fleuve, frits entiers au coin des rues les soirs de saison froide.
  en: Small silver river fish, fried whole on street corners on cool-season evenings.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: sometimes
keeps: 0
starch: {side: sn-pain, dish: {fr: Tinèni frits, en: Fried tineni}, alternatives: [ci-alloco-nature, ci-attieke-nature, ma-frites]}
art: {vessel: enamel, plating: pile, toppings: [small_fish gold, onion, bread_slice], finish: spice}
ingredients:
  - 600 g whitebait | prête à cuire | ready to cook
  - 2 onion
  - 1 tbsp vinegar
  - 1 tsp chilli_powder optional
  - 700 ml vegetable_oil for_frying
  - 1.5 baguette for_starch
  - salt
steps:
  - fr: Rincez les petits poissons, puis roulez-les dans un torchon ; mouillés, ils feraient gicler la friture. Salez-les.
    en: Rinse the whitebait, then roll them in a tea towel; if wet, they will make the pan spit. Salt them.
  - fr: Coupez les oignons en fines rondelles et arrosez-les de vinaigre. Chauffez ensuite l’huile à 180 °C dans une marmite haute.
    en: Cut the onions into thin rings and sprinkle them with the vinegar. Then heat the oil to 180 °C in a deep pot.
  - fr: Faites frire les poissons par grosses poignées, 4 min par fournée, jusqu’à ce qu’ils soient dorés et cassants. Égouttez-les.
    en: Fry the fish in large handfuls, 4 min per batch, until golden and brittle. Drain them.
  - fr: Poudrez de piment, couvrez d’oignons et servez ; ils se croquent entiers.
    en: Dust with the chilli, top with the onions and serve; they are eaten whole.
  - fr: Présentez la baguette à côté.
    en: Serve the baguette alongside.
    for_starch: true
