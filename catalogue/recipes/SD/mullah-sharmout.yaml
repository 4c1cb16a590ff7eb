title: {fr: Moulah charmout, en: Mullah sharmout}
aliases: [sharmout abyad, ملاح شرموط]
summary:
  fr: Sauce sans tomate de viande séchée pilée, d’oignons frits et de gombo en poudre, versée autour de l’assida.
  en: A sauce of pounded dried meat, fried onions and okra powder, with no tomato, poured round aseeda.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: everyday
occasions: [iftar]
keeps: 3
freezes: true
starch: {side: sd-asida, dish: {fr: Moulah charmout, en: Mullah sharmout}, alternatives: [sd-kisra, sd-asida-dukhun]}
art: {vessel: enamel, plating: beside, base: ball beige, sauce: minced brown gold}
ingredients:
  - 100 g dried_beef
  - 3 onion | émincés fin | thinly sliced
  - 4 tbsp vegetable_oil
  - 900 ml water
  - 2 tbsp dried_okra | en poudre | powdered
  - 3 clove garlic | pilées | crushed
  - 1 tsp ground_coriander
  - 0.5 tsp black_pepper
  - 340 g sorghum_flour for_starch
  - salt
steps:
  - fr: Faites frire les oignons 15 min dans l’huile, jusqu’à ce qu’ils soient blonds et cassants. Pilez-les, puis réduisez le bœuf séché en poudre grossière.
    en: Fry the onions in the oil for 15 min, until golden and brittle. Pound them, then grind the dried beef to a coarse powder.
  - fr: Remettez les deux dans l’huile avec l’eau et laissez bouillotter 25 min pour réhydrater la viande.
    en: Return both to the oil with the water and let them bubble for 25 min to soften the meat.
  - fr: Pendant ce temps, mélangez la farine de sorgho à deux fois son volume d’eau froide et tournez-la 20 min sur feu moyen. Moulez cette assida dans un bol humide.
    en: Meanwhile, mix the sorghum flour with twice its volume of cold water and stir over medium heat for 20 min. Mould this aseeda in a damp bowl.
    for_starch: true
  - fr: Faites tomber le gombo séché en pluie dans la sauce, en fouettant. Ajoutez l’ail, la coriandre et le poivre, cuisez 5 min et salez si la viande ne l’a pas déjà fait.
    en: Sprinkle the dried okra into the sauce, whisking. Add the garlic, coriander and pepper, cook for 5 min and add salt if the meat has not supplied enough.
  - fr: Démoulez l’assida au milieu de la sauce.
    en: Unmould the aseeda in the middle of the sauce.
    for_starch: true
