title: {fr: Boussan touba, en: Boussan touba}
aliases: [galettes de haricot]
summary:
  fr: Galettes plates de niébé dorées à la poêle, associées au pays bissa, pour un repas sans viande.
  en: Flat bean cakes browned in a pan, linked with Bissa country, for a meal without meat.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
advance:
  hours: 6
  fr: Faites tremper le niébé dans trois fois son volume d’eau.
  en: Soak the black-eyed beans in three times their volume of water.
art: {vessel: plate, plating: pile, toppings: [patty gold, tomato, onion]}
ingredients:
  - 320 g black_eyed_peas
  - 1 onion
  - 2 carrot
  - 1 egg
  - 40 g wheat_flour
  - 0.5 tsp black_pepper
  - 4 tbsp vegetable_oil
  - 3 tomato
  - salt
steps:
  - fr: Dans une eau neuve, faites bouillir le niébé vivement 10 min, puis doucement 25 min. Égouttez-le à fond.
    en: In fresh water, boil the beans briskly for 10 min, then gently for 25 min. Drain them completely.
  - fr: Écrasez-le avec l’oignon et les carottes râpés, l’œuf, le poivre et du sel.
    en: Mash with the grated onion and carrots, the egg, black pepper and salt.
  - fr: Aplatissez des galettes minces entre vos paumes et passez-les dans la farine.
    en: Pat into thin cakes between your palms and coat in the flour.
  - fr: Dorez-les 4 min par face dans l’huile à feu moyen et servez sur les tomates tranchées.
    en: Brown in the oil over medium heat for 4 min a side and serve on the sliced tomatoes.
