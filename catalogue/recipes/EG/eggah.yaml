title: {fr: Egga, en: Eggah}
aliases: [egga masreya, omelette égyptienne, عجة]
summary:
  fr: Omelette épaisse, verte d’herbes et liée de farine, coupée en parts le matin ou le soir.
  en: A thick omelette, green with herbs and bound with flour, cut into wedges morning or evening.
type: breakfast
meals: [breakfast, dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 1
goes_with: [eg-salata-baladi]
starch: {side: eg-pain-baladi, dish: {fr: Egga, en: Eggah}, alternatives: [et-dabo]}
art: {vessel: skillet, plating: pool, base: omelette khaki, toppings: [tomato], finish: herbs}
ingredients:
  - 6 egg
  - 1 onion | haché | chopped
  - 1 bunch parsley | haché | chopped
  - 0.5 bunch dill | haché | chopped
  - 1 tomato | en dés | diced
  - 2 tbsp wheat_flour
  - 1 tsp cumin
  - 1.5 tbsp ghee
  - 4 pita for_starch | ou pain baladi | or baladi bread
  - 0.5 tsp salt
steps:
  - fr: Dans une poêle allant au four, faites fondre l’oignon 4 min dans le ghee, jusqu’à ce qu’il soit translucide.
    en: Cook the onion in the ghee in an ovenproof pan for 4 min, until translucent.
  - fr: Battez les œufs avec la farine, le cumin et le sel, puis incorporez le persil, l’aneth et la tomate.
    en: Beat the eggs with the flour, cumin and salt, then stir in the parsley, dill and tomato.
  - fr: Versez sur l’oignon, laissez cuire à couvert 7 min à feu doux et finissez 4 min sous le gril.
    en: Pour over the onion, cook, covered, for 7 min on low heat and finish under the grill for 4 min.
  - fr: Quand le centre résiste au doigt, découpez en parts.
    en: When the centre springs back, cut into wedges.
  - fr: Servez dans le pain pita.
    en: Serve in the pitta.
    for_starch: true
