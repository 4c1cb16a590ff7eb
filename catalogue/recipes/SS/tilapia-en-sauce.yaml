title: {fr: Tilapia du Nil en sauce, en: Nile tilapia stew}
aliases: [samak]
summary:
  fr: Poisson frais du fleuve, poché dans un court jus d’oignon et de tomate, le repas des villages de pêcheurs.
  en: Fresh river fish poached in a scant onion and tomato gravy, the meal of fishing villages.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: everyday
keeps: 2
freezes: true
starch: {side: sd-asida, dish: {fr: Tilapia du Nil en sauce, en: Nile tilapia stew}, alternatives: [ss-asida, sd-kisra]}
art: {vessel: enamel, plating: beside, base: ball beige, sauce: chunky red, toppings: [fish_steak]}
ingredients:
  - 1 kg tilapia | écaillés, vidés, en tronçons | scaled, gutted, in sections
  - 2 onion | émincés | sliced
  - 3 tomato | hachées | chopped
  - 3 clove garlic | pilées | crushed
  - 1 green_chilli optional
  - 3 tbsp vegetable_oil
  - 400 ml water
  - 320 g sorghum_flour for_starch
  - salt
steps:
  - fr: Faites prendre couleur aux oignons dans l’huile, 8 min, dans une marmite large.
    en: Let the onions take colour in the oil for 8 min in a wide pot.
  - fr: Ajoutez les tomates, l’ail et le piment entier. Au bout de 7 min, versez l’eau et salez.
    en: Add the tomatoes, garlic and whole chilli. After 7 min, pour in the water and season.
  - fr: Déposez le tilapia en une couche, couvrez et laissez frémir 18 min sans remuer, jusqu’à ce que la chair se décolle de l’arête.
    en: Lay in the tilapia in one layer, cover and simmer for 18 min without stirring, until the flesh lifts from the bone.
  - fr: Pendant ce temps, travaillez la farine de sorgho 15 min dans deux fois son volume d’eau bouillante. Servez cette assida avec le poisson.
    en: Meanwhile, work the sorghum flour for 15 min in twice its volume of boiling water. Serve this asida with the fish.
    for_starch: true
