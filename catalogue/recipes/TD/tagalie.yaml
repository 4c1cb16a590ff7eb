title: {fr: Tagalié, en: Tagalié}
aliases: [moulah charmout, sauce charmout]
summary:
  fr: Sauce rouge de viande séchée pilée, le charmout, servie sur une boule de riz au déjeuner à N’Djamena.
  en: A red sauce of pounded dried meat, charmout, served over a rice ball at lunch in N’Djamena.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: everyday
occasions: [suhoor]
keeps: 3
freezes: true
starch: {side: td-boule-de-riz, dish: {fr: Tagalié, en: Tagalié}, alternatives: [td-kissar, td-boule-de-mil]}
art: {vessel: enamel, plating: beside, base: ball cream, sauce: minced rust red}
ingredients:
  - 160 g dried_beef
  - 3 onion
  - 3 clove garlic
  - 3 tbsp tomato_paste
  - 2 tbsp dried_okra | en poudre | powdered
  - 0.5 tsp chilli_powder optional
  - 4 tbsp vegetable_oil
  - 850 ml water
  - 300 g rice_flour for_starch
  - salt
steps:
  - fr: Pilez le bœuf séché jusqu’à ce qu’il ressemble à de l’étoupe.
    en: Pound the dried beef until it looks like coarse floss.
  - fr: Faites brunir les oignons émincés 12 min dans l’huile. Ajoutez la viande, l’ail écrasé, le concentré de tomate et le piment.
    en: Brown the sliced onions in the oil for 12 min. Add the meat, crushed garlic, tomato purée and chilli.
  - fr: Mouillez avec l’eau et laissez cuire 25 min à feu doux.
    en: Add the water and cook for 25 min over low heat.
  - fr: Pendant ce temps, délayez la farine de riz dans le double de son volume d’eau froide et remuez 15 min sur le feu, jusqu’à obtenir une pâte ferme. Moulez-la en dôme, à entourer de sauce.
    en: Meanwhile, mix the rice flour with double its volume of cold water and stir over the heat for 15 min, to a firm paste. Mould it into a dome, to surround with sauce.
    for_starch: true
  - fr: Fouettez le gombo séché dans la sauce, attendez 5 min qu’elle épaississe, puis goûtez avant de saler.
    en: Whisk the dried okra into the sauce, give it 5 min to thicken, then taste before adding salt.
