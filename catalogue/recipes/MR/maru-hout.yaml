title: {fr: Marou el hout, en: Maru hout}
aliases: [chebujin, riz au poisson mauritanien]
summary:
  fr: Le riz au poisson de Nouakchott, au mulet frit et sans poisson fermenté, tel que l’ont adopté les familles maures.
  en: Nouakchott’s fish and rice, with fried mullet and no fermented fish, as Moorish families have adopted it.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 80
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
  - 1 sweet_potato
  - 250 g cabbage
  - 5 g dried_hibiscus | blanc de préférence | white if possible
  - 350 g broken_rice
  - salt
steps:
  - fr: Enduisez le mulet d’ail, de poivre et de sel. Faites-le frire à cœur dans l’huile, 5 min par face, et gardez-le de côté.
    en: Coat the mullet with the garlic, pepper and salt. Fry it right through in the oil, 5 min a side, and keep it aside.
  - fr: Faites rougir les oignons avec le concentré de tomate 6 min dans la marmite. Ajoutez l’eau, l’hibiscus, puis les carottes, la patate douce et le chou en gros morceaux, pour 25 min.
    en: Redden the onions with the tomato paste in the pot for 6 min. Add the water, hibiscus, and the carrots, sweet potato and cabbage in big pieces, for 25 min.
  - fr: Écumez les légumes et les fleurs, salez et mettez le riz à leur place, 25 min à couvert sur feu très doux.
    en: Skim out the vegetables and flowers, season and put the rice in their place, 25 min covered on very low heat.
  - fr: Réchauffez le poisson et les légumes 5 min sur le riz avant de renverser le tout sur un plateau.
    en: Reheat the fish and vegetables on the rice for 5 min before turning everything onto a tray.
