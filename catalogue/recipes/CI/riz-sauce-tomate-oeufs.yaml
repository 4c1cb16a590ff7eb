title: {fr: Riz sauce tomate aux œufs, en: Rice with eggs in tomato sauce}
summary:
  fr: La sauce des fins de mois, où les œufs durs tiennent lieu de viande.
  en: The end-of-the-month sauce, in which boiled eggs stand in for meat.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 2
starch: {side: ci-riz-blanc, dish: {fr: Sauce tomate aux œufs, en: Eggs in tomato sauce}, alternatives: [ci-attieke-nature, ci-igname-nature]}
art: {vessel: clay, plating: beside, base: rice, sauce: smooth red, toppings: [egg, chilli]}
ingredients:
  - 6 egg
  - 5 tomato
  - 2 onion
  - 1 tbsp tomato_paste
  - 1 bay_leaf
  - 1 scotch_bonnet optional
  - 2 tbsp vegetable_oil
  - 300 g rice for_starch
  - salt
steps:
  - fr: Mixez les tomates et les oignons. Versez dans l’huile chaude avec le concentré de tomate, le laurier, le piment entier et du sel ; cuisez 20 min à demi couvert.
    en: Blend the tomatoes and onions. Pour into the hot oil with the tomato purée, bay leaf, whole Scotch bonnet and salt; cook half covered for 20 min.
  - fr: Pendant ce temps, faites durcir les œufs 10 min à l’eau bouillante.
    en: Meanwhile, hard-boil the eggs in a pan of water for 10 min.
  - fr: Pendant ce temps, faites aussi bouillir le riz 15 min à l’eau salée et égouttez-le, pour le servir sous la sauce.
    en: Meanwhile, also boil the rice in salted water for 15 min and drain it, to serve under the sauce.
    for_starch: true
  - fr: Écalez les œufs, incisez le blanc et roulez-les 3 min dans la sauce pour qu’ils s’en imprègnent.
    en: Shell the eggs, score the whites and roll them in the sauce for 3 min to take up its flavour.
  - fr: Retirez le piment et le laurier avant de servir.
    en: Take out the chilli and bay leaf before serving.
