title: {fr: Tuo zaafi et soupe d’ayoyo, en: Tuo zaafi with ayoyo soup}
aliases: [TZ, diehuo, ayoyo soup]
summary:
  fr: Pâte souple du Nord sous deux sauces, l’une verte à l’ayoyo, l’autre rouge au bœuf.
  en: The soft northern dumpling under two sauces, a green one of ayoyo and a red one of beef.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 80
frequency: everyday
occasions: [iftar, suhoor]
keeps: 3
freezes: true
starch: {side: gh-tz, dish: {fr: Soupe d’ayoyo et ragoût de bœuf, en: Ayoyo soup with beef stew}, alternatives: [gh-banku, gh-omo-tuo]}
art: {vessel: calabash, plating: beside, base: ball white, sauce: leafy green red, toppings: [meat rust]}
ingredients:
  - 260 g maize_flour for_starch
  - 80 g cassava_flour for_starch
  - 250 g jute_leaves | hachées | chopped
  - 1 tbsp soumbala | dawadawa | dawadawa
  - 25 g dried_small_fish | pilés | pounded
  - 400 g beef | en cubes | cubed
  - 4 tomato | mixées | blended
  - 1 onion | haché | chopped
  - 1 tsp chilli_powder optional
  - 3 tbsp palm_oil
  - 500 ml water | pour la soupe | for the soup
  - 1.5 l water for_starch | pour la pâte | for the dumpling
  - 1 pinch potash
  - salt
steps:
  - fr: Dorez le bœuf et l’oignon dans l’huile de palme, ajoutez tomates, piment, sel et une louche d’eau, et braisez 1 h à couvert.
    en: Brown the beef and onion in the palm oil, add the tomatoes, chilli powder, salt and a ladle of water, and braise, covered, for 1 h.
  - fr: Pendant ce temps, cuisez la moitié de la farine de maïs en bouillie dans son eau, 10 min. Battez-y le reste, mêlé à la farine de manioc, 20 min.
    en: Meanwhile, cook half the maize flour to a porridge in its water for 10 min. Beat in the rest, mixed with the cassava flour, for 20 min.
    for_starch: true
  - fr: Faites bouillir l’eau de la soupe avec le dawadawa, les petits poissons séchés, la potasse et du sel, ajoutez la corète et fouettez 8 min sans couvrir. Servez le ragoût au milieu de cette soupe verte.
    en: Boil the soup water with the dawadawa, small dried fish, potash and salt, add the jute leaves and whisk for 8 min, uncovered. Serve the stew in the middle of this green soup.
  - fr: Déposez une grosse louche de pâte dans chaque bol.
    en: Scoop a big ladleful of the dumpling into each bowl.
    for_starch: true
