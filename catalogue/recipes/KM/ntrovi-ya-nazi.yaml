title: {fr: Ntrovi ya nazi, en: Ntrovi ya nazi}
aliases: [ndrovi ya nazi, bananes vertes au coco]
summary:
  fr: Bananes vertes et poisson doré mijotés dans le lait de coco, un repas du soir très courant.
  en: Green bananas and browned fish simmered in coconut milk, a very common evening meal.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: everyday
occasions: [iftar]
keeps: 2
goes_with: [km-poutou]
art: {vessel: clay, plating: pool, sauce: creamy cream, toppings: [whole_plantain cream, fish_steak]}
ingredients:
  - 8 green_banana
  - 450 g fresh_tuna | en gros morceaux | in large pieces
  - 1 tin coconut_milk
  - 1 onion | émincé | sliced
  - 0.5 tsp black_pepper
  - 1 tbsp vegetable_oil
  - 400 ml water
  - salt
steps:
  - fr: Pelez les bananes vertes sous l’eau pour éviter leur sève, grattez-les et fendez-les en long.
    en: Peel the green bananas under water to avoid their sap, scrape them and split lengthways.
  - fr: Frottez le thon de sel et de poivre et dorez-le 4 min dans l’huile.
    en: Rub the tuna with salt and the pepper and brown it in the oil for 4 min.
  - fr: Faites bouillir les bananes et l’oignon 20 min dans l’eau avec un tiers du lait de coco.
    en: Boil the bananas and onion for 20 min in the water with a third of the coconut milk.
  - fr: Posez le poisson, versez le reste du lait de coco et laissez épaissir 12 min à feu doux, sans couvrir.
    en: Add the fish, pour in the remaining coconut milk and thicken over low heat for 12 min, uncovered.
