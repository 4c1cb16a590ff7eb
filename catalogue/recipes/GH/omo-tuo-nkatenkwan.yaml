title: {fr: Omo tuo et soupe d’arachide, en: Omo tuo and groundnut soup}
aliases: [nkatenkwan, rice balls]
summary:
  fr: Boules de riz tendre dans une soupe de poulet à l’arachide, le « spécial du dimanche » des chop bars.
  en: Soft rice balls in a chicken and peanut soup, the “Sunday special” of chop bars.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 75
festive: true
frequency: everyday
keeps: 3
freezes: true
starch: {side: gh-omo-tuo, dish: {fr: Soupe d’arachide, en: Groundnut soup}, alternatives: [gh-fufu, gh-banku, gh-kokonte, ci-riz-blanc]}
art: {vessel: clay, plating: beside, base: ball white, sauce: smooth caramel orange, toppings: [drumstick, chilli green]}
ingredients:
  - 900 g chicken | en morceaux | in pieces
  - 150 g peanut_paste
  - 1 tbsp tomato_paste
  - 3 tomato
  - 1 onion
  - 25 g ginger
  - 1 scotch_bonnet optional
  - 1.3 l water
  - 360 g rice for_starch
  - salt
steps:
  - fr: Mixez l’oignon, le gingembre, les tomates et le piment. Versez sur le poulet, salez et cuisez 15 min à couvert.
    en: Blend the onion, ginger, tomatoes and Scotch bonnet. Pour over the chicken, season and cook, covered, for 15 min.
  - fr: Pendant ce temps, remuez la pâte d’arachide, le concentré de tomate et un peu de l’eau 12 min dans une casserole, jusqu’à ce que le gras se sépare.
    en: Meanwhile, stir the peanut paste, tomato purée and a little of the water in a saucepan for 12 min, until the fat separates.
  - fr: Ajoutez-la au poulet avec l’eau restante et laissez bouillir doucement 40 min ; la volaille doit être cuite jusqu’à l’os.
    en: Add it to the chicken with the remaining water and boil gently for 40 min; the chicken must be cooked to the bone.
  - fr: Pendant ce temps, cuisez le riz 28 min dans trois fois son volume d’eau salée, écrasez-le à la spatule et faites-le tourner en boules dans un bol mouillé. Servez-les dans la soupe.
    en: Meanwhile, cook the rice for 28 min in three times its volume of salted water, mash with a paddle and swirl into balls in a wet bowl. Serve them in the soup.
    for_starch: true
