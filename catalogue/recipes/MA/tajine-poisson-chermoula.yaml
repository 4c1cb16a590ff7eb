title: {fr: Tajine de poisson à la chermoula, en: Fish tagine with chermoula}
aliases: [hout mchermel, tajine del hout, طاجين الحوت]
summary:
  fr: Poisson mariné à la coriandre et au cumin, cuit sur un lit de légumes comme à Safi et à Essaouira.
  en: Fish marinated in coriander and cumin, cooked on a bed of vegetables as in Safi and Essaouira.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 80
frequency: everyday
keeps: 2
goes_with: [ma-salade-marocaine, ma-zaalouk]
starch: {side: ma-pain-rond, dish: {fr: Tajine de poisson à la chermoula, en: Fish tagine with chermoula}, alternatives: [dz-baguette]}
art: {vessel: tagine, plating: pool, sauce: chunky rust, toppings: [fish_steak, pepper green, tomato, lime yellow]}
ingredients:
  - 900 g sea_bream | vidée, en tronçons | cleaned, in thick pieces
  - 3 potato | en rondelles fines | thinly sliced
  - 2 carrot | en rondelles fines | thinly sliced
  - 2 tomato | en rondelles | sliced
  - 1 green_pepper | en anneaux | in rings
  - 1 bunch fresh_coriander
  - 4 clove garlic
  - 1 tbsp paprika
  - 2 tsp cumin
  - 1 lemon
  - 3 tbsp olive_oil
  - 150 ml water
  - 200 g round_bread for_starch
  - salt
steps:
  - fr: Pilez la coriandre et l’ail avec du sel, puis ajoutez le paprika, le cumin, l’huile et le jus du citron. Enrobez la dorade de la moitié de cette chermoula et gardez-la au frais.
    en: Pound the coriander and garlic with salt, then add the paprika, cumin, oil and lemon juice. Coat the sea bream in half of this chermoula and keep it cold.
  - fr: Tapissez le tajine des carottes, puis des pommes de terre. Arrosez du reste de chermoula allongé de l’eau, couvrez et cuisez 25 min à feu doux.
    en: Line the tagine with the carrots, then the potatoes. Pour on the remaining chermoula thinned with the water, cover and cook gently for 25 min.
  - fr: Posez le poisson, couvrez-le des tomates et du poivron, remettez le couvercle et poursuivez 20 min, jusqu’à ce que la chair quitte l’arête.
    en: Add the fish, cover it with the tomatoes and green pepper, put the lid back on and cook for 20 min more, until the flesh leaves the bone.
  - fr: Laissez réduire 5 min sans couvercle. Servez dans le tajine.
    en: Reduce for 5 min without the lid. Serve from the tagine.
  - fr: Présentez le pain à côté.
    en: Serve the bread alongside.
    for_starch: true
