title: {fr: Marou hout, en: Maru hout}
aliases: [marou el hout, chebujin, riz au poisson mauritanien]
summary:
  fr: Le riz au poisson de Mauritanie, cousin du thiéboudienne, ici au mulet frit et à l’hibiscus, servi à midi.
  en: Mauritania’s fish and rice, a cousin of thieboudienne, here with fried mullet and hibiscus, served at midday.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 90
frequency: everyday
keeps: 1
goes_with: [sn-bissap, sn-ataya]
art: {vessel: enamel, plating: crown, base: rice orange, toppings: [fish_steak brown, carrot, roots orange, cabbage]}
ingredients:
  - 800 g mullet | en darnes | in steaks
  - 3 clove garlic | pilé | pounded
  - 1 tsp black_pepper
  - 5 tbsp vegetable_oil
  - 2 onion | hachés | chopped
  - 3 tbsp tomato_paste
  - 1.2 l water
  - 2 carrot
  - 1 sweet_potato | pelée | peeled
  - 250 g cabbage
  - 5 g dried_hibiscus | blanc de préférence | white if possible
  - 350 g broken_rice
  - salt
steps:
  - fr: Enduisez le mulet d’ail, de poivre et de sel. Faites-le frire à cœur dans l’huile, 5 min par face, et gardez-le de côté.
    en: Coat the mullet with the garlic, pepper and salt. Fry it right through in the oil, 5 min a side, and keep it aside.
  - fr: Faites revenir les oignons et le concentré de tomate 6 min dans la même huile. Ajoutez l’eau, l’hibiscus, puis les carottes, la patate douce et le chou en gros morceaux, et laissez bouillir 25 min.
    en: Fry the onions and tomato purée in the same oil for 6 min. Add the water, hibiscus, and the carrots, sweet potato and cabbage in big pieces, and boil for 25 min.
  - fr: Retirez les légumes et les fleurs à l’écumoire. Salez, versez le riz rincé et ôtez le bouillon qui le dépasse de plus d’un doigt. Cuisez 25 min à couvert sur feu très doux.
    en: Lift out the vegetables and flowers. Season, add the rinsed rice and ladle off any broth more than a finger above it. Cook, covered, on very low heat for 25 min.
  - fr: Réchauffez le poisson et les légumes 5 min sur le riz avant de renverser le tout sur un plateau.
    en: Reheat the fish and vegetables on the rice for 5 min before turning everything onto a tray.
