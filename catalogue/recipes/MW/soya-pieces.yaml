title: {fr: Soya pieces et nsima, en: Soya pieces and nsima}
aliases: [soya]
summary:
  fr: Bouchées de soja frites puis mijotées à la tomate, le sachet qui tient lieu de viande en semaine.
  en: Soya chunks fried and then simmered with tomato, the packet that stands in for meat on weekdays.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 3
freezes: true
starch: {side: mw-nsima, dish: {fr: Soya pieces, en: Soya pieces}, alternatives: [tz-wali-mweupe]}
art: {vessel: clay, plating: beside, base: ball, sauce: chunky rust, toppings: [meat tan]}
ingredients:
  - 180 g soya_chunks
  - 3 tbsp vegetable_oil
  - 1 onion | haché | chopped
  - 4 tomato | hachées | chopped
  - 1 tsp curry_powder
  - 200 ml water
  - 1.1 l water for_starch | pour le nsima | for the nsima
  - 320 g maize_flour for_starch
  - salt
steps:
  - fr: Couvrez les protéines de soja d’eau bouillante, attendez 8 min et pressez-les comme une éponge.
    en: Cover the soya chunks with boiling water, wait 8 min and squeeze them out like a sponge.
  - fr: Faites-les dorer 5 min dans l’huile avec l’oignon.
    en: Fry them golden with the onion in the oil, 5 min.
  - fr: "Ajoutez les tomates, le curry, l’eau et du sel, et laissez mijoter 15 min : elles se regonflent de sauce."
    en: "Add the tomatoes, curry powder, water and salt, and simmer for 15 min: they will plump up again with sauce."
  - fr: Pendant ce temps, faites bouillir 10 min l’eau du nsima troublée de deux poignées de farine de maïs, puis ajoutez le reste en battant 6 min.
    en: Meanwhile, boil the water for the nsima with a couple of handfuls of the maize flour for 10 min, then add the rest, beating for 6 min.
    for_starch: true
