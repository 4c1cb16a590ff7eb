title: {fr: Nouilles et œufs du mai shayi, en: Mai shayi noodles and egg}
aliases: [indomie and egg, indomie]
summary:
  fr: Nouilles instantanées pimentées sous une omelette, le dîner des étudiants et des kiosques de nuit.
  en: Peppery instant noodles under an omelette, the supper of students and late-night tea stalls.
type: main
meals: [breakfast, lunch, dinner]
servings: 2
minutes: 15
frequency: everyday
occasions: [suhoor]
keeps: 0
art: {vessel: plate, plating: crown, base: noodles gold, toppings: [round_pancake yellow, carrot, pepper green]}
ingredients:
  - 3 sachet instant_noodles | sans leur assaisonnement | without their seasoning
  - 3 egg
  - 1 tomato
  - 1 carrot
  - 0.5 onion
  - 0.5 scotch_bonnet optional
  - 0.5 tsp curry_powder
  - 1 tbsp vegetable_oil
  - 400 ml water
  - salt
steps:
  - fr: Hachez menu l’oignon, la tomate, la carotte et le piment. Faites-en sauter les deux tiers 2 min dans la moitié de l’huile.
    en: Finely chop the onion, tomato, carrot and Scotch bonnet. Stir-fry two-thirds of them in half the oil for 2 min.
  - fr: Ajoutez l’eau, le curry, du sel et, à l’ébullition, les nouilles. Cuisez 4 min à feu vif, jusqu’à ce qu’il ne reste plus de liquide.
    en: Add the water, curry powder, salt and, once it boils, the noodles. Cook over high heat for 4 min, until no liquid is left.
  - fr: Battez les œufs avec le reste des légumes et faites-les prendre 4 min dans le reste d’huile, en retournant l’omelette. Couchez-la sur les nouilles.
    en: Beat the eggs with the remaining vegetables and set them in the rest of the oil for 4 min, flipping the omelette. Drape it over the noodles.
