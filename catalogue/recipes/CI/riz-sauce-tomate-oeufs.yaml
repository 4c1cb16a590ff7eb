title: {fr: Riz sauce tomate aux œufs, en: Rice with eggs in tomato sauce}
summary:
  fr: La sauce des fins de mois, où les œufs durs tiennent lieu de viande.
  en: The end-of-the-month sauce, in which boiled eggs stand in for meat.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
art: {vessel: clay, plating: beside, base: rice, sauce: smooth red, toppings: [egg, chilli]}
ingredients:
  - 6 egg
  - 5 tomato
  - 2 onion
  - 1 tbsp tomato_paste
  - 1 bay_leaf
  - 1 scotch_bonnet
  - 2 tbsp vegetable_oil
  - 300 g rice
  - salt
steps:
  - fr: Mixez les tomates et les oignons. Versez dans l’huile chaude avec le concentré de tomate, le laurier, le piment entier et du sel ; cuisez 20 min à demi couvert.
    en: Blend the tomatoes and onions. Pour into the hot oil with the tomato purée, bay leaf, whole Scotch bonnet and salt; cook half covered for 20 min.
  - fr: Pendant ce temps, faites bouillir le riz 15 min et, dans une autre casserole, les œufs 10 min.
    en: Meanwhile, boil the rice for 15 min and, in another pan, the eggs for 10 min.
  - fr: Écalez les œufs, incisez le blanc et roulez-les 3 min dans la sauce pour qu’ils s’en imprègnent.
    en: Shell the eggs, score the whites and roll them in the sauce for 3 min to take up its flavour.
  - fr: Retirez le piment et répartissez sur le riz égoutté.
    en: Fish out the chilli and share over the drained rice.
