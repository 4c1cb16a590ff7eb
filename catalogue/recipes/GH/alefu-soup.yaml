title: {fr: Soupe d’alefu, en: Alefu soup with rice balls}
aliases: [aleefu]
summary:
  fr: Amarante, arachide pilée, poisson séché et dawadawa, une soupe du Nord servie avec des boules de riz.
  en: Amaranth, pounded peanuts, dried fish and dawadawa, a northern soup served with rice balls.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: regional
keeps: 2
freezes: true
starch: {side: gh-omo-tuo, dish: {fr: Soupe d’alefu, en: Alefu soup}, alternatives: [gh-tz, gh-banku]}
art: {vessel: calabash, plating: beside, base: ball white, sauce: leafy khaki, toppings: [leaves, small_fish]}
ingredients:
  - 400 g amaranth_leaves | hachées | chopped
  - 110 g raw_peanuts
  - 2 tbsp soumbala | dawadawa | dawadawa
  - 40 g dried_small_fish | étêtés | heads removed
  - 2 tomato
  - 1 onion
  - 3 dried_chilli optional
  - 800 ml water
  - 280 g short_grain_rice for_starch
  - salt
steps:
  - fr: Pilez les arachides crues en farine, puis à part le dawadawa avec les petits poissons séchés, les piments, l’oignon et les tomates.
    en: Pound the raw peanuts to a meal, then separately the dawadawa with the small dried fish, dried chillies, onion and tomatoes.
  - fr: Faites bouillir le tout 25 min dans l’eau, jusqu’à ce que l’arachide perde son goût de cru.
    en: Boil it all in the water for 25 min, until the peanuts lose their raw taste.
  - fr: Pendant ce temps, cuisez le riz 25 min à couvert dans trois fois son volume d’eau salée, écrasez-le et pressez-le en boules.
    en: Meanwhile, cook the rice, covered, for 25 min in three times its volume of salted water, mash it and press it into balls.
    for_starch: true
  - fr: Ajoutez l’amarante à la soupe, salez et cuisez 7 min.
    en: Add the amaranth to the soup, season and cook for 7 min.
