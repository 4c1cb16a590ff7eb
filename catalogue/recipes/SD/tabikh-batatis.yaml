title: {fr: Tabikh batatis, en: Tabeekh batatis}
aliases: [طبيخ بطاطس]
summary:
  fr: Pommes de terre mijotées avec un peu de bœuf dans une sauce rouge à la cardamome, le ragoût des jours ordinaires.
  en: Potatoes simmered with a little beef in a red cardamom sauce, the stew of ordinary days.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 90
frequency: everyday
keeps: 3
goes_with: [sd-salata-aswad]
starch: {side: eg-pain-baladi, dish: {fr: Tabikh batatis, en: Tabeekh batatis}, alternatives: [sd-kisra, sd-gurasa]}
art: {vessel: enamel, plating: beside, base: chapati tan, sauce: chunky red orange, toppings: [potato, meat]}
ingredients:
  - 700 g potato | en quartiers | in wedges
  - 300 g beef | en cubes | cubed
  - 3 onion | hachés | chopped
  - 3 tbsp vegetable_oil
  - 3 cardamom | gousses | pods
  - 700 ml water
  - 3 tbsp tomato_paste
  - 3 clove garlic | pilées | crushed
  - 0.5 tsp black_pepper
  - 4 pita for_starch
  - salt
steps:
  - fr: Faites réduire les oignons 12 min dans l’huile, jusqu’à ce qu’ils roussissent sur les bords.
    en: Cook the onions down in the oil for 12 min, until they redden at the edges.
  - fr: Ajoutez le bœuf et la cardamome, remuez, puis mouillez avec l’eau. Couvrez et laissez 45 min à feu doux.
    en: Add the beef and cardamom, stir, then pour in the water. Cover and leave for 45 min over low heat.
  - fr: Délayez le concentré de tomate dans le jus, salez et enfoncez-y les pommes de terre. Cuisez 25 min, le temps qu’elles soient fondantes.
    en: Blend the tomato purée into the liquid, season and push in the potatoes. Cook for 25 min, by which time they should be soft.
  - fr: Relevez d’ail et de poivre juste avant d’éteindre.
    en: Liven it with the garlic and pepper just before turning off the heat.
  - fr: Servez avec le pain pita.
    en: Serve with the pitta.
    for_starch: true
