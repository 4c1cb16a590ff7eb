title: {fr: Dodo et kawunga, en: Dodo and kawunga}
aliases: [imboga za dodo, akawunga]
summary:
  fr: Amarante aux petits poissons séchés avec une pâte de maïs, le déjeuner des ouvriers de Kigali.
  en: Amaranth greens with tiny dried fish and stiff maize porridge, the workers’ lunch in Kigali.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 2
freezes: true
starch: {side: rw-kawunga, dish: {fr: Dodo aux petits poissons, en: Dodo greens with small fish}, alternatives: [rw-ubugali, rw-ibijumba]}
art: {vessel: clay, plating: beside, base: ball white, sauce: leafy green, toppings: [small_fish, carrot]}
ingredients:
  - 550 g amaranth_leaves
  - 70 g dried_small_fish | indagara | indagara
  - 1 carrot
  - 2 tomato
  - 1 onion | haché | chopped
  - 3 tbsp vegetable_oil
  - 320 g maize_flour for_starch
  - salt
steps:
  - fr: Lavez les petits poissons séchés à l’eau chaude et faites-les dorer 5 min dans l’huile avec l’oignon.
    en: Wash the small dried fish in hot water and brown them in the oil for 5 min with the onion.
  - fr: Ajoutez les tomates, la carotte râpée et l’amarante en chiffonnade. Salez peu et laissez étuver 15 min.
    en: Add the tomatoes, grated carrot and finely shredded amaranth. Salt lightly and stew for 15 min.
  - fr: Pendant ce temps, faites le kawunga en battant la farine de maïs 15 min dans deux fois son volume d’eau bouillante.
    en: Meanwhile, make the kawunga by beating the maize flour for 15 min in twice its volume of boiling water.
    for_starch: true
  - fr: Renversez-le sur un plat, coupez-le en parts et servez avec les feuilles.
    en: Turn it out on a dish, cut it into wedges and serve with the greens.
    for_starch: true
