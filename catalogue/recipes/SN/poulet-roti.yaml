title: {fr: Poulet rôti de la Korité, en: Korité roast chicken}
aliases: [poulet rôti sénégalais]
summary:
  fr: Poulet farci de persillade sous la peau et rôti sur des pommes de terre, pour la fin du ramadan et le réveillon.
  en: Chicken with parsley paste under its skin, roasted over potatoes for the end of Ramadan and New Year’s Eve.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 95
festive: true
frequency: sometimes
occasions: [eid_fitr, christmas]
keeps: 3
goes_with: [sn-sauce-oignon, sn-pain, sn-bissap]
advance:
  hours: 4
  fr: Pilez le persil, l’ail, le poivre et du sel et glissez cette pâte sous la peau du poulet. Enduisez-le de moutarde et de vinaigre et gardez-le au frais.
  en: Pound the parsley, garlic, pepper and salt and slide this paste under the chicken’s skin. Coat it with the mustard and vinegar and refrigerate.
art: {vessel: enamel, plating: crown, base: salad, toppings: [whole_chicken, potato, tomato, onion caramel]}
ingredients:
  - 1.3 kg chicken | entier | whole
  - 0.5 bunch parsley
  - 5 clove garlic
  - 1 tsp black_pepper
  - 2 tbsp mustard
  - 2 tbsp vinegar
  - 900 g potato | en quartiers | in wedges
  - 4 onion | en rondelles | in rings
  - 2 tbsp vegetable_oil
  - 0.5 lettuce
  - 2 tomato
  - salt
steps:
  - fr: Chauffez le four à 200 °C. Mêlez dans un grand plat les pommes de terre, les oignons, l’huile, du sel et un fond d’eau.
    en: Heat the oven to 200 °C. Toss the potatoes, onions, oil, salt and a splash of water in a large tin.
  - fr: Posez le poulet dessus, poitrine en bas, et rôtissez 35 min.
    en: Set the chicken on top, breast down, and roast for 35 min.
  - fr: Retournez-le, remuez les légumes et poursuivez 35 min en arrosant, jusqu’à ce que le jus de la cuisse soit clair.
    en: Turn it over, stir the vegetables and roast for 35 min more, basting, until the thigh juices run clear.
  - fr: Laissez reposer 10 min, puis servez sur la laitue, entouré des pommes de terre, des oignons confits et des tomates en rondelles.
    en: Rest for 10 min, then serve on the lettuce, ringed with the potatoes, soft onions and sliced tomatoes.
