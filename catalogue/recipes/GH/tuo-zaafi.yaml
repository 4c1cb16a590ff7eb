title: {fr: Tuo zaafi, en: Tuo zaafi}
aliases: [TZ, diehuo, ayoyo soup]
summary:
  fr: Pâte souple du Nord sous deux sauces, l’une verte à l’ayoyo, l’autre rouge au bœuf.
  en: The soft northern dumpling under two sauces, a green one of ayoyo and a red one of beef.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 80
art: {vessel: calabash, plating: beside, base: ball white, sauce: leafy green red, toppings: [meat rust]}
ingredients:
  - 260 g maize_flour
  - 80 g cassava_flour
  - 250 g jute_leaves | hachées | chopped
  - 1 tbsp soumbala | dawadawa | dawadawa
  - 25 g dried_small_fish | pilés | pounded
  - 400 g beef | en cubes | cubed
  - 4 tomato | mixées | blended
  - 1 onion | haché | chopped
  - 1 tsp chilli_powder
  - 3 tbsp palm_oil
  - 2.1 l water
  - salt
steps:
  - fr: Dorez le bœuf et l’oignon dans l’huile de palme, ajoutez tomates, piment, sel et une louche d’eau, et braisez 1 h à couvert.
    en: Brown the beef and onion in the palm oil, add the tomatoes, chilli powder, salt and a ladle of water, and braise, covered, for 1 h.
  - fr: Pendant ce temps, cuisez la moitié de la farine de maïs en bouillie dans les trois quarts de l’eau, 10 min. Battez-y le reste, mêlé à la farine de manioc, 20 min.
    en: Meanwhile, cook half the maize flour to a porridge in three quarters of the water for 10 min. Beat in the rest, mixed with the cassava flour, for 20 min.
  - fr: Faites bouillir l’eau restante avec le dawadawa et les petits poissons séchés, ajoutez la corète et fouettez 8 min sans couvrir.
    en: Boil the remaining water with the dawadawa and small dried fish, add the jute leaves and whisk for 8 min, uncovered.
  - fr: Déposez la pâte dans des bols, versez la soupe verte, puis le ragoût au milieu.
    en: Scoop the dumpling into bowls, pour on the green soup, then the stew in the middle.
