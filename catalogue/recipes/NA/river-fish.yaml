title: {fr: Poisson du fleuve bouilli, en: Boiled river bream}
summary:
  fr: Le tilapia du Kavango et du Zambèze, poché dans très peu d’eau avec tomate et oignon.
  en: Tilapia from the Kavango and Zambezi, poached in very little water with tomato and onion.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: regional
keeps: 2
starch: {side: na-oshifima, dish: {fr: Poisson du fleuve bouilli, en: Boiled river bream}, alternatives: [za-stywe-pap]}
art: {vessel: enamel, plating: beside, base: ball grey, sauce: clear orange, toppings: [fish, tomato]}
ingredients:
  - 1.1 kg tilapia | vidés et écaillés | gutted and scaled
  - 1 onion
  - 3 tomato
  - 300 ml water
  - 2 tbsp vegetable_oil
  - 340 g millet_flour for_starch
  - salt
steps:
  - fr: Tapissez une marmite de rondelles d’oignon et de tomates. Couchez-y les tilapias coupés en deux et bien salés.
    en: Line a pot with slices of the onion and tomatoes. Lay the halved, well-salted tilapia on them.
  - fr: Arrosez de l’eau et de l’huile, couvrez et laissez bouillir doucement 20 min sans y mettre la cuillère, jusqu’à ce que la chair soit opaque à l’arête. Servez avec le bouillon.
    en: Pour on the water and oil, cover and boil gently for 20 min without putting a spoon in, until the flesh is opaque at the bone. Serve with the broth.
  - fr: Pendant ce temps, remuez la farine de mil 14 min dans le double de son volume d’eau bouillante, jusqu’à obtenir une pâte ferme.
    en: Meanwhile, stir the millet flour for 14 min in double its volume of boiling water, to a stiff porridge.
    for_starch: true
