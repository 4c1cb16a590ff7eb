title: {fr: Pilchards à la tomate et pap, en: Tinned fish with pap}
aliases: [pilchard stew, tin fish]
summary:
  fr: Une boîte de poisson, un oignon et du curry, le dîner qui nourrit le pays avant la paie.
  en: A tin of fish, an onion and some curry powder, the supper that feeds the country before payday.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 2
freezes: true
starch: {side: za-stywe-pap, dish: {fr: Pilchards à la tomate, en: Tinned fish in tomato}, alternatives: [ci-riz-blanc, za-uphuthu, za-sliced-bread]}
art: {vessel: clay, plating: beside, base: ball white, sauce: onion rust, toppings: [small_fish, pepper green]}
ingredients:
  - 3 tin tinned_sardines | ou pilchards | or pilchards
  - 1 onion
  - 3 tomato
  - 0.5 green_pepper
  - 2 tsp curry_powder
  - 1 tbsp vegetable_oil
  - 300 g maize_flour for_starch
  - salt
steps:
  - fr: Faites revenir l’oignon, le poivron et le curry 4 min dans l’huile, puis les tomates râpées 8 min.
    en: Fry the onion, green pepper and curry powder in the oil for 4 min, then the grated tomatoes for 8 min.
  - fr: Pendant ce temps, remuez la farine de maïs dans le double de son volume d’eau bouillante salée et laissez le pap 22 min sous son couvercle.
    en: Meanwhile, stir the maize flour into double its volume of boiling salted water and leave the pap under its lid for 22 min.
    for_starch: true
  - fr: Ouvrez les sardines pour ôter l’arête et réchauffez-les 4 min dans la sauce, sans les émietter. Goûtez et salez.
    en: Open the sardines to remove the backbone and heat them in the sauce for 4 min, without breaking them up. Taste and add salt.
