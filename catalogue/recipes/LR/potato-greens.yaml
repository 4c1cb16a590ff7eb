title: {fr: Potato greens frits, en: Fried potato greens}
summary:
  fr: Feuilles de patate ciselées très fin et frites avec du poulet, le déjeuner le plus courant des cook shops.
  en: Sweet potato leaves cut hair-fine and fried with chicken, the commonest cook shop lunch.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: everyday
keeps: 3
freezes: true
starch: {side: ng-white-rice, dish: {fr: Potato greens frits, en: Fried potato greens}, alternatives: [sl-bulgur]}
art: {vessel: enamel, plating: beside, base: rice, sauce: leafy dark_green gold, toppings: [drumstick, chilli]}
ingredients:
  - 650 g sweet_potato_leaves
  - 700 g chicken_wings
  - 25 g dried_shrimp
  - 1 onion | haché | chopped
  - 1 scotch_bonnet optional | haché | chopped
  - 1 pinch bicarbonate
  - 5 tbsp vegetable_oil
  - 250 ml water
  - 300 g parboiled_rice for_starch
  - salt
steps:
  - fr: Roulez les feuilles de patate en bottes serrées et tranchez-les le plus fin possible.
    en: Roll the sweet potato leaves into tight bundles and slice as finely as you can.
  - fr: Faites frire les ailes de poulet salées 12 min dans l’huile, puis encore 6 min avec l’oignon, les feuilles et le bicarbonate.
    en: Fry the salted chicken wings in the oil for 12 min, then add the onion, leaves and bicarbonate for 6 min.
  - fr: Ajoutez l’eau, les crevettes séchées et le piment. Cuisez 20 min, jusqu’à ce que le poulet soit cuit à l’os et que la poêle grésille de nouveau.
    en: Add the water, dried shrimp and Scotch bonnet. Cook for 20 min, until the chicken is done at the bone and the pan sizzles again.
  - fr: Pendant ce temps, faites bouillir le riz 20 min à l’eau salée ; égouttez-le et couvrez-le de feuilles.
    en: Meanwhile, boil the rice in salted water for 20 min; drain and cover with the greens.
    for_starch: true
