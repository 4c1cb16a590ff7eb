title: {fr: Poisson farci au four, en: Baked stuffed fish}
aliases: [hout maamar, حوت معمر]
summary:
  fr: Un grand poisson entier garni de riz aux crevettes et à la chermoula, pièce maîtresse des réceptions.
  en: A large whole fish filled with prawn and chermoula rice, the centrepiece of a reception.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 100
festive: true
frequency: rare
occasions: [ceremony]
keeps: 1
goes_with: [ma-taktouka, ma-salade-marocaine]
art: {vessel: plate, plating: crown, base: rice orange, toppings: [fish, tomato, lime yellow, olive]}
ingredients:
  - 2 kg sea_bream | entière, vidée et écaillée | whole, gutted and scaled
  - 400 g rice
  - 300 g prawns
  - 4 tomato | en rondelles | sliced
  - 80 g green_olives optional | hachées | chopped
  - 2 bunch fresh_coriander
  - 6 clove garlic
  - 1 tbsp paprika
  - 1 tbsp cumin
  - 2 lemon
  - 5 tbsp olive_oil
  - 2 tsp salt
steps:
  - fr: Mixez la coriandre, l’ail, le paprika, le cumin, l’huile, le jus des citrons et le sel. Incisez la dorade et enduisez-la de la moitié, dedans comme dehors.
    en: Blend the coriander, garlic, paprika, cumin, oil, lemon juice and salt. Score the sea bream and coat it inside and out with half.
  - fr: Faites bouillir le riz 11 min, égouttez-le et mêlez-y les crevettes décortiquées, les olives et le reste de marinade.
    en: Boil the rice for 11 min, drain and fold in the peeled prawns, olives and remaining marinade.
  - fr: Garnissez le ventre du poisson, couchez-le sur les tomates dans un grand plat et couvrez d’aluminium. Mettez le surplus de riz dans un petit plat couvert.
    en: Fill the belly of the fish, lay it on the tomatoes in a large tin and cover with foil. Put the spare rice in a small covered dish.
  - fr: Enfournez le tout 30 min à 200 °C (four préchauffé). Sortez le riz, découvrez le poisson et laissez-le encore 25 min, jusqu’à ce que la chair soit opaque à l’arête et les crevettes de la farce bien cuites.
    en: Bake both in a preheated oven at 200 °C for 30 min. Take out the rice, uncover the fish and cook it for 25 min more, until it is opaque at the bone and the prawns in the stuffing are cooked through.
