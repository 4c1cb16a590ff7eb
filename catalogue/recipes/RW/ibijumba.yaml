title: {fr: Patates douces bouillies, en: Boiled sweet potatoes}
aliases: [ibijumbu, lumonde, viazi vitamu]
summary:
  fr: Patates douces à chair blanche cuites dans peu d’eau, le féculent le plus courant des collines.
  en: White-fleshed sweet potatoes cooked in a little water, the commonest starch of the hills.
type: side
servings: 4
minutes: 35
frequency: everyday
keeps: 2
art: {vessel: basket, plating: pool, base: tubers cream}
ingredients:
  - 1.2 kg sweet_potato | à chair blanche | white-fleshed
  - 500 ml water
steps:
  - fr: Pelez les patates douces, fendez les plus grosses et serrez-les dans une marmite avec l’eau.
    en: Peel the sweet potatoes, split the largest and pack them into a pot with the water.
  - fr: Couvrez bien et cuisez 25 min à feu moyen, jusqu’à ce qu’un couteau les traverse. Videz l’eau et laissez-les sécher 2 min sur le feu.
    en: Cover well and cook over medium heat for 25 min, until a knife goes through. Pour off the water and let them dry on the heat for 2 min.
