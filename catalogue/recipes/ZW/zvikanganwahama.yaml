title: {fr: Gésiers en sauce, en: Stewed gizzards}
aliases: [zvikanganwahama]
summary:
  fr: Gésiers de poulet si bons que leur nom shona dit qu’ils font oublier la famille, servis au dîner.
  en: Chicken gizzards so good that their Shona name says they make you forget your relatives, served at dinner.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 90
frequency: everyday
keeps: 3
freezes: true
goes_with: [zw-muriwo]
starch: {side: tz-wali-mweupe, dish: {fr: Gésiers en sauce, en: Stewed gizzards}, alternatives: [zw-sadza]}
art: {vessel: calabash, plating: beside, base: rice, sauce: onion rust, toppings: [meat brown, pepper green]}
ingredients:
  - 650 g chicken_gizzard | nettoyés | cleaned
  - 2 tbsp vegetable_oil
  - 1 onion | émincé | sliced
  - 1 green_pepper | émincé | sliced
  - 2 clove garlic | pilé | crushed
  - 3 tomato | hachées | chopped
  - 280 g rice for_starch
  - salt
steps:
  - fr: Couvrez les gésiers d’eau salée et laissez-les frémir 55 min, jusqu’à ce qu’une fourchette y entre.
    en: Cover the gizzards with salted water and simmer for 55 min, until a fork goes in.
  - fr: Coupez-les en deux et faites-les rissoler 8 min dans l’huile.
    en: Halve them and fry in the oil for 8 min.
  - fr: Ajoutez l’oignon, le poivron vert, l’ail, les tomates et une louche de leur eau, puis laissez confire 18 min.
    en: Add the onion, green pepper, garlic, tomatoes and a ladle of their water, then let them stew for 18 min.
  - fr: Pendant ce temps, faites bouillir le riz 12 min à grande eau salée, égouttez-le et servez les gésiers dessus.
    en: Meanwhile, boil the rice in plenty of salted water for 12 min, drain it and serve the gizzards on top.
    for_starch: true
