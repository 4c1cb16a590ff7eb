title: {fr: Riz aux légumes et au xawaash, en: Vegetable rice with xawaash}
aliases: [iskudhexkaris, bariis iyo khudaar]
summary:
  fr: Riz cuit dans la même marmite que les légumes, le déjeuner du Sud les jours sans viande.
  en: Rice cooked in the same pot as the vegetables, lunch in the south on days without meat.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: everyday
keeps: 1
goes_with: [so-basbaas]
art: {vessel: enamel, plating: crown, base: rice orange, toppings: [potato, carrot, banana]}
ingredients:
  - 340 g basmati_rice
  - 1 onion | émincé | sliced
  - 2 potato | en cubes | cubed
  - 2 carrot | en dés | diced
  - 3 tomato | hachées | chopped
  - 3 clove garlic | pilées | crushed
  - 1 tbsp xawaash
  - 4 tbsp vegetable_oil
  - 600 ml water
  - 2 banana optional
  - salt
steps:
  - fr: Faites sauter l’oignon, les pommes de terre et les carottes 8 min dans l’huile.
    en: Toss the onion, potatoes and carrots in the hot oil for 8 min.
  - fr: Ajoutez l’ail, le xawaash et les tomates et laissez-les se réduire en pâte, 6 min.
    en: Add the garlic, xawaash and tomatoes and let them cook to a paste, 6 min.
  - fr: Versez l’eau, salez et, à l’ébullition, ajoutez le riz lavé. Cuisez 18 min à feu très doux sans lever le couvercle.
    en: Pour in the water, season and, once it boils, add the washed rice. Cook for 18 min on very low heat without lifting the lid.
  - fr: Mélangez délicatement et servez avec les bananes.
    en: Fold together gently and serve with the bananas.
