title: {fr: Omelette à la tomate, en: Tomato omelette}
aliases: [umureti, amagi]
summary:
  fr: Œufs pris sur des rondelles de tomate et d’oignon, servis avec du pain dans les cafétérias de Bujumbura.
  en: Eggs set over slices of tomato and onion, served with bread in Bujumbura’s cafeterias.
type: breakfast
meals: [breakfast, dinner]
servings: 4
minutes: 20
frequency: sometimes
keeps: 0
goes_with: [rw-icyayi]
starch: {side: sn-pain, dish: {fr: Omelette à la tomate, en: Tomato omelette}, alternatives: [ke-chapati-nature, ma-frites]}
art: {vessel: skillet, plating: pool, base: omelette, toppings: [tomato, onion]}
ingredients:
  - 2 tbsp vegetable_oil
  - 1 onion | en anneaux | in rings
  - 2 tomato | en rondelles | sliced
  - 7 egg
  - 0.5 tsp salt
  - 1 baguette for_starch
steps:
  - fr: Dans une grande poêle, faites revenir l’oignon 3 min dans l’huile, puis étalez les tomates dessus pour 2 min.
    en: In a wide pan, fry the onion in the oil for 3 min, then spread the tomatoes over it for 2 min.
  - fr: Fouettez les œufs avec le sel, versez-les et cuisez 5 min à couvert, sur feu doux, jusqu’à ce que le dessus soit pris.
    en: Whisk the eggs with the salt, pour them in and cook under a lid on low heat for 5 min, until the top has set.
  - fr: Coupez en parts.
    en: Cut into wedges.
  - fr: Servez avec la baguette.
    en: Serve with the baguette.
    for_starch: true
