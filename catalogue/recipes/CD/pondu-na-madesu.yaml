title: {fr: Saka-madesu, en: Saka-madesu}
aliases: [pondu ya madesu, nsaki madesu]
summary:
  fr: Feuilles de manioc et haricots réunis dans la même marmite, le plat sans viande du pays kongo.
  en: Cassava leaves and beans brought together in one pot, the meatless dish of Kongo country.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 80
frequency: everyday
keeps: 3
freezes: true
starch: {side: cm-plantains-bouillis, dish: {fr: Saka-madesu, en: Saka-madesu}, alternatives: [ci-riz-blanc, cd-chikwangue, cd-fufu-mais-manioc]}
art: {vessel: clay, plating: beside, base: tubers gold, sauce: leafy dark_green orange, toppings: [beans cream]}
ingredients:
  - 450 g cassava_leaves | pilées | pounded
  - 2 tin tinned_white_beans
  - 1 onion | haché | chopped
  - 1 leek
  - 3 clove garlic
  - 4 tbsp palm_oil
  - 900 ml water
  - 3 ripe_plantain for_starch
  - salt
steps:
  - fr: Laissez les feuilles de manioc bouillir 45 min dans l’eau, sans couvercle, avec le poireau et l’ail hachés.
    en: Let the cassava leaves boil for 45 min in the water, lid off, with the chopped leek and garlic.
  - fr: Faites roussir l’oignon 5 min dans l’huile de palme, puis roulez-y les haricots égouttés.
    en: Brown the onion in the palm oil for 5 min, then roll the drained beans in it.
  - fr: Réunissez haricots et feuilles, salez et laissez mijoter 22 min, jusqu’à ce que l’eau ait disparu.
    en: Combine beans and leaves, season and simmer for 22 min, until the water has gone.
  - fr: Pendant ce temps, cuisez les plantains 18 min à l’eau. Pelez-les et coupez-les en tronçons autour du plat.
    en: Meanwhile, boil the plantains for 18 min. Peel them and cut into chunks around the dish.
    for_starch: true
