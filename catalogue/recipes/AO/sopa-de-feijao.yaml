title: {fr: Soupe de haricots angolaise, en: Angolan bean soup}
aliases: [sopa de feijão]
summary:
  fr: Soupe épaisse de haricots, de chou et de petites pâtes, ici avec des haricots en conserve, servie le soir.
  en: A thick soup of beans, cabbage and small pasta, made here with tinned beans and served in the evening.
type: soup
meals: [dinner]
servings: 4
minutes: 45
frequency: everyday
keeps: 3
art: {vessel: bowl, plating: pool, sauce: beans rust, toppings: [cabbage, carrot]}
ingredients:
  - 2 tin tinned_kidney_beans | égouttés | drained
  - 1 onion | haché | chopped
  - 2 clove garlic | écrasé | crushed
  - 1 potato | en dés | diced
  - 2 carrot | en dés | diced
  - 200 g cabbage | émincé | shredded
  - 140 g macaroni | courts | short
  - 3 tbsp vegetable_oil
  - 1.5 l water
  - salt
steps:
  - fr: Faites suer l’oignon et l’ail 4 min dans l’huile. Ajoutez la pomme de terre, les carottes, les deux tiers des haricots et l’eau, et faites bouillir 18 min.
    en: Sweat the onion and garlic in the oil for 4 min. Add the potato, carrots, two thirds of the beans and the water, and boil for 18 min.
  - fr: Mixez finement, salez et ramenez à ébullition.
    en: Blend until smooth, season and bring back to the boil.
  - fr: Ajoutez le chou, les macaronis et les haricots restés entiers. Cuisez 12 min en décollant le fond.
    en: Add the cabbage, macaroni and the beans left whole. Cook for 12 min, keeping the bottom from sticking.
