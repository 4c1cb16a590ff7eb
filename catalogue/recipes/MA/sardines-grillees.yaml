title: {fr: Sardines grillées, en: Moroccan grilled sardines}
aliases: [sardine mechoui, سردين مشوي]
summary:
  fr: Sardines au gros sel sur la braise, avec oignon cru et citron, comme dans les ports de Safi et d’Essaouira.
  en: Salted sardines over embers with raw onion and lemon, as eaten in the ports of Safi and Essaouira.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 25
frequency: everyday
keeps: 0
goes_with: [ma-taktouka, ma-the-menthe]
starch: {side: ma-pain-rond, dish: {fr: Sardines grillées, en: Moroccan grilled sardines}, alternatives: [dz-baguette, ma-frites]}
art: {vessel: plate, plating: pile, toppings: [small_fish grey, onion purple, lime yellow, tomato]}
ingredients:
  - 1 kg sardine | vidées | gutted
  - 2 red_onion
  - 2 tomato
  - 2 lemon
  - 1 tsp cumin
  - 350 g round_bread for_starch
  - salt
steps:
  - fr: Laissez leurs écailles aux sardines, salez-les généreusement et serrez-les tête-bêche dans une grille double.
    en: Leave the scales on the sardines, salt them generously and clamp them head to tail in a grilling basket.
  - fr: Tranchez les oignons et les tomates, poudrez-les de cumin et pressez dessus la moitié des citrons.
    en: Slice the onions and tomatoes, dust with the cumin and squeeze half the lemons over them.
  - fr: Grillez les poissons 3 min de chaque côté à chaleur très vive, jusqu’à ce que l’œil blanchisse et que la peau cloque.
    en: Grill the fish for 3 min on each side over fierce heat, until the eyes whiten and the skin blisters.
  - fr: Servez avec la salade et le reste des citrons ; chacun ôte la peau avec les doigts.
    en: Serve with the salad and the remaining lemons; everyone peels off the skin with their fingers.
  - fr: Présentez le pain à côté.
    en: Serve the bread alongside.
    for_starch: true
