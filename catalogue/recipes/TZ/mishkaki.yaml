title: {fr: Mishkaki, en: Mishkaki}
aliases: [mshikaki, mishikaki]
summary:
  fr: Brochettes de bœuf au gingembre et au tamarin, grillées à la nuit tombée avec des plantains.
  en: Beef skewers with ginger and tamarind, grilled after dark alongside plantains.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: sometimes
occasions: [iftar, eid_adha]
keeps: 2
goes_with: [ke-kachumbari]
advance:
  hours: 6
  fr: Délayez le tamarin dans un peu d’eau chaude, filtrez et faites-y mariner le bœuf au frais avec le gingembre, l’ail, le cumin et le paprika.
  en: Loosen the tamarind in a little hot water, strain, and marinate the beef in it in the fridge with the ginger, garlic, cumin and paprika.
art: {vessel: board, plating: pile, toppings: [skewer, whole_plantain, lime]}
ingredients:
  - 600 g beef_steak | en petits cubes | in small cubes
  - 25 g tamarind
  - 30 g ginger | pilé | crushed
  - 4 clove garlic | pilé | crushed
  - 1 tsp cumin
  - 2 tsp paprika
  - 4 green_plantain
  - 2 tbsp vegetable_oil
  - salt
steps:
  - fr: Pelez les plantains et posez-les au bord de la braise 20 min, en les roulant, jusqu’à ce qu’ils soient dorés et tendres.
    en: Peel the plantains and set them at the edge of the coals for 20 min, rolling them, until golden and tender.
  - fr: Pendant ce temps, salez la viande et enfilez-la sur des piques mouillées.
    en: Meanwhile, salt the meat and thread it onto wet skewers.
  - fr: Grillez 8 min au plus chaud du feu, en tamponnant d’huile, jusqu’à ce que les arêtes des cubes noircissent.
    en: Grill over the hottest part for 8 min, dabbing with the oil, until the edges of the cubes char.
