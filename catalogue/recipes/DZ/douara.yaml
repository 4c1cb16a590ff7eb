title: {fr: Douara, en: Douara}
aliases: [bekbouka, tripes à l’algérienne, دوارة, بكبوكة]
summary:
  fr: Tripes longuement mijotées en sauce piquante avec pois chiches et courgettes, au lendemain de l’Aïd.
  en: Tripe slowly stewed in a hot sauce with chickpeas and courgettes, on the day after Eid.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 175
frequency: sometimes
occasions: [eid_adha]
keeps: 2
freezes: true
starch: {side: ma-pain-rond, dish: {fr: Douara, en: Douara}, alternatives: [dz-kesra-nature, dz-baguette]}
art: {vessel: pot, plating: pool, sauce: chunky rust, toppings: [meat beige, courgette, chickpeas]}
ingredients:
  - 800 g tripe | nettoyées | cleaned
  - 8 clove garlic | pilées | crushed
  - 2 tbsp tomato_paste
  - 2 tsp harissa optional
  - 2 tsp cumin
  - 1 tsp ras_el_hanout
  - 2 courgette | en dés | diced
  - 0.5 tin tinned_chickpeas | égouttés | drained
  - 2 tbsp vegetable_oil
  - 1.3 l water
  - 1 round_bread for_starch
  - salt
steps:
  - fr: Blanchissez les tripes 15 min, rincez-les et détaillez-les en carrés de 2 cm.
    en: Blanch the tripe for 15 min, rinse it and cut into 2 cm squares.
  - fr: Faites-les revenir 5 min dans l’huile avec l’ail, le concentré de tomate, la harissa, le ras el-hanout et du sel.
    en: Fry it in the oil for 5 min with the garlic, tomato purée, harissa, ras el hanout and salt.
  - fr: Ajoutez l’eau et laissez mijoter à couvert 2 h à petit feu, jusqu’à ce que les tripes se coupent à la cuillère.
    en: Add the water and leave the pot covered on a low flame for 2 h, until the tripe cuts with a spoon.
  - fr: Terminez 20 min à découvert avec les courgettes et les pois chiches. Poudrez de cumin.
    en: Finish uncovered for 20 min with the courgettes and chickpeas. Dust with the cumin.
  - fr: Donnez à chacun un quartier de pain.
    en: Give everyone a wedge of the bread.
    for_starch: true
