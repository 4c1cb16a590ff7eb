title: {fr: Beid bel basterma, en: Beid bel basterma}
aliases: [œufs au pastirma, بيض بالبسطرمة]
summary:
  fr: Œufs au bœuf séché, à l’ail et au fenugrec, un petit-déjeuner cairote hérité des Arméniens.
  en: Eggs with dried beef, garlic and fenugreek, a Cairo breakfast handed down by Armenians.
type: breakfast
meals: [breakfast, dinner]
servings: 4
minutes: 10
frequency: sometimes
occasions: [suhoor]
keeps: 0
starch: {side: eg-pain-baladi, dish: {fr: Beid bel basterma, en: Beid bel basterma}, alternatives: [et-dabo]}
art: {vessel: skillet, plating: pool, base: omelette yellow, toppings: [chips crimson]}
ingredients:
  - 100 g dried_beef | basterma, en tranches fines | basterma, thinly sliced
  - 7 egg
  - 1 tbsp ghee
  - 1 pinch black_pepper
  - 4 pita for_starch | ou pain baladi | or baladi bread
steps:
  - fr: Faites friser le bœuf séché 1 min dans le ghee à feu moyen.
    en: Let the dried beef curl in the ghee over medium heat for 1 min.
  - fr: Ajoutez les œufs et le poivre, sans sel, et mélangez lentement 3 min, jusqu’à ce qu’ils soient juste pris.
    en: Add the eggs and pepper, with no salt, and stir slowly for 3 min, until just set.
  - fr: Passez les pains pita sur la flamme.
    en: Warm the pittas over the flame.
    for_starch: true
  - fr: Servez les œufs aussitôt, dans la poêle.
    en: Serve the eggs at once, straight from the pan.
